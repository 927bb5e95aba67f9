import { EVERY_ROW } from '../db/paging';
import type { PersonalData } from '../users/personal-data';
import { listOwnTickets } from './service';

export const supportData: PersonalData = {
  collect: async (ctx, userId) => ({ tickets: (await listOwnTickets(ctx, userId, undefined, EVERY_ROW)).items }),
};
