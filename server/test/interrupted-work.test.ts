import { HOUR_MS } from '@mens-social/core/days';
import { afterAll, expect, test, vi } from 'vitest';
import { requireReader } from '../src/feed/reader';
import { createGroup } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-10T09:00:00Z' });
afterAll(() => server.close());

const erasures = () => server.ctx.db.selectFrom('erasures').select('userId').execute();

test('if the database drops as an account is closed, he is gone from view and is erased within a minute', async () => {
  const [leader, member, outsider] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const [group, elsewhere] = [await createGroup(leader, [member]), await createGroup(outsider)];
  await ok(group.checkIn(leader));
  await server.runJobs();

  const { database } = server.ctx;
  const { transact } = database;
  const outage = vi.spyOn(database, 'transact').mockImplementation(async (work, sharing) => {
    if ((await erasures()).length > 0) throw new Error('Connection terminated unexpectedly');
    return transact(work, sharing);
  });
  await ok(leader.delete('/me', { password: leader.password }));
  await server.ctx.jobs.settled();
  outage.mockRestore();

  expect(await erasures()).toHaveLength(1);
  expect(await ok(member.get(group.path))).toMatchObject({ role: 'admin', memberCount: 1 });
  expect([await group.feed(member), await group.scores(member)]).toEqual([[], [[member.id, 0, 0]]]);
  const { filtered } = await requireReader(server.ctx.db, { groupId: elsewhere.id, userId: outsider.id });
  expect(filtered).toBeFalsy();

  server.clock.advance(45_000);
  await server.runJobs();
  expect(await erasures()).toEqual([]);
});

test('a job that fails is tried again at the next tick, and after a success waits for its period', async () => {
  const run = vi.fn(async () => {}).mockRejectedValueOnce(new Error('Connection terminated unexpectedly'));
  server.ctx.jobs.every('flaky', HOUR_MS, run);
  for (const runs of [1, 2, 2]) {
    await server.runJobs();
    expect(run).toHaveBeenCalledTimes(runs);
  }
});
