import { dated, toInstant } from '@mens-social/core/wire';
import { inSlices } from '../db/slices';
import { eraseRows } from '../users/personal-data';
import type { PersonalData } from '../users/personal-data';

export const notificationData: PersonalData = {
  collect({ db }, userId) {
    const log = db.selectFrom('notificationLog').select(['kind', 'key', 'sentAt']).where('userId', '=', userId);
    return {
      notificationLog: inSlices(log, ['kind', 'key'], ({ kind, sentAt }) => ({ kind, sentAt: toInstant(sentAt) })),
    };
  },
  erase: [eraseRows('notificationLog', 'userId')],
};
