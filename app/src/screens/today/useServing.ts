import type { Day } from '@mens-social/core/days';
import { useCallback, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { toastError } from '@/components/common/toast';
import { useMilestoneToCelebrate } from '@/hooks/useReading';
import { plannedVerse } from '@/store/reading/plan';
import { endCelebration, recordRead, useReading } from '@/store/reading/reads';
import { today, turnCalendar } from '@/sync/clock';
import { SETTLE_MS } from './usePour';

interface Cup {
  day: Day;
  /** Changes when a pour did not count, so that a new, empty cup is set out. */
  attempt: number;
  /** `settling` lasts from the full cup until the pot is back on the table. */
  stage?: 'settling' | 'fresh';
  /** Once shown, a celebration stays for this visit and is never shown again. */
  milestone?: number;
}

interface Serving extends Pick<Cup, 'attempt' | 'milestone'> {
  read: boolean;
  revealed: boolean;
  /** Revealed by a pour on this visit. */
  fresh: boolean;
  serve: () => void;
}

/** What follows a pour. The verse is revealed once the read is saved and the pot has settled. */
export function useServing(day: Day): Serving {
  const read = useReading((reading) => day in reading.reads);
  const [cup, setCup] = useState<Cup>({ day, attempt: 0 });
  const [lastRead, setLastRead] = useState<Day>();
  const due = useMilestoneToCelebrate();
  const still = useReducedMotion();
  const { attempt, stage, milestone } = cup;

  const isTakenBack = !read && lastRead === day;
  if (read ? lastRead !== day : isTakenBack) setLastRead(read ? day : undefined);
  if (cup.day !== day || isTakenBack) setCup({ day, attempt: attempt + 1 });
  else if (due && due !== milestone && stage !== 'settling') setCup({ ...cup, milestone: due });

  const serve = useCallback(() => {
    // The screen may still show yesterday's card. The pour counts for the day that it really is.
    turnCalendar();
    const verse = plannedVerse(today());
    if (!verse) return;
    setCup((poured) => ({ attempt: poured.attempt, day: verse.date, stage: still ? 'fresh' : 'settling' }));
    recordRead(verse).catch((error: unknown) => {
      setCup((spilled) => ({ day: spilled.day, attempt: spilled.attempt + 1 }));
      toastError(error);
    });
  }, [still]);

  useEffect(() => {
    if (stage !== 'settling') return undefined;
    const reveal = setTimeout(() => setCup((settled) => ({ ...settled, stage: 'fresh' })), SETTLE_MS);
    return () => clearTimeout(reveal);
  }, [stage]);

  useEffect(() => {
    if (milestone) void endCelebration();
  }, [milestone]);

  return { read, revealed: read && stage !== 'settling', fresh: read && stage === 'fresh', attempt, serve, milestone };
}
