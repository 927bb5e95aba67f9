import { toInstant } from '@mens-social/core/wire';
import { EVERY_ROW } from '../db/paging';
import type { PersonalData } from '../users/personal-data';
import { listInbox } from './inbox';

export const notificationData: PersonalData = {
  async collect(ctx, userId) {
    const log = await ctx.db
      .selectFrom('notificationLog')
      .select(['kind', 'sentAt'])
      .where('userId', '=', userId)
      .orderBy('sentAt')
      .execute();
    return {
      notifications: (await listInbox(ctx, userId, undefined, EVERY_ROW)).items,
      notificationLog: log.map(({ kind, sentAt }) => ({ kind, sentAt: toInstant(sentAt) })),
    };
  },
};
