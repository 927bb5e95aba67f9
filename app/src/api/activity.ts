import type { ActivityPage, ActivityRead } from '@mens-social/core/activity/schemas';
import { http } from './client';

export const activityApi = {
  list: async (cursor?: string): Promise<ActivityPage> =>
    (await http.get<ActivityPage>('/activity', { params: { cursor } })).data,
  /** Answers how many are still unread. */
  markRead: async (request: ActivityRead): Promise<number> =>
    (await http.post<{ unread: number }>('/activity/read', request)).data.unread,
  acknowledge: (ids: string[]): Promise<unknown> => http.post('/notifications/ack', { ids }),
};
