import type { DailyVerse } from '@mens-social/core/reading';
import { useCallback, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { describeError } from '../../api/errors';
import { toast } from '../../components/toast';
import { useMilestoneToCelebrate } from '../../hooks/useReading';
import { endCelebration, recordRead } from '../../store/reading';
import { SETTLE_MS } from './usePour';

interface Serving {
  /** `settling` lasts from the full cup until the pot is back on the table. */
  stage: 'none' | 'settling' | 'fresh';
  /** Changes when a read could not be saved, so that a new, empty cup is set out. */
  attempt: number;
  serve: () => void;
  milestone: number | undefined;
}

/** What follows a pour on this visit. The read counts at once, and only the reveal waits for the pot. */
export function useServing(verse: DailyVerse | undefined): Serving {
  const [stage, setStage] = useState<Serving['stage']>('none');
  const [attempt, setAttempt] = useState(0);
  const still = useReducedMotion();

  const serve = useCallback(() => {
    if (!verse) return;
    setStage(still ? 'fresh' : 'settling');
    recordRead(verse).catch((error: unknown) => {
      setStage('none');
      setAttempt((count) => count + 1);
      toast(describeError(error), { tone: 'error' });
    });
  }, [verse, still]);

  useEffect(() => {
    if (stage !== 'settling') return undefined;
    const reveal = setTimeout(() => setStage('fresh'), SETTLE_MS);
    return () => clearTimeout(reveal);
  }, [stage]);

  // Once shown, a celebration stays for this visit and is never shown again.
  const due = useMilestoneToCelebrate();
  const [milestone, setMilestone] = useState<number>();
  if (due && due !== milestone && stage !== 'settling') setMilestone(due);
  useEffect(() => {
    if (milestone) void endCelebration();
  }, [milestone]);

  return { stage, attempt, serve, milestone };
}
