import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from './photo-store';

export async function flushFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and its file system journals new names itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Files are spread over subfolders by the first two characters of their random names. */
export const photoFile = (root: string, name: string): string => join(root, name.slice(0, 2), name);

export function diskPhotoStore(root: string): PhotoStore {
  const pathOf = (name: string): string => photoFile(root, name);
  // A file gets its name only once it is whole, so that a backup never copies half of it.
  const partOf = (name: string): string => `${pathOf(name)}.part`;
  return {
    async put(name, bytes) {
      const folder = dirname(pathOf(name));
      const created = await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(partOf(name), bytes, { flush: true, mode: 0o600 });
      await rename(partOf(name), pathOf(name));
      await flushFolder(folder);
      if (created) await Promise.all([flushFolder(root), flushFolder(dirname(root))]);
    },
    get: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    async remove(name) {
      for (const file of [partOf(name), pathOf(name)]) await rm(file, { force: true });
    },
  };
}
