import { latestDayOnEarth } from '@mens-social/core/days';
import { LIMITS } from '@mens-social/core/limits';
import { type NoteBatchAnswer, NOTEBOOK_FULL, type NoteRecord } from '@mens-social/core/notes';
import { isLive, mergeNotes } from '@mens-social/core/notes-merge';
import type { Refusal } from '@mens-social/core/wire';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { NoteCounts } from '../db/tables/notes';
import { nextRevision } from '../users/revision';
import { capEditTimes } from './edit-times';
import { countNotes, findStored, storeCounts, storeNote } from './queries';

export interface NoteWrite {
  id: string;
  /** The note as the writer would have it, given what is stored. */
  propose(known: NoteRecord | undefined, trx: Trx, now: number): NoteRecord | Promise<NoteRecord>;
}

const NO_MORE_NOTES = `This account has written ${LIMITS.notesEverPerUser.toLocaleString('en')} entries, deleted ones included, and can add no more.`;

const takesNewIds = ({ noteCount, deletedCount }: NoteCounts): boolean =>
  noteCount + deletedCount < LIMITS.notesEverPerUser;

function refusalOf(
  note: NoteRecord,
  known: NoteRecord | undefined,
  counts: NoteCounts,
  now: number,
): Refusal | undefined {
  if (!isLive(note)) return undefined;
  if (!known && !takesNewIds(counts)) return { code: 'notebook_full', message: NO_MORE_NOTES };
  if (!isLive(known) && counts.noteCount >= LIMITS.notesPerUser)
    return { code: 'notebook_full', message: NOTEBOOK_FULL };
  const link = note.verse.value;
  if (link && link.date > latestDayOnEarth(now))
    return { code: 'future_date', message: 'The linked verse is from a day that has not begun yet.' };
  return undefined;
}

/** Every write to a note passes through here: merged with what is stored, and refused on its own or not at all. */
export async function writeNotes(ctx: Context, userId: string, writes: NoteWrite[]): Promise<NoteBatchAnswer> {
  if (writes.length === 0) return { notes: [], refusals: [] };
  return ctx.write(async (trx) => {
    let revision = (await nextRevision(trx, userId, writes.length)) - writes.length;
    const now = ctx.now();
    const ids = writes.map(({ id }) => id);
    const stored = await findStored(trx, userId, ids);
    const before = await countNotes(trx, userId);
    const counts = { ...before };
    const answer: NoteBatchAnswer = { notes: [], refusals: [] };

    for (const { id, propose } of writes) {
      const known = stored.get(id)?.note;
      const { note: incoming, capped } = capEditTimes(await propose(known, trx, now), stored.get(id), now);
      const note = mergeNotes(known, incoming);
      const refusal = note === known ? undefined : refusalOf(note, known, counts, now);
      if (refusal) answer.refusals.push({ id, ...refusal });
      else answer.notes.push(note);
      if (refusal || note === known) continue;
      // This one was deleted before it was sent. Where no new id is taken, it needs no row to keep it away.
      if (!known && !takesNewIds(counts)) continue;
      await storeNote(trx, userId, ++revision, { note, capped });
      stored.set(id, { note, capped });
      if (known) counts[isLive(known) ? 'noteCount' : 'deletedCount'] -= 1;
      counts[isLive(note) ? 'noteCount' : 'deletedCount'] += 1;
    }
    if (counts.noteCount !== before.noteCount || counts.deletedCount !== before.deletedCount)
      await storeCounts(trx, { userId, ...counts });
    return answer;
  });
}
