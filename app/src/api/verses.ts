import type { Day } from '@mens-social/core/days';
import type { DailyVerse } from '@mens-social/core/reading/schemas';
import type { Chapter, ParallelExcerpt, ParallelVerse } from '@mens-social/core/scripture/schemas';
import type { Page } from '@mens-social/core/wire';
import type { AxiosRequestConfig } from 'axios';
import { http } from './client';

/** Sends a list as `reference=a&reference=b`. */
const listing = (params: object): AxiosRequestConfig => ({ params, paramsSerializer: { indexes: null } });

export const versesApi = {
  month: async (month: string): Promise<ParallelVerse[]> =>
    (await http.get<Page<ParallelVerse>>(`/verse/months/${month}`)).data.items,
  shownOn: async (date: Day, reference: string, translation?: string): Promise<DailyVerse> =>
    (await http.get<DailyVerse>(`/verse/days/${date}`, { params: { reference, translation } })).data,
  chapters: async (references: string[], translation: string): Promise<Chapter[]> =>
    (await http.get<Page<Chapter>>('/verse/chapters', listing({ reference: references, translation }))).data.items,
  passages: async (references: string[]): Promise<ParallelExcerpt[]> =>
    (await http.get<Page<ParallelExcerpt>>('/verse/passages', listing({ reference: references }))).data.items,
};
