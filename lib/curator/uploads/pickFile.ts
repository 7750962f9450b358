import { getDocumentAsync } from 'expo-document-picker';
import { showToast } from '@/lib/feedback/toast';
import type { LocalFile } from './types';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Opens the system's file picker. Resolves to null on cancel, and after telling the user why a file is unusable. */
export async function pickFile(maxMegabytes: number): Promise<LocalFile | null> {
  try {
    // There is no type filter, because iOS and Android report inconsistent types for CSV, GPX and GeoJSON files.
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return null;
    if ((asset.size ?? 0) <= maxMegabytes * BYTES_PER_MEGABYTE) {
      return { uri: asset.uri, name: asset.name, type: 'application/octet-stream' };
    }
    showToast(`${asset.name} is larger than ${maxMegabytes} MB.`, { tone: 'error' });
  } catch {
    showToast('Couldn’t open that file. Save a copy on this phone and try again.', { tone: 'error' });
  }
  return null;
}
