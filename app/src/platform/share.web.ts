import { setStringAsync } from 'expo-clipboard';
import type { SharedFile } from './share';

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await setStringAsync(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href));
}

/** A download leaves nothing behind in the app. */
export const forgetSharedFiles = (): Promise<void> => Promise.resolve();
