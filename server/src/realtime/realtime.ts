import { Server } from 'socket.io';
import type { DefaultEventsMap, Socket } from 'socket.io';
import type { SignedInUser } from '../signed-in-user';

type SocketData = { user: SignedInUser };
export type MemberSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`;

/** Events are hints: call these after the commit. In an editor's command no socket is attached and they do nothing. */
export class Realtime {
  readonly io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>({
    serveClient: false,
    maxHttpBufferSize: 4096,
    connectTimeout: 10_000,
  });

  /** `handler` adds a feature's listeners to each signed-in socket. They must catch their own errors. */
  onConnection(handler: (socket: MemberSocket, user: SignedInUser) => void): void {
    this.io.on('connection', (socket) => handler(socket, socket.data.user));
  }

  emit(room: string, event: string, payload: unknown, exceptUserIds: string[] = []): void {
    this.io.to(room).except(exceptUserIds.map(userRoom)).emit(event, payload);
  }

  emitToUser(userId: string, event: string, payload: unknown = {}): void {
    this.emit(userRoom(userId), event, payload);
  }

  /** Takes one man's sockets out of a room. */
  evict(room: string, userId: string): void {
    const sockets = this.io.in(userRoom(userId));
    // The adapter reaches this process's own sockets only after it has told the others.
    sockets.local.socketsLeave(room);
    sockets.socketsLeave(room);
  }

  /** Ends every socket in a room. */
  disconnect(room: string): void {
    this.io.in(room).disconnectSockets(true);
  }
}
