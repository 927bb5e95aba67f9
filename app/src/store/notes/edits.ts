import { type Day, localDay } from '@mens-social/core/days';
import { LIMITS } from '@mens-social/core/limits';
import { NOTEBOOK_FULL } from '@mens-social/core/notes/schemas';
import { type Entry, tagKeyOf } from '@mens-social/core/notes/entries';
import { lastEditOf } from '@mens-social/core/records/kind';
import {
  blankNote,
  editNote,
  isLive,
  type NoteEdit,
  type NoteRecord,
  type NoteVersions,
} from '@mens-social/core/records/note';
import { ExplainedError } from '@/api/errors';
import { editTime } from '@/sync/clock';
import { thisWriter } from '@/sync/writer';
import { fetchWholeNotebook, loadNotebook, noteRecords, useNotebook } from './notebook';

/** An edit always follows the version that he was looking at, whatever this phone's clock says. */
export function edited(note: NoteRecord, edit: NoteEdit, saw?: Partial<NoteVersions>): NoteRecord {
  if (edit.text && !isLive(note) && useNotebook.getState().entries.length >= LIMITS.notesPerUser)
    throw new ExplainedError(NOTEBOOK_FULL);
  return editNote(note, edit, editTime(lastEditOf(note)), thisWriter(), saw);
}

/** How he already spells this tag, if he uses it. */
function usedSpelling(tag: string): string | undefined {
  const key = tagKeyOf(tag);
  return useNotebook.getState().entries.find(({ tagKey }) => tagKey === key)?.tag ?? undefined;
}

interface WriteOrigin {
  /** The versions that he was working from. Any other is set aside. Left out, they are those now shown. */
  saw?: Partial<NoteVersions>;
  /** When he began a new entry, and the day that it then was. */
  createdAt?: number;
  day?: Day;
}

/** Writes checked values into a note, and resolves when they are on disk. Text makes the note, or brings it back. */
export async function writeNote(id: string, edit: NoteEdit, origin: WriteOrigin = {}): Promise<void> {
  // With nothing to wait for, the entry is drawn together with the rest of the tap's changes.
  if (useNotebook.getState().status !== 'ready') await loadNotebook();
  const { saw, createdAt = editTime(), day = localDay(createdAt) } = origin;
  const note = noteRecords.get(id) ?? blankNote(id, createdAt, day);
  await noteRecords.save([edited(note, { ...edit, tag: edit.tag && (usedSpelling(edit.tag) ?? edit.tag) }, saw)]);
}

/** Erases the words that `entry` shows. Any that another phone has written since are set aside. */
export const deleteNote = ({ id, versions }: Entry): Promise<void> => writeNote(id, { text: null }, { saw: versions });

export const removeAnswer = ({ id, versions }: Entry): Promise<void> =>
  writeNote(id, { answer: null }, { saw: versions });

export const pinNote = (id: string, pinned: boolean): Promise<void> => writeNote(id, { pinned });

/** Is told how many entries have the tag, and the existing tag into which it would merge, if any. */
export type AskAboutTag = (count: number, into: string | undefined) => Promise<boolean>;

/** Renames a tag on every entry, or removes it with null. A name already in use merges the two. False if he declined. */
export async function changeTag(key: string, name: string | null, agrees?: AskAboutTag): Promise<boolean> {
  if (!(await fetchWholeNotebook()))
    throw new ExplainedError('This phone has only part of your notebook. Connect, and try again.');
  const into = name === null || tagKeyOf(name) === key ? undefined : usedSpelling(name);
  const tagged = useNotebook
    .getState()
    .entries.flatMap(({ id, tagKey }) => (tagKey === key && noteRecords.get(id)) || []);
  if (agrees && !(await agrees(tagged.length, into))) return false;
  const bulkAt = editTime();
  const retagged = (note: NoteRecord): NoteRecord => ({
    ...note,
    tag: { value: into ?? name, at: note.tag.at, bulkAt: Math.max(bulkAt, (note.tag.bulkAt ?? note.tag.at) + 1) },
  });
  await noteRecords.save(tagged.map(retagged));
  return true;
}
