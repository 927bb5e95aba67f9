import { dated } from '@mens-social/core/wire';
import type { PersonalData } from '../users/personal-data';

export const checkInData: PersonalData = {
  async collect({ db }, userId) {
    const checkIns = await db
      .selectFrom('checkIns')
      .select([
        'id',
        'groupId',
        'date',
        'habits',
        'points',
        'photoKey',
        'note',
        'sharpenCount',
        'commentCount',
        'createdAt',
      ])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute();
    const comments = await db
      .selectFrom('comments')
      .select(['id', 'checkInId', 'text', 'createdAt'])
      .where('userId', '=', userId)
      .where('deleted', '=', 0)
      .orderBy('createdAt')
      .execute();
    const sharpens = await db
      .selectFrom('sharpens')
      .select(['checkInId', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute();
    return {
      checkIns: checkIns.map((checkIn) => ({ ...dated(checkIn), habits: JSON.parse(checkIn.habits) })),
      comments: comments.map(dated),
      sharpens: sharpens.map(dated),
    };
  },

  // His check-ins and sharpens go with his row, and his comments lose their author. The counts are corrected here.
  async erase(_, trx, userId, { eraseComments }) {
    await trx
      .updateTable('checkIns')
      .set((eb) => ({ sharpenCount: eb('sharpenCount', '-', 1) }))
      .where('id', 'in', trx.selectFrom('sharpens').select('checkInId').where('userId', '=', userId))
      .execute();
    if (!eraseComments) return;

    const commentedOn = trx
      .updateTable('checkIns')
      .where('id', 'in', trx.selectFrom('comments').select('checkInId').where('userId', '=', userId));
    // Locked first, so that the recount sees every comment that was on its way.
    await commentedOn.set((eb) => ({ commentCount: eb.ref('commentCount') })).execute();
    await trx.updateTable('comments').set({ deleted: 1, text: '' }).where('userId', '=', userId).execute();
    await commentedOn
      .set((eb) => ({
        commentCount: eb
          .selectFrom('comments')
          .select(({ fn }) => fn.countAll<number>().as('count'))
          .whereRef('checkInId', '=', 'checkIns.id')
          .where('deleted', '=', 0),
      }))
      .execute();
  },
};
