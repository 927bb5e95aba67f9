import { Socket } from 'node:net';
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
const PATIENCE_MS = 10_000;

/**
 * After a failover an open connection may go silent instead of closing. `query_timeout` makes us drop it. The other two
 * make PostgreSQL end what we left there, which would otherwise keep its locks.
 */
export const TIME_LIMITS: pg.PoolConfig = {
  query_timeout: PATIENCE_MS,
  statement_timeout: PATIENCE_MS,
  idle_in_transaction_session_timeout: PATIENCE_MS,
};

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

/** Sends the queries of one tick in one system call, where each would make its own. */
class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

export function connectPool(connectionString: string, log: Log, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: PATIENCE_MS,
    keepAlive: true,
    ...options,
  });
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
  log: Log,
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
    log.warn({ err: error }, 'A write met a deadlock, and is tried again');
  } finally {
    client.release(state !== 'ended');
  }
  return transactAll(pool, log, works, retries - 1);
}

export function openPostgres(connectionString: string, log: Log, limits: pg.PoolConfig = {}): Database {
  const pool = connectPool(connectionString, log, {
    max: 10,
    pipeline: true,
    stream: () => new GatheringSocket(),
    ...limits,
  });
  const transactions = new SharedTransactions((works) => transactAll(pool, log, works));
  return {
    kind: 'postgres',
    reader: queryBuilder(batchedReads(pool)),
    transact: (work, sharing) => transactions.run(work, sharing),
    scrub: async () => {},
    close: () => pool.end(),
  };
}
