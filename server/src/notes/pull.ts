import type { NotesPull } from '@mens-social/core/notes';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { invalidCursor } from '../errors';
import { notesOf, toRecord } from './queries';

const PULL_SIZE = 500;

const changedSince = (db: Db, { userId, revision }: { userId: string; revision: number }) =>
  notesOf(db, userId)
    .where('revision', '>', revision)
    .orderBy('revision')
    .limit(PULL_SIZE + 1)
    .execute();

/** His notes that changed after the cursor, deleted ones too. The cursor is the revision of the last one sent. */
export async function pullNotes(
  ctx: Context,
  user: { id: string },
  { cursor = '0' }: { cursor?: string },
): Promise<NotesPull> {
  if (!/^\d{1,15}$/.test(cursor)) throw invalidCursor();
  const found = await changedSince(ctx.db, { userId: user.id, revision: Number(cursor) });
  const page = found.slice(0, PULL_SIZE);
  return { notes: page.map(toRecord), cursor: String(page.at(-1)?.revision ?? cursor), more: found.length > PULL_SIZE };
}
