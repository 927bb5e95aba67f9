import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@mens-social/core/days';
import type { Notice } from '@mens-social/core/groups/notice';
import { toInstant } from '@mens-social/core/wire';
import type { SelectQueryBuilder } from 'kysely';
import { isShownTo } from '../access/blocks';
import { asReader, lockAsMember, lockGroup, refuseIfFinished, requireAdmin } from '../access/membership';
import type { MemberKey } from '../access/membership';
import { recordActivity, withdrawActivity } from '../activity/record';
import type { Context } from '../context';
import type { Operand } from '../db/compile-once';
import type { Db, Trx } from '../db/database';
import type { Tables } from '../db/tables';
import type { NoticeRow } from '../db/tables/groups';
import { broadcastNotice } from '../feed/broadcast';
import type { SignedInUser } from '../signed-in-user';
import { isWithin } from '../throttle';

/** Further notices in a day are pinned, and listed in Activity, with no notification. */
const NOTIFIED_PER_DAY = 3;

type NoticeWithAuthor = NoticeRow & { displayName: string; photoKey: string | null };

export function presentNotice({ id, text, authorId, displayName, photoKey, createdAt }: NoticeWithAuthor): Notice {
  return { id, text, author: { id: authorId, displayName, photoKey }, createdAt: toInstant(createdAt) };
}

/** The notices of his groups, without those that a block hides from him. */
export function noticesShownTo(
  db: Db,
  userId: Operand<string>,
): SelectQueryBuilder<Tables, 'notices', NoticeWithAuthor> {
  const shown = db
    .selectFrom(asReader(db, userId))
    .innerJoin('notices', 'notices.groupId', 'reader.groupId')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('notices')
    .select(['displayName', 'photoKey'])
    .where((eb) => isShownTo(userId, eb.ref('reader.role'), 'authorId'));
  return db.selectFrom(shown.as('notices')).selectAll();
}

/** Erases the notice that matches every given field, with its items of Activity. Call it with the group locked. */
export async function eraseNotice(
  trx: Trx,
  match: Pick<NoticeRow, 'groupId'> & Partial<Pick<NoticeRow, 'id' | 'authorId'>>,
): Promise<boolean> {
  const erased = await trx
    .deleteFrom('notices')
    .where((eb) => eb.and(match))
    .returning('authorId')
    .executeTakeFirst();
  if (erased) await withdrawActivity(trx, { actorId: erased.authorId, groupId: match.groupId, kind: 'notice' });
  return erased !== undefined;
}

const noticeOf = (db: Db, groupId: string): Promise<NoticeRow | undefined> =>
  db.selectFrom('notices').selectAll().where('groupId', '=', groupId).executeTakeFirst();

/** Gives a man who has just joined an unread item for the notice, which keeps it on his Today until he opens it. */
export async function showNoticeTo(ctx: Context, trx: Trx, { groupId, userId }: MemberKey): Promise<void> {
  const notice = await noticeOf(trx, groupId);
  if (notice)
    await recordActivity(ctx, trx, { kind: 'notice', to: [userId], groupId, actorId: notice.authorId, silent: true });
}

/** Pins a notice in place of the last, or with `null` takes it down. The same text again changes nothing. */
export function setNotice(ctx: Context, user: SignedInUser, groupId: string, text: string | null): Promise<void> {
  return ctx.write(async (trx) => {
    const group = await lockAsMember(trx, groupId, user);
    requireAdmin(group);
    if (text === ((await noticeOf(trx, groupId))?.text ?? null)) return;
    await eraseNotice(trx, { groupId });
    if (text === null) return broadcastNotice(ctx, trx, groupId, null);

    refuseIfFinished(ctx, user, group);
    const notice = { id: randomUUID(), groupId, authorId: user.id, text, createdAt: ctx.now() };
    await trx.insertInto('notices').values(notice).execute();
    const silent = !(await isWithin(ctx, trx, {
      key: `notices:${groupId}`,
      limit: NOTIFIED_PER_DAY,
      windowMs: DAY_MS,
    }));
    await recordActivity(ctx, trx, { kind: 'notice', to: 'members', groupId, actorId: user.id, silent });
    await broadcastNotice(ctx, trx, groupId, presentNotice({ ...user, ...notice }));
  });
}

/** The editor takes down a reported notice, and its author is told. False if it is no longer there. */
export async function removeNotice(ctx: Context, trx: Trx, id: string): Promise<boolean> {
  const notice = await trx.selectFrom('notices').selectAll().where('id', '=', id).executeTakeFirst();
  if (!notice) return false;
  const { groupId, authorId } = notice;
  await lockGroup(trx, groupId);
  if (!(await eraseNotice(trx, { groupId, id }))) return false;
  await recordActivity(ctx, trx, { kind: 'notice_removed', to: [authorId], groupId });
  await broadcastNotice(ctx, trx, groupId, null);
  return true;
}
