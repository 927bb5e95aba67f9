import { randomUUID } from 'node:crypto';
import { dated, toInstant } from '@mens-social/core/wire';
import { lockGroup } from '../access/membership';
import type { Trx } from '../db/database';
import { inSlices } from '../db/slices';
import type { GroupRow } from '../db/tables/groups';
import { RefusalError } from '../errors';
import { standingsIn } from '../feed/standings';
import { eraseRows } from '../users/personal-data';
import type { EraseStep, PersonalData } from '../users/personal-data';
import { findMembership } from './joining';
import { depart, isPresent } from './leaving';
import { keepDaysOfPlace } from './scored-days';

/** Where he has kept a place in a result, it passes to an id that leads to nobody. */
async function leaveOnlyHisPlace(trx: Trx, group: GroupRow, userId: string): Promise<void> {
  const place = await trx
    .updateTable('memberships')
    .set({ ranked: 0 })
    .where((eb) => eb.and({ groupId: group.id, userId, ranked: 1 }))
    .returning(['groupId', 'points', 'days', 'joinedAt'])
    .executeTakeFirst();
  if (!place) return;
  // Just after the man before him: every tie falls as it did, and the time of his own joining is not kept.
  const earlier = (await standingsIn(trx, group.id))
    .map((man) => Date.parse(man.joinedAt))
    .filter((at) => at < place.joinedAt);
  const joinedAt = Math.max(group.createdAt - 1, ...earlier) + 1;
  const id = randomUUID();
  await trx
    .insertInto('formerPlaces')
    .values({ ...place, id, joinedAt })
    .execute();
  await keepDaysOfPlace(trx, { groupId: group.id, userId }, id);
}

const leaveOneGroup: EraseStep = async (ctx, trx, { userId }) => {
  const next = await trx
    .selectFrom('memberships')
    .select('groupId')
    .where('userId', '=', userId)
    .where((eb) => eb('state', 'in', ['active', 'pending']).or('ranked', '=', 1))
    .limit(1)
    .executeTakeFirst();
  if (!next) return false;
  // A group that was deleted while this waited for its lock has taken his membership with it.
  const group = await lockGroup(trx, next.groupId).catch((error: unknown) =>
    error instanceof RefusalError ? undefined : Promise.reject(error),
  );
  if (!group) return true;
  const member = await findMembership(trx, { groupId: group.id, userId });
  if (isPresent(member)) await depart(ctx, trx, group, member);
  await leaveOnlyHisPlace(trx, group, userId);
  return true;
};

export const groupData: PersonalData = {
  collect({ db }, userId) {
    const groups = db
      .selectFrom('memberships')
      .innerJoin('groups', 'groups.id', 'groupId')
      .select(['groupId', 'name', 'role', 'state', 'points', 'days', 'joinedAt', 'declinedAt'])
      .where('userId', '=', userId);
    const suggestions = db
      .selectFrom('suggestions')
      .select(['id', 'groupId', 'name', 'points', 'details', 'state', 'createdAt'])
      .where('userId', '=', userId);
    const invitations = db.selectFrom('invitations').select('groupId').where('userId', '=', userId);
    const notices = db
      .selectFrom('notices')
      .select(['id', 'groupId', 'text', 'createdAt'])
      .where('authorId', '=', userId);
    const recaps = db
      .selectFrom('recapFigures')
      .select(['groupId', 'longestRun', 'sharpensGiven', 'timesKept'])
      .where('userId', '=', userId);
    const keptDays = db
      .selectFrom('keptDays')
      .select(['groupId', 'date', 'habits', 'points'])
      .where('userId', '=', userId);
    return {
      groups: inSlices(groups, ['joinedAt', 'groupId'], (group) => ({
        ...group,
        joinedAt: toInstant(group.joinedAt),
        declinedAt: group.declinedAt && toInstant(group.declinedAt),
      })),
      groupInvitations: inSlices(invitations, ['groupId'], (row) => row),
      notices: inSlices(notices, ['id'], dated),
      recaps: inSlices(recaps, ['groupId'], (row) => row),
      habitSuggestions: inSlices(suggestions, ['createdAt', 'id'], ({ details, ...row }) => ({
        ...dated(row),
        ...JSON.parse(details),
      })),
      daysOfDeletedCheckIns: inSlices(keptDays, ['groupId', 'date'], (row) => ({
        ...row,
        habits: JSON.parse(row.habits),
      })),
    };
  },

  hide: [leaveOneGroup],
  erase: [eraseRows('suggestions', 'userId'), eraseRows('keptDays', 'userId')],
};
