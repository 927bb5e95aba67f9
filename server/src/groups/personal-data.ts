import { dated, toInstant } from '@mens-social/core/wire';
import { inSlices } from '../db/slices';
import { eraseRows } from '../users/personal-data';
import type { PersonalData } from '../users/personal-data';
import { findMembership } from './joining';
import { depart, isPresent } from './leaving';

export const groupData: PersonalData = {
  collect({ db }, userId) {
    const groups = db
      .selectFrom('memberships')
      .innerJoin('groups', 'groups.id', 'groupId')
      .select(['groupId', 'name', 'role', 'state', 'points', 'days', 'joinedAt'])
      .where('userId', '=', userId);
    const suggestions = db
      .selectFrom('suggestions')
      .select(['id', 'groupId', 'name', 'points', 'state', 'createdAt'])
      .where('userId', '=', userId);
    return {
      groups: inSlices(groups, ['joinedAt', 'groupId'], (group) => ({ ...group, joinedAt: toInstant(group.joinedAt) })),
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
    }
  },
};
