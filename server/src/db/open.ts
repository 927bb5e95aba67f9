import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { errorCode, OperatorError } from '../errors';
import type { Log } from '../log';
import { createPrivateFile, makePrivate } from '../private-files';
import type { Settings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrate';
import { IN_MEMORY, openSqlite } from './sqlite';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'social.db');

export class NoDatabaseError extends OperatorError {
  constructor({ dataDir, databaseUrl }: Settings) {
    const [where, setting] = databaseUrl ? ['at DATABASE_URL', 'it'] : [`in ${dataDir}`, 'DATA_DIR'];
    super(`There is no database ${where}. Check ${setting}, or make one by starting the server: mens-social serve.`);
  }
}

async function hasTables({ reader }: Database): Promise<boolean> {
  return (await reader.introspection.getTables()).some(({ name }) => name === 'migrations');
}

/** Opens the database that the settings name, and brings it up to date. */
export async function openDatabase(settings: Settings, log: Log, { mustExist = false } = {}): Promise<Database> {
  const { dataDir, databaseUrl } = settings;
  const file = sqliteFile(dataDir);
  let database: Database | undefined;
  try {
    if (mustExist && !databaseUrl && !existsSync(file)) throw new NoDatabaseError(settings);
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    makePrivate(file, `${file}-wal`, `${file}-shm`, settings.photoDir);
    if (settings.standIn) database = openSqlite(IN_MEMORY);
    else if (databaseUrl) database = (await import('./postgres')).openPostgres(databaseUrl, log);
    else {
      createPrivateFile(file);
      database = openSqlite(file);
    }
    if (mustExist && databaseUrl && !(await hasTables(database))) throw new NoDatabaseError(settings);
    await migrate(database);
    return database;
  } catch (cause) {
    await database?.close();
    if (cause instanceof OperatorError || !(cause instanceof Error)) throw cause;
    const where = databaseUrl && database ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new OperatorError(`Cannot open the database ${where}: ${cause.message || errorCode(cause)}.`, { cause });
  }
}
