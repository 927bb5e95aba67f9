import type { Day } from '@mens-social/core/days';
import { http } from './client';

export type SectionName = 'account' | 'reading' | 'notes' | 'habits';
export type Pull = Record<SectionName, { cursor: string; more: boolean }>;

export const syncApi = {
  pull: async (today: Day, cursors: Partial<Record<SectionName, string>>): Promise<Pull> =>
    (await http.get<Pull>('/sync', { params: { today, ...cursors } })).data,
  reportTimezone: (timezone: string): Promise<unknown> => http.patch('/me', { timezone }),
  endSession: (token: string): Promise<unknown> =>
    http.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } }),
};
