import { createHash } from 'node:crypto';
import type { NoteRecord } from '@mens-social/core/notes';
import { lastEditOf, type NoteField, type Stamped } from '@mens-social/core/notes-merge';

/** An edit that claimed a time in the future, and the time that it was given instead. */
export type CappedEdit = [fingerprint: string, at: number];

export interface StoredNote {
  note: NoteRecord;
  capped: CappedEdit[];
}

/** Only a phone with a fast clock adds to the list, and it replays only its latest edit of each field. */
const CAPPED_EDITS_KEPT = 32;

/** Long enough to tell one note's edits apart, and too short to give away a deleted text. */
const fingerprintOf = (field: NoteField, edit: Stamped<unknown>): string =>
  createHash('sha256')
    .update(JSON.stringify([field, edit.at, edit.value]))
    .digest('base64url')
    .slice(0, 7);

/** The time of an edit made on arrival. It follows the stored ones even within one millisecond. */
export const arrivalTime = (known: NoteRecord | undefined, now: number): number =>
  known ? Math.max(now, lastEditOf(known) + 1) : now;

/**
 * Brings times from the future back to now, or a fast clock would win every conflict until it came true.
 * The time given is remembered: capped afresh, a replay would overtake whatever was written since its first arrival.
 */
export function capEditTimes(incoming: NoteRecord, stored: StoredNote | undefined, now: number): StoredNote {
  const capped = new Map(stored?.capped);
  const latestCredible = Math.max(now, stored ? lastEditOf(stored.note) : 0);

  function credible<Value>(field: NoteField, edit: Stamped<Value>): Stamped<Value> {
    if (edit.at <= latestCredible && capped.size === 0) return edit;
    const fingerprint = fingerprintOf(field, edit);
    if (edit.at > latestCredible && !capped.has(fingerprint)) capped.set(fingerprint, arrivalTime(stored?.note, now));
    return { value: edit.value, at: capped.get(fingerprint) ?? edit.at };
  }

  const note = {
    id: incoming.id,
    createdAt: Math.min(incoming.createdAt, now),
    text: credible('text', incoming.text),
    tag: credible('tag', incoming.tag),
    pinned: credible('pinned', incoming.pinned),
    verse: credible('verse', incoming.verse),
  };
  return { note, capped: [...capped].slice(-CAPPED_EDITS_KEPT) };
}
