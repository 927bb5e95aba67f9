import { randomUUID } from 'node:crypto';
import type { NotificationKind } from '@mens-social/core/notifications';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { loadUserSettings } from '../user-settings/service';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The member whom the text names or quotes. The notice is erased with his account. */
  actorId?: string;
  groupId?: string;
  checkInId?: string;
  commentId?: string;
  /** At most one notice of this kind for `key`: in each `everyMs`, or else ever. */
  once?: { key: string; everyMs?: number };
}

async function enterInLog(trx: Trx, { userId, kind, once }: Notice, sentAt: number): Promise<boolean> {
  if (!once) return true;
  const times = { sentAt, repeatsAt: once.everyMs === undefined ? null : sentAt + once.everyMs };
  const entered = await trx
    .insertInto('notificationLog')
    .values({ userId, kind, key: once.key, ...times })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'kind', 'key']).doUpdateSet(times).where('notificationLog.repeatsAt', '<=', sentAt),
    )
    .returning('key')
    .executeTakeFirst();
  return entered !== undefined;
}

/** Puts a notice in a man's inbox, unless he has switched that kind off or the log says that he has had it. */
export async function notify(ctx: Context, trx: Trx, notice: Notice): Promise<void> {
  const { userId, kind, title, body, actorId, groupId, checkInId, commentId } = notice;
  const createdAt = ctx.now();
  const settings = await loadUserSettings(trx, userId);
  const wanted = kind === 'milestone' ? settings.milestoneOn : settings.socialOn;
  if (!wanted || !(await enterInLog(trx, notice, createdAt))) return;
  await trx
    .insertInto('notifications')
    .values({ id: randomUUID(), userId, kind, title, body, actorId, groupId, checkInId, commentId, createdAt })
    .execute();
  trx.hintSync(userId);
}

type Subject = Partial<Pick<Notice, 'userId' | 'actorId' | 'groupId' | 'checkInId' | 'commentId' | 'kind'>>;

/** Takes back the waiting notices that match every given field, as when their comment is deleted. */
export async function withdrawNotices(trx: Trx, subject: Subject): Promise<void> {
  await trx
    .deleteFrom('notifications')
    .where((eb) => eb.and(subject))
    .execute();
}
