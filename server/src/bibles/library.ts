import { LRUCache } from 'lru-cache';
import type { Db } from '../db/database';
import { lazyBible, type Bible, type Book } from './bible';
import { KJV } from './kjv';
import { withLayout } from './layout';
import { inEnglishNumbering } from './numbering';
import { WEB } from './web';

/** Every translation that a server has. */
export interface BibleLibrary {
  bibles: Bible[];
  /** For the men who have not chosen. */
  byDefault: Bible;
  /** Changes whenever anything above does. */
  edition: string;
}

export const SHIPPED: BibleLibrary = { bibles: [WEB, KJV], byDefault: WEB, edition: WEB.code };

/** By its code or its name, in any case. */
export function findBible(
  { bibles }: Pick<BibleLibrary, 'bibles'>,
  written: string | null | undefined,
): Bible | undefined {
  const wanted = written?.toUpperCase();
  return bibles.find(({ code }) => code === wanted) ?? bibles.find(({ name }) => name.toUpperCase() === wanted);
}

/** Each import has a new id, so nothing here goes stale, whichever process imports. */
const loaded = new LRUCache<string, Bible, Db>({
  max: 16,
  async fetchMethod(id, _, { context: db }) {
    const rows = await db
      .selectFrom('bibles')
      .innerJoin('bibleBooks', 'bibleId', 'id')
      .select(['code', 'name', 'notice', 'book', 'chapters'])
      .where('id', '=', id)
      .execute();
    if (!rows[0]) return undefined;
    const { code, name, notice } = rows[0];
    const stored = (wanted: string): string => rows.find(({ book }) => book === wanted)?.chapters ?? '[]';
    // The numbering is checked here as well as at import, since older releases stored every chapter.
    return lazyBible({ code, name, notice }, (book) =>
      withLayout(book, inEnglishNumbering(book, JSON.parse(stored(book)) as Book).chapters),
    );
  },
});

export async function loadLibrary(db: Db): Promise<BibleLibrary> {
  const [imports, [chosen]] = await Promise.all([
    db.selectFrom('bibles').select('id').orderBy('code').execute(),
    db.selectFrom('defaultBible').select('code').execute(),
  ]);
  const ids = imports.map(({ id }) => id);
  const imported = await Promise.all(ids.map((id) => loaded.fetch(id, { context: db })));
  const bibles = [...SHIPPED.bibles, ...imported.filter((bible) => bible !== undefined)];
  const byDefault = findBible({ bibles }, chosen?.code) ?? WEB;
  return { bibles, byDefault, edition: [byDefault.code, ...ids].join() };
}
