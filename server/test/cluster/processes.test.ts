import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startPostgres } from '../../../scripts/postgres';
import { clientFor, nextEvent, ok, signUpAt } from '../support/client';
import { runCommand, spawnServer } from '../support/command';
import { createGroup, uploadPhoto, watchGroup } from '../support/groups';
import { freshStorage } from '../support/storage';

const postgres = await startPostgres();
const storage = await freshStorage(postgres.url);
// Together, on an empty database, so that both try to migrate it.
const [one, two] = await Promise.all([spawnServer(storage.env), spawnServer(storage.env)]);
afterAll(async () => {
  const exits = await Promise.all([one.stop(), two.stop()]);
  await storage.remove().finally(postgres.remove);
  expect(exits).toMatchObject([{ code: 0 }, { code: 0 }]);
});

const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 100 });

/** An admin who talks to the first process, and a member who talks to the second. */
async function splitGroup(settings = {}) {
  const [admin, member] = [await signUpAt(one.url), await signUpAt(two.url)];
  return { admin, member, group: await createGroup(admin, [member], { startDate: '2020-01-01', ...settings }) };
}

test('events, long ones too, and photos cross processes', async () => {
  const habits = Array.from({ length: 20 }, (_, nth) => ({
    name: '\u0001'.repeat(39) + String.fromCodePoint(0x1f3c3 + nth),
    points: 1,
  }));
  const { admin, member, group } = await splitGroup({ habits });
  const socket = await member.connect();
  await socket.emitWithAck('group:join', group.id);
  const heard = nextEvent(socket, 'checkin:new');
  const habitIds = group.habits.map(({ id }) => id);
  await ok(group.checkIn(admin, { habitIds, note: '🏃'.repeat(200), photoKey: await uploadPhoto(admin) }));
  const event = await heard;
  expect(Buffer.byteLength(JSON.stringify(event))).toBeGreaterThan(8000);
  await ok(member.get(`/media/${event.photoKey}`));
});

test('a removal and a sign-out reach sockets on the other process', async () => {
  const { admin, member, group } = await splitGroup();
  const stays = await signUpAt(two.url);
  await ok(group.join(stays));
  const [removed, witness] = [await watchGroup(member, group.id), await watchGroup(stays, group.id)];
  await ok(group.remove(member));
  await ok(group.checkIn(admin));
  await eventually(async () => expect(await witness.names()).toContain('checkin:new'));
  expect(await removed.names()).not.toContain('checkin:new');

  const ended = nextEvent(await member.connect(), 'disconnect');
  await ok(clientFor(one.url, member.token).post('/auth/logout'));
  expect(await ended).toBe('io server disconnect');
});

test('the editor’s removal reaches open feeds and cached pages on both processes, and the author', async () => {
  const { admin, member, group } = await splitGroup();
  const { id } = await ok(group.checkIn(member));
  const report = await ok(admin.post('/reports', { targetType: 'checkin', targetId: id }));
  for (const man of [admin, member]) expect(await group.feed(man)).toHaveLength(1);
  const rooms = await Promise.all([admin, member].map((man) => watchGroup(man, group.id, /^checkin:deleted/)));
  const told = nextEvent(await member.connect(), 'sync');

  await runCommand(storage.env, 'reports', 'remove', report.id);
  for (const room of rooms) expect(await room.heard(1)).toMatchObject([['checkin:deleted', { checkInId: id }]]);
  for (const man of [admin, member]) expect(await group.feed(man)).toEqual([]);
  await told;
  expect((await ok(member.get('/notifications'))).items).toMatchObject([{ kind: 'checkin_removed' }]);
});

test('wrong guesses are counted across processes', async () => {
  const { email } = await signUpAt(one.url);
  const guesses = Array.from({ length: 16 }, (_, index) =>
    clientFor([one, two][index % 2].url).post('/auth/login', { email, password: 'a wrong guess' }),
  );
  expect((await Promise.all(guesses)).filter(({ status }) => status === 401)).toHaveLength(10);
});

test('both processes outlive restarts of PostgreSQL, and an open feed is made to catch up', async () => {
  const { admin, member, group } = await splitGroup();
  const { id } = await ok(group.checkIn(admin));
  const socket = await member.connect({ reconnection: true, reconnectionDelay: 50 });
  onTestFinished(() => void socket.close());

  for (const text of ['After the first', 'After the second']) {
    const reconnected = nextEvent(socket, 'connect');
    await postgres.stop();
    for (const man of [admin, member])
      expect(await man.get('/me')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    await postgres.start();
    await reconnected;

    expect(await socket.emitWithAck('group:join', group.id)).toEqual({ ok: true });
    const heard = nextEvent(socket, 'comment:new');
    await ok(admin.post(`/checkins/${id}/comments`, { text }));
    expect(await heard).toMatchObject({ text });
  }
  expect(await group.feed(member)).toMatchObject([{ id, commentCount: 2 }]);
});
