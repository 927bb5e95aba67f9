import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { errorCode, OperatorError } from '../errors';
import { createPrivateFile } from '../private-files';

/**
 * Two servers on one SQLite folder would not hear each other's events. This takes a lock that the system drops when
 * the process ends, however it ends, and returns what releases it sooner.
 */
export function claimDataFolder(dataDir: string): () => void {
  const file = join(dataDir, 'server.lock');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  createPrivateFile(file);
  const lock = new Sqlite(file, { timeout: 1000 });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (errorCode(error) !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(
      `Another server is already running on ${dataDir}. Stop it first, or use PostgreSQL to run several.`,
    );
  }
  return () => void lock.close();
}
