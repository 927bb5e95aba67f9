import { setImmediate } from 'node:timers/promises';
import { Kysely, PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler } from 'kysely';
import type { CompiledQuery, QueryResult } from 'kysely';
import pg from 'pg';
import { errorCode } from '../errors';
import type { Log } from '../log';
import type { Database, Db } from './database';
import { driverOver } from './driver';
import type { Execute } from './driver';
import { SharedTransactions } from './shared-transactions';

const MAX_PREPARED = 400;
const READS_PER_BATCH = 16;
const DEADLOCK = '40P01';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once per connection. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED)
    statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

async function run<Row>(client: pg.PoolClient, { sql: text, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
  // Long parameter lists are bulk writes, whose text changes with their size.
  const name = parameters.length > 0 && parameters.length <= 40 ? statementName(text) : undefined;
  const { rows, rowCount } = await client.query({ name, text }, [...parameters]);
  return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
}

export function connectPool(connectionString: string, log: Log, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000, keepAlive: true, ...options });
  // An unheard error event would end the process when PostgreSQL restarts. Queries report their own failures.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'A database connection was lost'));
  return pool;
}

/** Reads that are asked for in the same turn of the event loop share a connection and a round trip. */
function batchedReads(pool: pg.Pool): Execute {
  let gathering: { client: Promise<pg.PoolClient>; readers: number } | undefined;
  async function connect(): Promise<pg.PoolClient> {
    await setImmediate();
    gathering = undefined;
    return pool.connect();
  }
  return async (query) => {
    if (!gathering || gathering.readers === READS_PER_BATCH) gathering = { client: connect(), readers: 0 };
    const batch = gathering;
    batch.readers += 1;
    const client = await batch.client;
    try {
      return await run(client, query);
    } finally {
      if (--batch.readers === 0) client.release();
    }
  };
}

const queryBuilder = (execute: Execute): Db =>
  new Kysely({
    dialect: {
      createDriver: () => driverOver(execute),
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: (db) => new PostgresIntrospector(db),
    },
  });

async function transactAll<Result>(
  pool: pg.Pool,
  works: ((db: Db) => Promise<Result>)[],
  retries = 3,
): Promise<Result[]> {
  const client = await pool.connect();
  let state: 'open' | 'ended' | 'broken' = 'open';
  const execute: Execute = (query) =>
    state === 'open' ? run(client, query) : Promise.reject(new Error('The transaction has ended.'));
  // The connection keeps their order, so the first queries need not wait for the answer to BEGIN.
  const begun = client.query({ name: 'begin', text: 'begin' });
  const running = works.map(async (work) => work(queryBuilder(execute)));
  try {
    const [, ...results] = await Promise.all([begun, ...running]);
    state = 'ended';
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('PostgreSQL undid the transaction, since a statement in it had failed.');
    return results;
  } catch (error) {
    state = 'ended';
    await Promise.allSettled([client.query('rollback').catch(() => (state = 'broken')), ...running]);
    if (errorCode(error) !== DEADLOCK || retries === 0) throw error;
  } finally {
    client.release(state !== 'ended');
  }
  return transactAll(pool, works, retries - 1);
}

export function openPostgres(connectionString: string, log: Log): Database {
  const pool = connectPool(connectionString, log, { max: 10, pipeline: true });
  const transactions = new SharedTransactions((works) => transactAll(pool, works));
  return {
    kind: 'postgres',
    reader: queryBuilder(batchedReads(pool)),
    transact: (work, sharing) => transactions.run(work, sharing),
    scrub: async () => {},
    close: () => pool.end(),
  };
}
