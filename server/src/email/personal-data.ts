import { toInstant } from '@mens-social/core/wire';
import type { PersonalData } from '../users/personal-data';

/** His mailbox is one row, erased with his own. The emails that he was sent are in the notification log. */
export const emailData: PersonalData = {
  collect: ({ db }, userId) => ({
    mailbox: db
      .selectFrom('mailboxes')
      .select(['email', 'lastSeenAt'])
      .where('userId', '=', userId)
      .executeTakeFirst()
      .then(
        (row) => row && { confirmedEmail: row.email, lastSeenAt: row.lastSeenAt ? toInstant(row.lastSeenAt) : null },
      ),
  }),
};
