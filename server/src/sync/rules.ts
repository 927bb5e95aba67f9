import type { RecordKind, SyncedRecord } from '@mens-social/core/records/kind';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { invalid } from '../errors';
import type { SignedInUser } from '../signed-in-user';

/** A write to one user's records. It holds the lock on his row. */
export interface WriteScope {
  ctx: Context;
  trx: Trx;
  user: SignedInUser;
  now: number;
}

export interface Limit {
  most: number;
  message: string;
}

/** What the server adds to a synced kind. `server.ts` lists them. */
export interface RecordRules<Item extends SyncedRecord> {
  kind: RecordKind<Item>;
  /** How many a man may have, and may ever have had. Needed unless the ids themselves are bounded, as days are. */
  limits?: { code: string; live: Limit; ever: Limit };
  /** Called for a record that would change the stored one. Returns what to merge, or undefined to ignore it, or throws a refusal. */
  admit(incoming: Item, known: Item | undefined, scope: WriteScope): Item | undefined | Promise<Item | undefined>;
  /** Updates data that is computed from the changed records, such as a streak, in the same write. */
  derive?(changed: Item[], scope: WriteScope): Promise<void>;
}

/** Refuses content that fails the schema. Records are stored untrimmed, so it also refuses heavy padding. */
export function requireValid(schema: z.ZodType, content: unknown): void {
  const checked = schema.safeParse(content);
  if (checked.error) throw invalid(checked.error.issues[0]?.message ?? 'That is not valid.');
  if (JSON.stringify(content).length > 2 * JSON.stringify(checked.data).length) throw invalid('Send text trimmed.');
}
