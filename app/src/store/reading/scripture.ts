import type { Day } from '@mens-social/core/days';
import { dailyVerseSchema, type DailyVerse } from '@mens-social/core/reading/schemas';
import {
  chaptersSchema,
  inTranslation,
  parallelExcerptSchema,
  parallelVerseSchema,
  PASSAGES_PER_CALL,
  type Excerpt,
  type ParallelVerse,
} from '@mens-social/core/scripture/schemas';
import { z } from 'zod';
import { versesApi } from '@/api/verses';
import { pullSection } from '@/sync/pull';
import { joinParts } from '@/sync/account-parts';
import { monthOf, type Month } from '@/utils/month-grid';
import { createCopies } from './copies';
import { translationsNow, useCatalogue } from './translations';

const biblesEdition = (): string => useCatalogue.getState().edition;
const monthEdition = (month: Month): string =>
  `${biblesEdition()} ${useCatalogue.getState().monthEditions[month] ?? ''}`;

/** Each month's planned verses, in every translation, so that a change of translation needs no network. */
export const monthCopies = createCopies({
  name: 'month',
  schema: z.object({ verses: z.array(parallelVerseSchema) }),
  editionOf: monthEdition,
  fetch: async ([month = '']) => [{ verses: await versesApi.month(month) }],
});

export const shownId = (date: Day, reference: string): string => `${date}:${reference}`;

/** Passages as he was shown them, for the days that have been given another since. */
export const shownCopies = createCopies({
  name: 'verse',
  schema: dailyVerseSchema,
  editionOf: (id) => `${monthEdition(monthOf(id))} ${translationsNow().chosen}`,
  fetch: async ([id = '']) => [await versesApi.shownOn(id.slice(0, 10), id.slice(11), translationsNow().chosen)],
});

export const chapterCopies = createCopies({
  name: 'chapter',
  schema: chaptersSchema,
  editionOf: () => `${biblesEdition()} ${translationsNow().current}`,
  fetch: async ([reference = '']) => [await versesApi.chapter(reference, translationsNow().current)],
});

/** Passages that belong to no day. */
export const passageCopies = createCopies({
  name: 'passage',
  schema: parallelExcerptSchema,
  editionOf: biblesEdition,
  idsPerFetch: PASSAGES_PER_CALL,
  async fetch(references) {
    const passages = await versesApi.passages(references);
    return references.map((wanted) => passages.find(({ reference }) => reference === wanted));
  },
});

const pulled = pullSection('scripture', {
  cursor: () => useCatalogue.getState().cursor,
  async apply({ catalogue, months, chapters, translation, cursor }) {
    if (!catalogue) return;
    useCatalogue.setState(catalogue);
    // The server may not have heard yet that he changed his translation.
    const wanted = translation === translationsNow().current ? chapters : {};
    await Promise.all([monthCopies.receive(months), chapterCopies.receive(wanted)]);
    await useCatalogue.save({ cursor });
  },
});

export const scripturePart = joinParts(pulled, monthCopies, shownCopies, chapterCopies, passageCopies);

export const holdVerse = (verse: DailyVerse): Promise<void> =>
  shownCopies.hold(shownId(verse.date, verse.reference), verse);

/** Lets verses that he picked from a chapter be opened elsewhere with no network. */
export async function holdPassage(excerpt: Excerpt): Promise<void> {
  const { reference, translation, text } = excerpt;
  const [held] = await passageCopies.held([reference]);
  if (!held) await passageCopies.hold(reference, { ...excerpt, texts: { [translation]: text } });
}

export const verseAmong = (verses: ParallelVerse[] = [], date: Day, reference?: string): ParallelVerse | undefined =>
  verses.find((verse) => verse.date === date && (!reference || verse.reference === reference));

/** A day that he has chosen no translation for stays as the server gave it. */
export function asChosen(verse: ParallelVerse, chosen: string | undefined): ParallelVerse {
  return chosen ? inTranslation(verse, chosen, verse.texts) : verse;
}

/** A passage as he was shown it on a day. The server is asked only if the phone has no copy. */
export async function loadVerse(date: Day, reference: string): Promise<DailyVerse> {
  const [month] = await monthCopies.held([monthOf(date)]);
  const planned = verseAmong(month?.verses, date, reference);
  return planned ? asChosen(planned, translationsNow().chosen) : shownCopies.load(shownId(date, reference));
}

export async function loadPassage(reference: string): Promise<Excerpt> {
  const passage = await passageCopies.load(reference);
  return inTranslation(passage, translationsNow().current, passage.texts);
}
