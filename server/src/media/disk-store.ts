import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from './photo-store';

async function flushFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and its file system journals new names itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Files are spread over subfolders by the first two characters of their random names. */
export function diskPhotoStore(root: string): PhotoStore {
  const pathOf = (name: string): string => join(root, name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      const folder = dirname(pathOf(name));
      const created = await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(pathOf(name), bytes, { flush: true, mode: 0o600 });
      await flushFolder(folder);
      if (created) await Promise.all([flushFolder(root), flushFolder(dirname(root))]);
    },
    get: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
