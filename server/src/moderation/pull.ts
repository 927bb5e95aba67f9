import type { BlockedPull } from '@mens-social/core/moderation/schemas';
import { sql } from 'kysely';
import type { Section } from '../sync/sections';
import { listBlocked } from './blocks';

/** Always sent whole, so its cursor never changes. */
export const blockedSection: Section<BlockedPull, 'anyBlock'> = {
  versions: {
    anyBlock: (db, param) =>
      db.selectFrom('blocks').select('blockedId').where('userId', '=', param('userId')).limit(sql.lit(1)),
  },
  async pull({ db }, { user, versions }) {
    return { people: versions.anyBlock ? await listBlocked(db, user.id) : [], cursor: '0', more: false };
  },
};
