import { Kysely, PostgresDialect } from 'kysely';
import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { errorCode } from '../errors';
import type { Log } from '../log';
import type { Database, Db } from './database';

const MAX_PREPARED = 400;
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

function preparing(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    new Promise((resolve, reject) => {
      // Long parameter lists are bulk writes, whose text changes with their size.
      const name = values.length > 0 && values.length <= 40 ? statementName(text) : undefined;
      // Named afterwards, because the driver is slow to copy an options object.
      const statement = new pg.Query(text, values, (error, result) => (error ? reject(error) : resolve(result)));
      client.query(Object.assign(statement, { name }));
    });
  return { query, release: (discard?: boolean) => client.release(discard) } as unknown as PostgresPoolClient;
}

export function connectPool(connectionString: string, log: Log, max: number): pg.Pool {
  const pool = new pg.Pool({ connectionString, types, max, connectionTimeoutMillis: 10_000, keepAlive: true });
  // An unheard error event would end the process when PostgreSQL restarts. Queries report their own failures.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'A database connection was lost'));
  return pool;
}

export function openPostgres(connectionString: string, log: Log): Database {
  const pool = connectPool(connectionString, log, 10);
  const reader: Db = new Kysely({
    dialect: new PostgresDialect({
      pool: { connect: async () => preparing(await pool.connect()), end: () => pool.end() },
    }),
  });

  async function transact<Result>(work: (db: Db) => Promise<Result>, triesLeft = 3): Promise<Result> {
    try {
      return await reader.transaction().execute(work);
    } catch (error) {
      if (errorCode(error) !== DEADLOCK || triesLeft === 0) throw error;
      return transact(work, triesLeft - 1);
    }
  }

  return { kind: 'postgres', reader, transact, scrub: async () => {}, close: () => pool.end() };
}
