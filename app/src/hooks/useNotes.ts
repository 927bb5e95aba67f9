import type { Day } from '@mens-social/core/days';
import type { Entry } from '@mens-social/core/notes-entries';
import { useEffect, useMemo } from 'react';
import { tolerate } from '../api/errors';
import { useLocked } from '../store/note-lock';
import { loadNotebook, type NotebookState, useNotebook } from '../store/notebook';

const HIDDEN: readonly Entry[] = [];

/** A failure shows as the notebook's `failed` status. */
export const openNotebook = (): void => void tolerate('opening the notebook', loadNotebook());

/** His notebook, read from disk on first use. Screens get entries only from here, and get none while it is locked. */
export function useNotes(): NotebookState {
  useEffect(openNotebook, []);
  const notebook = useNotebook();
  return useLocked() ? { ...notebook, entries: HIDDEN } : notebook;
}

export function useEntry(id: string): Entry | undefined {
  const { entries } = useNotes();
  return useMemo(() => entries.find((entry) => entry.id === id), [entries, id]);
}

/** Undefined until the notebook has loaded. The lock hides his words, not their number. */
export function useNoteCount(): number | undefined {
  useEffect(openNotebook, []);
  return useNotebook(({ status, entries }) => (status === 'ready' ? entries.length : undefined));
}

/** What he wrote on that day or about its verse, newest first. */
export function useNotesOnVerse(date: Day): Entry[] {
  const { entries } = useNotes();
  return useMemo(() => entries.filter((entry) => entry.day === date || entry.verse?.date === date), [entries, date]);
}
