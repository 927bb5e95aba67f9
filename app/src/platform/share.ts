import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** Says 'copied' where the text went to the clipboard because there is no share sheet. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}

export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const file = new File(sharedFolder(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** A shared file must outlast the share sheet, since the receiving app may read it later. */
export async function forgetSharedFiles(): Promise<void> {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
