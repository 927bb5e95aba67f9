import { authenticate, liveTokenHashes } from '../accounts/sessions';
import type { Context } from '../context';
import { refusalFor } from '../http/refusals';
import type { App } from '../http/app-type';
import { linkProcesses } from './across-processes';
import { sessionRoom, userRoom } from './realtime';

const RECHECK_MS = 15_000;

/** Catches tokens that ended unannounced: by lying idle, or by an editor's command in another process. */
export async function dropEndedSockets(ctx: Context): Promise<void> {
  const sockets = [...ctx.realtime.io.sockets.sockets.values()];
  const live = await liveTokenHashes(
    ctx,
    sockets.map(({ data }) => data.user.tokenHash),
  );
  for (const socket of sockets) if (!live.has(socket.data.user.tokenHash)) socket.disconnect(true);
}

export async function attachRealtime(app: App, ctx: Context): Promise<void> {
  const { io } = ctx.realtime;
  const { databaseUrl } = ctx.settings;
  if (databaseUrl) app.addHook('onClose', await linkProcesses(ctx, databaseUrl));
  io.attach(app.server);

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticate(ctx, typeof token === 'string' ? token : '').then(
      (user) => {
        socket.data.user = user;
        next();
      },
      (error: unknown) => {
        const { status, code, message } = refusalFor(error);
        // A refused client gives up, while one that is cut off tries again.
        if (status >= 500) return void socket.conn.close();
        next(Object.assign(new Error(message), { data: { code, message } }));
      },
    );
  });
  ctx.realtime.onConnection((socket, user) => void socket.join([userRoom(user.id), sessionRoom(user.tokenHash)]));

  const recheck = setInterval(() => ctx.jobs.inBackground('sockets', () => dropEndedSockets(ctx)), RECHECK_MS).unref();
  app.addHook('preClose', async () => {
    clearInterval(recheck);
    // Closing the transport, unlike a disconnect, makes the phones reconnect.
    io.engine.close();
  });
}
