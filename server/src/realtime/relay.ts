// An editor's command has no sockets, and SQLite has no way to signal another process. So a command leaves its events
// in a table, which every server watches.
import { randomUUID } from 'node:crypto';
import type { Database } from '../db/database';
import type { Order, Realtime } from './realtime';

export const RELAY_CHECK_MS = 500;
/** Long enough for every other server to have looked. */
const KEPT_MS = 5000;

/** For a command: gathers its events, and returns what hands those gathered so far to the servers. */
export function relayToServers(realtime: Realtime, database: Database): () => Promise<void> {
  const gathered: Order[] = [];
  realtime.passOn = (order) => gathered.push(order);
  return async () => {
    if (gathered.length === 0) return;
    const row = { id: randomUUID(), orders: JSON.stringify(gathered.splice(0)) };
    await database.transact((db) => db.insertInto('relayedEvents').values(row).execute());
  };
}

/** For a server: returns what delivers the events that commands have left, each once. */
export function relayFromCommands(realtime: Realtime, database: Database): () => Promise<void> {
  let seenAt = new Map<string, number>();
  let delivering: Promise<void> | undefined;
  async function deliver(): Promise<void> {
    const rows = await database.reader.selectFrom('relayedEvents').selectAll().execute();
    const now = performance.now();
    const fresh = rows.filter(({ id }) => !seenAt.has(id)).flatMap(({ orders }): Order[] => JSON.parse(orders));
    seenAt = new Map(rows.map(({ id }) => [id, seenAt.get(id) ?? now]));
    for (const order of fresh) realtime.carryOut(order);
    const old = [...seenAt].flatMap(([id, at]) => (now - at > KEPT_MS ? id : []));
    if (old.length > 0)
      await database.transact((db) => db.deleteFrom('relayedEvents').where('id', 'in', old).execute());
  }
  return () => (delivering ??= deliver().finally(() => (delivering = undefined)));
}
