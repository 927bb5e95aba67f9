import debounce from 'lodash.debounce';
import { z } from 'zod';
import { tolerate } from '@/api/errors';
import type { AccountPart } from '@/sync/account-parts';
import type { Disk } from '@/sync/disk';

/** With the catalogue and the plan, Scripture then takes less than 3 MB. */
const MOST_BYTES = 2_950_000;
/** In a full cache, what the days' verses and short passages may take. The rest is for chapters. */
const VERSE_BYTES = 2_300_000;
/** Room for a month in many translations, so that a month fetched ahead never evicts another. */
const MONTH_BYTES = 100_000;
/** What an entry costs beside its value: its storage key and its row in the index. */
const OVERHEAD_BYTES = 180;

export const INDEX_KEY = 'scripture-index';
export const storageKey = (key: string): string => `scripture:${key}`;

const rowSchema = z.object({
  bytes: z.number(),
  /** The editions and translations that were current when the entry was fetched. */
  versions: z.array(z.string()),
});
type Row = z.infer<typeof rowSchema>;

export const rowFor = (value: unknown, versions: string[]): Row => ({
  bytes: new TextEncoder().encode(JSON.stringify(value)).length + OVERHEAD_BYTES,
  versions,
});

/** A row for each entry on disk, least recently used first. It answers what is held without reading the entries. */
let index = new Map<string, Row>();
let disk: Disk | undefined;
let neededKeys = (): string[] => [];

const isChapter = (key: string): boolean => key.startsWith('chapter:');
const isMonth = (key: string): boolean => key.startsWith('month:');
const bytesOf = (keys: string[]): number => keys.reduce((sum, key) => sum + (index.get(key)?.bytes ?? 0), 0);
const verseBytes = (): number => bytesOf([...index.keys()].filter((key) => !isChapter(key)));

/** Drops the least recently used chapters. Verses go only when they are over their share, the oldest month first. */
function evict(): string[] {
  const needed = new Set(neededKeys());
  const spare = [...index.keys()].filter((key) => !needed.has(key));
  const chapters = spare.filter(isChapter);
  const verses = [...spare.filter(isMonth).sort(), ...spare.filter((key) => !isChapter(key) && !isMonth(key))];
  const evicted: string[] = [];
  while (bytesOf([...index.keys()]) > MOST_BYTES) {
    const key = (verseBytes() > VERSE_BYTES ? verses.shift() : undefined) ?? chapters.shift() ?? verses.shift();
    if (!key) break;
    index.delete(key);
    evicted.push(key);
  }
  return evicted;
}

const saveIndexSoon = debounce(() => tolerate('storing Scripture', disk?.setMany([[INDEX_KEY, [...index]]])), 1000);

/** The storage under the Scripture cache, which keeps itself within its size. Keys are "kind:id". */
export const scriptureDisk = {
  has: (key: string, versions: string[] = []): boolean =>
    index.has(key) && versions.every((version) => index.get(key)?.versions.includes(version)),

  isOpen: (): boolean => disk !== undefined,

  hasRoomForMonth: (): boolean => verseBytes() < VERSE_BYTES - MONTH_BYTES,

  read: async <Value>(keys: string[], schema: z.ZodType<Value>): Promise<(Value | undefined)[]> =>
    (await disk?.getMany(keys.map(storageKey), schema)) ?? [],

  /** It never rejects: the server has it all, so a full disk loses nothing. */
  async write(entries: [key: string, value: unknown, versions: string[]][]): Promise<void> {
    const [opened, rows] = [disk, index];
    if (!opened || entries.length === 0) return;
    for (const [key, value, versions] of entries) {
      rows.delete(key);
      rows.set(key, rowFor(value, versions));
    }
    const evicted = evict();
    const values = entries.flatMap(([key, value]): [string, unknown][] =>
      rows.has(key) ? [[storageKey(key), value]] : [],
    );
    const writing = Promise.all([
      opened.removeMany(evicted.map(storageKey)),
      opened.setMany([...values, [INDEX_KEY, [...rows]]]),
    ]);
    // An older value may still be on disk, and must not pass for the new one.
    writing.catch(() => entries.forEach(([key]) => rows.get(key)?.versions.splice(0)));
    await tolerate('storing Scripture', writing);
  },

  /** Makes an entry the most recently used, and lets `revise` change its versions. */
  touch(key: string, revise = (versions: string[]): string[] => versions): void {
    const row = index.get(key);
    if (!row) return;
    index.delete(key);
    index.set(key, { ...row, versions: revise(row.versions) });
    void saveIndexSoon();
  },
};

/** `needed` gives the keys that are never evicted. */
export const scriptureDiskKeeping = (needed: () => string[]): Required<Pick<AccountPart, 'open' | 'close'>> => ({
  async open(account) {
    index = new Map(await account.disk.get(INDEX_KEY, z.array(z.tuple([z.string(), rowSchema]))));
    [disk, neededKeys] = [account.disk, needed];
  },
  close() {
    saveIndexSoon.cancel();
    [disk, index] = [undefined, new Map()];
  },
});
