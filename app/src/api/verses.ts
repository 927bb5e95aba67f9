import type { Day } from '@mens-social/core/days';
import type { DailyVerse } from '@mens-social/core/reading';
import type { Chapter } from '@mens-social/core/scripture';
import { http } from './client';

export const versesApi = {
  shownOn: async (date: Day, reference?: string): Promise<DailyVerse> =>
    (await http.get<DailyVerse>(`/verse/days/${date}`, { params: { reference } })).data,
  chapter: async (reference: string): Promise<Chapter> =>
    (await http.get<Chapter>('/verse/chapter', { params: { reference } })).data,
};
