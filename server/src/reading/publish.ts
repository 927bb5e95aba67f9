import { randomBytes } from 'node:crypto';
import type { Day } from '@mens-social/core/days';
import type { DailyVerse } from '@mens-social/core/reading/schemas';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { COLUMNS } from './typed-verse';
import { editorsVerses } from './queries';
import { starterVerse } from './starter';

/** Keeps a statement's parameters under both databases' limits. */
const ROWS_PER_STATEMENT = 500;

export interface Changes {
  added: DailyVerse[];
  replaced: DailyVerse[];
  unchanged: DailyVerse[];
}

/** What storing these verses would do to those that the editor has stored. */
export async function compareWithStored(db: Db, verses: DailyVerse[]): Promise<Changes> {
  const dates = verses.map(({ date }) => date).sort();
  const rows = await editorsVerses(db, { from: dates[0] ?? '', to: dates.at(-1) ?? '' });
  const stored = new Map(rows.map((verse) => [verse.date, verse]));
  const changes: Changes = { added: [], replaced: [], unchanged: [] };
  for (const verse of verses) {
    const old = stored.get(verse.date);
    if (!old) changes.added.push(verse);
    else changes[COLUMNS.every((column) => old[column] === verse[column]) ? 'unchanged' : 'replaced'].push(verse);
  }
  return changes;
}

/** Tells the phones that hold these verses' months to fetch them again. */
async function reissueMonths(db: Db, verses: DailyVerse[]): Promise<void> {
  // Not a count, which a restored database would repeat.
  const edition = randomBytes(6).toString('base64url');
  for (const month of new Set(verses.map(({ date }) => date.slice(0, 7))))
    await db
      .insertInto('verseMonths')
      .values({ month, edition })
      .onConflict((conflict) => conflict.column('month').doUpdateSet({ edition }))
      .execute();
}

async function store(db: Db, verses: DailyVerse[]): Promise<void> {
  const keys = { dailyVerses: ['date'], publishedVerses: ['date', 'reference'] } as const;
  for (const table of ['dailyVerses', 'publishedVerses'] as const) {
    await db
      .insertInto(table)
      .values(verses)
      .onConflict((conflict) =>
        conflict.columns(keys[table]).doUpdateSet((eb) => ({
          reference: eb.ref('excluded.reference'),
          text: eb.ref('excluded.text'),
          reflection: eb.ref('excluded.reflection'),
          translation: eb.ref('excluded.translation'),
        })),
      )
      .execute();
  }
}

/** Stores all of the verses, each for a different date, or none. */
export function publishVerses(ctx: Context, verses: DailyVerse[]): Promise<Changes> {
  return ctx.write(async (trx) => {
    const changes = await compareWithStored(trx, verses);
    const changed = [...changes.added, ...changes.replaced];
    for (let start = 0; start < changed.length; start += ROWS_PER_STATEMENT) {
      await store(trx, changed.slice(start, start + ROWS_PER_STATEMENT));
    }
    await reissueMonths(trx, changed);
    return changes;
  });
}

/** Takes the editor's verses off these days, and gives those that went. A read or a note keeps its passage. */
export function removeVerses(ctx: Context, from: Day, to: Day): Promise<DailyVerse[]> {
  return ctx.write(async (trx) => {
    const removed = await editorsVerses(trx, { from, to });
    await trx.deleteFrom('dailyVerses').where('date', '>=', from).where('date', '<=', to).execute();
    // Where the starter's own passage returns, it returns with its own reflection, for those who read it too.
    for (const { date } of ctx.settings.starterVerses ? removed : [])
      await trx
        .deleteFrom('publishedVerses')
        .where('date', '=', date)
        .where('reference', '=', starterVerse(date)?.reference ?? '')
        .execute();
    await reissueMonths(trx, removed);
    return removed;
  });
}
