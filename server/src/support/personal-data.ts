import { dated } from '@mens-social/core/wire';
import { inSlices } from '../db/slices';
import { eraseRows } from '../users/personal-data';
import type { PersonalData } from '../users/personal-data';

export const supportData: PersonalData = {
  collect({ db }, userId) {
    const tickets = db.selectFrom('tickets').selectAll().where('userId', '=', userId);
    return { tickets: inSlices(tickets, ['createdAt', 'id'], dated, 'desc') };
  },
  erase: [eraseRows('tickets', 'userId')],
};
