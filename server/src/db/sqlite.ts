import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { CompiledQuery, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database, Db } from './database';
import { driverOver } from './driver';
import { GroupCommit } from './group-commit';

export const IN_MEMORY = ':memory:';
const LOCK_WAIT_MS = 10_000;
const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  'temp_store = MEMORY',
  // 64 MB. Mapping the file into memory instead is no faster, and slows the writes of a large database.
  'cache_size = -64000',
  // 16 MB. A page that many writes change is then copied from the log to the database less often.
  'wal_autocheckpoint = 4000',
];

/** `exclusive` keeps other connections out, and so needs no file to share with them. */
function connect(file: string, exclusive: boolean): Sqlite.Database {
  const connection = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  try {
    if (exclusive) connection.pragma('locking_mode = EXCLUSIVE');
    for (const pragma of PRAGMAS) connection.pragma(pragma);
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

type PreparedQuery = (parameters: readonly unknown[]) => QueryResult<unknown>;

/** Rows are fetched as arrays and given their names here. That takes up to 40% less time than the driver does. */
function prepare(connection: Sqlite.Database, sql: string): PreparedQuery {
  const statement = connection.prepare<unknown[], unknown[]>(sql);
  if (!statement.reader)
    return (parameters) => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) });
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  const named = (values: unknown[]): object => {
    const row = { ...blank };
    names.forEach((name, at) => (row[name] = values[at]));
    return row;
  };
  return (parameters) => ({ rows: statement.all(parameters).map(named) });
}

/** Keeps its prepared statements, where Kysely's own driver prepares each query again. */
function queryBuilder(connection: Sqlite.Database, beforeQuery?: () => void): Db {
  const statements = new LRUCache<string, PreparedQuery>({ max: 500, memoMethod: (sql) => prepare(connection, sql) });
  const driver = driverOver(async <Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> => {
    beforeQuery?.();
    return statements.memo(sql)(parameters) as QueryResult<Row>;
  });
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

/** Reads have a connection of their own, so they never see a write that may yet be undone. */
export function openSqlite(file: string, { exclusive = file === IN_MEMORY } = {}): Database {
  const writing = connect(file, exclusive);
  // With only one connection reads are still safe, because a batch that awaits only queries lets no read in between.
  const reading = exclusive ? writing : connect(file, exclusive);
  if (reading !== writing) reading.pragma('query_only = ON');

  const commits = new GroupCommit(writing);
  const writer = queryBuilder(writing, () => {
    if (!writing.inTransaction) throw new Error('The transaction has ended.');
  });

  return {
    kind: 'sqlite',
    reader: queryBuilder(reading),
    transact: (work) => commits.run(() => work(writer)),
    scrub: () =>
      commits.betweenBatches(() => {
        // Waiting out another process's long read, such as a backup, would stall every request. The next scrub does it.
        writing.pragma('busy_timeout = 100');
        try {
          writing.pragma('wal_checkpoint(TRUNCATE)');
        } finally {
          writing.pragma(`busy_timeout = ${LOCK_WAIT_MS}`);
        }
      }),
    close: () =>
      commits.betweenBatches(() => {
        reading.close();
        writing.close();
      }),
  };
}
