import type { Day } from '@mens-social/core/days';
import { sql } from 'kysely';
import { blockedWith } from '../access/blocks';
import type { MemberKey } from '../access/membership';
import { membership } from '../access/membership';
import { compileOnce } from '../db/compile-once';
import type { Db } from '../db/database';
import type { CheckInRow } from '../db/tables/checkins';

/** All that a check-in's rules need, in one query. There is no row unless he is an active member. */
export const loadMemberDay = compileOnce((db, { groupId, userId, date }: MemberKey & { date: Day }) =>
  membership(db, { groupId, userId })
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
    .select(['gone.id as deletedId', 'gone.deletedAt'])
    .select(sql<boolean | number>`exists ${blockedWith(userId)}`.as('hasBlocks')),
);

export type MemberDay = Awaited<ReturnType<typeof loadMemberDay>>[number];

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

/** Returns no row if the id is taken. */
export const insertCheckIn = compileOnce((db, row: CheckInRow) => {
  const { id, groupId, userId, date, habits, points, photoKey, photo, note, askPrayer, late, createdAt, updatedAt } =
    row;
  return db
    .insertInto('checkIns')
    .values({
      id,
      groupId,
      userId,
      date,
      habits,
      points,
      photoKey,
      photo,
      note,
      askPrayer,
      late,
      createdAt,
      updatedAt,
      sharpenCount: 0,
      commentCount: 0,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('late');
});

export const updateCheckIn = compileOnce(
  (db, { id, habits, points, photoKey, photo, note, askPrayer, late, updatedAt }: CheckInRow) =>
    db
      .updateTable('checkIns')
      .set({ habits, points, photoKey, photo, note, askPrayer, late, updatedAt })
      .where('id', '=', id),
);

export const addToTotals = compileOnce(
  (
    db,
    {
      groupId,
      userId,
      points,
      days,
      lastCheckInDate,
    }: MemberKey & { points: number; days: number; lastCheckInDate: Day },
  ) =>
    db
      .updateTable('memberships')
      .set((eb) => ({ points: eb('points', '+', points), days: eb('days', '+', days), lastCheckInDate }))
      .where('groupId', '=', groupId)
      .where('userId', '=', userId),
);
