import { io, type Socket } from 'socket.io-client';
import { serverAddress } from '@/platform/address';
import { createSignal } from '@/utils/signal';
import { currentToken } from './client';

const JOIN_WAIT_MS = 15_000;

let socket: Socket | undefined;
const events = createSignal<[name: string, payload: unknown]>();

/** The socket connected for the first time. Nothing before this was heard. */
export const socketOpened = createSignal();
/** The socket connected, for the first time or again. */
export const socketConnected = createSignal();
/** The socket dropped. */
export const socketLost = createSignal();
/** The socket is back after a gap in which events were missed. */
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
    socketConnected.emit();
    if (missedEvents) socketRegained.emit();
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

export const isSocketOpen = (): boolean => socket?.connected === true;

/** Enters the room of each of his groups, and answers their revisions; or nothing, if that failed. */
export const joinGroupRooms = (): Promise<Record<string, number> | undefined> =>
  new Promise((resolve) =>
    socket
      ?.timeout(JOIN_WAIT_MS)
      .emit('groups:join', (_: Error | null, answer?: { revisions?: Record<string, number> }) =>
        resolve(answer?.revisions),
      ),
  );
