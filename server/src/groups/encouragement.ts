import { hasGoneQuiet } from '@mens-social/core/groups/board';
import { membership, refuseIfFinished, todayOf } from '../access/membership';
import type { MemberKey } from '../access/membership';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import { forbidden, notFound, RefusalError } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';
import { requireGroup } from './queries';
import { scheduleOf } from './stored-habits';

/**
 * Sends "Thinking of you" to a man who has gone quiet. Sending it again on the same day of his changes nothing.
 * Across a block it succeeds but reaches nobody, so that the answer does not give the block away.
 */
export function encourage(ctx: Context, user: SignedInUser, { groupId, userId }: MemberKey): Promise<void> {
  return ctx.write(async (trx) => {
    const group = await requireGroup(trx, { groupId, userId: user.id });
    const man = await membership(trx, { groupId, userId })
      .innerJoin('users', 'users.id', 'userId')
      .select(['timezone', 'joinedAt', 'lastCheckInDate'])
      .executeTakeFirst();
    if (!man) throw notFound('That member');
    if (userId === user.id) throw forbidden('That is for another man.');
    refuseIfFinished(ctx, user, group);
    // By the sender's calendar, as his own screen has it.
    if (!hasGoneQuiet(scheduleOf(group), { ...man, joinedOn: dayIn(user.timezone, man.joinedAt) }, todayOf(ctx, user)))
      throw new RefusalError(409, 'not_quiet', 'He has not gone quiet.');
    await recordActivity(ctx, trx, {
      kind: 'encouragement',
      to: [userId],
      groupId,
      actorId: user.id,
      detail: todayOf(ctx, man),
    });
  });
}
