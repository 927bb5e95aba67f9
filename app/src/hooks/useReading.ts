import type { Day } from '@mens-social/core/days';
import type { DailyVerse, Streak } from '@mens-social/core/reading';
import type { Chapter } from '@mens-social/core/scripture';
import { daysRead, MILESTONES, streakOf } from '@mens-social/core/streak';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useToday } from '../sync/clock';
import { useLastPour, usePlannedVerse, useReading } from '../store/reading';
import { loadChapter, loadVerse } from '../store/scripture';

export interface ReadingStreak extends Streak {
  totalDays: number;
}

export function useReadingStreak(): ReadingStreak {
  const runs = useReading((reading) => reading.runs);
  const today = useToday();
  return useMemo(() => ({ ...streakOf(runs, today), totalDays: daysRead(runs) }), [runs, today]);
}

/** The milestone that today's pour on this phone reached, until `endCelebration`. */
export function useMilestoneToCelebrate(): number | undefined {
  const { current, lastReadDate } = useReadingStreak();
  const today = useToday();
  const pouredToday = useLastPour((pour) => pour.uncelebrated === today);
  return pouredToday && lastReadDate === today && MILESTONES.includes(current) ? current : undefined;
}

/** The scripture store keeps these on disk itself, where no other cache crowds them out. */
const KEPT = { staleTime: Infinity, meta: { persist: false } } as const;

export interface ShownVerse {
  verse: DailyVerse | undefined;
  error: Error | null;
  retry: () => void;
}

/** The verse that he was shown on a day: the passage named by `reference`, else the one that he read then. */
export function useVerseOn(date: Day | undefined, reference?: string): ShownVerse {
  const wanted = useReading((reading) => reference ?? reading.reads[date ?? '']);
  const planned = usePlannedVerse(date ?? '');
  const atHand = planned && (!wanted || planned.reference === wanted) ? planned : undefined;
  const { data, error, refetch } = useQuery({
    ...KEPT,
    queryKey: ['verse', date, wanted],
    queryFn: () => loadVerse(date ?? '', wanted),
    enabled: Boolean(date) && !atHand,
  });
  return { verse: atHand ?? data, error: atHand ? null : error, retry: () => void refetch() };
}

export function useChapter(reference: string): UseQueryResult<Chapter> {
  return useQuery({ ...KEPT, queryKey: ['chapter', reference], queryFn: () => loadChapter(reference) });
}
