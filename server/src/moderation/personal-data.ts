import { dated } from '@mens-social/core/wire';
import { inSlices } from '../db/slices';
import { eraseRows } from '../users/personal-data';
import type { PersonalData } from '../users/personal-data';
import { listBlocked } from './blocks';

export const moderationData: PersonalData = {
  collect({ db }, userId) {
    const reports = db
      .selectFrom('reports')
      .select(['id', 'targetType', 'targetId', 'reason', 'state', 'createdAt'])
      .where('reporterId', '=', userId);
    return {
      blocked: listBlocked(db, userId).then((men) => men.map(({ id, displayName }) => ({ id, displayName }))),
      reports: inSlices(reports, ['createdAt', 'id'], dated),
    };
  },
  hide: [eraseRows('blocks', 'blockedId')],
  erase: [eraseRows('reports', 'reporterId'), eraseRows('reports', 'subjectId'), eraseRows('blocks', 'userId')],
};
