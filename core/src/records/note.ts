import { z } from 'zod';
import type { Day } from '../days';
import { editTimeSchema, later, stamped, type RecordKind, type Stamped } from './kind';
import { mergeWritings, offered, rewrite, UNWRITTEN, versionOf, writingSchema } from './writing';

/** The passage that he wrote on. It has a date only if it was a day's verse. */
const verseLinkSchema = z.object({ date: z.string().nullable(), reference: z.string().nullable() });
export type VerseLink = z.infer<typeof verseLinkSchema>;

export const answerSchema = z.object({ date: z.string(), text: z.string().nullable() });
export type Answer = z.infer<typeof answerSchema>;

const RESURFACES = { value: true, at: 0 };

/** Every field carries the time of its last edit. A deleted note is one whose text is null. */
const noteRecordSchema = z.object({
  id: z.string(),
  createdAt: editTimeSchema,
  /** The day on which he wrote it, where he then was. Release 1.1.0 sends none, so the server fills it in. */
  day: z.string().optional(),
  text: writingSchema(z.string()),
  /** Renaming a tag leaves `at` alone and sets `bulkAt`, so that any edit of this one note's tag beats the renaming. */
  tag: stamped(z.string().nullable()).extend({ bulkAt: editTimeSchema.optional() }),
  pinned: stamped(z.boolean()),
  verse: stamped(verseLinkSchema.nullable()),
  answer: writingSchema(answerSchema).default(UNWRITTEN),
  /** False once he has asked never to be shown it again. */
  resurface: stamped(z.boolean()).default(RESURFACES),
});
export type NoteRecord = z.infer<typeof noteRecordSchema>;

/** New values for some of a note's fields. Null text deletes the note. */
export type NoteEdit = {
  [Field in Exclude<keyof NoteRecord, 'id' | 'createdAt' | 'day'>]?: NoteRecord[Field]['value'];
};

/** The versions of a note's text and answer. */
export interface NoteVersions {
  text: string;
  answer: string;
}

export const versionsOf = ({ text, answer }: NoteRecord): NoteVersions => ({
  text: versionOf(text),
  answer: versionOf(answer),
});

export const isLive = (note: NoteRecord | undefined): boolean => note !== undefined && note.text.value !== null;

function laterTag(known: NoteRecord['tag'], incoming: NoteRecord['tag']): NoteRecord['tag'] {
  const lead = known.at === incoming.at ? (incoming.bulkAt ?? 0) - (known.bulkAt ?? 0) : 0;
  return lead === 0 ? later(known, incoming) : lead > 0 ? incoming : known;
}

const earlierDay = (a: Day | undefined, b: Day | undefined): Day | undefined => (a && b && b < a ? b : (a ?? b));

export const noteKind: RecordKind<NoteRecord> = {
  name: 'notes',
  schema: noteRecordSchema,
  batchSize: 100,
  isLive,
  merge: (known, incoming) => ({
    id: known.id,
    createdAt: Math.min(known.createdAt, incoming.createdAt),
    day: earlierDay(known.day, incoming.day),
    text: mergeWritings(known.text, incoming.text),
    tag: laterTag(known.tag, incoming.tag),
    pinned: later(known.pinned, incoming.pinned),
    verse: later(known.verse, incoming.verse),
    answer: mergeWritings(known.answer, incoming.answer),
    resurface: later(known.resurface, incoming.resurface),
  }),
};

/** A note that nobody has written in yet: any edit of any field wins over it. */
export function blankNote(id: string, createdAt: number, day?: Day): NoteRecord {
  const pinned = { value: false, at: 0 };
  return {
    id,
    createdAt,
    day,
    text: UNWRITTEN,
    tag: UNWRITTEN,
    pinned,
    verse: UNWRITTEN,
    answer: UNWRITTEN,
    resurface: RESURFACES,
  };
}

/** The note with `edit` written into it at the time `at`. Deleting it also erases the answer that he saw. */
export function editNote(
  note: NoteRecord,
  edit: NoteEdit,
  at: number,
  writer?: string,
  saw?: Partial<NoteVersions>,
): NoteRecord {
  const { text, answer = text === null && note.answer.value ? null : undefined } = edit;
  const written = <Value>(old: Stamped<Value>, value: Value | undefined): Stamped<Value> =>
    value === undefined ? old : { value, at };
  return {
    ...note,
    text: text === undefined ? note.text : rewrite(note.text, text, at, writer, saw?.text),
    tag: written(note.tag, edit.tag),
    pinned: written(note.pinned, edit.pinned),
    verse: written(note.verse, edit.verse),
    answer: answer === undefined ? note.answer : rewrite(note.answer, answer, at, writer, saw?.answer),
    resurface: written(note.resurface, edit.resurface),
  };
}

/** Words that lost to a write made without seeing them. */
export type SetAside = { noteId: string; version: string; writtenAt: number; text: string } & (
  { field: 'text' } | { field: 'answer'; date: string }
);

/** An answer whose entry was deleted elsewhere has nowhere to show, so it is offered too. */
export function setAsideOf(note: NoteRecord): SetAside[] {
  const { id: noteId, text, answer } = note;
  if (isLive(note) && !text.setAside && !answer.setAside) return [];
  const texts = offered(text).flatMap((written): SetAside[] =>
    written.value
      ? [{ noteId, field: 'text', version: versionOf(written), writtenAt: written.at, text: written.value }]
      : [],
  );
  const answers = [...(isLive(note) ? [] : [answer]), ...offered(answer)].flatMap((written): SetAside[] => {
    const { date = '', text } = written.value ?? {};
    return text ? [{ noteId, field: 'answer', version: versionOf(written), writtenAt: written.at, text, date }] : [];
  });
  return [...texts, ...answers];
}
