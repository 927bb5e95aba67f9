import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { errorCode, OperatorError } from '../errors';
import { createPrivateFile } from '../private-files';

/** Takes a lock that the system drops when the process ends, however it ends. Returns what releases it sooner. */
export function takeLock(file: string, messageIfTaken: string): () => void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  createPrivateFile(file);
  const lock = new Sqlite(file, { timeout: 1000 });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    throw errorCode(error) === 'SQLITE_BUSY' ? new OperatorError(messageIfTaken) : error;
  }
  return () => void lock.close();
}
