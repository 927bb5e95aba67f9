import { groupStatus } from '@mens-social/core/groups/challenge';
import { DELETED_USER } from '@mens-social/core/checkins/schemas';
import { addDays, latestDayOnEarth } from '@mens-social/core/days';
import { lockGroup, todayOf } from '../access/membership';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { GroupRow, MembershipRow } from '../db/tables/groups';
import { broadcastChange } from '../feed/rooms';
import { isFrozen, standingsIn } from '../feed/standings';
import { endInvitations } from './invitations';
import { depart } from './leaving';
import { countRecap } from './recap-count';

/** A result older than this is no news, as after an upgrade or a long stop. */
const NEWS_DAYS = 14;

interface Due {
  /** Requests that no admin can answer any more. */
  lapsed: MembershipRow[];
  /** Members on whose calendar it has just ended. */
  untold: string[];
  final: boolean;
}

async function dueIn(ctx: Context, db: Db, group: GroupRow): Promise<Due> {
  const men = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('memberships')
    .select('timezone')
    .where('groupId', '=', group.id)
    .execute();
  const isOverFor = (man: { timezone: string }): boolean => groupStatus(group, todayOf(ctx, man)) === 'finished';
  const unanswerable = men.filter(({ role }) => role === 'admin').every(isOverFor);
  return {
    lapsed: men.filter(({ state }) => state === 'pending' && unanswerable),
    untold: men
      .filter((man) => man.state === 'active' && man.toldOfEndAt === null && isOverFor(man))
      .map(({ userId }) => userId),
    final: await isFrozen(ctx, db, group),
  };
}

async function tellResult(ctx: Context, trx: Trx, group: GroupRow, { untold, final }: Due): Promise<void> {
  if (groupStatus(group, addDays(latestDayOnEarth(ctx.now()), -NEWS_DAYS)) === 'finished') return;
  const [first] = await standingsIn(trx, group.id);
  await recordActivity(ctx, trx, {
    kind: 'result',
    to: final ? 'members' : untold,
    groupId: group.id,
    otherId: first?.points && first.displayName !== DELETED_USER ? first.userId : null,
    detail: final ? null : 'provisional',
  });
}

async function wrapUp(ctx: Context, trx: Trx, groupId: string): Promise<void> {
  const group = await lockGroup(trx, groupId);
  const due = await dueIn(ctx, trx, group);
  for (const request of due.lapsed) await depart(ctx, trx, group, request, 'lapsed');
  await tellResult(ctx, trx, group, due);
  if (due.untold.length > 0)
    await trx
      .updateTable('memberships')
      .set({ toldOfEndAt: ctx.now() })
      .where('groupId', '=', groupId)
      .where('userId', 'in', due.untold)
      .execute();
  if (!due.final) return;
  await endInvitations(trx, { groupId });
  await trx
    .updateTable('groups')
    .set({ closedAt: ctx.now(), frozenAt: group.frozenAt ?? ctx.now() })
    .where('id', '=', groupId)
    .execute();
  await broadcastChange(ctx, trx, groupId);
}

/** Tells each man of the end as his own calendar reaches it, and closes the group once its result is final. */
export async function closeChallenges(ctx: Context): Promise<void> {
  const ending = await ctx.db
    .selectFrom('groups')
    .selectAll()
    .where('closedAt', 'is', null)
    .where('endDate', '<', latestDayOnEarth(ctx.now()))
    .where('deletedAt', 'is', null)
    .execute();
  for (const group of ending) {
    const { lapsed, untold, final } = await dueIn(ctx, ctx.db, group);
    if (!final && lapsed.length === 0 && untold.length === 0) continue;
    await ctx.write((trx) => wrapUp(ctx, trx, group.id));
    await countRecap(ctx, group.id);
  }
}
