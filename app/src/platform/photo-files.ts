import { Directory, File, Paths } from 'expo-file-system';

// Photos wait in the documents folder, which the system never empties. They are known by account and name alone,
// because iOS moves that folder with every update of the app.
const folderOf = (accountId: string): Directory => new Directory(Paths.document, 'waiting-photos', accountId);

export async function keepPhoto(accountId: string, name: string, uri: string): Promise<void> {
  const folder = folderOf(accountId);
  folder.create({ intermediates: true, idempotent: true });
  await new File(uri).move(new File(folder, name));
}

/** Where a kept photo can be shown and uploaded from, or null if it is gone. */
export async function keptPhotoUri(accountId: string, name: string): Promise<string | null> {
  const file = new File(folderOf(accountId), name);
  return file.exists ? file.uri : null;
}

export async function keptPhotoNames(accountId: string): Promise<string[]> {
  const folder = folderOf(accountId);
  return folder.exists ? folder.list().map((entry) => entry.name) : [];
}

export async function forgetPhoto(accountId: string, name: string): Promise<void> {
  const file = new File(folderOf(accountId), name);
  if (file.exists) file.delete();
}

/** The camera and the picker leave a full copy in the cache, with the place where it was taken. */
export function dropOriginal(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** React Native's XMLHttpRequest, which axios uses on phones, streams a form part given this way from the file. */
export async function photoFormPart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
