import { type Entry, placeEntries, tagKeyOf, toEntry } from '@mens-social/core/notes/entries';
import { noteKind, setAsideOf, type NoteRecord, type SetAside } from '@mens-social/core/records/note';
import { create } from 'zustand';
import { tolerate } from '@/api/errors';
import { syncNow } from '@/sync/pull';
import { usePosition } from '@/sync/records-pull';
import { createRecords, type Records } from '@/sync/records';
import { joinParts, whileAccountOpen } from '@/sync/account-parts';
import { createSignal } from '@/utils/signal';

interface Pages {
  /** Newest first. */
  entries: readonly Entry[];
  setAside: readonly SetAside[];
}

export interface NotebookState extends Pages {
  /** The pages are empty until `ready`. */
  status: 'loading' | 'ready' | 'failed';
}

const UNOPENED: NotebookState = { status: 'loading', entries: [], setAside: [] };

/** Filled by `loadNotebook`, which launch never waits for: Today opens as fast over a full notebook as an empty one. */
export const useNotebook = create<NotebookState>(() => UNOPENED);

/** The entries read so far. They are shown only once the whole notebook has been read. */
let pages: Pages = UNOPENED;
/** The record from which each entry was made. */
const drawn = new Map<string, NoteRecord>();

/** Tags were renamed or removed, on this phone or another: each new name, by the key of the old one. */
export const tagsRenamed = createSignal<[names: ReadonlyMap<string, string | null>]>();

/** Only a renaming changes a note's tag and leaves the time of its edit. */
function renamesIn(notes: NoteRecord[]): Map<string, string | null> {
  const names = new Map<string, string | null>();
  for (const { id, tag } of notes) {
    const before = drawn.get(id)?.tag;
    if (before?.value && before.at === tag.at && before.value !== tag.value)
      names.set(tagKeyOf(before.value), tag.value);
  }
  return names;
}

function redraw(ids: string[]): void {
  const notes = ids.flatMap((id) => noteRecords.get(id) ?? []);
  const renames = renamesIn(notes);
  if (renames.size > 0) tagsRenamed.emit(renames);
  const stale = new Set(ids.filter((id) => drawn.delete(id)));
  for (const note of notes) drawn.set(note.id, note);
  const unchanged = stale.size > 0 ? pages.entries.filter(({ id }) => !stale.has(id)) : pages.entries;
  pages = {
    entries: placeEntries(
      unchanged,
      notes.flatMap((note) => toEntry(note) ?? []),
    ),
    setAside: [...pages.setAside.filter(({ noteId }) => !stale.has(noteId)), ...notes.flatMap(setAsideOf)],
  };
  if (useNotebook.getState().status === 'ready') useNotebook.setState(pages);
  // A pull or a send has begun to read the notebook from disk, so finish opening it and show the changes.
  else if (ids.some(noteRecords.confirmed)) openNotebook();
}

export const noteRecords: Records<NoteRecord> = createRecords(noteKind, { lazy: true, onChange: redraw });

/** Reads the notebook from disk, once. It rejects, and may be called again, if storage cannot be read. */
export async function loadNotebook(): Promise<void> {
  if (useNotebook.getState().status === 'ready') return;
  await whileAccountOpen(
    noteRecords.load().then(
      () => useNotebook.setState((shown) => (shown.status === 'ready' ? shown : { ...pages, status: 'ready' })),
      (error: unknown) => {
        useNotebook.setState({ status: 'failed' });
        throw error;
      },
    ),
  );
}

/** Opens the notebook and fetches any part that has never reached this phone. Answers whether it is now whole. */
export async function fetchWholeNotebook(): Promise<boolean> {
  await loadNotebook();
  if (!usePosition.getState().complete) await syncNow();
  return usePosition.getState().complete;
}

/** A failure shows as the notebook's `failed` status. */
export const openNotebook = (): void => void tolerate('opening the notebook', loadNotebook());

export const notebookPart = joinParts({ close: () => useNotebook.setState(UNOPENED) }, noteRecords);
