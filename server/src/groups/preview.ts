import { groupStatus } from '@mens-social/core/groups/challenge';
import type { InvitePreview, Particulars } from '@mens-social/core/groups/schemas';
import { latestDayOnEarth } from '@mens-social/core/days';
import { membersOf, todayOf } from '../access/membership';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { GroupRow } from '../db/tables/groups';
import { limitGuesses } from '../throttle';
import { codeNotFound, findGroupByCode } from './joining';
import { habitsInUse } from './stored-habits';

const WRONG_CODES_PER_HOUR = { fromOneNetwork: 100, fromAll: 2000 };

export async function particularsOf(db: Db, group: GroupRow): Promise<Particulars> {
  const { name, description, startDate, endDate } = group;
  const { memberCount } = await membersOf(db, group.id)
    .select(({ fn }) => fn.countAll<number>().as('memberCount'))
    .executeTakeFirstOrThrow();
  const habits = habitsInUse(group).map(({ reading, ...habit }) =>
    reading?.includes('\n') ? habit : { ...habit, reading },
  );
  return { name, description, startDate, endDate, habits, memberCount };
}

/** A stranger's calendar is unknown, so this goes by those of the admins, who could otherwise still let him in. */
async function hasFinished(ctx: Context, group: GroupRow): Promise<boolean> {
  if (groupStatus(group, latestDayOnEarth(ctx.now())) === 'active') return false;
  const admins = await membersOf(ctx.db, group.id)
    .innerJoin('users', 'users.id', 'userId')
    .select('timezone')
    .where('role', '=', 'admin')
    .execute();
  return admins.every((admin) => groupStatus(group, todayOf(ctx, admin)) === 'finished');
}

/** What anyone who holds a code may see. Too many wrong codes suspend this alone: joining has its own limit. */
export async function previewInvitation(ctx: Context, code: string, network: string): Promise<InvitePreview> {
  const group = await limitGuesses(
    ctx,
    [
      { key: `preview ${network}`, limit: WRONG_CODES_PER_HOUR.fromOneNetwork },
      { key: 'preview', limit: WRONG_CODES_PER_HOUR.fromAll },
    ],
    () => findGroupByCode(ctx.db, code),
  );
  if (!group) throw codeNotFound();
  const { name, policy } = group;
  const status = (await hasFinished(ctx, group)) ? 'finished' : undefined;
  return policy === 'approval' ? { name, policy, status } : { policy, status, ...(await particularsOf(ctx.db, group)) };
}
