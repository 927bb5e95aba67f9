import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { connectPool, TIME_LIMITS } from '../db/postgres';
import type { Log } from '../log';
import type { Order, Realtime } from './realtime';

const CHANNEL = 'mens-social';
const PUBLISH_RETRIES = 3;
/** Longer than a query may take, so that only one is ever in flight. */
const HEARTBEAT_MS = 11_000;
const BETWEEN_BATCHES_MS = 10;

/** Carries events and evictions between the processes that share a PostgreSQL database. Returns what ends that. */
export async function linkProcesses(realtime: Realtime, databaseUrl: string, log: Log): Promise<() => Promise<void>> {
  const { io } = realtime;
  // A pool of its own, so that events never queue behind requests.
  const pool = connectPool(databaseUrl, log, { max: 4, ...TIME_LIMITS });
  const link = new EventEmitter();

  /** The adapter calls this for its listening connection, and again whenever it loses it. */
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    // A connection that only listens would never notice that it has gone silent.
    const heartbeat = setInterval(() => client.query('select 1').catch(() => client.end()), HEARTBEAT_MS).unref();
    client.once('end', () => {
      clearInterval(heartbeat);
      client.release(true);
    });
    // The first query here is the adapter's LISTEN. Closing the adapter before that ends would leave the client open.
    client.once('drain', () => setImmediate(() => link.emit('listening')));
    return client;
  }

  async function persevere(text: string, values?: unknown[], retries = PUBLISH_RETRIES): Promise<pg.QueryResult> {
    try {
      return await pool.query(text, values);
    } catch (error) {
      if (retries === 0 || pool.ending) throw error;
      await setTimeout(500);
      return persevere(text, values, retries - 1);
    }
  }

  const waiting = new Set<unknown>();
  let nextBatch: Promise<unknown> | undefined;
  let lastBatch: Promise<unknown> = Promise.resolve();

  /** Events that gather while one statement is in flight go together in the next, which also keeps them in order. */
  function publish(payload: unknown): Promise<unknown> {
    // PostgreSQL would keep the first of two equal events, and the last is the one that must count.
    waiting.delete(payload);
    waiting.add(payload);
    if (nextBatch) return nextBatch;
    nextBatch = lastBatch.then(() => {
      const payloads = [...waiting];
      waiting.clear();
      nextBatch = undefined;
      return persevere('select pg_notify($1, payload) from unnest($2::text[]) as payload', [`${CHANNEL}#/`, payloads]);
    });
    lastBatch = Promise.allSettled([nextBatch]).then(() => setTimeout(BETWEEN_BATCHES_MS));
    return nextBatch;
  }

  const query = (text: string, values?: unknown[]): Promise<unknown> =>
    text.includes('pg_notify') ? publish(values?.[1]) : persevere(text, values);

  io.adapter(
    createAdapter({ connect, query } as pg.Pool, {
      channelPrefix: CHANNEL,
      // NOTIFY takes less than 8,000 bytes, and the adapter's own limit lets exactly that many through.
      payloadThreshold: 7999,
      tableName: '"largeEvents"',
      errorHandler: (err) => pool.ending || log.warn({ err }, 'An event did not pass between processes'),
    }),
  );
  await once(link, 'listening');
  realtime.passOn = (order) => io.serverSideEmit('order', order);
  io.on('order', (order: Order) => realtime.carryOut(order));

  // Whatever was sent during a gap is lost, evictions too. A phone that reconnects is checked again, and refetches.
  link.on('listening', () => io.sockets.sockets.forEach((socket) => socket.conn.close()));

  return async () => {
    await io.sockets.adapter.close();
    await pool.end();
  };
}
