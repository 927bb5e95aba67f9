import type { Streak } from '@mens-social/core/reading/schemas';
import { daysRead, MILESTONES, recentDaysRead, streakOf } from '@mens-social/core/reading/streak';
import { useMemo } from 'react';
import { useToday } from '@/sync/clock';
import { useLastPour, useReading } from '@/store/reading/reads';

export interface ReadingStreak extends Streak {
  totalDays: number;
  recentDays: number;
}

export function useReadingStreak(): ReadingStreak {
  const runs = useReading((reading) => reading.runs);
  const today = useToday();
  return useMemo(
    () => ({ ...streakOf(runs, today), totalDays: daysRead(runs), recentDays: recentDaysRead(runs, today) }),
    [runs, today],
  );
}

/** The milestone that today's pour on this phone reached, until `endCelebration`. */
export function useMilestoneToCelebrate(): number | undefined {
  const { current, lastReadDate } = useReadingStreak();
  const today = useToday();
  const pouredToday = useLastPour((pour) => pour.uncelebrated === today);
  return pouredToday && lastReadDate === today && MILESTONES.includes(current) ? current : undefined;
}
