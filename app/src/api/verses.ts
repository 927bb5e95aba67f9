import type { Day } from '@mens-social/core/days';
import type { DailyVerse } from '@mens-social/core/reading/schemas';
import type { Chapters, ParallelExcerpt, ParallelVerse } from '@mens-social/core/scripture/schemas';
import type { Page } from '@mens-social/core/wire';
import { http } from './client';

export const versesApi = {
  month: async (month: string): Promise<ParallelVerse[]> =>
    (await http.get<Page<ParallelVerse>>(`/verse/months/${month}`)).data.items,
  shownOn: async (date: Day, reference: string, translation?: string): Promise<DailyVerse> =>
    (await http.get<DailyVerse>(`/verse/days/${date}`, { params: { reference, translation } })).data,
  chapter: async (reference: string, translation: string): Promise<Chapters> =>
    (await http.get<Chapters>('/verse/chapter', { params: { reference, translation } })).data,
  async passages(references: string[]): Promise<ParallelExcerpt[]> {
    const query = { params: { reference: references }, paramsSerializer: { indexes: null } };
    return (await http.get<Page<ParallelExcerpt>>('/verse/passages', query)).data.items;
  },
};
