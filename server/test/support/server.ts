import type { AddressInfo } from 'node:net';
import { buildServer } from '../../src/server';
import type { BuiltServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { clientFor, signUpAt } from './client';
import { freshStorage } from './storage';

export { nextEvent, ok } from './client';
export type { Answer, Client, Member } from './client';

export interface TestServerOptions {
  /** Where the clock starts. It runs on from there. */
  now?: string | number;
  /** Settings, as environment variables. */
  env?: Record<string, string>;
  webRoot?: string;
}

function movableClock(start: string | number = Date.now()) {
  // Unaffected by a test's fake timers.
  const elapsed = () => Number(process.hrtime.bigint() / 1_000_000n);
  let offset = 0;
  const clock = {
    now: () => elapsed() + offset,
    set: (moment: string | number) => void (offset = new Date(moment).getTime() - elapsed()),
    advance: (ms: number) => void (offset += ms),
  };
  clock.set(start);
  return clock;
}

/** The real server on a loopback port, on a fresh SQLite file or, with TEST_DATABASE_URL, a fresh PostgreSQL database. */
export async function startServer(options: TestServerOptions = {}) {
  const storage = await freshStorage();
  const env = { ...storage.env, ...options.env };
  const clock = movableClock(options.now);
  const logs: string[] = [];
  const logSink = {
    write(line: string) {
      logs.push(line);
      if (JSON.parse(line).status === 500) console.error(JSON.parse(line).err.stack);
    },
  };

  let built: BuiltServer;
  let port = 0;
  async function start() {
    built = await buildServer({
      settings: readSettings(env),
      now: clock.now,
      webRoot: options.webRoot,
      logSink,
      checkResponses: true,
    });
    await built.app.listen({ host: '127.0.0.1', port });
    await built.ctx.jobs.settled();
    port = (built.app.server.address() as AddressInfo).port;
  }
  async function stop() {
    // A browser's idle or half-used connections must not hold up the test.
    const impatience = setInterval(() => built.app.server.closeAllConnections(), 200);
    await built.app.close().finally(() => clearInterval(impatience));
  }
  await start().catch((error) => storage.remove().then(() => Promise.reject(error)));
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    /** Gives a command or a second server the same data. */
    env,
    dataDir: env.DATA_DIR,
    clock,
    logs,
    get ctx() {
      return built.ctx;
    },
    get app() {
      return built.app;
    },
    stranger: clientFor(url),
    as: (token: string) => clientFor(url, token),
    signUp: (details?: Parameters<typeof signUpAt>[1]) => signUpAt(url, details),
    /** Runs the periodic jobs that are due by the clock, and waits for all background work. */
    async runJobs() {
      await built.ctx.jobs.settled();
      built.ctx.jobs.runDue();
      await built.ctx.jobs.settled();
    },
    /** `stop` and `start` keep the data and the port. */
    stop,
    start,
    async restart() {
      await stop();
      await start();
    },
    async close() {
      await stop();
      await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
