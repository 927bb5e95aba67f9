import type { RecordKind, SyncedRecord } from '@mens-social/core/records/kind';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { invalid } from '../errors';
import type { SignedInUser } from '../signed-in-user';

/** One write of one man's records. His other writes wait for it. */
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
  /** Judges a write that brings something new: answers what to merge, or nothing to pass it over, or throws a refusal. */
  admit(incoming: Item, known: Item | undefined, scope: WriteScope): Item | undefined | Promise<Item | undefined>;
  /** Brings what is derived from these changed records up to date, in the same write. */
  derive?(changed: Item[], scope: WriteScope): Promise<void>;
}

/** Refuses content that breaks a rule. A record is stored as it came, so it may not be padded either. */
export function requireValid(schema: z.ZodType, content: unknown): void {
  const checked = schema.safeParse(content);
  if (checked.error) throw invalid(checked.error.issues[0]?.message ?? 'That is not valid.');
  if (JSON.stringify(content).length > 2 * JSON.stringify(checked.data).length) throw invalid('Send text trimmed.');
}
