import { LIMITS } from '@mens-social/core/limits';
import { NOTEBOOK_FULL } from '@mens-social/core/notes/schemas';
import { countTags, tagKeyOf } from '@mens-social/core/notes/entries';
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
import { loadNotebook, noteRecords, useNotebook } from './notebook';

/** An edit always follows the version that he was looking at, whatever this phone's clock says. */
export function edited(note: NoteRecord, edit: NoteEdit, saw?: Partial<NoteVersions>): NoteRecord {
  if (edit.text && !isLive(note) && useNotebook.getState().entries.length >= LIMITS.notesPerUser)
    throw new ExplainedError(NOTEBOOK_FULL);
  return editNote(note, edit, editTime(lastEditOf(note)), thisWriter(), saw);
}

/** A tag that he already uses keeps its spelling. */
function usualSpelling(tag: string): string {
  const key = tagKeyOf(tag);
  return countTags(useNotebook.getState().entries).find((known) => known.key === key)?.name ?? tag;
}

interface WriteOrigin {
  /** The versions that he was working from. Any other is set aside. Left out, they are those now shown. */
  saw?: Partial<NoteVersions>;
  /** When he began a new entry. */
  createdAt?: number;
}

/** Writes checked values into a note, and resolves when they are on disk. Text makes the note, or brings it back. */
export async function writeNote(id: string, edit: NoteEdit, { saw, createdAt }: WriteOrigin = {}): Promise<void> {
  // With nothing to wait for, the entry is drawn together with the rest of the tap's changes.
  if (useNotebook.getState().status !== 'ready') await loadNotebook();
  const note = noteRecords.get(id) ?? blankNote(id, createdAt ?? editTime());
  await noteRecords.save([edited(note, { ...edit, tag: edit.tag && usualSpelling(edit.tag) }, saw)]);
}

export const deleteNote = (id: string): Promise<void> => writeNote(id, { text: null });

export const pinNote = (id: string, pinned: boolean): Promise<void> => writeNote(id, { pinned });

/** Renames a tag on every entry, or removes it with null. A name already in use merges the two tags. */
export async function changeTag(key: string, name: string | null): Promise<void> {
  await loadNotebook();
  const tag = name === null || tagKeyOf(name) === key ? name : usualSpelling(name);
  const tagged = useNotebook
    .getState()
    .entries.flatMap(({ id, tagKey }) => (tagKey === key && noteRecords.get(id)) || []);
  const bulkAt = editTime();
  const retagged = (note: NoteRecord): NoteRecord => ({
    ...note,
    tag: { value: tag, at: note.tag.at, bulkAt: Math.max(bulkAt, (note.tag.bulkAt ?? note.tag.at) + 1) },
  });
  await noteRecords.save(tagged.map(retagged));
}
