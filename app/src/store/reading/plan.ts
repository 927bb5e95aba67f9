import type { Day } from '@mens-social/core/days';
import type { Chapter, Chapters, ParallelVerse } from '@mens-social/core/scripture/schemas';
import { z } from 'zod';
import { create } from 'zustand';
import { joinParts, type AccountPart } from '@/sync/account-parts';
import { createAccountStore } from '@/sync/account-store';
import { today } from '@/sync/clock';
import { pullSection, reconnected } from '@/sync/pull';
import { monthOf, type Month } from '@/utils/month-grid';
import { chapters, chapterTitles, dayId, months, replacedDays, verseAmong } from './scripture';
import { held, inMemory, keyOf, scriptureClient, store, useCached } from './scripture-cache';
import { scriptureDiskKeeping } from './scripture-disk';
import { translationsNow, useCatalogue, useTranslations } from './translations';

/** The days that he may pour, as of the last pull. Their verses are in the cache, under their months. */
export const usePlan = createAccountStore(
  'plan-days',
  z.object({ from: z.string(), to: z.string(), cursor: z.string().optional() }),
  { from: '', to: '' },
);

/** References whose chapters are fetched ahead and never evicted, like those of the coming days' verses. */
export const useComingReadings = create<string[]>(() => []);

const isPlanned = (day: Day, { from, to } = usePlan.getState()): boolean => from <= day && day <= to;

function plannedMonths(): Month[] {
  const { from, to } = usePlan.getState();
  return from ? [...new Set([monthOf(from), monthOf(to)])] : [];
}

const verseOrNull = (verses: ParallelVerse[] | undefined, day: Day): ParallelVerse | null | undefined =>
  verses && (verseAmong(verses, day) ?? null);

/** A day's verse: null if the day is known to have none, undefined if the plan does not reach it. */
export const plannedVerse = (day: Day): ParallelVerse | null | undefined =>
  isPlanned(day) ? verseOrNull(inMemory(months, monthOf(day)), day) : undefined;

export function usePlannedVerse(day: Day): ParallelVerse | null | undefined {
  useTranslations();
  const [month] = useCached(months, usePlan((plan) => isPlanned(day, plan)) ? [monthOf(day)] : []);
  return verseOrNull(month?.value, day);
}

export function comingChapters(): string[] {
  const verses = plannedMonths().flatMap((month) => inMemory(months, month) ?? []);
  const coming = verses.filter(({ date }) => date >= today() && isPlanned(date)).map(({ reference }) => reference);
  return [...new Set([...coming, ...useComingReadings.getState()].flatMap(chapterTitles))];
}

export const chaptersByTitle = (sent: Chapters[]): Record<string, Chapter> =>
  Object.fromEntries(
    sent.flatMap(({ following = [], ...first }) => [first, ...following]).map((chapter) => [chapter.title, chapter]),
  );

/** Keeps the verses of days gone by that this month replaces: he may have read one, and be looking at it now. */
async function storeMonth(month: Month, verses: ParallelVerse[]): Promise<void> {
  const replaced = (inMemory(months, month) ?? [])
    .filter(({ date, reference }) => date <= today() && !verseAmong(verses, date, reference))
    .map((verse) => [dayId(verse.date, verse.reference), verse]);
  await Promise.all([store(replacedDays, Object.fromEntries(replaced), () => []), store(months, { [month]: verses })]);
}

const disk = scriptureDiskKeeping(() => [
  ...plannedMonths().map((month) => keyOf(months, month)),
  ...comingChapters().map((title) => keyOf(chapters, title)),
]);

const cache: AccountPart = {
  async open(account) {
    await Promise.all([disk.open(account), usePlan.open?.(account)]);
    await held(months, plannedMonths());
  },
  run: () => [reconnected.on(() => void scriptureClient.invalidateQueries({ queryKey: ['refresh'] }))],
  close() {
    disk.close();
    usePlan.close?.();
    scriptureClient.clear();
    useComingReadings.setState([], true);
  },
};

/** The Scripture cache, and the two sections of the pull that fill it with what the coming days need. */
export const heldScripture = joinParts(
  cache,
  useCatalogue,
  pullSection('plan', {
    cursor: () => usePlan.getState().cursor,
    async apply({ plan, cursor }) {
      if (plan) await usePlan.save({ from: plan.from, to: plan.to, cursor });
    },
  }),
  pullSection('scripture', {
    cursor: () => useCatalogue.getState().cursor,
    async apply({ catalogue, translation, cursor, ...sent }) {
      if (!catalogue) return;
      useCatalogue.setState(catalogue);
      await Promise.all([
        ...Object.entries(sent.months).map(([month, { verses }]) => storeMonth(month, verses)),
        // The server may not have heard yet that he changed his translation.
        translation === translationsNow().current && store(chapters, chaptersByTitle(Object.values(sent.chapters))),
      ]);
      await useCatalogue.save({ cursor });
    },
  }),
);
