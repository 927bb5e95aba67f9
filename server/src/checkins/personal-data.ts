import { dated } from '@mens-social/core/wire';
import { sql } from 'kysely';
import { refreshActivityAbout } from '../activity/record';
import { deleteSlice, inSlices, SLICE } from '../db/slices';
import { presentPrayer } from '../feed/cards';
import { broadcastMember } from '../feed/rooms';
import { eraseRows } from '../users/personal-data';
import type { EraseStep, PersonalData } from '../users/personal-data';

const eraseSharpens: EraseStep = async (_, trx, { userId }) => {
  const some = trx.selectFrom('sharpens').select('checkInId').where('userId', '=', userId).limit(SLICE);
  const checkInIds = (await some.execute()).map(({ checkInId }) => checkInId);
  if (checkInIds.length === 0) return false;
  await refreshActivityAbout(trx, checkInIds);
  await trx
    .updateTable('checkIns')
    .set((eb) => ({ sharpenCount: eb('sharpenCount', '-', 1) }))
    .where('id', 'in', checkInIds)
    .execute();
  await trx.deleteFrom('sharpens').where('checkInId', 'in', checkInIds).where('userId', '=', userId).execute();
  return true;
};

/** His comments lose their author and, if he asked, their words. */
const disownComments: EraseStep = async (_, trx, { userId, eraseComments }) => {
  const some = trx.selectFrom('comments').select(['id', 'checkInId']).where('userId', '=', userId).limit(SLICE);
  const comments = await some.execute();
  if (comments.length === 0) return false;
  const ids = comments.map(({ id }) => id);
  const checkInIds = comments.map(({ checkInId }) => checkInId);
  const commentedOn = trx.updateTable('checkIns').where('id', 'in', checkInIds);
  // Locked first, so that the recount sees every comment that was on its way.
  await commentedOn.set((eb) => ({ commentCount: eb.ref('commentCount') })).execute();
  await trx
    .updateTable('comments')
    .set({ userId: null, ...(eraseComments && { deleted: 1, text: '' }) })
    .where('id', 'in', ids)
    .execute();
  await commentedOn
    .set((eb) => ({
      commentCount: eb
        .selectFrom('comments')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('checkInId', '=', 'checkIns.id')
        .where('deleted', '=', 0),
    }))
    .execute();
  return true;
};

/** Threads go first, since each could take thousands of rows with it. */
const eraseCheckIns: EraseStep = async (ctx, trx, { userId }) => {
  const some = trx.selectFrom('checkIns').select('id').where('userId', '=', userId).limit(SLICE);
  const ids = (await some.execute()).map(({ id }) => id);
  if (ids.length === 0) return false;
  for (const table of ['sharpens', 'comments'] as const)
    if (await deleteSlice(ctx.database, trx, table, sql`"checkInId" in (${sql.join(ids)})`)) return true;
  await refreshActivityAbout(trx, ids);
  await trx.deleteFrom('checkIns').where('id', 'in', ids).execute();
  return true;
};

/** Once as his posts and comments are hidden, and again as the comments come back as a deleted user's. */
const tellHisGroups: EraseStep = (ctx, trx, { userId }) => broadcastMember(ctx, trx, userId).then(() => false);

export const checkInData: PersonalData = {
  collect({ db }, userId) {
    const checkIns = db
      .selectFrom('checkIns')
      .select(['id', 'groupId', 'date', 'habits', 'points', 'photoKey', 'note', 'askPrayer'])
      .select(['sharpenCount', 'commentCount', 'createdAt', 'prayerState', 'prayerAnswer', 'prayerDate'])
      .where('userId', '=', userId);
    const comments = db
      .selectFrom('comments')
      .select(['id', 'checkInId', 'text', 'createdAt'])
      .where('userId', '=', userId)
      .where('deleted', '=', 0);
    const sharpens = db.selectFrom('sharpens').select(['checkInId', 'createdAt']).where('userId', '=', userId);
    const removed = db.selectFrom('removedCheckIns').select(['id', 'groupId', 'date']).where('userId', '=', userId);
    return {
      checkIns: inSlices(checkIns, ['groupId', 'date'], ({ prayerState, prayerAnswer, prayerDate, ...row }) => ({
        ...dated(row),
        habits: JSON.parse(row.habits),
        askPrayer: row.askPrayer === 1,
        prayer: presentPrayer({ prayerState, prayerAnswer, prayerDate }),
      })),
      removedCheckIns: inSlices(removed, ['id'], (row) => row),
      comments: inSlices(comments, ['createdAt', 'id'], dated),
      sharpens: inSlices(sharpens, ['createdAt', 'checkInId'], dated),
    };
  },

  hide: [tellHisGroups],
  erase: [
    disownComments,
    tellHisGroups,
    eraseSharpens,
    eraseCheckIns,
    eraseRows('deletedCheckIns', 'userId'),
    eraseRows('removedCheckIns', 'userId'),
  ],
};
