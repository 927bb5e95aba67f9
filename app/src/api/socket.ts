import { io, type Socket } from 'socket.io-client';
import { serverAddress } from '../platform/address';
import { createSignal } from '../utils/signal';
import { currentToken } from './client';

let socket: Socket | undefined;
const events = createSignal<[name: string, payload: unknown]>();
/** How many open screens want each group's room. */
const rooms = new Map<string, number>();

/** The socket connected for the first time. Nothing before this was heard. */
export const socketOpened = createSignal();
/** The socket dropped. */
export const socketLost = createSignal();
/** The socket is back in its rooms after a gap in which events were missed. */
export const socketRegained = createSignal();

export function openSocket(): void {
  // WebSocket alone: polling would need every request to reach the same server process.
  const opened = io(serverAddress(), {
    auth: { token: currentToken() },
    transports: ['websocket'],
    reconnectionDelayMax: 20_000,
  });
  let missedEvents = false;
  opened.onAny(events.emit);
  opened.on('connect_error', () => (missedEvents = true));
  opened.on('disconnect', () => {
    missedEvents = true;
    socketLost.emit();
  });
  opened.once('connect', socketOpened.emit);
  opened.on('connect', () => {
    missedEvents ||= rooms.size > 0;
    const joins = [...rooms.keys()].map((groupId) => opened.emitWithAck('group:join', groupId));
    void Promise.allSettled(joins).then(() => missedEvents && opened.connected && socketRegained.emit());
  });
  socket = opened;
}

export function closeSocket(): void {
  socket?.off().offAny().disconnect();
  socket = undefined;
}

/** Connects now, without waiting out the backoff, and also when the server itself ended the connection. */
export function reviveSocket(): void {
  if (socket && !socket.connected) socket.disconnect().connect();
}

export const socketGaveUp = (): boolean => socket?.active === false;

/** Listens across reconnections and accounts. Returns the function that stops listening. */
export function onSocket<Payload = void>(event: string, handler: (payload: Payload) => void): () => void {
  return events.on((name, payload) => {
    if (name === event) handler(payload as Payload);
  });
}

/** Stays in the group's room, across reconnections, until the returned function is called. */
export function joinGroupRoom(groupId: string): () => void {
  rooms.set(groupId, (rooms.get(groupId) ?? 0) + 1);
  if (socket?.connected) socket.emit('group:join', groupId, () => {});
  return () => {
    const others = (rooms.get(groupId) ?? 1) - 1;
    if (others > 0) return void rooms.set(groupId, others);
    rooms.delete(groupId);
    if (socket?.connected) socket.emit('group:leave', groupId);
  };
}
