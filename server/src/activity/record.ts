import { randomUUID } from 'node:crypto';
import { ACTIVITY_KINDS, switchOf } from '@mens-social/core/activity-kinds';
import type { ActivityKind, ActivitySource } from '@mens-social/core/activity-kinds';
import { blockedWith } from '../access/blocks';
import { membersOf, membership } from '../access/membership';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { ActivityRow, NotificationTables } from '../db/tables/notifications';
import { loadUserSettings } from '../user-settings/service';

export interface ActivityEvent extends ActivitySource {
  kind: ActivityKind;
  /** With a `groupId`, only its members are told, and neither the actor nor a man with a block between them. */
  to: string[] | 'members' | 'admins';
  /** When it happened, where its source records that too. */
  at?: number;
}

type Reach = { groupId: string; actorId: string };

const reachableMembers = (db: Db, { groupId, actorId }: Reach) =>
  membersOf(db, groupId).select(['userId', 'role']).where('userId', 'not in', blockedWith(actorId)).execute();

const reachableMember = (db: Db, { groupId, actorId, userId }: Reach & { userId: string }) =>
  membership(db, { groupId, userId })
    .select(['userId', 'role'])
    .where('userId', 'not in', blockedWith(actorId))
    .execute();

async function recipients(db: Db, { to, groupId, actorId }: ActivityEvent): Promise<string[]> {
  const named = new Set(Array.isArray(to) ? to.filter((userId) => userId !== actorId) : []);
  if (!groupId || (Array.isArray(to) && named.size === 0)) return [...named];
  const reach = { groupId, actorId: actorId ?? '' };
  const [only] = named.size === 1 ? named : [];
  const members = await (only ? reachableMember(db, { ...reach, userId: only }) : reachableMembers(db, reach));
  return members
    .filter(({ userId, role }) => to === 'members' || (to === 'admins' ? role === 'admin' : named.has(userId)))
    .map(({ userId }) => userId)
    .filter((userId) => userId !== actorId);
}

const insertItem = (db: Db, row: Omit<ActivityRow, 'unread' | 'readAt'>) => {
  const { userId, key, id, kind, actorId, otherId, groupId, checkInId, commentId, detail, createdAt } = row;
  return db
    .insertInto('activity')
    .values({ userId, key, id, kind, actorId, otherId, groupId, checkInId, commentId, detail, createdAt, unread: 1 })
    .returning('id');
};
type NewItem = Parameters<typeof insertItem>[1];

const addOrCorrect = (db: Db, row: NewItem) =>
  insertItem(db, row)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'key']).doUpdateSet({ otherId: row.otherId, detail: row.detail }),
    )
    .execute();

const addOrGather = (db: Db, row: NewItem) =>
  insertItem(db, row)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'key']).doUpdateSet(({ ref }) => ({
        id: row.id,
        actorId: row.actorId,
        otherId: ref('activity.actorId'),
        unread: 1,
        createdAt: row.createdAt,
      })),
    )
    .execute();

const enterInLog = (db: Db, { userId, kind, key, sentAt, repeatsAt }: NotificationTables['notificationLog']) =>
  db
    .insertInto('notificationLog')
    .values({ userId, kind, key, sentAt, repeatsAt })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'kind', 'key'])
        .doUpdateSet({ sentAt, repeatsAt })
        // An entry from the future was made by a clock that has since been put right.
        .where((eb) => eb('notificationLog.repeatsAt', '<=', sentAt).or('notificationLog.sentAt', '>', repeatsAt)),
    )
    .returning('key')
    .execute();

const putInInbox = (db: Db, { id, userId, key, createdAt }: NotificationTables['announcements']) =>
  db.insertInto('announcements').values({ id, userId, key, createdAt }).execute();

async function announce(trx: Trx, item: NewItem): Promise<void> {
  const { userId, kind, createdAt: sentAt } = item;
  if (!(await loadUserSettings(trx, userId))[switchOf(kind)]) return;
  const { pause } = ACTIVITY_KINDS[kind];
  const entry = pause && { userId, kind, key: pause.key(item), sentAt, repeatsAt: sentAt + pause.ms };
  if (!entry || (await enterInLog(trx, entry)).length > 0) await putInInbox(trx, item);
}

/** Adds an item to each man's Activity, and announces it once if his switches and the notification log allow. */
export async function recordActivity(ctx: Context, trx: Trx, event: ActivityEvent): Promise<void> {
  const { kind, actorId = null, otherId = null, groupId = null, checkInId = null, commentId = null } = event;
  const { detail = null, at: createdAt = ctx.now() } = event;
  const rules = ACTIVITY_KINDS[kind];
  for (const userId of await recipients(trx, event)) {
    const id = randomUUID();
    const key = rules.key ? `${kind}:${rules.key(event)}` : id;
    const item = { userId, key, id, kind, actorId, otherId, groupId, checkInId, commentId, detail, createdAt };
    const [stored] = await (rules.gathers ? addOrGather : addOrCorrect)(trx, item);
    if (stored?.id === id) await announce(trx, item);
    trx.hintSync(userId);
  }
}

type Subject = Partial<Record<'userId' | 'actorId' | 'groupId' | 'checkInId' | 'commentId', string>> & {
  kind?: ActivityKind;
};

/** Takes back the items that match every given field, with their notifications. Name a man or a check-in. */
export async function withdrawActivity(trx: Trx, subject: Subject): Promise<void> {
  const withdrawn = await trx
    .deleteFrom('activity')
    .where((eb) => eb.and(subject))
    .returning('userId')
    .execute();
  for (const { userId } of withdrawn) trx.hintSync(userId);
}

/** Their source has changed, so the phones that hold these items read them again. */
export async function refreshActivity(trx: Trx, subject: Subject): Promise<void> {
  const holders = await trx
    .selectFrom('activity')
    .select('userId')
    .where((eb) => eb.and(subject))
    .execute();
  for (const { userId } of holders) trx.hintSync(userId);
}
