import type { Note, NoteRecord } from '@mens-social/core/notes';
import { lastEditOf } from '@mens-social/core/notes-merge';
import { toInstant } from '@mens-social/core/wire';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Trx } from '../db/database';
import type { Tables } from '../db/tables';
import type { NoteCounts, NoteRow } from '../db/tables/notes';
import type { CappedEdit, StoredNote } from './edit-times';

export function toRecord(row: NoteRow): NoteRecord {
  const verse = row.verseDate === null ? null : { date: row.verseDate, reference: row.verseReference };
  return {
    id: row.id,
    createdAt: row.createdAt,
    text: { value: row.text, at: row.textAt },
    tag: { value: row.tag, at: row.tagAt },
    pinned: { value: row.pinned === 1, at: row.pinnedAt },
    verse: { value: verse, at: row.verseAt },
  };
}

export function presentNote(userId: string, note: NoteRecord): Note {
  return {
    id: note.id,
    userId,
    text: note.text.value ?? '',
    tag: note.tag.value,
    pinned: note.pinned.value,
    verseDate: note.verse.value?.date ?? null,
    verseReference: note.verse.value?.reference ?? null,
    deleted: note.text.value === null,
    createdAt: toInstant(note.createdAt),
    updatedAt: toInstant(lastEditOf(note)),
  };
}

export const presentRow = (row: NoteRow): Note => presentNote(row.userId, toRecord(row));

export const notesOf = (db: Db, userId: string): SelectQueryBuilder<Tables, 'notes', NoteRow> =>
  db.selectFrom('notes').selectAll().where('userId', '=', userId);

export async function findStored(db: Db, userId: string, ids: string[]): Promise<Map<string, StoredNote>> {
  const rows = await notesOf(db, userId).where('id', 'in', ids).execute();
  return new Map(
    rows.map((row) => [row.id, { note: toRecord(row), capped: JSON.parse(row.cappedEdits) as CappedEdit[] }]),
  );
}

const upsertNote = (db: Db, row: NoteRow) => {
  const edited = {
    text: row.text,
    textAt: row.textAt,
    tag: row.tag,
    tagAt: row.tagAt,
    pinned: row.pinned,
    pinnedAt: row.pinnedAt,
    verseDate: row.verseDate,
    verseReference: row.verseReference,
    verseAt: row.verseAt,
    cappedEdits: row.cappedEdits,
    revision: row.revision,
  };
  return db
    .insertInto('notes')
    .values({ userId: row.userId, id: row.id, createdAt: row.createdAt, ...edited })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(edited))
    .execute();
};

export async function storeNote(trx: Trx, userId: string, revision: number, stored: StoredNote): Promise<void> {
  const { id, createdAt, text, tag, pinned, verse } = stored.note;
  await upsertNote(trx, {
    userId,
    id,
    createdAt,
    revision,
    text: text.value,
    textAt: text.at,
    tag: tag.value,
    tagAt: tag.at,
    pinned: Number(pinned.value),
    pinnedAt: pinned.at,
    verseDate: verse.value?.date ?? null,
    verseReference: verse.value?.reference ?? null,
    verseAt: verse.at,
    cappedEdits: JSON.stringify(stored.capped),
  });
}

const selectCounts = (db: Db, { userId }: { userId: string }) =>
  db.selectFrom('notebooks').select(['noteCount', 'deletedCount']).where('userId', '=', userId).execute();

export const countNotes = async (db: Db, userId: string): Promise<NoteCounts> =>
  (await selectCounts(db, { userId }))[0] ?? { noteCount: 0, deletedCount: 0 };

export const storeCounts = (db: Db, { userId, noteCount, deletedCount }: Tables['notebooks']): Promise<unknown> =>
  db
    .insertInto('notebooks')
    .values({ userId, noteCount, deletedCount })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ noteCount, deletedCount }))
    .execute();
