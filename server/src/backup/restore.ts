import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { createContext } from '../context';
import type { Database } from '../db/database';
import { openDatabase, sqliteFile } from '../db/open';
import { OperatorError } from '../errors';
import type { Log } from '../log';
import { photoStore } from '../media/store';
import type { Settings } from '../settings';
import { tellOfRestore } from './tell-of-restore';
import { backupPhotos, copyPhoto, readManifest } from './format';
import type { BackupSummary, Manifest } from './format';

const STAGING_PREFIX = 'restoring-';

async function checkWhole({ reader }: Database, manifest: Manifest): Promise<void> {
  // The check jumps about the whole file, and takes half as long with it mapped into memory.
  await sql`pragma mmap_size = 4000000000`.execute(reader);
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(reader);
  const { accounts } = await reader
    .selectFrom('users')
    .select(reader.fn.countAll<number>().as('accounts'))
    .executeTakeFirstOrThrow();
  if (rows[0]?.integrity_check !== 'ok' || accounts !== manifest.accounts)
    throw new OperatorError("The backup's database is damaged, so it was not restored.");
}

async function restorePhotos(
  { reader }: Database,
  settings: Settings,
  folder: string,
): Promise<Omit<BackupSummary, 'accounts'>> {
  const [from, to] = [backupPhotos(folder), photoStore(settings)];
  const photos = await reader.selectFrom('photos').select('key').where('userId', 'is not', null).execute();
  const missingPhotos = [];
  for (const { key } of photos) if (!(await copyPhoto(key, from, to))) missingPhotos.push(key);
  return { photos: photos.length - missingPhotos.length, missingPhotos };
}

/** Brings a backup into a data folder that has no database. The database appears last, so a failure can be retried. */
export async function restore(settings: Settings, folder: string, log: Log): Promise<BackupSummary> {
  const manifest = await readManifest(folder);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  // A restore that was killed has left its copy of the database.
  for (const name of await readdir(settings.dataDir))
    if (name.startsWith(STAGING_PREFIX)) await rm(join(settings.dataDir, name), { recursive: true, force: true });

  const target = sqliteFile(settings.dataDir);
  // A write-ahead log left beside a removed database would be replayed into the restored one.
  const inTheWay = [target, `${target}-wal`].find(existsSync);
  if (inTheWay) throw new OperatorError(`${inTheWay} already exists. Move it away, or set DATA_DIR to a new folder.`);

  const staging = await mkdtemp(join(settings.dataDir, STAGING_PREFIX));
  try {
    await copyFile(sqliteFile(folder), sqliteFile(staging));
    const database = await openDatabase({ ...settings, dataDir: staging }, log);
    let photos;
    try {
      await checkWhole(database, manifest);
      await tellOfRestore(createContext({ database, settings, log, now: Date.now }));
      photos = await restorePhotos(database, settings, folder);
    } finally {
      await database.close();
    }
    await rename(sqliteFile(staging), target);
    return { accounts: manifest.accounts, ...photos };
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
