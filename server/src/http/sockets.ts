import type { Context } from '../context';
import { linkProcesses } from '../realtime/across-processes';
import { sessionRoom, userRoom } from '../realtime/realtime';
import { RELAY_CHECK_MS, relayFromCommands } from '../realtime/relay';
import type { App } from './app-type';
import type { Tokens } from './guard';
import { refusalFor } from './refusals';

const RECHECK_MS = 15_000;

/** Catches tokens that ended unannounced: by lying idle, or by an editor's command in another process. */
export async function dropEndedSockets(ctx: Context, tokens: Tokens): Promise<void> {
  const sockets = [...ctx.realtime.io.sockets.sockets.values()];
  const live = await tokens.liveTokenHashes(
    ctx,
    sockets.map(({ data }) => data.user.tokenHash),
  );
  for (const socket of sockets) if (!live.has(socket.data.user.tokenHash)) socket.disconnect(true);
}

export async function attachRealtime(app: App, ctx: Context, tokens: Tokens): Promise<void> {
  const { io } = ctx.realtime;
  const { databaseUrl } = ctx.settings;
  if (databaseUrl) app.addHook('onClose', await linkProcesses(ctx.realtime, databaseUrl, ctx.log));
  io.attach(app.server);

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    tokens.authenticate(ctx, typeof token === 'string' ? token : '').then(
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

  const recheck = setInterval(
    () => ctx.jobs.inBackground('sockets', () => dropEndedSockets(ctx, tokens)),
    RECHECK_MS,
  ).unref();
  const deliver = relayFromCommands(ctx.realtime, ctx.database);
  const relay = setInterval(() => ctx.jobs.inBackground('relay', deliver), RELAY_CHECK_MS).unref();
  app.addHook('preClose', async () => {
    clearInterval(relay);
    clearInterval(recheck);
    // Closing the transport, unlike a disconnect, makes the phones reconnect.
    io.engine.close();
  });
}
