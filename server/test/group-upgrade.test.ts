import { cp } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { ok, startServer } from './support/server';
import { freshStorage } from './support/storage';

test('what release 1.1.0 stored of a finished group opens: its recap, and invitations that now outlast it', async () => {
  const { env, dataDir, remove } = await freshStorage(null);
  onTestFinished(remove);
  await cp(new URL('fixtures/backup-release-1.1', import.meta.url), dataDir, { recursive: true });
  const server = await startServer({ env, now: '2027-01-12T09:00:00Z' });
  onTestFinished(server.close);
  const { db } = server.ctx;
  const { groupId, email } = await db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'userId')
    .select(['groupId', 'email'])
    .executeTakeFirstOrThrow();
  const old = await db.selectFrom('groups').select('id').where('rematchId', '=', groupId).executeTakeFirstOrThrow();
  const { token, user } = await ok(server.stranger.post('/auth/login', { email, password: 'iron sharpens iron' }));
  const man = server.as(token);

  expect(await ok(man.get(`/groups/${old.id}/recap`))).toMatchObject({
    totals: { checkIns: 1, points: 20, habits: { 0: { name: 'Fast', count: 1 } } },
    dueDays: 3,
    honoured: [],
    rematch: { groupId, joined: false },
  });
  await ok(man.delete(`/groups/${old.id}/members/${user.id}`));
  expect((await ok(man.get('/activity'))).items).toContainEqual(expect.objectContaining({ kind: 'rematch', groupId }));
  expect((await ok(man.get('/invitations'))).items).toMatchObject([{ groupId, name: 'Advent' }]);
  expect((await ok(man.post(`/invitations/${groupId}/accept`))).state).toBe('active');
});
