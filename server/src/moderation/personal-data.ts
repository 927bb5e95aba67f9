import { dated } from '@mens-social/core/wire';
import type { PersonalData } from '../users/personal-data';
import { listBlocked } from './blocks';

/** Blocks and reports, by him or about him, go with his row. */
export const moderationData: PersonalData = {
  async collect({ db }, userId) {
    const reports = await db
      .selectFrom('reports')
      .select(['id', 'targetType', 'targetId', 'reason', 'state', 'createdAt'])
      .where('reporterId', '=', userId)
      .orderBy('createdAt')
      .execute();
    return {
      blocked: (await listBlocked(db, userId)).map(({ id, displayName }) => ({ id, displayName })),
      reports: reports.map(dated),
    };
  },
};
