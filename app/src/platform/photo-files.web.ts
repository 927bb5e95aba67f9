import { del, get, keys, set } from 'idb-keyval';
import { openTable } from './browser-database';

const photos = openTable('mens-social-photos', 'waiting');
/** One object URL per kept photo, so that showing it again costs no memory. */
const urls = new Map<string, string>();

const keyOf = (accountId: string, name: string): string => `${accountId}/${name}`;

export async function keepPhoto(accountId: string, name: string, uri: string): Promise<void> {
  // As plain bytes, because in a private session WebKit refuses to store a Blob.
  await set(keyOf(accountId, name), await (await fetch(uri)).arrayBuffer(), photos);
  urls.set(keyOf(accountId, name), uri);
}

export async function keptPhotoUri(accountId: string, name: string): Promise<string | null> {
  const key = keyOf(accountId, name);
  const photo = await get<BlobPart>(key, photos);
  if (!photo) return null;
  const url = urls.get(key) ?? URL.createObjectURL(new Blob([photo], { type: 'image/jpeg' }));
  urls.set(key, url);
  return url;
}

export async function keptPhotoNames(accountId: string): Promise<string[]> {
  const prefix = keyOf(accountId, '');
  return (await keys<string>(photos)).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export async function forgetPhoto(accountId: string, name: string): Promise<void> {
  const key = keyOf(accountId, name);
  await del(key, photos);
  const url = urls.get(key);
  if (url) URL.revokeObjectURL(url);
  urls.delete(key);
}

export function dropOriginal(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function photoFormPart(uri: string): Promise<Blob> {
  const bytes = await (await fetch(uri)).blob();
  return new File([bytes], 'photo.jpg', { type: 'image/jpeg' });
}
