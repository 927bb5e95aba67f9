import type { Day } from '@mens-social/core/days';
import { dailyVerseSchema, type DailyVerse } from '@mens-social/core/reading/schemas';
import { chaptersTouched, passageOrNone } from '@mens-social/core/scripture/passage';
import {
  chapterSchema,
  inTranslation,
  parallelExcerptSchema,
  parallelVerseSchema,
  type Chapter,
  type Excerpt,
  type ParallelExcerpt,
  type ParallelVerse,
} from '@mens-social/core/scripture/schemas';
import { z } from 'zod';
import { versesApi } from '@/api/verses';
import { monthOf, type Month } from '@/utils/month-grid';
import { held, store, type Kind } from './scripture-cache';
import { translationsNow, useCatalogue } from './translations';

const bibles = (): string => useCatalogue.getState().edition;

/** Changes when the editor changes a day of that month. */
export const editsOf = (month: Month): string => `edits:${useCatalogue.getState().monthEditions[month] ?? ''}`;

/** Each month's planned verses, in every translation, so that a change of translation needs no network. */
export const months: Kind<ParallelVerse[]> = {
  name: 'month',
  schema: z.array(parallelVerseSchema),
  versionsOf: (month) => [bibles(), editsOf(month), ...translationsNow().translations.map(({ code }) => code)],
  fetch: async ([month = '']) => ({ [month]: await versesApi.month(month) }),
};

export const dayId = (date: Day, reference: string): string => `${date}:${reference}`;

/** The verse that he was shown on a day to which the editor has since given another passage. */
export const replacedDays: Kind<DailyVerse> = {
  name: 'day',
  schema: dailyVerseSchema,
  versionsOf: (id) => [bibles(), editsOf(monthOf(id)), translationsNow().chosen ?? ''],
  fetch: async ([id = '']) => ({
    [id]: await versesApi.shownOn(id.slice(0, 10), id.slice(11), translationsNow().chosen),
  }),
};

/** Whole chapters in his translation, by title: "Mark 4". */
export const chapters: Kind<Chapter> = {
  name: 'chapter',
  schema: chapterSchema,
  versionsOf: () => [bibles(), translationsNow().current],
  fetch: async (titles) =>
    Object.fromEntries((await versesApi.chapters(titles, translationsNow().current)).map((it) => [it.title, it])),
};

/** The titles of the chapters that a reference touches. None if it is no passage of the 66 books. */
export function chapterTitles(reference: string): string[] {
  const passage = passageOrNone(reference);
  return passage ? chaptersTouched(passage).map((chapter) => `${passage.book} ${chapter}`) : [];
}

/** Passages that belong to no day, in every translation, by reference. */
export const passages: Kind<ParallelExcerpt> = {
  name: 'passage',
  schema: parallelExcerptSchema,
  versionsOf: () => [bibles()],
  fetch: async (references) =>
    Object.fromEntries((await versesApi.passages(references)).map((passage) => [passage.reference, passage])),
};

/** Lets verses that he picked from a chapter be opened elsewhere with no network. */
export async function holdPassage(excerpt: Excerpt): Promise<void> {
  const { reference, translation, text } = excerpt;
  const [passage] = await held(passages, [reference]);
  if (!passage) await store(passages, { [reference]: { ...excerpt, texts: { [translation]: text } } }, () => []);
}

export const verseAmong = (verses: ParallelVerse[] = [], date: Day, reference?: string): ParallelVerse | undefined =>
  verses.find((verse) => verse.date === date && (!reference || verse.reference === reference));

/** Until he chooses a translation, a day's verse stays as the server gave it. */
export const asChosen = (verse: ParallelVerse, chosen: string | undefined): ParallelVerse =>
  chosen ? inTranslation(verse, chosen, verse.texts) : verse;
