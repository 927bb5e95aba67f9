import { z } from 'zod';
import { toInstant } from '../wire';

/** Something of his own that every phone of his holds. A field named `at`, or ending in `At`, is the time of an edit. */
export interface SyncedRecord {
  id: string;
  /** Orders the kinds that are listed. */
  createdAt?: number | string;
}

export interface RecordKind<Item extends SyncedRecord> {
  name: string;
  /** The shape alone, since it must go on accepting what any release has stored. The server's rules judge the rest. */
  schema: z.ZodType<Item>;
  /** Gives the same result in any order and any number of times, so a replayed or overtaken write is harmless. */
  merge(known: Item, incoming: Item): Item;
  /** False for a deleted record, which stays so that it outlasts older edits. */
  isLive?(item: Item): boolean;
  /** The most records that one request carries. */
  batchSize: number;
}

export const isSame = (a: unknown, b: unknown): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

/** Answers `known` itself when `incoming` holds nothing new. */
export function mergeRecords<Item extends SyncedRecord>(
  kind: RecordKind<Item>,
  known: Item | undefined,
  incoming: Item,
): Item {
  if (!known) return incoming;
  const merged = kind.merge(known, incoming);
  return isSame(merged, known) ? known : merged;
}

export const editTimeSchema = z.int().min(0).max(8.64e15).describe('Milliseconds since 1970');

export interface Stamped<Value> {
  value: Value;
  at: number;
}

export function stamped<Value extends z.ZodType>(
  value: Value,
): z.ZodObject<{ value: Value; at: typeof editTimeSchema }> {
  return z.object({ value, at: editTimeSchema });
}

/** Oldest first. Edits of the same instant are ordered by their JSON, the same everywhere: `null` follows any text. */
export function byEditTime<Edit extends { value: unknown; at: number | string }>(a: Edit, b: Edit): number {
  const [first, second] = a.at === b.at ? [JSON.stringify(a.value), JSON.stringify(b.value)] : [a.at, b.at];
  return Number(first > second) - Number(first < second);
}

/** Last write wins. */
export const later = <Edit extends { value: unknown; at: number | string }>(known: Edit, incoming: Edit): Edit =>
  byEditTime(incoming, known) > 0 ? incoming : known;

/** A copy with every edit time changed. `change` also gets the value that was written at that time, if there is one. */
export function mapEditTimes<Edits>(edits: Edits, change: (at: number, value: unknown) => number): Edits {
  function retime(this: { value?: unknown }, field: string, held: unknown): unknown {
    if (field !== 'at' && !field.endsWith('At')) return held;
    if (typeof held === 'string') return toInstant(change(Math.max(0, Date.parse(held)), this.value));
    return typeof held === 'number' ? change(held, this.value) : held;
  }
  return JSON.parse(JSON.stringify(edits, retime)) as Edits;
}

export function lastEditOf(item: SyncedRecord | undefined): number {
  let last = 0;
  if (item) mapEditTimes(item, (at) => (last = Math.max(last, at)));
  return last;
}
