import { link, mkdir, readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { flushFolder, photoFile } from '../media/disk-store';
import { fileName, PHOTO_SIZES } from '../media/store';
import { photoFolder } from './format';

/**
 * Shares a photo with an earlier backup by hard links, which outlive that backup. A photo never changes under its key.
 * False if the earlier backup lacks it or the disk has no hard links: the caller then copies it.
 */
export async function linkPhoto(key: string, earlier: string, folder: string): Promise<boolean> {
  try {
    for (const name of PHOTO_SIZES.map((size) => fileName(key, size))) {
      const target = photoFile(photoFolder(folder), name);
      await mkdir(dirname(target), { recursive: true, mode: 0o700 });
      await link(photoFile(photoFolder(earlier), name), target);
    }
    return true;
  } catch {
    return false;
  }
}

/** Makes the links durable, once for each folder rather than for each photo. */
export async function flushLinks(folder: string): Promise<void> {
  const photos = photoFolder(folder);
  await mkdir(photos, { recursive: true, mode: 0o700 });
  for (const name of ['.', ...(await readdir(photos))]) await flushFolder(join(photos, name));
}
