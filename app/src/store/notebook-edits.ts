import { LIMITS } from '@mens-social/core/limits';
import { NOTEBOOK_FULL, type NoteRecord, noteFormSchema, type VerseLink } from '@mens-social/core/notes';
import { countTags, tagKeyOf } from '@mens-social/core/notes-entries';
import { blankNote, editNote, isLive, NOTE_FIELDS, type NoteEdit } from '@mens-social/core/notes-merge';
import { ExplainedError } from '../api/errors';
import { editTime } from '../sync/clock';
import { currentNote, loadNotebook, noteWrites, useNotebook } from './notebook';

/** What the editor holds, as typed. */
export interface Writing {
  text: string;
  tag: string;
  verse: VerseLink | null;
}

/** An edit always follows the version that he was looking at, whatever this phone's clock says. */
function edited(note: NoteRecord, edit: NoteEdit): NoteRecord {
  const seen = NOTE_FIELDS.filter((field) => edit[field] !== undefined).map((field) => note[field].at);
  return editNote(note, edit, editTime(Math.max(0, ...seen)));
}

async function editNotes(choose: () => string[], edit: NoteEdit): Promise<void> {
  await loadNotebook();
  const notes = choose().flatMap((id) => currentNote(id) ?? []);
  await noteWrites.add(notes.map((note) => edited(note, edit)));
}

/** A tag that he already uses keeps its spelling. */
function usualSpelling(tag: string): string {
  const key = tagKeyOf(tag);
  return countTags(useNotebook.getState().entries).find((known) => known.key === key)?.name ?? tag;
}

/**
 * Saves a new or edited entry, resolving when it is on disk. Only the fields that differ from `opened` are written,
 * so what another phone changed while the editor was open stands. Saving a note deleted meanwhile brings it back.
 */
export async function saveNote(id: string, writing: Writing, opened?: Writing): Promise<void> {
  const form = noteFormSchema.safeParse(writing);
  if (!form.success) throw new ExplainedError(form.error.issues[0]?.message);
  // With nothing to wait for, the entry is drawn together with the rest of the tap's changes.
  if (useNotebook.getState().status !== 'ready') await loadNotebook();
  const note = currentNote(id);
  const base = isLive(note) ? opened : undefined;
  if (!isLive(note) && useNotebook.getState().entries.length >= LIMITS.notesPerUser)
    throw new ExplainedError(NOTEBOOK_FULL);

  const { text, tag } = form.data;
  const edit: NoteEdit = {};
  if (text !== base?.text) edit.text = text;
  if ((tag ?? '') !== base?.tag) edit.tag = tag && usualSpelling(tag);
  if (!base || writing.verse?.date !== base.verse?.date) edit.verse = writing.verse;
  if (Object.keys(edit).length > 0) await noteWrites.add([edited(note ?? blankNote(id, editTime()), edit)]);
  else noteWrites.retry([id]);
}

export const deleteNote = (id: string): Promise<void> => editNotes(() => [id], { text: null });

export const pinNote = (id: string, pinned: boolean): Promise<void> => editNotes(() => [id], { pinned });

/** Renames a tag on every entry, or removes it with null. A name already in use merges the two tags. */
export async function changeTag(key: string, name: string | null): Promise<void> {
  await loadNotebook();
  const tag = name === null || tagKeyOf(name) === key ? name : usualSpelling(name);
  const tagged = (): string[] => useNotebook.getState().entries.flatMap((e) => (e.tagKey === key ? [e.id] : []));
  await editNotes(tagged, { tag });
}
