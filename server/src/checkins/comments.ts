import { randomUUID } from 'node:crypto';
import { COMMENT_PAGE_SIZE, DELETED_USER } from '@mens-social/core/checkins/schemas';
import type { Comment, CommentInput } from '@mens-social/core/checkins/schemas';
import { toInstant } from '@mens-social/core/wire';
import type { Page } from '@mens-social/core/wire';
import { isCommentShownTo, refuseIfBlocked } from '../access/blocks';
import { refuseIfFinished } from '../access/membership';
import { recordActivity, withdrawActivity } from '../activity/record';
import { withdrawReplies } from '../activity/replies';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { CheckInRow, CommentRow } from '../db/tables/checkins';
import { idTaken, invalidCursor, notFound } from '../errors';
import { broadcastResponse } from '../feed/broadcast';
import { findVisibleCheckIn, requireCheckIn } from '../feed/cards';
import type { VisibleCheckIn } from '../feed/cards';
import { reviseGroup, writeInGroup } from '../feed/revision';
import type { SignedInUser } from '../signed-in-user';
import { requireRightToRemove } from './removal';
import { changeCount, reviseCheckIn } from './responses';

type Author = { displayName: string | null; photoKey: string | null };

function presentComment({ id, checkInId, userId, text, createdAt, deleted }: CommentRow, author: Author): Comment {
  return {
    id,
    checkInId,
    userId,
    author: { id: userId, displayName: author.displayName ?? DELETED_USER, photoKey: author.photoKey },
    text,
    createdAt: toInstant(createdAt),
    deleted: deleted === 1,
  };
}

export const findComment = (db: Db, id: string): Promise<CommentRow | undefined> =>
  db.selectFrom('comments').selectAll().where('id', '=', id).executeTakeFirst();

/** A comment on a check-in that he can see. */
export async function requireComment(
  db: Db,
  id: string,
  userId: string,
): Promise<{ comment: CommentRow; checkIn: VisibleCheckIn }> {
  const comment = await findComment(db, id);
  const checkIn = comment && (await findVisibleCheckIn(db, comment.checkInId, userId));
  if (!comment || !checkIn) throw notFound('That comment');
  return { comment, checkIn };
}

export async function listComments(db: Db, userId: string, checkInId: string, cursor = '0'): Promise<Page<Comment>> {
  const { role } = await requireCheckIn(db, checkInId, userId);
  if (!/^\d{1,9}$/.test(cursor)) throw invalidCursor();
  const rows = await db
    .selectFrom('comments')
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('comments')
    .select(['displayName', 'photoKey'])
    .where('checkInId', '=', checkInId)
    .where('position', '>', Number(cursor))
    .where('deleted', '=', 0)
    .where(isCommentShownTo(userId, role))
    .orderBy('position')
    .limit(COMMENT_PAGE_SIZE + 1)
    .execute();
  const last = rows.splice(COMMENT_PAGE_SIZE).length > 0 ? rows.at(-1) : undefined;
  const items = rows.map((row) => presentComment(row, row));
  return { items, nextCursor: last ? String(last.position) : null };
}

const commenters = (db: Db, { checkInId }: { checkInId: string }) =>
  db
    .selectFrom('comments')
    .select('userId')
    .distinct()
    .where('checkInId', '=', checkInId)
    .where('deleted', '=', 0)
    .execute();

/** A comment reaches the check-in's author and, as a reply, the men who commented before. */
async function tellThread(ctx: Context, trx: Trx, checkIn: CheckInRow, comment: CommentRow): Promise<void> {
  const { id: checkInId, groupId, userId: authorId } = checkIn;
  const source = { groupId, checkInId, commentId: comment.id, actorId: comment.userId, at: comment.createdAt };
  await recordActivity(ctx, trx, { ...source, kind: 'comment', to: [authorId] });
  if (comment.position === 1) return;
  const to = (await commenters(trx, source)).flatMap(({ userId }) => (userId && userId !== authorId ? [userId] : []));
  await recordActivity(ctx, trx, { ...source, kind: 'reply', to, otherId: authorId });
}

export function addComment(ctx: Context, user: SignedInUser, checkInId: string, input: CommentInput): Promise<Comment> {
  const { id = randomUUID(), text } = input;
  return reviseCheckIn(ctx, { checkInId, userId: user.id }, async (trx, checkIn, revision) => {
    const replayed = await findComment(trx, id);
    if (replayed?.userId === user.id && replayed.checkInId === checkInId) return presentComment(replayed, user);
    if (replayed) throw idTaken();
    refuseIfFinished(ctx, user, checkIn);
    await refuseIfBlocked(trx, user.id, checkIn.userId);

    const position = trx
      .selectFrom('comments')
      .select((eb) => eb(eb.fn.coalesce(eb.fn.max('position'), eb.lit(0)), '+', eb.lit(1)).as('next'))
      .where('checkInId', '=', checkInId);
    const row = await trx
      .insertInto('comments')
      .values({ id, checkInId, position, userId: user.id, text, deleted: 0, createdAt: ctx.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await changeCount(trx, checkInId, 'commentCount', 1);
    await tellThread(ctx, trx, checkIn, row);

    const comment = presentComment(row, user);
    await broadcastResponse(trx, revision, { checkIn, responderId: user.id }, { name: 'comment:new', ...comment });
    return comment;
  });
}

export async function removeComment(
  ctx: Context,
  trx: Trx,
  checkIn: CheckInRow,
  comment: CommentRow,
  by: 'author' | 'admin' | 'editor',
): Promise<void> {
  const { id: checkInId, groupId } = checkIn;
  const commentId = comment.id;
  const revision = await reviseGroup(ctx, trx, groupId);
  const removed = await trx
    .updateTable('comments')
    .set({ deleted: 1, text: '' })
    .where('id', '=', commentId)
    .where('deleted', '=', 0)
    .returning('id')
    .executeTakeFirst();
  if (!removed) return;
  await changeCount(trx, checkInId, 'commentCount', -1);
  await withdrawReplies(trx, { checkInId, commentId });
  await withdrawActivity(trx, { checkInId, commentId });
  if (by !== 'author' && comment.userId)
    await recordActivity(ctx, trx, { kind: 'comment_removed', to: [comment.userId], groupId, checkInId, detail: by });
  const change = { name: 'comment:deleted', checkInId, commentId } as const;
  await broadcastResponse(trx, revision, { checkIn, responderId: comment.userId }, change);
}

export async function deleteComment(ctx: Context, user: SignedInUser, commentId: string): Promise<void> {
  const { groupId } = (await requireComment(ctx.db, commentId, user.id)).checkIn;
  await writeInGroup(ctx, groupId, async (trx) => {
    const { comment, checkIn } = await requireComment(trx, commentId, user.id);
    requireRightToRemove(ctx, user, comment.userId, checkIn);
    await removeComment(ctx, trx, checkIn, comment, comment.userId === user.id ? 'author' : 'admin');
  });
}
