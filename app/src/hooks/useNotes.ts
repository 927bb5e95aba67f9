import type { Day } from '@mens-social/core/days';
import type { Entry } from '@mens-social/core/notes/entries';
import { type Recall, recallFor } from '@mens-social/core/notes/recall';
import { useEffect, useMemo } from 'react';
import { useLocked } from '@/store/notes/lock';
import { type NotebookState, openNotebook, useNotebook } from '@/store/notes/notebook';

// Screens get his writing only from here, and get none of it while the notebook is locked.

const HIDDEN = { entries: [], setAside: [] };

/** His notebook, read from disk on first use. */
export function useNotes(): NotebookState {
  useEffect(openNotebook, []);
  const notebook = useNotebook();
  return useLocked() ? { ...notebook, ...HIDDEN } : notebook;
}

const isOn = (date: Day, entry: Entry): boolean => entry.day === date || entry.verse?.date === date;

/** What he wrote on that day or about its verse, newest first. */
export function useNotesOnVerse(date: Day): Entry[] {
  const { entries } = useNotes();
  return useMemo(() => entries.filter((entry) => isOn(date, entry)), [entries, date]);
}

/** Whether `useNotesOnVerse` has any. A screen that asks only this is not drawn again at every save. */
export function useHasNotesOnVerse(date: Day): boolean {
  useEffect(openNotebook, []);
  const locked = useLocked();
  return useNotebook(({ entries }) => !locked && entries.some((entry) => isOn(date, entry)));
}

/** The passage that a day had when he wrote on it, which the editor may since have changed. */
export const useReferenceWrittenOn = (date: Day): string | undefined =>
  useNotesOnVerse(date).find(({ verse }) => verse?.date === date)?.verse?.reference ?? undefined;

export function useRecall(date: Day, reference: string): Recall | undefined {
  const { entries } = useNotes();
  return useMemo(() => recallFor(entries, date, reference), [entries, date, reference]);
}

export function useSetAside(): NotebookState['setAside'] {
  const locked = useLocked();
  return useNotebook((notebook) => (locked ? HIDDEN : notebook).setAside);
}

export function useEntry(id: string): Entry | undefined {
  const { entries } = useNotes();
  return useMemo(() => entries.find((entry) => entry.id === id), [entries, id]);
}

/** Undefined until it is known. The lock hides his words, not their number. */
export function useNoteCount(): number | undefined {
  useEffect(openNotebook, []);
  return useNotebook(({ status, entries }) => (status === 'ready' ? entries.length : undefined));
}
