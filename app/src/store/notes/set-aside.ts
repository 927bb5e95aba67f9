import { localDay } from '@mens-social/core/days';
import type { Entry } from '@mens-social/core/notes/entries';
import { blankNote, type NoteEdit, type NoteRecord, type SetAside } from '@mens-social/core/records/note';
import { discard, versionOf } from '@mens-social/core/records/writing';
import { ExplainedError } from '@/api/errors';
import { newId } from '@/platform/ids';
import { noteRecords } from './notebook';
import { edited } from './edits';

/** Its note, with this text no longer on offer. */
function without({ noteId, field, version }: SetAside): NoteRecord {
  const note = noteRecords.get(noteId);
  if (!note) throw new ExplainedError('That text is no longer here.');
  if (field === 'text') return { ...note, text: discard(note.text, version) };
  return versionOf(note.answer) === version
    ? edited(note, { answer: null })
    : { ...note, answer: discard(note.answer, version) };
}

export const discardSetAside = async (aside: SetAside): Promise<void> => noteRecords.save([without(aside)]);

/**
 * Puts it in place of the words that `shown` has, and sets aside any that have arrived since. A text brings a deleted
 * entry back; an answer needs the entry to be there.
 */
export async function adoptSetAside(aside: SetAside, shown: Entry | undefined): Promise<void> {
  const { text } = aside;
  const edit: NoteEdit = aside.field === 'text' ? { text } : { answer: { date: aside.date, text } };
  await noteRecords.save([edited(without(aside), edit, shown?.versions ?? { [aside.field]: aside.version })]);
}

/** Makes it an entry of its own, dated when it was written, with the first entry's tag and verse. */
export async function keepSetAside(aside: SetAside): Promise<void> {
  const first = without(aside);
  const own = edited(blankNote(newId(), aside.writtenAt, localDay(aside.writtenAt)), {
    text: aside.text,
    tag: first.tag.value,
    verse: first.verse.value,
  });
  await noteRecords.save([own, first]);
}
