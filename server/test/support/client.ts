import { io } from 'socket.io-client';
import type { Socket } from 'socket.io-client';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed JSON, text, or a Buffer for anything else. */
  body: ReturnType<typeof JSON.parse>;
}

async function readBody(response: Response) {
  const type = response.headers.get('content-type') ?? '';
  if (type.includes('json')) return response.json();
  return type.startsWith('text/') || !type ? response.text() : Buffer.from(await response.arrayBuffer());
}

/** Calls a server over HTTP as one man, or with no token as a stranger. A FormData body is sent as multipart. */
export function clientFor(url: string, token?: string, extraHeaders: Record<string, string> = {}) {
  async function send(method: string, path: string, body?: unknown): Promise<Answer> {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        // A kept connection would be dead after a restart.
        connection: 'close',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: json ? JSON.stringify(body) : (body as FormData | undefined),
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string, body?: unknown) => send('DELETE', path, body),
    /** A connected socket, which ends with the server unless `reconnection` is asked for. */
    connect: (options = {}) =>
      new Promise<Socket>((resolve, reject) => {
        const socket = io(url, {
          auth: { token },
          transports: ['websocket'],
          reconnection: false,
          forceNew: true,
          ...options,
        });
        socket.once('connect', () => resolve(socket)).once('connect_error', reject);
      }),
  };
}

export type Client = ReturnType<typeof clientFor>;

/** The body of a call that must succeed. */
export async function ok(call: Promise<Answer>) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

export function nextEvent(socket: Socket, event: string) {
  return new Promise<Answer['body']>((resolve) => socket.once(event, resolve));
}

let signUps = 0;

export async function signUpAt(
  url: string,
  details: { displayName?: string; email?: string; password?: string; timezone?: string } = {},
) {
  signUps += 1;
  const form = {
    displayName: `Member ${signUps}`,
    email: `member${signUps}@example.com`,
    password: 'iron sharpens iron',
    timezone: 'UTC',
    ...details,
  };
  const { token, user } = await ok(clientFor(url).post('/auth/signup', form));
  return { ...clientFor(url, token), ...form, id: user.id as string, token: token as string, user };
}

export type Member = Awaited<ReturnType<typeof signUpAt>>;
