import { dailyVerseSchema, readingPlanSchema } from '@mens-social/core/reading/schemas';
import { chaptersSchema, parallelExcerptSchema, parallelVerseSchema } from '@mens-social/core/scripture/schemas';
import { z } from 'zod';
import { chaptersByTitle } from '@/store/reading/plan';
import { verseAmong } from '@/store/reading/scripture';
import { INDEX_KEY, rowFor, storageKey } from '@/store/reading/scripture-disk';
import type { AccountDisks } from '@/sync/account-parts';
import { monthOf } from '@/utils/month-grid';

const OLD_KEYS = /^(plan$|month:|verse:|chapter:|passage:)/;
/** Format 2 joined an entry's versions with spaces. */
const edition = z.string().default('');

/** Moves format 2's plan, months, verses and passages into the one cache. Of its chapters, only the plan's are kept. */
export async function moveScripture({ disk }: AccountDisks): Promise<void> {
  const oldKeys = (await disk.keys()).filter((key) => OLD_KEYS.test(key));
  if ((await disk.keys(INDEX_KEY)).length > 0) return disk.removeMany(oldKeys);

  const { plan, cursor } =
    (await disk.get('plan', z.object({ plan: readingPlanSchema.nullable(), cursor: z.string().optional() }))) ?? {};
  const months = await disk.getAll('month:', z.object({ verses: z.array(parallelVerseSchema), edition }));
  // The plan was never older than its months, which a phone that comes straight from format 1 does not have.
  for (const verse of plan?.verses ?? []) {
    const verses = months.get(monthOf(verse.date))?.verses ?? [];
    if (verseAmong(verses, verse.date, verse.reference)?.reflection === verse.reflection) continue;
    const others = verses.filter(({ date }) => date !== verse.date);
    months.set(monthOf(verse.date), { verses: [...others, { ...verse, texts: {} }], edition: '' });
  }

  const entries = new Map<string, [value: unknown, versions: string[]]>();
  for (const [month, { verses, edition }] of months) {
    const [bibles = '', edits] = edition.split(' ');
    const translations = new Set(verses.flatMap(({ texts }) => Object.keys(texts)));
    entries.set(`month:${month}`, [verses, bibles ? [bibles, `edits:${edits}`, ...translations] : []]);
  }
  for (const [id, verse] of await disk.getAll('verse:', dailyVerseSchema))
    if (!verseAmong(months.get(monthOf(id))?.verses, verse.date, verse.reference))
      entries.set(`day:${id}`, [verse, []]);
  for (const [id, { edition: bibles, ...passage }] of await disk.getAll(
    'passage:',
    parallelExcerptSchema.extend({ edition }),
  ))
    entries.set(`passage:${id}`, [passage, [bibles]]);
  const planned = (plan?.verses ?? []).map(({ reference }) => `chapter:${reference}`);
  for (const old of await disk.getMany(planned, chaptersSchema.extend({ edition })))
    for (const [title, chapter] of Object.entries(chaptersByTitle(old ? [chaptersSchema.parse(old)] : [])))
      entries.set(`chapter:${title}`, [chapter, old?.edition.split(' ') ?? []]);

  // The chapters that are not kept go first, to make room on a phone that is nearly full.
  await disk.removeMany(oldKeys.filter((key) => key.startsWith('chapter:') && !planned.includes(key)));
  await disk.setMany([
    ...[...entries].map(([key, [value]]): [string, unknown] => [storageKey(key), value]),
    ['plan-days', { from: plan?.from ?? '', to: plan?.to ?? '', cursor }],
    [INDEX_KEY, [...entries].map(([key, entry]) => [key, rowFor(...entry)])],
  ]);
  await disk.removeMany(oldKeys);
}
