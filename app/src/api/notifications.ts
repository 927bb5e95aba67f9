import { http } from './client';

export const notificationsApi = {
  acknowledge: (ids: string[]): Promise<unknown> => http.post('/notifications/ack', { ids }),
};
