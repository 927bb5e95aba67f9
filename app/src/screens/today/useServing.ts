import type { Day } from '@mens-social/core/days';
import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { useCallback, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { toastError } from '@/components/common/toast';
import { useMilestoneToCelebrate } from '@/hooks/useReading';
import { endCelebration, recordRead, useReading } from '@/store/reading/reads';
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

/** What follows a pour. The read counts at once, and only the reveal waits for the pot. */
export function useServing(day: Day, verse: DailyVerse | undefined): Serving {
  const read = useReading((reading) => day in reading.reads);
  const [cup, setCup] = useState<Cup>({ day, attempt: 0 });
  const [wasRead, setWasRead] = useState(read);
  const due = useMilestoneToCelebrate();
  const still = useReducedMotion();
  const { attempt, stage, milestone } = cup;

  if (read !== wasRead) setWasRead(read);
  if (cup.day !== day || (wasRead && !read)) setCup({ day, attempt: attempt + 1 });
  else if (due && due !== milestone && stage !== 'settling') setCup({ ...cup, milestone: due });

  const serve = useCallback(() => {
    if (!verse) return;
    setCup((poured) => ({ ...poured, stage: still ? 'fresh' : 'settling' }));
    recordRead(verse).catch((error: unknown) => {
      setCup((spilled) => ({ day: spilled.day, attempt: spilled.attempt + 1 }));
      toastError(error);
    });
  }, [verse, still]);

  useEffect(() => {
    if (stage !== 'settling') return undefined;
    const reveal = setTimeout(() => setCup((settled) => ({ ...settled, stage: 'fresh' })), SETTLE_MS);
    return () => clearTimeout(reveal);
  }, [stage]);

  useEffect(() => {
    if (milestone) void endCelebration();
  }, [milestone]);

  return { read, revealed: read && stage !== 'settling', fresh: stage === 'fresh', attempt, serve, milestone };
}
