import { existsSync } from 'node:fs';
import { readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { takeLock } from '../db/lock-file';
import { flushFolder } from '../media/disk-store';
import type { Settings } from '../settings';
import { backUp } from './back-up';
import { manifestFile, type BackupSummary } from './format';

const DATED_NAME = /^\d{4}-\d\d-\d\dT\d{6}Z$/;

/** The folder for a backup taken now, such as `2027-03-04T031500Z`. */
export const datedFolder = (parent: string): string => join(parent, new Date().toISOString().replace(/:|\.\d+/g, ''));

/** The finished, dated backups in a folder, newest first. */
export async function datedBackups(parent: string): Promise<string[]> {
  const names = existsSync(parent) ? await readdir(parent) : [];
  return names
    .filter((name) => DATED_NAME.test(name))
    .map((name) => join(parent, name))
    .filter((folder) => existsSync(manifestFile(folder)))
    .sort()
    .reverse();
}

/** Adds a backup that shares photos with the newest one, and only then removes the oldest, leaving `keep` in all. */
export async function addDatedBackup(
  settings: Settings,
  parent: string,
  keep: number,
): Promise<{ folder: string; summary: BackupSummary }> {
  const release = takeLock(join(parent, 'backup.lock'), `Another backup is being written to ${parent}.`);
  // A backup has this name while it is written or removed, so that a dated folder is always whole.
  const unfinished = join(parent, 'unfinished-backup');
  const removeUnfinished = (): Promise<void> => rm(unfinished, { recursive: true, force: true });
  try {
    await removeUnfinished();
    const earlier = await datedBackups(parent);
    const summary = await backUp(settings, unfinished, earlier[0]);
    await flushFolder(unfinished);
    while (existsSync(datedFolder(parent))) await setTimeout(100);
    const folder = datedFolder(parent);
    await rename(unfinished, folder);
    await flushFolder(parent);

    for (const outdated of earlier.slice(keep - 1)) {
      await rename(outdated, unfinished);
      await removeUnfinished();
    }
    return { folder, summary };
  } finally {
    await removeUnfinished().finally(release);
  }
}
