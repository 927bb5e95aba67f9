import type { Recap, RecapPhoto } from '@mens-social/core/groups/recap';
import { isShownTo } from '../access/blocks';
import { membership } from '../access/membership';
import type { MemberKey } from '../access/membership';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { notFound } from '../errors';
import type { Role } from '@mens-social/core/groups/schemas';
import type { SignedInUser } from '../signed-in-user';
import { spendFirst } from '../throttle';
import { countRecap } from './recap-count';
import { rematchFor } from './rematch';

const PHOTOS_SHOWN = 8;
/** A count reads the whole challenge, so one man cannot ask for it without end by changing the group in between. */
const RECOUNTS_PER_HOUR = 100;

async function loadCount(db: Db, reader: MemberKey) {
  const row = await membership(db, reader)
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .leftJoin('recaps', 'recaps.groupId', 'groups.id')
    .leftJoin('recapFigures as own', (join) =>
      join.onRef('own.groupId', '=', 'groups.id').on('own.userId', '=', reader.userId),
    )
    .selectAll('groups')
    .select(['role', 'points', 'days', 'longestRun', 'sharpensGiven', 'totals', 'pictured'])
    .select('recaps.revision as countedAt')
    .executeTakeFirst();
  if (!row) throw notFound('That group');
  return row;
}

async function visiblePhotos(db: Db, ids: string[], readerId: string, role: Role): Promise<RecapPhoto[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('checkIns')
    .innerJoin('users', 'users.id', 'userId')
    .select(['checkIns.id as checkInId', 'displayName', 'date', 'checkIns.photoKey', 'photo'])
    .where('checkIns.id', 'in', ids)
    .where('photo', 'is not', null)
    .where(isShownTo(readerId, role, 'checkIns.userId'))
    .$narrowType<{ photo: string }>()
    .orderBy('sharpenCount', 'desc')
    .orderBy('checkIns.createdAt', 'desc')
    .limit(PHOTOS_SHOWN)
    .execute();
  return rows.map(({ photoKey, photo, ...shot }) => ({ ...shot, photo: { photoKey, ...JSON.parse(photo) } }));
}

export async function readRecap(ctx: Context, user: SignedInUser, groupId: string): Promise<Recap> {
  const reader = { groupId, userId: user.id };
  let count = await loadCount(ctx.db, reader);
  if (count.totals === null || (count.countedAt ?? count.revision) !== count.revision) {
    await spendFirst(ctx, [{ key: `recount ${user.id}`, limit: RECOUNTS_PER_HOUR }]);
    await countRecap(ctx, groupId);
    count = await loadCount(ctx.db, reader);
  }
  const { points, days, longestRun, sharpensGiven } = count;
  return {
    totals: JSON.parse(count.totals ?? ''),
    photos: await visiblePhotos(ctx.db, JSON.parse(count.pictured ?? ''), user.id, count.role),
    own: { points, days, longestRun: longestRun ?? 0, sharpensGiven: sharpensGiven ?? 0 },
    rematch: await rematchFor(ctx, ctx.db, count, user),
  };
}
