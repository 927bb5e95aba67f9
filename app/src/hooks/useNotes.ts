import type { Day } from '@mens-social/core/days';
import type { Entry } from '@mens-social/core/notes-entries';
import { useEffect, useMemo } from 'react';
import { loadNotebook, type NotebookState, useNotebook } from '../store/notebook';

/** A failure shows as the notebook's `failed` status. */
export const openNotebook = (): void => void loadNotebook().catch(() => undefined);

/** His notebook, read from disk on first use. */
export function useNotes(): NotebookState {
  useEffect(openNotebook, []);
  return useNotebook();
}

/** What he wrote about that day's verse, newest first. */
export function useNotesOnVerse(date: Day): Entry[] {
  const { entries } = useNotes();
  return useMemo(() => entries.filter((entry) => entry.verse?.date === date), [entries, date]);
}

/** Undefined until the notebook has loaded. */
export function useNoteCount(): number | undefined {
  const { status, entries } = useNotes();
  return status === 'ready' ? entries.length : undefined;
}
