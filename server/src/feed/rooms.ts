import { idSchema } from '@mens-social/core/wire';
import { activeMemberships, findRole, membershipsOf, membersOf } from '../access/membership';
import { refreshActivityNaming } from '../activity/record';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Param } from '../db/compile-once';
import type { Trx } from '../db/database';
import type { App } from '../http/app-type';
import { userRoom } from '../realtime/realtime';
import type { MemberSocket } from '../realtime/realtime';
import { groupRoom, reviseGroup, ROOM_PREFIX, takeStep } from './revision';

const RECHECK_MS = 15_000;
const GROUPS_PER_QUERY = 200;

/** For a change that no event describes: raises the revision, and has every active member's phone fetch the group. */
export async function broadcastChange(ctx: Context, trx: Trx, groupId: string): Promise<void> {
  const step = await takeStep(ctx, trx, groupId);
  const rooms = (await membersOf(trx, groupId).select('userId').execute()).map(({ userId }) => userRoom(userId));
  trx.afterCommit(() => ctx.realtime.emit(rooms, 'group:changed', step));
}

/** His name, avatar or existence changes in every group that he has been in, since his posts stay when he leaves. */
export async function broadcastMember(ctx: Context, trx: Trx, userId: string): Promise<void> {
  const groups = trx.selectFrom('memberships').select('groupId').where('userId', '=', userId).orderBy('groupId');
  for (const { groupId } of await groups.execute()) await broadcastChange(ctx, trx, groupId);
  await refreshActivityNaming(trx, userId);
}

/** Call before a block begins, and when it ends. Only those two men see anything change. */
export async function broadcastBlock(ctx: Context, trx: Trx, userId: string, otherId: string): Promise<void> {
  trx.hintSync(userId, 'blocked');
  for (const id of [userId, otherId]) trx.raiseVersion(id, 'activity');
  const shared = await trx
    .selectFrom('memberships as own')
    .innerJoin('memberships as other', 'other.groupId', 'own.groupId')
    .select('own.groupId')
    .where('own.userId', '=', userId)
    .where('other.userId', '=', otherId)
    .orderBy('own.groupId')
    .execute();
  for (const { groupId } of shared) {
    const revision = await reviseGroup(ctx, trx, groupId);
    for (const id of [userId, otherId])
      if (await findRole(trx, { groupId, userId: id })) revision.tellInstead([id], { name: 'group:changed' });
  }
}

export function shutOut(ctx: Context, trx: Trx, groupId: string, userId: string): void {
  trx.afterCommit(() => {
    ctx.realtime.evict(groupRoom(groupId), userId);
    ctx.realtime.emitToUser(userId, 'group:gone', { groupId });
  });
}

async function admit(ctx: Context, socket: MemberSocket, requested: unknown): Promise<boolean> {
  const groupId = idSchema.safeParse(requested).data;
  if (!groupId) return false;
  const isMember = async (): Promise<boolean> => !!(await findRole(ctx.db, { groupId, userId: socket.data.user.id }));
  if (!(await isMember()) || !socket.connected) return false;
  await socket.join(groupRoom(groupId));
  // A removal between the check and the join would have evicted him too early.
  if (await isMember()) return true;
  await socket.leave(groupRoom(groupId));
  return false;
}

const revisionsOf = compileOnce((db, param: Param<{ id: string }>) =>
  membershipsOf(db, param('id')).innerJoin('groups', 'groups.id', 'groupId').select(['id', 'revision']),
);

/** Enters the rooms of all his groups. Answers their revisions, after which he misses no event. */
async function admitToAll(ctx: Context, socket: MemberSocket): Promise<Record<string, number>> {
  const groupIds = (await revisionsOf(ctx.db, socket.data.user)).map(({ id }) => id);
  if (!socket.connected) return {};
  await socket.join(groupIds.map(groupRoom));
  // Read again, for a change or a removal may have come before he was in the room.
  const groups = (await revisionsOf(ctx.db, socket.data.user)).filter(({ id }) => groupIds.includes(id));
  const revisions = Object.fromEntries(groups.map(({ id, revision }) => [id, revision]));
  for (const id of groupIds) if (!(id in revisions)) await socket.leave(groupRoom(id));
  return revisions;
}

/** An eviction sent by another process is lost if the database connection is down at that moment. */
export async function evictStrangers(ctx: Context): Promise<void> {
  const { adapter, sockets } = ctx.realtime.io.sockets;
  const occupied = [...adapter.rooms]
    .filter(([room]) => room.startsWith(ROOM_PREFIX))
    .map(([room, socketIds]) => ({ groupId: room.slice(ROOM_PREFIX.length), socketIds: [...socketIds] }));
  while (occupied.length > 0) {
    const batch = occupied.splice(0, GROUPS_PER_QUERY);
    const members = await activeMemberships(ctx.db)
      .select(['groupId', 'userId'])
      .where(
        'groupId',
        'in',
        batch.map(({ groupId }) => groupId),
      )
      .execute();
    const allowed = new Set(members.map(({ groupId, userId }) => groupId + userId));
    for (const { groupId, socketIds } of batch)
      for (const socket of socketIds.map((id) => sockets.get(id)))
        if (socket && !allowed.has(groupId + socket.data.user.id)) await socket.leave(groupRoom(groupId));
  }
}

export function serveGroupRooms(app: App, ctx: Context): void {
  ctx.realtime.onConnection((socket) => {
    // In the order sent, so that a leave cannot overtake the join before it.
    let line: Promise<unknown> = Promise.resolve();
    const answer = (acknowledge: unknown, join: () => Promise<object>): void => {
      line = line
        .then(join)
        .catch((err: unknown) => ctx.log.warn({ err }, 'A socket could not join its group'))
        .then((joined) => typeof acknowledge === 'function' && acknowledge(joined ?? { ok: false }));
    };
    socket.on('group:join', (groupId: unknown, acknowledge: unknown) =>
      answer(acknowledge, async () => ({ ok: await admit(ctx, socket, groupId) })),
    );
    socket.on('groups:join', (acknowledge: unknown) =>
      answer(acknowledge, async () => ({ ok: true, revisions: await admitToAll(ctx, socket) })),
    );
    socket.on('group:leave', (groupId: unknown) => {
      if (typeof groupId === 'string') line = line.then(() => socket.leave(groupRoom(groupId)));
    });
  });

  if (!ctx.settings.databaseUrl) return;
  const recheck = setInterval(() => ctx.jobs.inBackground('rooms', () => evictStrangers(ctx)), RECHECK_MS).unref();
  app.addHook('preClose', async () => clearInterval(recheck));
}
