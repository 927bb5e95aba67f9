import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../errors';
import { diskPhotoStore } from '../media/disk-store';
import { fileName, PHOTO_SIZES } from '../media/store';
import type { PhotoStore } from '../media/photo-store';

/** A backup is a folder: the database, the photos, and a manifest that is written last. */
export const BACKUP_FORMAT = 1;

export const manifestFile = (folder: string): string => join(folder, 'backup.json');
export const photoFolder = (folder: string): string => join(folder, 'photos');
export const backupPhotos = (folder: string): PhotoStore => diskPhotoStore(photoFolder(folder));

export interface BackupSummary {
  accounts: number;
  photos: number;
  /** Keys that the database names and the photo store lacks. */
  missingPhotos: string[];
}

const manifestSchema = z.object({
  format: z.int(),
  createdAt: z.string(),
  accounts: z.int(),
  missingPhotos: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export async function readManifest(folder: string): Promise<Manifest> {
  const written = await readFile(manifestFile(folder), 'utf8')
    .then(JSON.parse)
    .catch(() => undefined);
  if (written?.format > BACKUP_FORMAT)
    throw new OperatorError('This backup was made by a newer release. Upgrade to restore it.');
  const { data: manifest } = manifestSchema.safeParse(written);
  if (!manifest) throw new OperatorError(`${folder} is not a finished backup: it has no readable backup.json.`);
  return manifest;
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
