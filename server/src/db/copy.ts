import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { errorCode, OperatorError } from '../errors';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { openDatabase, sqliteFile } from './open';

type Row = Record<string, unknown>;
type AnyTables = Kysely<Record<string, Row>>;

export interface TableCount {
  table: string;
  rows: number;
}

const ROWS_PER_INSERT = 500;
/** A server fills these by itself, so they neither move nor make a database count as used. */
const BOOKKEEPING = ['migrations', 'epoch', 'jobs', 'throttles'];

/** A running server would go on taking writes that the copy lacks. */
function openAlone(file: string): Sqlite.Database {
  const source = new Sqlite(file, { timeout: 500 });
  try {
    return source.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE');
  } catch (error) {
    source.close();
    throw errorCode(error) === 'SQLITE_BUSY'
      ? new OperatorError('The SQLite database is in use. Stop the server first.')
      : error;
  }
}

async function countRows(db: AnyTables, table: string): Promise<number> {
  return (await db.selectFrom(table).select(db.fn.countAll<number>().as('rows')).executeTakeFirstOrThrow()).rows;
}

async function copyTable(source: Sqlite.Database, target: AnyTables, table: string): Promise<TableCount> {
  const waiting: Row[] = [];
  const flush = (): Promise<unknown> => target.insertInto(table).values(waiting.splice(0)).execute();
  for (const row of source.prepare<[], Row>(`select * from "${table}"`).iterate())
    if (waiting.push(row) === ROWS_PER_INSERT) await flush();
  if (waiting.length > 0) await flush();

  const rows = await countRows(target, table);
  const expected = source.prepare<[], number>(`select count(*) from "${table}"`).pluck().get();
  if (rows !== expected) throw new OperatorError(`${table} got ${rows} of ${expected} rows, so nothing was copied.`);
  return { table, rows };
}

/** Copies the SQLite database in the data folder into an unused PostgreSQL database: all of it, or nothing. */
export async function copyToPostgres(settings: Settings, databaseUrl: string, log: Log): Promise<TableCount[]> {
  const file = sqliteFile(settings.dataDir);
  if (!existsSync(file)) throw new OperatorError(`There is no SQLite database in ${settings.dataDir}. Check DATA_DIR.`);
  // Opening migrates it, so that both sides have the same tables.
  await (await openDatabase({ ...settings, databaseUrl: undefined }, log)).close();

  const target = await openDatabase({ ...settings, databaseUrl }, log);
  let source: Sqlite.Database | undefined;
  try {
    const opened = (source = openAlone(file));
    // In the order of creation, a table comes after those that it refers to.
    const tables = opened
      .prepare<[], string>(
        "select name from sqlite_schema where type = 'table' and name not like 'sqlite%' order by rowid",
      )
      .pluck()
      .all()
      .filter((table) => !BOOKKEEPING.includes(table));

    return await target.transact(async (trx) => {
      const db = trx as unknown as AnyTables;
      for (const table of tables)
        if ((await countRows(db, table)) > 0)
          throw new OperatorError(`The PostgreSQL database already holds ${table}. Copy into an empty one.`);
      const counts = [];
      for (const table of tables) counts.push(await copyTable(opened, db, table));
      await sql`analyze`.execute(db);
      return counts;
    });
  } finally {
    source?.close();
    await target.close();
  }
}
