import type { Day } from '@mens-social/core/days';
import {
  inTranslation,
  type Chapters,
  type Excerpt,
  type ParallelExcerpt,
  type ParallelVerse,
} from '@mens-social/core/scripture/schemas';
import { useMemo } from 'react';
import type { Shown } from '@/store/reading/copies';
import { useKeptVerse } from '@/store/reading/kept-verses';
import { usePlannedVerse } from '@/store/reading/plan';
import { useReading } from '@/store/reading/reads';
import {
  asChosen,
  chapterCopies,
  monthCopies,
  passageCopies,
  shownCopies,
  shownId,
  verseAmong,
} from '@/store/reading/scripture';
import { useTranslations } from '@/store/reading/translations';
import { monthOf } from '@/utils/month-grid';

export interface ShownVerse extends Omit<Shown<ParallelVerse>, 'value'> {
  verse: ParallelVerse | undefined;
}

/** Other translations stand in only for words that are the look-up's, and not the editor's own. */
function withTexts<Own extends Excerpt>(own: Own, lookedUp?: ParallelExcerpt): Own & ParallelExcerpt {
  return { ...own, texts: lookedUp?.texts[own.translation] === own.text ? lookedUp.texts : {} };
}

/** A day's verse in his translation: the passage named by `reference`, else the one that he read, else the planned one. */
export function useVerseOn(date: Day = '', reference?: string): ShownVerse {
  const { chosen } = useTranslations();
  const wanted = useReading((reading) => reference ?? reading.reads[date]);
  const planned = usePlannedVerse(date);
  const inPlan = planned && (!wanted || planned.reference === wanted) ? planned : undefined;
  const month = monthCopies.useCopy(monthOf(date));
  const inMonth = verseAmong(month.value?.verses, date, wanted);
  const replaced = date && wanted && !inPlan && !inMonth && (month.value ?? month.error);
  const shown = shownCopies.useCopy(replaced ? shownId(date, wanted) : undefined);

  // The plan comes with every pull, so it is never older than the month.
  const own = inPlan ?? inMonth ?? shown.value;
  const verse = useMemo(() => own && asChosen(withTexts(own, inMonth), chosen), [own, inMonth, chosen]);
  const { error, retry } = replaced ? shown : month;
  return { verse, error: verse ? null : error, retry };
}

/** Whether a day is known to have no verse. */
export function useIsUnwritten(date: Day): boolean {
  const { value: month } = monthCopies.useCopy(monthOf(date));
  return Boolean(month) && !verseAmong(month?.verses, date);
}

/** A passage in his translation. With a `date`, it is that day's. */
export function useExcerpt({ reference, date }: { reference?: string; date?: Day }): Shown<ParallelExcerpt> {
  const { current } = useTranslations();
  const { verse, ...day } = useVerseOn(date, reference);
  const kept = useKeptVerse(reference ?? '');
  const { value: lookedUp, ...passage } = passageCopies.useCopy(date ? undefined : reference);
  if (date) return { ...day, value: verse };
  const own = kept ? withTexts(kept, lookedUp) : lookedUp;
  return { ...passage, value: own && inTranslation(own, current, own.texts) };
}

export function useChapters(reference: string): Shown<Chapters> {
  useTranslations();
  return chapterCopies.useCopy(reference);
}
