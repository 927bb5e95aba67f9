import type { GroupEvents } from '@mens-social/core/groups';
import { idSchema } from '@mens-social/core/wire';
import { activeMemberships, findRole, membersOf } from '../access/membership';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { App } from '../http/app-type';
import { userRoom } from '../realtime/realtime';
import type { MemberSocket } from '../realtime/realtime';

const ROOM_PREFIX = 'group:';
const RECHECK_MS = 15_000;
const GROUPS_PER_QUERY = 200;

const groupRoom = (groupId: string): string => ROOM_PREFIX + groupId;

/** Tells the group's open screens, once the write is durable. */
export function broadcast<Name extends keyof GroupEvents>(
  ctx: Context,
  trx: Trx,
  name: Name,
  payload: GroupEvents[Name],
  exceptUserIds?: string[],
): void {
  trx.afterCommit(() => ctx.realtime.emit(groupRoom(payload.groupId), name, payload, exceptUserIds));
}

/** Reaches every active member, on whichever screen, since his list of groups shows what changed. */
export async function announceChange(ctx: Context, trx: Trx, groupId: string): Promise<void> {
  const members = await membersOf(trx, groupId).select('userId').execute();
  // With no room named, Socket.IO would tell everyone.
  if (members.length === 0) return;
  const rooms = members.map(({ userId }) => userRoom(userId));
  trx.afterCommit(() => ctx.realtime.io.to(rooms).emit('group:changed', { groupId }));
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
    socket.on('group:join', (groupId: unknown, acknowledge: unknown) => {
      line = line
        .then(() => admit(ctx, socket, groupId))
        .catch((err: unknown) => ctx.log.warn({ err }, 'A socket could not join its group'))
        .then((admitted) => typeof acknowledge === 'function' && acknowledge({ ok: admitted === true }));
    });
    socket.on('group:leave', (groupId: unknown) => {
      if (typeof groupId === 'string') line = line.then(() => socket.leave(groupRoom(groupId)));
    });
  });

  if (!ctx.settings.databaseUrl) return;
  const recheck = setInterval(() => ctx.jobs.inBackground('rooms', () => evictStrangers(ctx)), RECHECK_MS).unref();
  app.addHook('preClose', async () => clearInterval(recheck));
}
