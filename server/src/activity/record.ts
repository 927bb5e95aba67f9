import { randomUUID } from 'node:crypto';
import { ACTIVITY_KINDS, switchOf } from '@mens-social/core/activity/kinds';
import type { ActivityKind, ActivitySource } from '@mens-social/core/activity/kinds';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { blockedWith } from '../access/blocks';
import { membersOf } from '../access/membership';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { Tables } from '../db/tables';
import type { NotificationTables } from '../db/tables/notifications';
import { withSwitchOn } from '../user-settings/service';
import { withNoneWaiting } from './waiting';

export interface ActivityEvent extends ActivitySource {
  kind: ActivityKind;
  /** With a `groupId`, only its members are told, and neither the actor nor a man with a block between them. */
  to: string[] | 'members' | 'admins' | 'invited';
  /** When it happened, where its source records that too. */
  at?: number;
  /** Lists it in Activity with no notification. */
  silent?: boolean;
}

async function recipients(db: Db, { to, groupId, actorId }: ActivityEvent): Promise<string[]> {
  const named = Array.isArray(to) ? [...new Set(to)].filter((userId) => userId !== actorId) : undefined;
  if (!groupId || named?.length === 0) return named ?? [];
  if (to === 'invited') {
    const invited = db.selectFrom('invitations').select('userId').where('groupId', '=', groupId);
    return (await invited.where('userId', 'not in', blockedWith(actorId ?? '')).execute()).map(({ userId }) => userId);
  }
  let members = membersOf(db, groupId).select('userId');
  if (named) members = members.where('userId', 'in', named);
  if (to === 'admins') members = members.where('role', '=', 'admin');
  if (actorId) members = members.where('userId', '!=', actorId).where('userId', 'not in', blockedWith(actorId));
  return (await members.execute()).map(({ userId }) => userId);
}

/** Answers the men whom the log allows to be told now. */
async function enterInLog(trx: Trx, event: ActivityEvent, userIds: string[], sentAt: number): Promise<string[]> {
  const { pause } = ACTIVITY_KINDS[event.kind];
  if (!pause || userIds.length === 0) return userIds;
  const repeatsAt = sentAt + pause.ms;
  const entered = await trx
    .insertInto('notificationLog')
    .values(userIds.map((userId) => ({ userId, kind: event.kind, key: pause.key(event), sentAt, repeatsAt })))
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'kind', 'key'])
        .doUpdateSet({ sentAt, repeatsAt })
        // An entry from the future was made by a clock that has since been put right.
        .where((eb) => eb('notificationLog.repeatsAt', '<=', sentAt).or('notificationLog.sentAt', '>', repeatsAt)),
    )
    .returning('userId')
    .execute();
  return entered.map(({ userId }) => userId);
}

type NotificationRow = NotificationTables['announcements'];

async function notify(trx: Trx, event: ActivityEvent, items: NotificationRow[], at: number): Promise<void> {
  const userIds = await withNoneWaiting(trx, event.kind, items);
  const willing = await withSwitchOn(trx, userIds, switchOf(event.kind));
  const told = new Set(await enterInLog(trx, event, willing, at));
  const rows = items.filter(({ userId }) => told.has(userId));
  if (rows.length > 0) await trx.insertInto('announcements').values(rows).execute();
  for (const { userId } of rows) trx.hintSync(userId, 'account');
}

/** Adds an item to each man's Activity, and notifies him once if his switches and the notification log allow. */
export async function recordActivity(ctx: Context, trx: Trx, event: ActivityEvent): Promise<void> {
  const { kind, actorId, otherId = null, groupId, checkInId, commentId, detail = null, at = ctx.now() } = event;
  const rules = ACTIVITY_KINDS[kind];
  const items = (await recipients(trx, event)).map((userId) => {
    const id: string = randomUUID();
    const key = rules.key ? `${kind}:${rules.key(event)}` : id;
    return { userId, key, id, kind, actorId, otherId, groupId, checkInId, commentId, detail, unread: 1, createdAt: at };
  });
  if (items.length === 0) return;
  const stored = await trx
    .insertInto('activity')
    .values(event.silent ? items.map((item) => ({ ...item, silent: 1 })) : items)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'key']).doUpdateSet(({ ref }) =>
        rules.gathers
          ? {
              id: ref('excluded.id'),
              actorId,
              otherId: otherId ?? ref('activity.actorId'),
              commentId,
              unread: 1,
              createdAt: at,
            }
          : { otherId, detail },
      ),
    )
    .returning(['id', 'userId', 'key', 'createdAt'])
    .execute();
  const newIds = new Set(items.map(({ id }) => id));
  const news = stored.filter(({ id }) => newIds.has(id));
  if (!event.silent) await notify(trx, event, news, at);
  for (const { userId } of items) trx.raiseVersion(userId, 'activity');
}

type Subject = Partial<Record<'userId' | 'actorId' | 'groupId' | 'checkInId' | 'commentId', string>> & {
  kind?: ActivityKind;
};

/** Takes back the items that match every given field, with their notifications. Name a man, an actor or a check-in. */
export async function withdrawActivity(trx: Trx, subject: Subject): Promise<void> {
  const withdrawn = await trx
    .deleteFrom('activity')
    .where((eb) => eb.and(subject))
    .returning('userId')
    .execute();
  for (const { userId } of withdrawn) trx.raiseVersion(userId, 'activity');
}

async function refreshWhere(trx: Trx, filter: ExpressionOrFactory<Tables, 'activity', SqlBool>): Promise<void> {
  const holders = await trx.selectFrom('activity').select('userId').distinct().where(filter).execute();
  for (const { userId } of holders) trx.raiseVersion(userId, 'activity');
}

/** Items are worded from their source at each read. Call this when a source changes, so that phones get the new words. */
export const refreshActivity = (trx: Trx, subject: Subject): Promise<void> =>
  refreshWhere(trx, (eb) => eb.and(subject));

/** The same for the items that name this member. */
export const refreshActivityNaming = (trx: Trx, userId: string): Promise<void> =>
  refreshWhere(trx, (eb) => eb.or({ actorId: userId, otherId: userId }));

/** The same for the items about these check-ins. */
export const refreshActivityAbout = (trx: Trx, checkInIds: string[]): Promise<void> =>
  refreshWhere(trx, (eb) => eb('checkInId', 'in', checkInIds));
