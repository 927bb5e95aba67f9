import { addDays } from '@mens-social/core/days';
import type { DayReading, ReadingList } from '@mens-social/core/groups/readings';
import type { Group } from '@mens-social/core/groups/schemas';
import { isSame } from '@mens-social/core/records/kind';
import { QueryObserver, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchReadings, READING_DAYS_PER_CALL } from '@/api/reading-plan';
import { useComingReadings } from '@/store/reading/plan';
import type { AccountPart } from '@/sync/account-parts';
import { today } from '@/sync/clock';
import { queryClient } from './client';
import { groupKeys, groupsQuery } from './groups';

async function fetchPlan(groupId: string): Promise<DayReading[]> {
  const { firstDate, lastDate } = await fetchReadings(groupId, today(), today());
  if (!firstDate || !lastDate) return [];
  const pages: Promise<ReadingList>[] = [];
  for (let from = firstDate; from <= lastDate; from = addDays(from, READING_DAYS_PER_CALL))
    pages.push(fetchReadings(groupId, from, addDays(from, READING_DAYS_PER_CALL - 1)));
  return (await Promise.all(pages)).flatMap(({ items }) => items);
}

/** Every day of a group's reading, oldest first. */
export function useReadingPlan(groupId: string, enabled = true): UseQueryResult<DayReading[]> {
  return useQuery({
    queryKey: [...groupKeys.all(groupId), 'reading-plan'],
    queryFn: () => fetchPlan(groupId),
    enabled,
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
