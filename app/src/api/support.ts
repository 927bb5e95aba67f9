import type { NewTicket, Ticket } from '@mens-social/core/support/schemas';
import type { Page } from '@mens-social/core/wire';
import { http } from './client';

export const supportApi = {
  list: async (cursor?: string): Promise<Page<Ticket>> =>
    (await http.get<Page<Ticket>>('/support', { params: { cursor } })).data,
  send: async (ticket: NewTicket): Promise<Ticket> => (await http.post<Ticket>('/support', ticket)).data,
};
