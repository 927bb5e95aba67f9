import type { Pull, PullQuery } from '@mens-social/core/sync';
import { http } from './client';

export const syncApi = {
  pull: async (params: PullQuery): Promise<Pull> => (await http.get<Pull>('/sync', { params })).data,
  reportTimezone: (timezone: string): Promise<unknown> => http.patch('/me', { timezone }),
  endSession: (token: string): Promise<unknown> =>
    http.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } }),
};
