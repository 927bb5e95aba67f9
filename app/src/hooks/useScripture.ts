import type { Day } from '@mens-social/core/days';
import { covers, chaptersTouched, passageOrNone } from '@mens-social/core/scripture/passage';
import {
  inTranslation,
  type Chapter,
  type ParallelExcerpt,
  type ParallelVerse,
} from '@mens-social/core/scripture/schemas';
import { useMemo } from 'react';
import { useKeptVerse } from '@/store/reading/kept-verses';
import { useReading } from '@/store/reading/reads';
import {
  asChosen,
  chapters,
  chapterTitles,
  dayId,
  months,
  passages,
  replacedDays,
  verseAmong,
} from '@/store/reading/scripture';
import { useCached, type Shown } from '@/store/reading/scripture-cache';
import { useTranslations } from '@/store/reading/translations';
import { monthOf } from '@/utils/month-grid';

export interface ShownVerse extends Omit<Shown<ParallelVerse>, 'value'> {
  verse: ParallelVerse | undefined;
}

const NOTHING: Shown<never> = { value: undefined, error: null, retry: () => undefined };
/** The most chapters that open around one passage. */
const CHAPTERS_AROUND = 5;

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

/** A passage in his translation. With a `date`, it is that day's. */
export function useExcerpt({ reference, date }: { reference?: string; date?: Day }): Shown<ParallelExcerpt> {
  const { current } = useTranslations();
  const { verse, ...day } = useVerseOn(date, reference);
  const kept = useKeptVerse(reference ?? '');
  const [{ value: lookedUp, ...passage } = NOTHING] = useCached(passages, reference && !date ? [reference] : []);
  if (date) return { ...day, value: verse };
  // Words that the editor typed are not the look-up's, so no other translation stands in for them.
  const own = kept && lookedUp?.texts[kept.translation] !== kept.text ? { ...kept, texts: {} } : lookedUp;
  return { ...passage, value: own && inTranslation(own, current, own.texts) };
}

/** The chapters that a reference touches, with its verses highlighted. */
export function useChapters(reference: string): Shown<Chapter[]> {
  useTranslations();
  const shown = useCached(chapters, chapterTitles(reference).slice(0, CHAPTERS_AROUND));
  const passage = passageOrNone(reference);
  const opened = (passage ? chaptersTouched(passage) : []).flatMap((chapter, at) => {
    const value = shown[at]?.value;
    const named = value?.verses.filter(({ number }) => passage && covers(passage, { chapter, verse: number }));
    return value && named ? { ...value, highlighted: named.map(({ number }) => number) } : [];
  });
  return {
    value: opened.length === shown.length ? opened : undefined,
    error: shown.find(({ error }) => error)?.error ?? null,
    retry: () => shown.forEach(({ retry }) => retry()),
  };
}
