import { addDays } from '@mens-social/core/days';
import { type Entry, type NotebookCounts, countNotebook, toEntry } from '@mens-social/core/notes/entries';
import { onThisDay, recallFor } from '@mens-social/core/notes/recall';
import { noteKind } from '@mens-social/core/records/note';
import debounce from 'lodash.debounce';
import { z } from 'zod';
import { create } from 'zustand';
import { tolerate } from '@/api/errors';
import { today } from '@/sync/clock';
import type { Disk } from '@/sync/disk';
import type { AccountPart } from '@/sync/account-parts';
import { noteRecords, useNotebook } from './notebook';
import { plannedVerse } from '@/store/reading/plan';

const KEY = 'notebook-glance';
/** A smaller notebook is read whole as quickly. */
export const LARGE_NOTEBOOK = 500;
const NEWEST = 15;
const TAGS = 10;
const DAYS = 7;
/** Launch waits for the glance, so one that pins have made this large is not kept. */
const MOST_ENTRIES = 200;
const PAUSE_MS = 300;

/** What a large notebook shows first, kept apart so that it can be drawn while the whole is still being read. */
interface Glance {
  /** The newest, the pinned, and those that come back in the next days. */
  entries: readonly Entry[];
  counts: NotebookCounts;
  /** By day, the passage for which `entries` holds all that Today shows. */
  covers: Record<string, string>;
}

const storedSchema = z.object({
  notes: z.array(noteKind.schema),
  counts: z.object({
    total: z.int(),
    answered: z.int(),
    pinned: z.int(),
    tags: z.array(z.object({ key: z.string(), name: z.string(), count: z.int() })),
  }),
  covers: z.record(z.string(), z.string()),
});

/** As it was stored at launch. It is dropped once the notebook is ready. */
export const useGlance = create<{ glance?: Glance }>(() => ({}));

function glanceAt(entries: readonly Entry[]): z.infer<typeof storedSchema> | undefined {
  if (entries.length < LARGE_NOTEBOOK) return undefined;
  const first = today();
  const verses = Array.from({ length: DAYS }, (_, ahead) => plannedVerse(addDays(first, ahead)) ?? []).flat();
  const recalled = new Set(
    verses.flatMap(({ date, reference }) => [
      recallFor(entries, date, reference)?.entry,
      onThisDay(entries, date)?.entry,
    ]),
  );
  const shown = entries.filter(
    (entry, place) =>
      place < NEWEST || entry.pinned || entry.day >= first || (entry.verse?.date ?? '') >= first || recalled.has(entry),
  );
  if (shown.length > MOST_ENTRIES) return undefined;
  const counts = countNotebook(entries);
  return {
    notes: shown.flatMap(({ id }) => noteRecords.get(id) ?? []),
    counts: { ...counts, tags: counts.tags.slice(0, TAGS) },
    covers: Object.fromEntries(verses.map(({ date, reference }) => [date, reference])),
  };
}

function storeGlance(disk: Disk): Promise<void> {
  const glance = glanceAt(useNotebook.getState().entries);
  return glance ? disk.setMany([[KEY, glance]]) : disk.removeMany([KEY]);
}

export const noteGlancePart: AccountPart = {
  async open({ disk }) {
    const stored = await disk.get(KEY, storedSchema);
    useGlance.setState({
      glance: stored && { ...stored, entries: stored.notes.flatMap((note) => toEntry(note) ?? []) },
    });
  },
  run({ disk }) {
    const storeSoon = debounce(() => void tolerate('keeping the notebook’s glance', storeGlance(disk)), PAUSE_MS);
    const stopFollowing = useNotebook.subscribe(({ status }) => {
      if (status === 'loading') return;
      useGlance.setState({ glance: undefined });
      if (status === 'ready') storeSoon();
    });
    return [stopFollowing, storeSoon.cancel];
  },
  close: () => useGlance.setState({ glance: undefined }),
};
