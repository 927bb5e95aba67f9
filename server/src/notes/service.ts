import { randomUUID } from 'node:crypto';
import type { NewNoteInput, Note, NoteEditInput, NoteRecord } from '@mens-social/core/notes';
import { blankNote, editNote, type NoteEdit } from '@mens-social/core/notes-merge';
import type { Page } from '@mens-social/core/wire';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { newestFirst } from '../db/paging';
import { invalid, notFound, RefusalError } from '../errors';
import { referenceShown } from '../verses/plan';
import { arrivalTime } from './edit-times';
import { notesOf, presentNote, presentRow } from './queries';
import { type NoteWrite, writeNotes } from './write';

const PAGE_SIZE = 100;

/** Zero is kept for fields that nobody has written. */
const timeOf = (instant: string | undefined): number | undefined =>
  instant === undefined ? undefined : Math.max(1, Date.parse(instant));

const missing = (): RefusalError => notFound('That entry');

async function writeOne(ctx: Context, userId: string, write: NoteWrite): Promise<Note> {
  const { notes, refusals } = await writeNotes(ctx, userId, [write]);
  const [note] = notes;
  const [refusal] = refusals;
  if (refusal) throw new RefusalError(refusal.code === 'notebook_full' ? 409 : 400, refusal.code, refusal.message);
  if (!note) throw missing();
  return presentNote(userId, note);
}

/** A link keeps the reference that it has. A new one with none takes the reference that he was shown that day. */
async function toEdit(
  ctx: Context,
  trx: Trx,
  userId: string,
  note: NoteRecord,
  input: NoteEditInput,
): Promise<NoteEdit> {
  const { text, tag, pinned, verseDate, verseReference } = input;
  if (verseDate === undefined && verseReference === undefined) return { text, tag, pinned };
  const linked = note.verse.value;
  const date = verseDate === undefined ? linked?.date : verseDate;
  if (!date && verseReference) throw invalid('A verse reference needs the date of its verse, in "verseDate".');
  if (!date) return { text, tag, pinned, verse: null };
  const kept = date === linked?.date ? linked.reference : null;
  const reference = verseReference ?? kept ?? (await referenceShown(ctx, trx, userId, date)) ?? null;
  return { text, tag, pinned, verse: { date, reference } };
}

export function listNotes(ctx: Context, userId: string, cursor?: string): Promise<Page<Note>> {
  return newestFirst(notesOf(ctx.db, userId).where('text', 'is not', null), { cursor, size: PAGE_SIZE }, presentRow);
}

export async function readNote(ctx: Context, userId: string, id: string): Promise<Note> {
  const row = await notesOf(ctx.db, userId).where('id', '=', id).executeTakeFirst();
  if (!row?.text) throw missing();
  return presentRow(row);
}

export function createNote(ctx: Context, userId: string, input: NewNoteInput): Promise<Note> {
  const id = input.id ?? randomUUID();
  const [createdAt, updatedAt] = [timeOf(input.createdAt), timeOf(input.updatedAt)];
  return writeOne(ctx, userId, {
    id,
    async propose(known, trx, now) {
      // With no time of its own, a second create is a replay of the first, and must not undo what came after.
      if (known && updatedAt === undefined) return known;
      const note = known ?? blankNote(id, createdAt ?? updatedAt ?? now);
      return editNote(note, await toEdit(ctx, trx, userId, note, input), updatedAt ?? note.createdAt);
    },
  });
}

export function changeNote(ctx: Context, userId: string, id: string, input: NoteEditInput): Promise<Note> {
  return writeOne(ctx, userId, {
    id,
    async propose(known, trx, now) {
      if (!known) throw missing();
      const edit = await toEdit(ctx, trx, userId, known, input);
      return editNote(known, edit, timeOf(input.updatedAt) ?? arrivalTime(known, now));
    },
  });
}

export function deleteNote(ctx: Context, userId: string, id: string, updatedAt?: string): Promise<Note> {
  return writeOne(ctx, userId, {
    id,
    propose(known, _trx, now) {
      if (!known) throw missing();
      if (known.text.value === null && updatedAt === undefined) return known;
      return editNote(known, { text: null }, timeOf(updatedAt) ?? arrivalTime(known, now));
    },
  });
}
