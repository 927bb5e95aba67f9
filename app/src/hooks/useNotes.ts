import type { Day } from '@mens-social/core/days';
import { type Entry, type NotebookCounts, countNotebook } from '@mens-social/core/notes/entries';
import { type Recall, recallFor } from '@mens-social/core/notes/recall';
import { useEffect, useMemo } from 'react';
import { useGlance } from '@/store/notes/glance';
import { useLocked } from '@/store/notes/lock';
import { type NotebookState, openNotebook, useNotebook } from '@/store/notes/notebook';

// Screens get his writing only from here, and get none of it while the notebook is locked.

const HIDDEN = { entries: [], setAside: [] };

/** How long a screen that opened from the glance has to itself before the whole notebook is read. */
const LIST_HEAD_START_MS = 200;
const TODAY_HEAD_START_MS = 2000;

/** His notebook, read from disk on first use. */
export function useNotes(headStart = 0): NotebookState {
  useEffect(() => {
    if (headStart === 0) return openNotebook();
    const opening = setTimeout(openNotebook, headStart);
    return () => clearTimeout(opening);
  }, [headStart]);
  const notebook = useNotebook();
  return useLocked() ? { ...notebook, ...HIDDEN } : notebook;
}

export interface Listing extends Pick<NotebookState, 'status' | 'entries'> {
  counts: NotebookCounts;
}

/** The notebook for its list. Until a large one is `ready`, the entries are only those at the top. */
export function useListing(): Listing {
  const locked = useLocked();
  const glance = useGlance((state) => (locked ? undefined : state.glance));
  const { status, entries } = useNotes(glance ? LIST_HEAD_START_MS : 0);
  return useMemo(
    () => ({ status, ...(glance ?? { entries, counts: countNotebook(entries) }) }),
    [status, glance, entries],
  );
}

/** Enough of the notebook to show beside a day's verse. */
function useEntriesFor(date: Day, reference?: string): readonly Entry[] {
  const locked = useLocked();
  const early = useGlance(({ glance }) => {
    const covered = glance?.covers[date];
    return !locked && covered && covered === (reference ?? covered) ? glance.entries : undefined;
  });
  const { entries } = useNotes(early || locked ? TODAY_HEAD_START_MS : 0);
  return early ?? entries;
}

/** What he wrote on that day or about its verse, newest first. */
export function useNotesOnVerse(date: Day): Entry[] {
  const entries = useEntriesFor(date);
  return useMemo(() => entries.filter((entry) => entry.day === date || entry.verse?.date === date), [entries, date]);
}

export function useRecall(date: Day, reference: string): Recall | undefined {
  const entries = useEntriesFor(date, reference);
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
  const early = useGlance(({ glance }) => glance?.counts.total);
  return useNotebook(({ status, entries }) => (status === 'ready' ? entries.length : early));
}
