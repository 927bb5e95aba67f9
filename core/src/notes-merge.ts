import type { NoteRecord } from './notes';

export const NOTE_FIELDS = ['text', 'tag', 'pinned', 'verse'] as const;
export type NoteField = (typeof NOTE_FIELDS)[number];

/** New values for some of a note's fields. Null text deletes the note. */
export type NoteEdit = { [Field in NoteField]?: NoteRecord[Field]['value'] };

export interface Stamped<Value> {
  value: Value;
  at: number;
}

/** A note that nobody has written in yet: any edit of any field wins over it. */
export function blankNote(id: string, createdAt: number): NoteRecord {
  const unset = { value: null, at: 0 };
  return { id, createdAt, text: unset, tag: unset, pinned: { value: false, at: 0 }, verse: unset };
}

export const isLive = (note: NoteRecord | undefined): boolean => note !== undefined && note.text.value !== null;

export const lastEditOf = (note: NoteRecord): number => Math.max(...NOTE_FIELDS.map((field) => note[field].at));

/** The note with `edit` written into it at the time `at`. */
export function editNote(note: NoteRecord, edit: NoteEdit, at: number): NoteRecord {
  const written = <Value>(old: Stamped<Value>, value: Value | undefined): Stamped<Value> =>
    value === undefined ? old : { value, at };
  return {
    ...note,
    text: written(note.text, edit.text),
    tag: written(note.tag, edit.tag),
    pinned: written(note.pinned, edit.pinned),
    verse: written(note.verse, edit.verse),
  };
}

/** Edits of the same instant are ordered by their JSON, the same everywhere. `null` sorts after any text. */
function later<Value>(known: Stamped<Value>, incoming: Stamped<Value>): Stamped<Value> {
  if (incoming.at !== known.at) return incoming.at > known.at ? incoming : known;
  return JSON.stringify(incoming.value) > JSON.stringify(known.value) ? incoming : known;
}

/**
 * Last write wins, field by field. Copies of a note merge to the same fields in any order and any number of times,
 * so a replayed, late or overtaken write is harmless. Answers `known` itself when `incoming` holds nothing newer.
 */
export function mergeNotes(known: NoteRecord | undefined, incoming: NoteRecord): NoteRecord {
  if (!known) return incoming;
  const merged = {
    ...known,
    text: later(known.text, incoming.text),
    tag: later(known.tag, incoming.tag),
    pinned: later(known.pinned, incoming.pinned),
    verse: later(known.verse, incoming.verse),
  };
  return NOTE_FIELDS.every((field) => merged[field] === known[field]) ? known : merged;
}
