import { activeMemberships } from '../access/membership';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import { replaceEpoch } from '../sync/epoch';
import { dayIn } from '../zones';

/**
 * Makes a restored database known as one: phones send again what it lacks, and admins are told how far their groups
 * went back. Answers with that moment, which is when a member was last seen.
 */
export function tellOfRestore(ctx: Context): Promise<number> {
  return ctx.write(async (trx) => {
    const now = ctx.now();
    const { lastSeenAt } = await trx
      .selectFrom('sessions')
      .select(({ fn }) => fn.max<number | null>('lastSeenAt').as('lastSeenAt'))
      .executeTakeFirstOrThrow();
    const lostFrom = lastSeenAt ?? now;
    await replaceEpoch(trx, { lostFrom, lostUntil: now });
    // Phones hold revisions from after the backup, and new writes must land beyond them. No counter outruns the clock.
    await trx.updateTable('users').set({ revision: now }).where('revision', '<', now).execute();

    const admins = await activeMemberships(trx)
      .innerJoin('users', 'users.id', 'userId')
      .select(['groupId', 'userId', 'timezone'])
      .where('role', '=', 'admin')
      .execute();
    for (const { groupId, userId, timezone } of admins)
      await recordActivity(ctx, trx, { kind: 'restored', to: [userId], groupId, detail: dayIn(timezone, lostFrom) });
    return lostFrom;
  });
}
