import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { errorCode, OperatorError } from '../errors';
import { diskIsFull, explainFullDisk, isDiskFull } from '../full-disk';
import type { Log } from '../log';
import { createPrivateFile, makePrivate } from '../private-files';
import type { Settings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrate';
import { IN_MEMORY, openSqlite } from './sqlite';

const WHILE_FULL =
  'Nothing can be saved. Free some space and restart the server: until then, commands cannot run beside it.';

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

/** On a full disk SQLite can still open the database for one process alone, so that members can go on reading. */
function openEmbedded(dataDir: string, log: Log): Database {
  const file = sqliteFile(dataDir);
  createPrivateFile(file);
  try {
    return openSqlite(file);
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    const database = openSqlite(file, { exclusive: true });
    log.warn({}, `${diskIsFull(dataDir)} ${WHILE_FULL}`);
    return database;
  }
}

interface OpenOptions {
  mustExist?: boolean;
  /** For the server, which gives up on a query that PostgreSQL does not answer. A command's may take minutes. */
  serving?: boolean;
}

/** Opens the database that the settings name, and brings it up to date. */
export async function openDatabase(
  settings: Settings,
  log: Log,
  { mustExist, serving }: OpenOptions = {},
): Promise<Database> {
  const { dataDir, databaseUrl } = settings;
  const file = sqliteFile(dataDir);
  let database: Database | undefined;
  try {
    if (mustExist && !databaseUrl && !existsSync(file)) throw new NoDatabaseError(settings);
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    makePrivate(file, `${file}-wal`, `${file}-shm`, settings.photoDir);
    if (settings.standIn) database = openSqlite(IN_MEMORY);
    else if (databaseUrl) database = (await import('./postgres')).openPostgres(databaseUrl, log);
    else database = openEmbedded(dataDir, log);
    if (mustExist && databaseUrl && !(await hasTables(database))) throw new NoDatabaseError(settings);
    await migrate(database);
    if (!serving || !databaseUrl || settings.standIn) return database;
    // A migration may take minutes too, so the time limits begin only now.
    await database.close();
    const { openPostgres, TIME_LIMITS } = await import('./postgres');
    return openPostgres(databaseUrl, log, TIME_LIMITS);
  } catch (error) {
    await database?.close();
    const cause = explainFullDisk(error, dataDir);
    if (cause instanceof OperatorError || !(cause instanceof Error)) throw cause;
    const where = databaseUrl && database ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new OperatorError(`Cannot open the database ${where}: ${cause.message || errorCode(cause)}.`, { cause });
  }
}
