import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/lib/feedback/toast';

/** Copies `text` to the clipboard, and shows `confirmation` or the failure. */
export async function copyText(text: string, confirmation: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast(confirmation);
  else showToast('Couldn’t copy that. Try again.', { tone: 'error' });
}
