import type { Day } from '@mens-social/core/days';
import { z } from 'zod';
import { newId } from '../platform/ids';
import { joinParts } from '../sync/session';
import { currentNote } from './notebook';
import type { Writing } from './notebook-edits';
import { createAccountStore } from '../sync/account-store';

/** Which editor: an entry's own, the one for a new entry on a day's verse, or the one for a new entry on no verse. */
export interface EditorTarget {
  noteId?: string;
  verseDate?: Day;
  verseReference?: string;
}

export interface Draft {
  target: EditorTarget;
  /** Chosen when the writing began, so a draft that outlives its save edits that entry instead of adding another. */
  id: string;
  writing: Writing;
  /** The entry as it was when he began to edit it. */
  opened?: Writing;
}

/** Unsaved writing, by editor. It stays on this phone. */
export const useNoteDrafts = createAccountStore('note-drafts', z.custom<{ drafts: Record<string, Draft> }>(), {
  drafts: {},
});

export const draftKey = ({ noteId, verseDate }: EditorTarget): string => noteId ?? verseDate ?? 'new';

export const draftFor = (target: EditorTarget): Draft | undefined => useNoteDrafts.getState().drafts[draftKey(target)];

/** Where an editor starts: its draft, else the entry, else a blank page. Undefined if the entry is gone. */
export function beginDraft(target: EditorTarget): Draft | undefined {
  const kept = draftFor(target);
  if (kept) return kept;
  const { noteId, verseDate, verseReference = null } = target;
  if (!noteId) {
    const verse = verseDate ? { date: verseDate, reference: verseReference } : null;
    return { target, id: newId(), writing: { text: '', tag: '', verse } };
  }
  const note = currentNote(noteId);
  if (!note?.text.value) return undefined;
  const opened = { text: note.text.value, tag: note.tag.value ?? '', verse: note.verse.value };
  return { target, id: noteId, writing: opened, opened };
}

/** Whether closing the editor would leave anything of his behind. */
export function holdsChanges({ writing, opened }: Draft): boolean {
  if (!opened) return writing.text.trim() !== '';
  return writing.text !== opened.text || writing.tag !== opened.tag || writing.verse?.date !== opened.verse?.date;
}

export async function dropDraft(target: EditorTarget): Promise<void> {
  const { [draftKey(target)]: dropped, ...drafts } = useNoteDrafts.getState().drafts;
  if (dropped) await useNoteDrafts.save({ drafts });
}

export function keepDraft(draft: Draft): Promise<void> {
  if (!holdsChanges(draft)) return dropDraft(draft.target);
  return useNoteDrafts.save({ drafts: { ...useNoteDrafts.getState().drafts, [draftKey(draft.target)]: draft } });
}

export const noteDraftsPart = joinParts(useNoteDrafts);
