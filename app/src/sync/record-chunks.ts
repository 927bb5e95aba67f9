import { createQueue } from '@mens-social/core/queue';
import { isSame, lastEditOf, mergeRecords, type RecordKind, type SyncedRecord } from '@mens-social/core/records/kind';
import { z } from 'zod';
import type { Disk } from './disk';

const CHUNK_SIZE = 64;
/** Read between two turns of the event loop, so a large notebook never stalls a gesture. */
const CHUNKS_PER_READ = 6;

type Chunk<Item> = ReadonlyMap<string, Item>;

interface ChunkListeners {
  /** Hears of records as they are read from disk, and of each later change. */
  onChange?(ids: string[]): void;
  /** A chunk could not be read, so its records must be fetched again. */
  onDamage?(): Promise<void>;
}

/**
 * The records of one kind that the server has confirmed, on disk in chunks. A record stays in the chunk that it first
 * joined, so storing one rewrites one chunk. Deleted records are kept too, so that an older answer which arrives late
 * cannot bring one back.
 */
export class RecordChunks<Item extends SyncedRecord> {
  private readonly chunks = new Map<number, Chunk<Item>>();
  private readonly places = new Map<string, number>();
  /** Ids that the server has sent since launch. */
  private readonly received = new Set<string>();
  /** Chunks that are newer in memory than on disk, because storage was full. The next change writes them too. */
  private readonly unwritten = new Map<number, Chunk<Item>>();
  private readonly inTurn = createQueue();
  private readonly prefix: string;
  private lastPlace = 0;
  private loading: Promise<void> | undefined;

  constructor(
    private readonly kind: RecordKind<Item>,
    private readonly disk: Disk,
    private readonly listeners: ChunkListeners = {},
  ) {
    this.prefix = `${kind.name}:chunk:`;
  }

  get(id: string): Item | undefined {
    const place = this.places.get(id);
    return place === undefined ? undefined : this.chunks.get(place)?.get(id);
  }

  all(): Item[] {
    return [...this.chunks.values()].flatMap((chunk) => [...chunk.values()]);
  }

  load(): Promise<void> {
    this.loading ??= this.readChunks().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  /** Merges the server's records in. With storage full it rejects, and they are shown all the same. */
  async store(items: Item[]): Promise<void> {
    if (items.length === 0) return;
    await this.rewrite((chunkAt) => {
      let open = this.lastPlace;
      let room = CHUNK_SIZE - (this.chunks.get(open)?.size ?? 0);
      return items.flatMap((item) => {
        const known = this.get(item.id);
        const merged = this.combine(known, item);
        if (merged === known) return [];
        if (!known && --room < 0) [open, room] = [open + 1, CHUNK_SIZE - 1];
        chunkAt(this.places.get(item.id) ?? open).set(item.id, merged);
        return [item.id];
      });
    });
    for (const { id } of items) this.received.add(id);
  }

  /** Drops records that the server has erased along with another. */
  forget(isErased: (item: Item) => boolean): Promise<void> {
    return this.rewrite((chunkAt) => {
      const ids = this.all()
        .filter(isErased)
        .map(({ id }) => id);
      for (const id of ids) chunkAt(this.places.get(id) ?? 0).delete(id);
      return ids;
    });
  }

  /**
   * An earlier release may have stored a record without a field that it did not know. A merge could keep that copy,
   * since its edit times are the same. So the server's first copy since launch replaces it, unless that one is older.
   */
  private combine(known: Item | undefined, item: Item): Item {
    if (known && isSame(known, item)) return known;
    const replaces = !known || (!this.received.has(item.id) && lastEditOf(item) >= lastEditOf(known));
    return replaces ? item : mergeRecords(this.kind, known, item);
  }

  private async readChunks(): Promise<void> {
    const schema = z.array(this.kind.schema);
    const keys = await this.disk.keys(this.prefix);
    while (keys.length > 0) {
      const next = keys.splice(0, CHUNKS_PER_READ);
      const stored = await this.disk.getMany(next, schema);
      const damaged = next.filter((_, at) => !stored[at]);
      if (damaged.length > 0) await this.listeners.onDamage?.().then(() => this.disk.removeMany(damaged));
      const chunks = new Map(
        next.map((key, at) => [
          Number(key.slice(this.prefix.length)),
          new Map(stored[at]?.map((item) => [item.id, item])),
        ]),
      );
      this.adopt(chunks);
      this.listeners.onChange?.([...chunks.values()].flatMap((chunk) => [...chunk.keys()]));
    }
  }

  /** `change` alters copies of chunks and names the records that it touched. Calls take turns, after every chunk is read. */
  private rewrite(change: (chunkAt: (place: number) => Map<string, Item>) => string[]): Promise<void> {
    return this.inTurn(async () => {
      await this.load();
      const copies = new Map<number, Map<string, Item>>();
      const ids = change((place) => {
        const copy = copies.get(place) ?? new Map(this.chunks.get(place));
        copies.set(place, copy);
        return copy;
      });
      for (const [place, chunk] of copies) this.unwritten.set(place, chunk);
      try {
        await this.disk.setMany(
          [...this.unwritten].map(([place, chunk]) => [this.prefix + place, [...chunk.values()]]),
        );
        this.unwritten.clear();
      } finally {
        this.adopt(copies);
        this.listeners.onChange?.(ids);
      }
    });
  }

  private adopt(chunks: ReadonlyMap<number, Chunk<Item>>): void {
    for (const [place, chunk] of chunks) {
      this.chunks.set(place, chunk);
      this.lastPlace = Math.max(this.lastPlace, place);
      for (const id of chunk.keys()) this.places.set(id, place);
    }
  }
}
