import type { Day } from '@mens-social/core/days';
import {
  inTranslation,
  type Chapter,
  type ParallelExcerpt,
  type ParallelVerse,
} from '@mens-social/core/scripture/schemas';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { dayOfKept, useKeptVerse, wordingOfKept } from '@/store/reading/kept-verses';
import { useReading } from '@/store/reading/reads';
import { asChosen, chapters, dayId, months, passages, replacedDays, verseAmong } from '@/store/reading/scripture';
import { useCached, type Cached, type Shown } from '@/store/reading/scripture-cache';
import { useTranslations } from '@/store/reading/translations';
import { monthOf } from '@/utils/month-grid';

export interface ShownVerse extends Omit<Shown<ParallelVerse>, 'value'> {
  verse: ParallelVerse | undefined;
}

const NOTHING: Shown<never> = { value: undefined, error: null, retry: () => undefined };

/** A day's verse in his translation: the passage named by `reference`, else the one that he read, else the planned one. */
export function useVerseOn(date: Day = '', reference?: string): ShownVerse {
  const { chosen } = useTranslations();
  const wanted = useReading((reading) => reference ?? reading.reads[date]);
  const [month = NOTHING] = useCached(months, date ? [monthOf(date)] : []);
  const planned = verseAmong(month.value, date, wanted);
  const isReplaced = wanted && !planned && (month.value ?? month.error);
  const [replaced] = useCached(replacedDays, isReplaced ? [dayId(date, wanted)] : []);

  const asRead = replaced?.value;
  const verse = useMemo(
    () => (planned ? asChosen(planned, chosen) : asRead && { ...asRead, texts: {} }),
    [planned, asRead, chosen],
  );
  const { error, retry } = replaced ?? month;
  return { verse, error: verse ? null : error, retry };
}

/** Whether a day is known to have no verse. */
export function useIsUnwritten(date: Day): boolean {
  useTranslations();
  const [month] = useCached(months, [monthOf(date)]);
  return Boolean(month?.value) && !verseAmong(month?.value, date);
}

/** A passage in his translation. With a `date`, it is that day's verse. */
export function useExcerpt({ reference, date }: { reference?: string; date?: Day }): Shown<ParallelExcerpt> {
  const { current } = useTranslations();
  const { verse, ...day } = useVerseOn(date, reference);
  const [{ value: lookedUp, ...passage } = NOTHING] = useCached(passages, reference && !date ? [reference] : []);
  if (date) return { ...day, value: verse };
  return { ...passage, value: lookedUp && inTranslation(lookedUp, current, lookedUp.texts) };
}

/** A verse that he keeps, as it now reads. One that he does not keep is looked up. */
export function useKeptExcerpt(reference: string): Shown<ParallelExcerpt> {
  const { current } = useTranslations();
  const kept = useKeptVerse(reference);
  const { value: lookedUp, ...passage } = useExcerpt({ reference });
  const date = useReading(({ reads }) => kept && dayOfKept(kept, lookedUp, reads));
  const { verse: daysVerse } = useVerseOn(date, reference);
  return { ...passage, value: kept ? wordingOfKept(kept, { daysVerse, lookedUp }, current) : lookedUp };
}

/** Chapters in his translation, by title, once all of them are held. The array stays the same until one of them changes. */
export function useChapters(titles: string[]): Cached<Chapter[]> {
  useTranslations();
  const shown = useCached(chapters, titles);
  const held = useShallow((each: typeof shown) => each.flatMap(({ value }) => value ?? []))(shown);
  return {
    value: held.length === titles.length ? held : undefined,
    isOpening: shown.some(({ isOpening }) => isOpening),
    error: shown.find(({ error }) => error)?.error ?? null,
    retry: () => shown.forEach(({ retry }) => retry()),
  };
}
