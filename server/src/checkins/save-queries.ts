import type { Day } from '@mens-social/core/days';
import type { Score } from '@mens-social/core/groups/presence';
import { sql } from 'kysely';
import { blockedWith } from '../access/blocks';
import type { MemberKey } from '../access/membership';
import { membership } from '../access/membership';
import { compileOnce } from '../db/compile-once';
import type { Param } from '../db/compile-once';
import type { Db } from '../db/database';
import type { CheckInRow } from '../db/tables/checkins';
import { scoredDays } from '../groups/scored-days';

/** All that a check-in's rules need, in one query. There is no row unless he is an active member. */
export const loadMemberDay = compileOnce((db, param: Param<MemberKey & { date: Day }>) => {
  const [groupId, userId, date] = [param('groupId'), param('userId'), param('date')];
  return membership(db, { groupId, userId })
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .leftJoin('checkIns', (join) =>
      join.on('checkIns.userId', '=', userId).on('checkIns.groupId', '=', groupId).on('checkIns.date', '=', date),
    )
    .leftJoin('deletedCheckIns as gone', (join) =>
      join.on('gone.userId', '=', userId).on('gone.groupId', '=', groupId).on('gone.date', '=', date),
    )
    .select(['startDate', 'endDate', 'frozenAt', 'groups.habits as groupHabits', 'joinedAt', 'lastCheckInDate'])
    .select(['checkIns.id', 'checkIns.habits', 'checkIns.points', 'photoKey', 'note', 'askPrayer', 'late'])
    .select(['sharpenCount', 'commentCount', 'checkIns.createdAt', 'updatedAt', 'photo'])
    .select(['prayerState', 'prayerAnswer', 'prayerDate'])
    .select(['memberships.points as totalPoints', 'memberships.days as totalDays'])
    .select(['gone.id as deletedId', 'gone.deletedAt'])
    .select(sql<boolean | number>`exists ${blockedWith(userId)}`.as('hasBlocks'));
});

export type MemberDay = Awaited<ReturnType<typeof loadMemberDay>>[number];

/** What he ticked on each day from `from` to `to`. */
export const loadTicks = compileOnce((db, param: Param<MemberKey & { from: Day; to: Day }>) =>
  scoredDays(db, param('groupId'), param('from'), param('to'))
    .select(['date', 'habits'])
    .where('userId', '=', param('userId')),
);

/** What admins and the editor have removed of his on that day. */
export function removedThatDay(
  db: Db,
  { groupId, userId, date }: MemberKey & { date: Day },
): Promise<{ id: string; photoKey: string | null }[]> {
  return db
    .selectFrom('removedCheckIns')
    .select(['id', 'photoKey'])
    .where((eb) => eb.and({ userId, groupId, date }))
    .execute();
}

/** The columns that an edit can change. */
const editable = (param: Param<CheckInRow>) => ({
  habits: param('habits'),
  points: param('points'),
  photoKey: param('photoKey'),
  photo: param('photo'),
  note: param('note'),
  askPrayer: param('askPrayer'),
  prayerState: param('prayerState'),
  prayerAnswer: param('prayerAnswer'),
  prayerDate: param('prayerDate'),
  late: param('late'),
  updatedAt: param('updatedAt'),
});

/** Returns no row if the id is taken. */
export const insertCheckIn = compileOnce((db, param: Param<CheckInRow>) =>
  db
    .insertInto('checkIns')
    .values({
      id: param('id'),
      groupId: param('groupId'),
      userId: param('userId'),
      date: param('date'),
      createdAt: param('createdAt'),
      sharpenCount: 0,
      commentCount: 0,
      ...editable(param),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('late'),
);

export const updateCheckIn = compileOnce((db, param: Param<CheckInRow>) =>
  db.updateTable('checkIns').set(editable(param)).where('id', '=', param('id')),
);

export const storeTotals = compileOnce((db, param: Param<MemberKey & Score>) =>
  db
    .updateTable('memberships')
    .set({ points: param('points'), days: param('days'), lastCheckInDate: param('lastCheckInDate') })
    .where('groupId', '=', param('groupId'))
    .where('userId', '=', param('userId')),
);
