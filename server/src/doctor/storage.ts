import { existsSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { HOUR_MS } from '@mens-social/core/days';
import { countOf } from '@mens-social/core/text';
import { sql } from 'kysely';
import { datedBackups } from '../backup/dated';
import { readManifest } from '../backup/format';
import { openDatabase } from '../db/open';
import { commandLog } from '../log';
import type { Check, Finding } from './finding';

const GB = 1e9;
const LEAST_FREE_BYTES = GB;
/** A day, and time for tonight's backup to finish. */
const OLDEST_BACKUP_HOURS = 26;

export const checkDatabase: Check = async (settings) => {
  const database = await openDatabase(settings, commandLog, { mustExist: true });
  try {
    if (database.kind === 'postgres') return [{ saw: 'PostgreSQL answers.' }];
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check`.execute(database.reader);
    if (rows[0]?.quick_check === 'ok') return [{ saw: `The database in ${settings.dataDir} is sound.` }];
    return [{ saw: 'The database is damaged.', remedy: 'Stop the server, and restore the last backup.' }];
  } finally {
    await database.close();
  }
};

async function freeSpaceIn(folder: string): Promise<Finding> {
  const { bavail, bsize } = await statfs(folder);
  const saw = `${((bavail * bsize) / GB).toFixed(1)} GB is free for ${folder}.`;
  if (bavail * bsize >= LEAST_FREE_BYTES) return { saw };
  return { saw, remedy: 'Delete other files or old backups on that disk, or enlarge it. Keep 1 GB free.' };
}

export const checkFreeSpace: Check = ({ dataDir, photoDir, backupDir }) =>
  Promise.all([dataDir, photoDir, backupDir].filter(existsSync).map(freeSpaceIn));

export const checkBackup: Check = async ({ databaseUrl, backupDir }) => {
  if (databaseUrl) return [{ saw: 'Not checked: PostgreSQL is backed up with pg_dump.' }];
  const remedy = 'Run "mens-social backup --keep 14", and see why the timer did not: journalctl -u mens-social-backup';
  const [newest] = await datedBackups(backupDir);
  if (!newest) return [{ saw: `There is no backup in ${backupDir}.`, remedy }];

  const { createdAt, missingPhotos } = await readManifest(newest);
  const hours = Math.round((Date.now() - Date.parse(createdAt)) / HOUR_MS);
  if (hours < 0)
    return [{ saw: `${newest} is dated in the future.`, remedy: 'Check the clock, or delete that backup.' }];
  const saw = `The last backup, ${newest}, is ${countOf(hours, 'hour')} old.`;
  if (hours > OLDEST_BACKUP_HOURS) return [{ saw, remedy }];
  if (missingPhotos.length === 0) return [{ saw }];
  return [
    {
      saw: `${saw} It lacks ${countOf(missingPhotos.length, 'photo')} that the server could not find.`,
      remedy: 'Check PHOTO_DIR or S3_URL. The backup.json in that backup lists the photos.',
    },
  ];
};
