import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { toInstant } from '@mens-social/core/wire';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../db/open';
import { errorCode, OperatorError } from '../errors';
import { fileName, PHOTO_SIZES, photoStore } from '../media/store';
import { createPrivateFile } from '../private-files';
import type { Settings } from '../settings';
import { BACKUP_FORMAT, backupPhotos, copyPhoto, flushFile, manifestFile } from './format';
import type { BackupSummary } from './format';
import { flushLinks, linkPhoto } from './links';

/**
 * SQLite shares a database between processes through a small file, which it cannot make on a full disk. The backup
 * then takes the database for itself, which needs no such file.
 */
function openLive(file: string, lockingMode: 'normal' | 'exclusive' = 'normal'): Sqlite.Database {
  const live = new Sqlite(file, { fileMustExist: true });
  try {
    live.pragma(`locking_mode = ${lockingMode}`);
    // The first read is what makes that file.
    live.pragma('schema_version');
    return live;
  } catch (error) {
    live.close();
    if (lockingMode === 'normal' && errorCode(error).startsWith('SQLITE_IOERR_SHM')) return openLive(file, 'exclusive');
    if (errorCode(error) === 'SQLITE_BUSY')
      throw new OperatorError('The database is locked, as by a server started on a full disk. Stop it, and try again.');
    throw error;
  }
}

/**
 * Snapshots the database and copies the photos that the snapshot names, adding them to `copied`.
 * Returns undefined if the server removed one of them meanwhile, so that the caller takes another snapshot.
 */
async function attempt(
  live: Sqlite.Database,
  settings: Settings,
  folder: string,
  copied: Set<string>,
  earlier: string | undefined,
): Promise<BackupSummary | undefined> {
  const file = sqliteFile(folder);
  await rm(file, { force: true });
  createPrivateFile(file);
  live.prepare('vacuum into ?').run(file);
  const snapshot = new Sqlite(file);
  try {
    const [from, to] = [photoStore(settings), backupPhotos(folder)];
    const photos = snapshot
      .prepare<[], { key: string; fresh: number }>('select key, fresh from photos where userId is not null')
      .all();
    const stillKept = live.prepare('select 1 from photos where key = ? and userId is not null');
    const missingPhotos = [];
    for (const { key, fresh } of photos) {
      if (copied.has(key)) continue;
      if ((earlier && (await linkPhoto(key, earlier, folder))) || (await copyPhoto(key, from, to))) copied.add(key);
      // The upload is still under way. After a restore, the phone finds the photo missing and sends it again.
      else if (fresh) snapshot.prepare('delete from photos where key = ?').run(key);
      else if (stillKept.get(key)) missingPhotos.push(key);
      else return undefined;
    }

    const named = new Set(photos.map(({ key }) => key));
    const outdated = [...copied].filter((key) => !named.has(key));
    for (const key of outdated) for (const size of PHOTO_SIZES) await to.remove(fileName(key, size));
    const accounts = snapshot.prepare<[], number>('select count(*) from users').pluck().get() ?? 0;
    return { accounts, photos: copied.size - outdated.length, missingPhotos };
  } finally {
    snapshot.close();
  }
}

/**
 * Copies the embedded database and its photos, as they were at one moment, into an empty folder. The server may run.
 * Photos that the `earlier` backup holds are shared with it.
 */
export async function backUp(settings: Settings, folder: string, earlier?: string): Promise<BackupSummary> {
  const source = sqliteFile(settings.dataDir);
  if (!existsSync(source)) throw new OperatorError(`There is no database in ${settings.dataDir}. Check DATA_DIR.`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new OperatorError(`${folder} is not empty. Name a new folder.`);

  const live = openLive(source);
  try {
    const copied = new Set<string>();
    let summary: BackupSummary | undefined;
    while (!summary) summary = await attempt(live, settings, folder, copied, earlier);
    if (earlier) await flushLinks(folder);
    await flushFile(sqliteFile(folder));
    const manifest = { format: BACKUP_FORMAT, createdAt: toInstant(Date.now()), ...summary };
    await writeFile(manifestFile(folder), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true, mode: 0o600 });
    return summary;
  } finally {
    live.close();
  }
}
