import type { Challenge } from '@mens-social/core/groups/challenge';
import type { Day } from '@mens-social/core/days';
import type { ChallengeDates } from '@mens-social/core/groups/schemas';
import type { SelectQueryBuilder } from 'kysely';
import { requireAdmin } from '../access/membership';
import type { MemberKey } from '../access/membership';
import { withdrawActivity } from '../activity/record';
import type { Db, Trx } from '../db/database';
import type { Tables } from '../db/tables';
import type { GroupRow } from '../db/tables/groups';
import { recountTotals } from '../feed/standings';
import { requireGroup } from './queries';

export const lastDayOf = ({ endDate }: ChallengeDates): Day => endDate ?? '9999';

/** The check-ins that fall within the group's dates. */
const countedCheckIns = (db: Db, group: Challenge & { id: string }): SelectQueryBuilder<Tables, 'checkIns', object> =>
  db
    .selectFrom('checkIns')
    .where('checkIns.groupId', '=', group.id)
    .where('date', '>=', group.startDate)
    .where('date', '<=', lastDayOf(group));

/** How many check-ins would stop counting if the group had these dates. */
export async function countLeftOut(db: Db, admin: MemberKey, dates: ChallengeDates): Promise<{ checkIns: number }> {
  const group = await requireGroup(db, admin);
  requireAdmin(group);
  return countedCheckIns(db, group)
    .select(({ fn }) => fn.countAll<number>().as('checkIns'))
    .where((eb) => eb('date', '<', dates.startDate).or('date', '>', lastDayOf(dates)))
    .executeTakeFirstOrThrow();
}

/** A challenge that is extended has no result after all, so men who went on its old last day keep no place. */
async function takeBackResult(trx: Trx, groupId: string): Promise<void> {
  const members = trx.updateTable('memberships').where('groupId', '=', groupId);
  await members.set({ ranked: 0 }).where('state', '!=', 'active').execute();
  await trx.deleteFrom('keptDays').where('groupId', '=', groupId).execute();
  await trx.deleteFrom('formerPlaces').where('groupId', '=', groupId).execute();
  const told = await members
    .set({ toldOfEndAt: null })
    .where('toldOfEndAt', 'is not', null)
    .returning('userId')
    .execute();
  for (const { userId } of told) await withdrawActivity(trx, { userId, groupId, kind: 'result' });
}

/** Brings the ranking of a locked group into line with its new dates. */
export async function followNewDates(trx: Trx, before: GroupRow, dates: Challenge): Promise<void> {
  if (dates.startDate === before.startDate && dates.endDate === before.endDate) return;
  await recountTotals(trx, { id: before.id, ...dates });
  // The recount has dropped the days whose check-ins members had deleted.
  await trx
    .deleteFrom('keptDays')
    .where('groupId', '=', before.id)
    .where('userId', 'in', trx.selectFrom('memberships').select('userId').where('groupId', '=', before.id))
    .execute();
  if (lastDayOf(dates) > lastDayOf(before)) await takeBackResult(trx, before.id);
}
