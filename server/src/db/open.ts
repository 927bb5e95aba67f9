import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { errorCode, OperatorError } from '../errors';
import type { Log } from '../log';
import type { Settings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrate';
import { IN_MEMORY, openSqlite } from './sqlite';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'social.db');

/** Opens the database that the settings name, and brings it up to date. */
export async function openDatabase(settings: Settings, log: Log): Promise<Database> {
  const { dataDir, databaseUrl } = settings;
  let database: Database | undefined;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    if (settings.standIn) database = openSqlite(IN_MEMORY);
    else if (databaseUrl) database = (await import('./postgres')).openPostgres(databaseUrl, log);
    else database = openSqlite(sqliteFile(dataDir));
    await migrate(database);
    return database;
  } catch (cause) {
    await database?.close();
    if (cause instanceof OperatorError || !(cause instanceof Error)) throw cause;
    const where = databaseUrl && database ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new OperatorError(`Cannot open the database ${where}: ${cause.message || errorCode(cause)}.`, { cause });
  }
}
