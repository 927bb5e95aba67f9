// From the end date on, deleting a check-in or an account leaves the result as it was. The days that made up the
// result are then kept without their posts, so that the board and the recap still add up to the ranking.
import type { Day } from '@mens-social/core/days';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import type { MemberKey } from '../access/membership';
import type { Operand } from '../db/compile-once';
import type { Db, Trx } from '../db/database';
import type { Tables } from '../db/tables';
import type { CheckInRow } from '../db/tables/checkins';
import type { GroupTables } from '../db/tables/groups';

type KeptDay = GroupTables['keptDays'];
type PostFields = 'id' | 'photoKey' | 'photo' | 'askPrayer' | 'sharpenCount' | 'createdAt';
export type ScoredDay = KeptDay & { [Field in PostFields]: CheckInRow[Field] | null };

const CHECK_INS_AND_KEPT_DAYS = sql<ScoredDay>`(
  select "groupId", "date", "userId", "habits", "points",
    "id", "photoKey", "photo", "askPrayer", "sharpenCount", "createdAt" from "checkIns"
  union all
  select "groupId", "date", "userId", "habits", "points", null, null, null, null, null, null from "keptDays"
)`;

/** A group's check-ins and kept days, as the table `scored`. Both dates are inclusive. */
export const scoredDays = (
  db: Db,
  groupId: Operand<string>,
  from: Operand<Day>,
  to: Operand<Day>,
): SelectQueryBuilder<Tables & { scored: ScoredDay }, 'scored', object> =>
  db
    .selectFrom(CHECK_INS_AND_KEPT_DAYS.as('scored'))
    .where('scored.groupId', '=', groupId)
    .where('date', '>=', from)
    .where('date', '<=', to);

/** The first date from `from` on that has one. Each table is asked by itself, since SQLite would sort their union. */
export async function firstScoredDate(db: Db, groupId: string, from: Day): Promise<Day | undefined> {
  const firstIn = (table: 'checkIns' | 'keptDays'): Promise<{ date: Day }[]> =>
    db
      .selectFrom(table)
      .select('date')
      .where('groupId', '=', groupId)
      .where('date', '>=', from)
      .orderBy('date')
      .limit(1)
      .execute();
  const firsts = [...(await firstIn('checkIns')), ...(await firstIn('keptDays'))];
  return firsts.map(({ date }) => date).sort()[0];
}

export async function keepDay(trx: Trx, day: KeptDay): Promise<void> {
  await trx
    .insertInto('keptDays')
    .values(day)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A deleted account's dates and points pass to the id of its place. Which habits he did is not kept. */
export async function keepDaysOfPlace(trx: Trx, { groupId, userId }: MemberKey, placeId: string): Promise<void> {
  const days = scoredDays(trx, groupId, '', '9999')
    .where('userId', '=', userId)
    .select(({ val }) => ['groupId', 'date', val(placeId).as('userId'), val('[]').as('habits'), 'points']);
  await trx
    .insertInto('keptDays')
    .columns(['groupId', 'date', 'userId', 'habits', 'points'])
    .expression(days)
    .execute();
  await trx
    .deleteFrom('keptDays')
    .where((eb) => eb.and({ groupId, userId }))
    .execute();
}
