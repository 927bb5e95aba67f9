import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { diskPhotoStore } from '../media/disk-store';
import { fileName, PHOTO_SIZES } from '../media/store';
import type { PhotoStore } from '../media/photo-store';

/** A backup is a folder: the database, the photos, and a manifest that is written last. */
export const BACKUP_FORMAT = 1;

export const manifestFile = (folder: string): string => join(folder, 'backup.json');
export const backupPhotos = (folder: string): PhotoStore => diskPhotoStore(join(folder, 'photos'));

export interface BackupSummary {
  accounts: number;
  photos: number;
  /** Keys that the database names and the photo store lacks. */
  missingPhotos: string[];
}

/** False when the source lacks any of the photo's files. */
export async function copyPhoto(key: string, from: PhotoStore, to: PhotoStore): Promise<boolean> {
  for (const name of PHOTO_SIZES.map((size) => fileName(key, size))) {
    const bytes = await from.get(name);
    if (!bytes) return false;
    await to.put(name, bytes);
  }
  return true;
}

export async function flushFile(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}
