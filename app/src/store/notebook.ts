import { NOTE_BATCH_SIZE, type NoteRecord } from '@mens-social/core/notes';
import { type Entry, placeEntries, toEntry } from '@mens-social/core/notes-entries';
import { mergeNotes } from '@mens-social/core/notes-merge';
import { z } from 'zod';
import { create } from 'zustand';
import { ExplainedError } from '../api/errors';
import { notesApi } from '../api/notes';
import { NoteShelf } from './note-shelf';
import { createWrites } from '../sync/outbox';
import { joinParts } from '../sync/session';
import { pullSection } from '../sync/pull';

export interface NotebookState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first: what the server confirmed, with waiting writes laid over it. Empty until `ready`. */
  entries: readonly Entry[];
  /** False on a phone that has yet to hear from the server, where no entries may not mean an empty notebook. */
  everPulled: boolean;
}

const UNOPENED: NotebookState = { status: 'loading', entries: [], everPulled: false };

/** Filled by `loadNotebook`, which launch never calls: Today opens as fast over a full notebook as an empty one. */
export const useNotebook = create<NotebookState>(() => UNOPENED);

let shelf: NoteShelf | undefined;
/** The entries so far, shown only once the shelf is whole. */
let entries: readonly Entry[] = [];
let listed = new Set<string>();
let overlaid: ReturnType<typeof noteWrites.waiting> = new Map();

function openShelf(): NoteShelf {
  if (!shelf) throw new ExplainedError('You were signed out. Sign in and try again.');
  return shelf;
}

/** A waiting write is the whole note as this phone last knew it, so it stands alone wherever it arrives. */
export const noteWrites = createWrites<NoteRecord>({
  kind: 'note',
  schema: z.custom<NoteRecord>(),
  record: (note) => note.id,
  merge: mergeNotes,
  batchSize: NOTE_BATCH_SIZE,
  async send(notes) {
    const sender = openShelf();
    const answer = await notesApi.write(notes);
    await sender.store(answer.notes);
    return new Map(answer.refusals.map(({ id, ...why }) => [id, why]));
  },
});

/** The note as he sees it, deleted or not. The notebook must be loaded. */
export function currentNote(id: string): NoteRecord | undefined {
  const confirmed = shelf?.get(id);
  const waiting = overlaid.get(id);
  return waiting ? mergeNotes(confirmed, waiting.payload) : confirmed;
}

function redraw(ids: string[]): void {
  if (ids.length === 0) return;
  const stale = new Set(ids.filter((id) => listed.delete(id)));
  const fresh = ids.flatMap((id) => {
    const note = currentNote(id);
    return (note && toEntry(note)) ?? [];
  });
  for (const { id } of fresh) listed.add(id);
  entries = placeEntries(stale.size > 0 ? entries.filter(({ id }) => !stale.has(id)) : entries, fresh);
  if (useNotebook.getState().status === 'ready') useNotebook.setState({ entries });
}

function overlayWaiting(): void {
  const before = overlaid;
  overlaid = noteWrites.waiting();
  const ids = new Set([...before.keys(), ...overlaid.keys()]);
  redraw([...ids].filter((id) => before.get(id)?.payload !== overlaid.get(id)?.payload));
}

/** Reads the notebook from disk, once. It rejects, and may be called again, if storage cannot be read. */
export async function loadNotebook(): Promise<void> {
  const loading = openShelf();
  if (useNotebook.getState().status === 'ready') return;
  try {
    const [cursor] = await Promise.all([loading.cursor(), loading.load()]);
    if (loading !== openShelf()) throw new ExplainedError('You were signed out.');
    overlayWaiting();
    useNotebook.setState((state) => ({
      status: 'ready',
      entries,
      everPulled: state.everPulled || cursor !== undefined,
    }));
  } catch (error) {
    if (loading === shelf) useNotebook.setState({ status: 'failed' });
    throw error;
  }
}

const pulled = pullSection('notes', {
  cursor: () => shelf?.cursor(),
  async apply({ notes, cursor }) {
    await openShelf().store(notes, cursor);
    if (!useNotebook.getState().everPulled) useNotebook.setState({ everPulled: true });
  },
});

export const notebookPart = joinParts(noteWrites, pulled, {
  run: () => [noteWrites.subscribe(() => useNotebook.getState().status === 'ready' && overlayWaiting())],
  open({ disk }) {
    const opened: NoteShelf = new NoteShelf(disk, (ids) => opened === shelf && redraw(ids));
    shelf = opened;
  },
  close() {
    shelf = undefined;
    entries = [];
    listed = new Set();
    overlaid = new Map();
    useNotebook.setState(UNOPENED);
  },
});
