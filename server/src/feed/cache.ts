import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import type { Database } from '../db/database';

const MAX_BYTES = 48 * 2 ** 20;

/** A group as a request has just read it from the database. */
export interface GroupAt {
  id: string;
  revision: number;
}

interface Entry<Value> {
  revision: number;
  value: Value | Promise<Value>;
}

/**
 * Holds something that is the same for all of a group's members, until its revision changes. Each request reads the
 * revision from the database before it comes here, so it never gets what a finished write of any process has outdated.
 */
export class GroupCache<Value> {
  private readonly byDatabase = new WeakMap<Database, LRUCache<string, Entry<Value>>>();

  constructor(private readonly bytesOf: (value: Value) => number) {}

  /** Requests that come while it is being built share the result. `variant` tells apart several values of one group. */
  read(ctx: Context, { id, revision }: GroupAt, build: () => Promise<Value>, variant = ''): Value | Promise<Value> {
    const entries = this.entriesOf(ctx);
    const key = id + variant;
    const held = entries.get(key);
    if (held?.revision === revision) return held.value;

    const building = { revision, value: build() };
    entries.set(key, building);
    building.value.then(
      (value) => entries.peek(key) === building && entries.set(key, { revision, value }),
      () => entries.peek(key) === building && entries.delete(key),
    );
    return building.value;
  }

  private entriesOf({ database }: Context): LRUCache<string, Entry<Value>> {
    let entries = this.byDatabase.get(database);
    if (!entries) {
      const sizeCalculation = ({ value }: Entry<Value>): number =>
        200 + (value instanceof Promise ? 0 : this.bytesOf(value));
      this.byDatabase.set(database, (entries = new LRUCache({ maxSize: MAX_BYTES, sizeCalculation })));
    }
    return entries;
  }
}
