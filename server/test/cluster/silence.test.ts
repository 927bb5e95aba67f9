import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { afterAll, test, vi } from 'vitest';
import { startPostgres } from '../../../scripts/postgres';
import { clientFor, nextEvent, ok, signUpAt } from '../support/client';
import { spawnServer } from '../support/command';
import { createGroup } from '../support/groups';
import { mailServer } from '../support/mail';
import { startProxy } from '../support/proxy';
import { freshStorage } from '../support/storage';

const postgres = await startPostgres();
afterAll(postgres.remove);

async function behindProxy(onTestFinished, env = {}) {
  const storage = await freshStorage(postgres.url);
  const proxy = await startProxy(storage.env.DATABASE_URL);
  const server = await spawnServer({ ...storage.env, DATABASE_URL: proxy.url, ...env });
  onTestFinished(() => server.stop('SIGKILL').then(proxy.close).then(storage.remove));
  return { server, proxy, databaseUrl: storage.env.DATABASE_URL, man: await signUpAt(server.url) };
}

// Each waits out a real time limit, so they run side by side.
test.concurrent('silent connections give 503s, and then all works again', async ({ expect, onTestFinished }) => {
  const { server, proxy, databaseUrl, man } = await behindProxy(onTestFinished);
  const group = await createGroup(man, [], { startDate: '2020-01-01' });
  const madeToCatchUp = nextEvent(await man.connect(), 'disconnect');

  // A check-in is cut off just as it gets its group's lock, which PostgreSQL must then take back.
  const holder = new pg.Client(databaseUrl);
  await holder.connect();
  await holder.query('begin; update "groups" set "name" = "name"');
  const cutOff = group.checkIn(man);
  await vi.waitFor(async () => {
    const waiters = await holder.query('select 1 from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))');
    expect(waiters.rowCount).toBeGreaterThan(0);
  }, 9000);
  proxy.silence();
  await holder.end();

  const others = await Promise.all(Array.from({ length: 30 }, () => man.get('/me')));
  expect(others.filter(({ status }) => status !== 200 && status !== 503)).toEqual([]);
  expect(await cutOff).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  await vi.waitFor(() => Promise.all([ok(clientFor(server.url).get('/health')), ok(group.checkIn(man))]), 30_000);
  await madeToCatchUp;
});

const STILL_RUNNING_MS = 18_000;
const stopped = (server) =>
  Promise.race([server.stop(), setTimeout(STILL_RUNNING_MS, 'still running', { ref: false })]);

test.concurrent('a shutdown does not wait for silent connections', async ({ expect, onTestFinished }) => {
  const { server, proxy, man } = await behindProxy(onTestFinished);
  proxy.silence();
  // Long enough for this request and the server's own polling to be waiting on silent connections.
  await Promise.race([Promise.allSettled([man.get('/me')]), setTimeout(1000)]);
  expect(await stopped(server)).toMatchObject({ code: 0 });
});

test.concurrent('a shutdown does not wait for a mail server that hangs', async ({ expect, onTestFinished }) => {
  const mail = await mailServer();
  const arrived = new Promise<void>((resolve) => (mail.gate = { then: () => resolve() } as never));
  await mail.start();
  const { server, man } = await behindProxy(onTestFinished, { SMTP_URL: mail.url });
  await ok(clientFor(server.url).post('/auth/forgot', { email: man.email }));
  await arrived;
  expect(await stopped(server)).toMatchObject({ code: 0, stdout: expect.stringContaining('without waiting') });
  await mail.stop();
});
