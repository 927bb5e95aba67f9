import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { toInstant } from '@mens-social/core/wire';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../db/open';
import { OperatorError } from '../errors';
import { fileName, PHOTO_SIZES, photoStore } from '../media/store';
import { createPrivateFile } from '../private-files';
import type { Settings } from '../settings';
import { BACKUP_FORMAT, backupPhotos, copyPhoto, flushFile, manifestFile } from './format';
import type { BackupSummary } from './format';

/**
 * Snapshots the database and copies the photos that the snapshot names, adding them to `copied`.
 * Answers nothing if the server removed one of them meanwhile: the next snapshot will not name it.
 */
async function attempt(
  live: Sqlite.Database,
  settings: Settings,
  folder: string,
  copied: Set<string>,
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
      if (copied.has(key) || (await copyPhoto(key, from, to))) copied.add(key);
      // An upload in progress: a phone that is told its key is unknown sends it again.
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

/** Copies the embedded database and its photos, as they were at one moment, into an empty folder. The server may run. */
export async function backUp(settings: Settings, folder: string): Promise<BackupSummary> {
  const source = sqliteFile(settings.dataDir);
  if (!existsSync(source)) throw new OperatorError(`There is no database in ${settings.dataDir}. Check DATA_DIR.`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new OperatorError(`${folder} is not empty. Name a new folder.`);

  const live = new Sqlite(source, { fileMustExist: true });
  try {
    const copied = new Set<string>();
    let summary: BackupSummary | undefined;
    while (!summary) summary = await attempt(live, settings, folder, copied);
    await flushFile(sqliteFile(folder));
    const manifest = { format: BACKUP_FORMAT, createdAt: toInstant(Date.now()), ...summary };
    await writeFile(manifestFile(folder), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true, mode: 0o600 });
    return summary;
  } finally {
    live.close();
  }
}
