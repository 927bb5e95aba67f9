import type { PersonalData } from '../accounts/personal-data';
import { EVERY_ROW } from '../db/paging';
import { listOwnTickets } from './service';

export const supportData: PersonalData = {
  collect: async (ctx, userId) => ({ tickets: (await listOwnTickets(ctx, userId, undefined, EVERY_ROW)).items }),
};
