import { setTimeout } from 'node:timers/promises';
import { HOUR_MS } from '@mens-social/core/days';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/db/open';
import { commandLog } from '../src/log';
import { readSettings } from '../src/settings';
import { raiseRevision } from '../src/users/revision';
import { ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const insert = (trx, name: string) =>
  trx
    .insertInto('jobs')
    .values({ name, dueAt: 2 ** 50 })
    .execute();
const stored = (start: string) =>
  server.ctx.db.selectFrom('jobs').selectAll().where('name', 'like', `${start}%`).orderBy('name').execute();

test.each(['batch', 'lane'])('of writes in one %s, one that fails is undone alone and has no effects', async (way) => {
  const effects: string[] = [];
  const write = (name: string) =>
    server.ctx.write(
      async (trx) => {
        await insert(trx, name);
        trx.afterCommit(() => effects.push(name));
        if (name.endsWith('2')) await insert(trx, name);
      },
      way === 'lane' ? { lane: way, actor: name } : undefined,
    );
  const outcomes = await Promise.allSettled([`${way}1`, `${way}2`, `${way}3`].map(write));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await stored(way)).toEqual([
    { name: `${way}1`, dueAt: 2 ** 50 },
    { name: `${way}3`, dueAt: 2 ** 50 },
  ]);
  expect(effects.sort()).toEqual([`${way}1`, `${way}3`]);
});

test('a read sees nothing of a write in progress, and all of one that was acknowledged', async () => {
  await server.ctx.write(async (trx) => {
    await insert(trx, 'pending');
    await setTimeout(5);
    expect(await stored('pending')).toEqual([]);
  });
  expect(await stored('pending')).toHaveLength(1);
});

test('racing writes each get their own revision', async () => {
  const { id } = await server.signUp();
  const revisions = await Promise.all(
    Array.from({ length: 40 }, () => server.ctx.write((trx) => raiseRevision(trx, id, 1))),
  );
  expect(revisions.sort((a, b) => a - b)).toEqual(Array.from({ length: 40 }, (_, index) => index + 1));
});

test.runIf(server.env.DATABASE_URL)('two servers on one database run a job once per period', async () => {
  const second = await startServer({ env: server.env });
  onTestFinished(second.close);
  let runs = 0;
  for (const { ctx } of [server, second]) ctx.jobs.every('counted', HOUR_MS, async () => (runs += 1));
  for (const [wait, expected] of [
    [0, 1],
    [HOUR_MS / 2, 1],
    [HOUR_MS, 2],
  ]) {
    for (const each of [server, second]) {
      each.clock.advance(wait);
      await each.runJobs();
    }
    expect(runs).toBe(expected);
  }
});

test('a database from a newer release is refused', async () => {
  await server.ctx.write((trx) => trx.insertInto('migrations').values({ number: 999 }).execute());
  await expect(openDatabase(readSettings(server.env), commandLog)).rejects.toThrow('written by a newer release');
  await ok(server.stranger.get('/health'));
});
