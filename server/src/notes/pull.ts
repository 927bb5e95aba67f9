import type { NotesPull } from '@mens-social/core/notes/schemas';
import { noteKind } from '@mens-social/core/records/note';
import type { Context } from '../context';
import { invalidCursor } from '../errors';
import { changesSince } from '../sync/pull';
import { recordIn } from '../sync/queries';
import { plainNote } from './present';

export async function pullNotes(
  { db }: Context,
  user: { id: string },
  { cursor = '0' }: { cursor?: string },
): Promise<NotesPull> {
  if (!/^\d{1,15}$/.test(cursor)) throw invalidCursor();
  const { rows, end, more } = await changesSince(db, {
    userId: user.id,
    after: Number(cursor),
    size: 500,
    kinds: [noteKind],
  });
  return { notes: rows.map((row) => plainNote(recordIn(noteKind, row))), cursor: String(end), more };
}
