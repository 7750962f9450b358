import { launchImageLibraryAsync } from 'expo-image-picker';
import { showToast } from '@/lib/feedback/toast';

/** Opens the system's photo picker, which needs no permission. Resolves to the chosen URIs in order. */
export async function pickPhotos(maxCount: number): Promise<string[]> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  } catch {
    showToast('Couldn’t open those photos. Try again.', { tone: 'error' });
    return [];
  }
}
