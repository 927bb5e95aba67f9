import type { Day } from '@mens-social/core/days';
import type { ReadingList } from '@mens-social/core/groups/readings';
import { http } from './client';

export const READING_DAYS_PER_CALL = 92;

export const fetchReadings = async (groupId: string, from: Day, to: Day): Promise<ReadingList> =>
  (await http.get<ReadingList>(`/groups/${groupId}/readings`, { params: { from, to } })).data;
