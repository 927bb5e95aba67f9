import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { Command } from 'commander';
import { errorCode, OperatorError } from '../errors';
import { explainFullDisk, namingFullDisk } from '../full-disk';
import type { App } from '../http/app-type';
import { mailFolder } from '../mail';
import type { ServerOptions } from '../server';
import { readSettings } from '../settings';
import type { Settings } from '../settings';

/** How long requests in flight get to finish at a shutdown. */
const DRAIN_MS = 10_000;
/** When the process ends even if the database or the mail server hangs. Unfinished work resumes at the next start. */
const STOP_MS = 12_000;
/** Every app reconnects after a restart, and one that the system turns away waits seconds to try again. */
const WAITING_CONNECTIONS = 16_384;

function explainStartError(error: unknown, { host, port, dataDir }: Settings): unknown {
  const code = errorCode(error);
  if (code === 'EADDRINUSE') return new OperatorError(`Port ${port} is already in use. Set PORT to another number.`);
  if (code === 'EACCES') return new OperatorError(`This user may not open port ${port}. Set PORT to 1024 or above.`);
  if (['EADDRNOTAVAIL', 'ENOTFOUND', 'EAI_AGAIN'].includes(code))
    return new OperatorError(`HOST ${host} is not an address of this machine.`);
  return explainFullDisk(error, dataDir);
}

function stopNow(app: App, reason: string, error?: unknown): never {
  app.log.warn({ err: error }, reason);
  process.exit();
}

function closeOnSignal(app: App, { dataDir }: Settings): void {
  let closing = false;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => {
      // A launcher passes on the Ctrl-C that the terminal has already sent.
      if (closing) return;
      closing = true;
      // A connection that was busy when the shutdown began is kept alive after its answer.
      setInterval(() => app.server.closeIdleConnections(), 100).unref();
      setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
      setTimeout(() => stopNow(app, 'Stopped without waiting any longer for the database or mail server'), STOP_MS);
      app.close().then(
        () => process.exit(),
        (error: unknown) => stopNow(app, 'Stopped after an error', explainFullDisk(error, dataDir)),
      );
    });
}

/** Serves until a signal ends it, and returns the address to open. */
export async function listen(options: ServerOptions): Promise<string> {
  const { buildServer } = await import('../server');
  const { host, port, publicUrl } = options.settings;
  // Once built, this file is in dist/parts, and the browser build in dist/web.
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const { app, ctx } = await namingFullDisk(options.settings.dataDir, buildServer({ webRoot, ...options }));
  try {
    // Fastify's own announcement would repeat ours as a log entry.
    const { level } = app.log;
    await app.ready();
    app.log.level = 'silent';
    await app.listen({ host, port, backlog: WAITING_CONNECTIONS });
    app.log.level = level;
  } catch (error) {
    await app.close();
    throw explainStartError(error, options.settings);
  }
  closeOnSignal(app, options.settings);
  ctx.jobs.inBackground('books', (await import('../groups/reading-spread')).loadBooks);
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  const local = `http://${name}:${(app.server.address() as AddressInfo).port}`;
  return publicUrl ? `${local} (public address ${publicUrl})` : local;
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the server: the API, realtime events and the browser build, on one port')
    .action(async () => {
      const settings = readSettings(process.env);
      console.log(`Christian Men's Social is running at ${await listen({ settings })}`);
      console.log(settings.databaseUrl ? 'Data is kept in PostgreSQL.' : `Data is kept in ${settings.dataDir}`);
      if (!settings.operatorEmail)
        console.log('OPERATOR_EMAIL is not set, so no email tells you when a member sends a report.');
      if (!settings.smtpUrl)
        console.log(
          `SMTP_URL is not set, so password-reset emails are saved in ${mailFolder(settings)} for you to pass on.`,
        );
    });
}
