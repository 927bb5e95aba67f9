import { Server } from 'socket.io';
import type { DefaultEventsMap, Socket } from 'socket.io';
import type { SignedInUser } from '../signed-in-user';

type SocketData = { user: SignedInUser };
export type MemberSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`;

/** Something to do to the sockets in some rooms, in a form that can be passed to another process. */
export type Order = { rooms: string[] } & (
  | { action: 'emit'; event: string; payload: unknown; except: string[] }
  | { action: 'leave'; room: string }
  | { action: 'disconnect' }
);

/** Reaches the sockets of every process that shares the database. Call these after the commit. */
export class Realtime {
  readonly io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>({
    serveClient: false,
    maxHttpBufferSize: 4096,
    connectTimeout: 10_000,
  });

  /** Hands each order to the other processes, where there are any. */
  passOn?: (order: Order) => void;

  /** `handler` adds a feature's listeners to each signed-in socket. They must catch their own errors. */
  onConnection(handler: (socket: MemberSocket, user: SignedInUser) => void): void {
    this.io.on('connection', (socket) => handler(socket, socket.data.user));
  }

  emit(rooms: string | string[], event: string, payload: unknown, exceptUserIds: string[] = []): void {
    this.give({ action: 'emit', rooms: [rooms].flat(), event, payload, except: exceptUserIds.map(userRoom) });
  }

  /** Reaches all of his phones, except the one that holds the token with this hash. */
  emitToUser(userId: string, event: string, payload: unknown = {}, exceptTokenHash?: string): void {
    const except = exceptTokenHash ? [sessionRoom(exceptTokenHash)] : [];
    this.give({ action: 'emit', rooms: [userRoom(userId)], event, payload, except });
  }

  /** Takes one man's sockets out of a room. */
  evict(room: string, userId: string): void {
    this.give({ action: 'leave', rooms: [userRoom(userId)], room });
  }

  /** Ends every socket in a room. */
  disconnect(room: string): void {
    this.give({ action: 'disconnect', rooms: [room] });
  }

  /** Acts on this process's own sockets. */
  carryOut(order: Order): void {
    // Also a guard: with no room named, Socket.IO would tell everyone.
    if (!order.rooms.some((room) => this.io.sockets.adapter.rooms.has(room))) return;
    const sockets = this.io.local.in(order.rooms);
    if (order.action === 'emit') sockets.except(order.except).emit(order.event, order.payload);
    else if (order.action === 'leave') sockets.socketsLeave(order.room);
    else sockets.disconnectSockets(true);
  }

  private give(order: Order): void {
    this.carryOut(order);
    this.passOn?.(order);
  }
}
