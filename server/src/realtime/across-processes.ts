import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Context } from '../context';
import { connectPool } from '../db/postgres';

const CHANNEL = 'mens-social';
const PUBLISH_RETRIES = 3;

/** Carries events and evictions between the processes that share a PostgreSQL database. Returns what ends that. */
export async function linkProcesses(ctx: Context, databaseUrl: string): Promise<() => Promise<void>> {
  const { io } = ctx.realtime;
  // A pool of its own, so that events never queue behind requests.
  const pool = connectPool(databaseUrl, ctx.log, 4);
  const link = new EventEmitter();

  /** The adapter calls this for its listening connection, and again whenever it loses it. */
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    await client.query(`LISTEN "${CHANNEL}#/"`);
    link.emit('listening');
    return client;
  }

  async function query(text: string, values?: unknown[], retries = PUBLISH_RETRIES): Promise<pg.QueryResult> {
    try {
      return await pool.query(text, values);
    } catch (error) {
      if (retries === 0 || pool.ending) throw error;
      await setTimeout(500);
      return query(text, values, retries - 1);
    }
  }

  io.adapter(
    createAdapter({ connect, query } as pg.Pool, {
      channelPrefix: CHANNEL,
      tableName: '"largeEvents"',
      errorHandler: (err) => pool.ending || ctx.log.warn({ err }, 'An event did not pass between processes'),
    }),
  );
  await once(link, 'listening');

  // Whatever was sent during a gap is lost, evictions too. A phone that reconnects is checked again, and refetches.
  link.on('listening', () => io.sockets.sockets.forEach((socket) => socket.conn.close()));

  return async () => {
    await io.sockets.adapter.close();
    await pool.end();
  };
}
