import type { ActivityPage } from '@mens-social/core/activity/schemas';
import { http } from './client';

export const activityApi = {
  list: async (cursor?: string): Promise<ActivityPage> =>
    (await http.get<ActivityPage>('/activity', { params: { cursor } })).data,
  /** Without `ids`, all of them. Answers how many are still unread. */
  markRead: async (ids?: string[]): Promise<number> =>
    (await http.post<{ unread: number }>('/activity/read', { ids })).data.unread,
  acknowledge: (ids: string[]): Promise<unknown> => http.post('/notifications/ack', { ids }),
};
