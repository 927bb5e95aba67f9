import { addDays, type Day } from '@mens-social/core/days';
import type { DayReading, ReadingList } from '@mens-social/core/groups/readings';
import type { Group } from '@mens-social/core/groups/schemas';
import { isSame } from '@mens-social/core/records/kind';
import { QueryObserver, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchReadings, READING_DAYS_PER_CALL } from '@/api/reading-plan';
import { useComingReadings } from '@/store/reading/plan';
import type { AccountPart } from '@/sync/account-parts';
import { queryClient } from './client';
import { groupKeys, groupsQuery } from './groups';

async function fetchPlan({ id, startDate }: Group): Promise<DayReading[]> {
  const fetchFrom = (from: Day): Promise<ReadingList> =>
    fetchReadings(id, from, addDays(from, READING_DAYS_PER_CALL - 1));
  const { items, firstDate, lastDate } = await fetchFrom(startDate);
  if (!firstDate || !lastDate) return [];
  const rest: Promise<ReadingList>[] = [];
  const next = addDays(startDate, READING_DAYS_PER_CALL);
  for (let from = firstDate > next ? firstDate : next; from <= lastDate; from = addDays(from, READING_DAYS_PER_CALL))
    rest.push(fetchFrom(from));
  return [...items, ...(await Promise.all(rest)).flatMap((list) => list.items)];
}

/** Every day of a group's reading, oldest first. It asks nothing until it is given the group. */
export function useReadingPlan(groupId: string, group: Group | undefined): UseQueryResult<DayReading[]> {
  return useQuery({
    queryKey: [...groupKeys.all(groupId), 'reading-plan'],
    queryFn: group ? () => fetchPlan(group) : skipToken,
    // A long plan would crowd feeds out of storage. The days near today are stored with the group.
    meta: { persist: false },
  });
}

function holdReadings(groups: Group[] = []): void {
  const passages = groups.flatMap(({ readings = [] }) => readings.flatMap((day) => day.passages));
  if (!isSame(passages, useComingReadings.getState())) useComingReadings.setState(passages, true);
}

/** Keeps the chapters of his groups' last and coming days on the phone. */
export const comingReadingsPart: AccountPart = {
  run() {
    const list = new QueryObserver(queryClient, { ...groupsQuery, enabled: false });
    holdReadings(list.getCurrentResult().data);
    return [list.subscribe(({ data }) => holdReadings(data))];
  },
};
