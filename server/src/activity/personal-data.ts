import { toInstant } from '@mens-social/core/wire';
import type { Page } from '@mens-social/core/wire';
import { inSlices, SLICE } from '../db/slices';
import { eraseRows } from '../users/personal-data';
import type { EraseStep, PersonalData } from '../users/personal-data';
import { listNotifications } from './notifications';
import { listActivity } from './list';
import { refreshActivityNaming } from './record';
import { withdrawReplies } from './replies';
import { removeItem, withdrawSharpener } from './sharpeners';

async function* everyPage<Item>(read: (cursor?: string) => Promise<Page<Item>>): AsyncGenerator<Item[]> {
  for (let page = await read(); ; page = await read(page.nextCursor)) {
    yield page.items;
    if (!page.nextCursor) return;
  }
}

const eraseFromSharpens: EraseStep = (_, trx, { userId }) => withdrawSharpener(trx, userId);

const eraseFromReplies: EraseStep = (_, trx, { userId }) => withdrawReplies(trx, { actorId: userId }, SLICE);

/** What he did, and the replies on his check-ins, in other men's lists. */
const eraseFromOthers: EraseStep = async (_, trx, { userId }) => {
  const items = await trx
    .selectFrom('activity')
    .select(['userId', 'key'])
    .where((eb) => eb('actorId', '=', userId).or(eb.and({ otherId: userId, kind: 'reply' })))
    .limit(SLICE)
    .execute();
  for (const item of items) {
    await removeItem(trx, item);
    trx.raiseVersion(item.userId, 'activity');
  }
  return items.length === SLICE;
};

/** The items that still name him, such as a challenge that he won, stay without his name. */
const eraseName: EraseStep = async (_, trx, { userId }) => {
  await refreshActivityNaming(trx, userId);
  await trx.updateTable('activity').set({ otherId: null }).where('otherId', '=', userId).execute();
  return false;
};

export const activityData: PersonalData = {
  collect(ctx, userId) {
    const log = ctx.db.selectFrom('notificationLog').select(['kind', 'key', 'sentAt']).where('userId', '=', userId);
    return {
      activity: everyPage((cursor) => listActivity(ctx, userId, cursor)),
      notifications: everyPage((cursor) => listNotifications(ctx, userId, cursor)),
      notificationLog: inSlices(log, ['kind', 'key'], ({ kind, sentAt }) => ({ kind, sentAt: toInstant(sentAt) })),
    };
  },
  erase: [
    eraseFromSharpens,
    eraseFromReplies,
    eraseFromOthers,
    eraseName,
    eraseRows('activity', 'userId'),
    eraseRows('notificationLog', 'userId'),
  ],
};
