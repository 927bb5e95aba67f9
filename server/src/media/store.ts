import type { PhotoSize } from '@mens-social/core/media';
import type { Settings } from '../settings';
import { diskPhotoStore } from './disk-store';
import type { PhotoStore } from './photo-store';
import { s3PhotoStore } from './s3-store';

export const PHOTO_SIZES: PhotoSize[] = ['full', 'feed'];

export const fileName = (key: string, size: PhotoSize): string => `${key}-${size}.jpg`;

export async function removeFiles(store: PhotoStore, key: string): Promise<void> {
  await Promise.all(PHOTO_SIZES.map((size) => store.remove(fileName(key, size))));
}

export function photoStore({ s3, photoDir }: Settings): PhotoStore {
  return s3 ? s3PhotoStore(s3) : diskPhotoStore(photoDir);
}
