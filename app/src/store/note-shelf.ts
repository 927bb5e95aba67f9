import type { NoteRecord } from '@mens-social/core/notes';
import { mergeNotes } from '@mens-social/core/notes-merge';
import { createQueue } from '@mens-social/core/queue';
import { z } from 'zod';
import type { Disk } from '../sync/disk';

/** A note at every limit is under 3 KB of JSON, so no chunk comes near 256 KB. */
const CHUNK_SIZE = 64;
/** Read between two turns of the event loop, so a large notebook never stalls a gesture. */
const CHUNKS_PER_READ = 8;

const CHUNK_PREFIX = 'notes:chunk:';
const CURSOR_KEY = 'notes:cursor';

type Chunk = ReadonlyMap<string, NoteRecord>;

/**
 * The notes that the server has confirmed, on disk in chunks of bounded size. A note stays in the chunk that it first
 * joined, so storing one rewrites one chunk. Deleted notes stay too, without their text: an answer that was overtaken
 * on the way then cannot bring one back.
 */
export class NoteShelf {
  private readonly chunks = new Map<number, Chunk>();
  private readonly places = new Map<string, number>();
  private lastPlace = 0;
  private loading: Promise<void> | undefined;
  private readonly inTurn = createQueue();

  /** `onChange` hears of notes as they are read from disk, and of each later change. */
  constructor(
    private readonly disk: Disk,
    private readonly onChange: (ids: string[]) => void,
  ) {}

  get(id: string): NoteRecord | undefined {
    const place = this.places.get(id);
    return place === undefined ? undefined : this.chunks.get(place)?.get(id);
  }

  cursor(): Promise<string | undefined> {
    return this.disk.get(CURSOR_KEY, z.string());
  }

  load(): Promise<void> {
    this.loading ??= this.readChunks().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  /** Merges the server's notes in, and then moves the cursor. Calls take turns, and wait for the whole shelf. */
  store(notes: NoteRecord[], cursor?: string): Promise<void> {
    return this.inTurn(async () => {
      if (notes.length > 0) await this.writeNotes(notes);
      if (cursor !== undefined && cursor !== (await this.cursor())) await this.disk.setMany([[CURSOR_KEY, cursor]]);
    });
  }

  private async readChunks(): Promise<void> {
    const places = (await this.disk.keys(CHUNK_PREFIX)).map((key) => Number(key.slice(CHUNK_PREFIX.length)));
    while (places.length > 0) {
      const next = places.splice(0, CHUNKS_PER_READ);
      const stored = await this.disk.getMany(
        next.map((place) => CHUNK_PREFIX + place),
        z.custom<NoteRecord[]>(),
      );
      const chunks = new Map(next.map((place, at) => [place, new Map(stored[at]?.map((note) => [note.id, note]))]));
      this.adopt(chunks);
      this.onChange([...chunks.values()].flatMap((chunk) => [...chunk.keys()]));
    }
  }

  private async writeNotes(notes: NoteRecord[]): Promise<void> {
    await this.load();
    const rewritten = new Map<number, Map<string, NoteRecord>>();
    const changed: string[] = [];
    let open = this.lastPlace;
    for (const note of notes) {
      const known = this.get(note.id);
      const merged = mergeNotes(known, note);
      if (merged === known) continue;
      if (!known && (rewritten.get(open) ?? this.chunks.get(open))?.size === CHUNK_SIZE) open += 1;
      const place = this.places.get(note.id) ?? open;
      rewritten.set(place, (rewritten.get(place) ?? new Map(this.chunks.get(place))).set(note.id, merged));
      changed.push(note.id);
    }
    await this.disk.setMany([...rewritten].map(([place, chunk]) => [CHUNK_PREFIX + place, [...chunk.values()]]));
    // Only now: were memory ahead of a failed write, the retry would find nothing new to store.
    this.adopt(rewritten);
    this.onChange(changed);
  }

  private adopt(chunks: ReadonlyMap<number, Chunk>): void {
    for (const [place, chunk] of chunks) {
      this.chunks.set(place, chunk);
      this.lastPlace = Math.max(this.lastPlace, place);
      for (const id of chunk.keys()) this.places.set(id, place);
    }
  }
}
