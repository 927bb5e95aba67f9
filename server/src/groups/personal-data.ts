import { randomUUID } from 'node:crypto';
import { dated, toInstant } from '@mens-social/core/wire';
import type { Trx } from '../db/database';
import { inSlices } from '../db/slices';
import type { GroupRow } from '../db/tables/groups';
import { standingsIn } from '../feed/standings';
import { eraseRows } from '../users/personal-data';
import type { PersonalData } from '../users/personal-data';
import { findMembership } from './joining';
import { depart, isPresent } from './leaving';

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
  await trx
    .insertInto('formerPlaces')
    .values({ ...place, id: randomUUID(), joinedAt })
    .execute();
}

export const groupData: PersonalData = {
  collect({ db }, userId) {
    const groups = db
      .selectFrom('memberships')
      .innerJoin('groups', 'groups.id', 'groupId')
      .select(['groupId', 'name', 'role', 'state', 'points', 'days', 'joinedAt', 'declinedAt'])
      .where('userId', '=', userId);
    const suggestions = db
      .selectFrom('suggestions')
      .select(['id', 'groupId', 'name', 'points', 'state', 'createdAt'])
      .where('userId', '=', userId);
    const invitations = db.selectFrom('invitations').select('groupId').where('userId', '=', userId);
    const recaps = db
      .selectFrom('recapFigures')
      .select(['groupId', 'longestRun', 'sharpensGiven'])
      .where('userId', '=', userId);
    return {
      groups: inSlices(groups, ['joinedAt', 'groupId'], (group) => ({
        ...group,
        joinedAt: toInstant(group.joinedAt),
        declinedAt: group.declinedAt && toInstant(group.declinedAt),
      })),
      groupInvitations: inSlices(invitations, ['groupId'], (row) => row),
      recaps: inSlices(recaps, ['groupId'], (row) => row),
      habitSuggestions: inSlices(suggestions, ['createdAt', 'id'], dated),
    };
  },

  erase: [eraseRows('suggestions', 'userId')],

  async close(ctx, trx, userId) {
    const groups = await trx
      .updateTable('groups')
      .set({ deletedAt: null })
      .where('deletedAt', 'is', null)
      .where('id', 'in', trx.selectFrom('memberships').select('groupId').where('userId', '=', userId))
      .returningAll()
      .execute();
    for (const group of groups) {
      const member = await findMembership(trx, { groupId: group.id, userId });
      if (isPresent(member)) await depart(ctx, trx, group, member);
      await leaveOnlyHisPlace(trx, group, userId);
    }
  },
};
