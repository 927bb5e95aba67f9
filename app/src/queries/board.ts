import { totalPoints } from '@mens-social/core/checkins/schemas';
import { addDays, type Day } from '@mens-social/core/days';
import type { CheckInDay, HabitCount } from '@mens-social/core/groups/board';
import type { Recap } from '@mens-social/core/groups/recap';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fetchDays, fetchHabitCounts, fetchRecap } from '@/api/groups';
import { checkInWrites } from '@/store/checkins/writes';
import { stepMonth, type Month } from '@/utils/month-grid';
import { queryClient } from './client';
import { writesOf } from './feed-posts';
import { groupKeys } from './groups';

const daysKey = (groupId: string, from: Day, to: Day): QueryKey => [...groupKeys.all(groupId), 'days', from, to];

interface Days {
  query: UseQueryResult<CheckInDay[]>;
  /** With his own waiting check-ins last, so that each replaces what is stored for its day. */
  days: CheckInDay[];
}

export function useDays(groupId: string, from: Day, to: Day): Days {
  const query = useQuery({
    queryKey: daysKey(groupId, from, to),
    queryFn: () => fetchDays(groupId, { from, to }),
    // Yesterday's board holds all but one of these days, which beats waiting for the network.
    initialData: () => queryClient.getQueryData<CheckInDay[]>(daysKey(groupId, addDays(from, -1), addDays(to, -1))),
    initialDataUpdatedAt: 0,
  });
  const waiting = writesOf(checkInWrites.useWaiting(), groupId)
    .filter(({ state }) => state !== 'refused')
    .map(({ payload: { userId, date, habits } }) => ({
      userId,
      date,
      points: totalPoints(habits),
      checkInId: null,
      habitIds: habits.map(({ id }) => id),
    }));
  return { query, days: [...(query.data ?? []), ...waiting].filter(({ date }) => date >= from && date <= to) };
}

export function useMemberMonth(groupId: string, userId: string, month: Month): UseQueryResult<CheckInDay[]> {
  const [from, to] = [`${month}-01`, addDays(`${stepMonth(month, 1)}-01`, -1)];
  return useQuery({
    queryKey: [...daysKey(groupId, from, to), userId],
    queryFn: () => fetchDays(groupId, { from, to, userId }),
  });
}

/** Cached beside his days, so that his check-ins refresh both. */
export function useHabitCounts(groupId: string, userId: string, from: Day, to: Day): UseQueryResult<HabitCount[]> {
  return useQuery({
    queryKey: [...daysKey(groupId, from, to), userId, 'habits'],
    queryFn: () => fetchHabitCounts(groupId, userId),
  });
}

export function useRecap(groupId: string): UseQueryResult<Recap> {
  return useQuery({ queryKey: [...groupKeys.all(groupId), 'recap'], queryFn: () => fetchRecap(groupId) });
}
