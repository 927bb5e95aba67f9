import { openDays, type JoinedChallenge } from '@mens-social/core/groups/check-in-days';
import type { Day } from '@mens-social/core/days';
import { useToday } from '@/sync/clock';
import { useHour } from './useHour';

/** The days whose check-in he can begin or edit now. */
export function useOpenDays(group: JoinedChallenge): Day[] {
  return openDays(group, useToday(), useHour());
}
