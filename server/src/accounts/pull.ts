import type { AccountPull } from '@mens-social/core/accounts/schemas';
import { sql } from 'kysely';
import { listNotifications } from '../activity/notifications';
import type { Section } from '../sync/sections';
import { presentUser } from '../users/queries';

/** Always sent whole, so its cursor never changes. The profile was read with the token. */
export const accountSection: Section<AccountPull, 'anyNotification'> = {
  versions: {
    anyNotification: (db, param) =>
      db.selectFrom('announcements').select('id').where('userId', '=', param('userId')).limit(sql.lit(1)),
  },
  async pull(ctx, { user, versions }) {
    const newestFirst = versions.anyNotification ? (await listNotifications(ctx, user.id)).items : [];
    return { user: presentUser(user), notifications: newestFirst.reverse(), cursor: '0', more: false };
  },
};
