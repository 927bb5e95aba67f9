import { activeMemberships } from '../access/membership';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import { replaceEpoch } from '../sync/epoch';
import { dayIn } from '../zones';

/**
 * Marks the database as restored, so that phones send again what it lacks, and tells admins how far their groups
 * went back. Returns that moment, taken to be the last time that any member was seen.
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
