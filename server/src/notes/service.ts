import { randomUUID } from 'node:crypto';
import { typedReferenceSchema } from '@mens-social/core/notes/references';
import type { NewNoteInput, Note, NoteEditInput } from '@mens-social/core/notes/schemas';
import { later, type Stamped } from '@mens-social/core/records/kind';
import { blankNote, editNote, isLive, noteKind, type NoteEdit, type NoteRecord } from '@mens-social/core/records/note';
import type { Page } from '@mens-social/core/wire';
import type { Context } from '../context';
import { newestFirst } from '../db/paging';
import { invalid, notFound, type RefusalError } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import type { EditClock } from '../sync/edit-times';
import { findRecord, listedRowsOf, recordIn } from '../sync/queries';
import type { WriteScope } from '../sync/rules';
import { writeAs, writeRecord } from '../sync/write';
import { referenceShown } from '../reading/plan';
import { presentNote } from './present';
import { noteRules } from './rules';

const PAGE_SIZE = 100;

const missing = (): RefusalError => notFound('That entry');

/** A write that names no version: each field that it wins is replaced, each that it loses is left, and nothing is set aside. */
function lastWriteWins(note: NoteRecord, edit: NoteEdit, at: number): NoteRecord {
  const wins = ([field, value]: [string, unknown]): boolean => {
    const held: Stamped<unknown> = note[field as keyof NoteEdit];
    return value !== undefined && later(held, { value, at }) !== held;
  };
  return editNote(note, Object.fromEntries(Object.entries(edit).filter(wins)), at);
}

async function writeOne(
  ctx: Context,
  user: SignedInUser,
  id: string,
  propose: (known: NoteRecord | undefined, clock: EditClock, scope: WriteScope) => NoteRecord | Promise<NoteRecord>,
): Promise<Note> {
  const note = await writeAs(ctx, user, (scope) =>
    writeRecord(scope, noteRules, { id, propose: (known, clock) => propose(known, clock, scope) }),
  );
  if (!note) throw missing();
  return presentNote(user.id, note);
}

function standardReference(typed: string): string {
  const { data, error } = typedReferenceSchema.safeParse(typed);
  if (error) throw invalid(error.issues[0]?.message ?? 'That is not a reference.');
  return data;
}

/** A link with a date keeps its reference, or takes the one that he was shown that day. One with no date is any passage. */
async function toEdit({ ctx, trx, user }: WriteScope, note: NoteRecord, input: NoteEditInput): Promise<NoteEdit> {
  const { text, tag, pinned, answer, resurface, verseDate, verseReference } = input;
  const edit = { text, tag, pinned, answer, resurface };
  if (verseDate === undefined && verseReference === undefined) return edit;
  const linked = note.verse.value;
  const date = verseDate === undefined ? linked?.date : verseDate;
  if (!date) {
    if (!verseReference) return { ...edit, verse: null };
    const reference = verseReference === linked?.reference ? verseReference : standardReference(verseReference);
    return { ...edit, verse: { date: null, reference } };
  }
  const kept = date === linked?.date ? linked.reference : null;
  const reference = verseReference ?? kept ?? (await referenceShown(ctx, trx, user.id, date)) ?? null;
  return { ...edit, verse: { date, reference } };
}

export function listNotes({ db }: Context, userId: string, cursor?: string): Promise<Page<Note>> {
  return newestFirst(listedRowsOf(db, noteKind, userId), { cursor, size: PAGE_SIZE }, (row) =>
    presentNote(userId, recordIn(noteKind, row)),
  );
}

export async function readNote({ db }: Context, userId: string, id: string): Promise<Note> {
  const note = await findRecord(db, noteKind, userId, id);
  if (!note || !isLive(note)) throw missing();
  return presentNote(userId, note);
}

export function createNote(ctx: Context, user: SignedInUser, input: NewNoteInput): Promise<Note> {
  const { id = randomUUID(), updatedAt, createdAt = updatedAt } = input;
  return writeOne(ctx, user, id, async (known, clock, scope) => {
    // With no time of its own, a second create is a replay of the first, and must not undo what came after.
    if (known && updatedAt === undefined) return known;
    const note = known ?? blankNote(id, clock.timeOf(createdAt, id));
    return lastWriteWins(note, await toEdit(scope, note, input), clock.timeOf(updatedAt ?? createdAt, input));
  });
}

export function changeNote(ctx: Context, user: SignedInUser, id: string, input: NoteEditInput): Promise<Note> {
  return writeOne(ctx, user, id, async (known, clock, scope) => {
    if (!known) throw missing();
    return lastWriteWins(known, await toEdit(scope, known, input), clock.timeOf(input.updatedAt, input));
  });
}

export function deleteNote(ctx: Context, user: SignedInUser, id: string, updatedAt?: string): Promise<Note> {
  return writeOne(ctx, user, id, (known, clock) => {
    if (!known) throw missing();
    return !isLive(known) && updatedAt === undefined
      ? known
      : lastWriteWins(known, { text: null }, clock.timeOf(updatedAt, null));
  });
}
