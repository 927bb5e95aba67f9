import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createGroup, inboxKinds, uploadPhoto } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set('2026-06-10T09:00:00Z'));
const at = (time: string) => `2026-06-10T${time}:00.000Z`;

async function twoMen(settings = {}) {
  const [admin, man] = [await server.signUp(), await server.signUp()];
  return { admin, man, group: await createGroup(admin, [man], settings) };
}

test('a note alone scores nothing and counts as a day; with neither there is no check-in', async () => {
  const { man, group } = await twoMen();
  const photoKey = await uploadPhoto(man);
  for (const body of [{}, { habitIds: [] }, { habitIds: [], note: ' ' }, { photoKey }, { askPrayer: true }])
    expect((await man.post(`${group.path}/checkins`, body)).body.message).toMatch('a note alone will do');

  expect(await ok(group.checkIn(man, { habitIds: [], note: 'I fell' }))).toMatchObject({ points: 0, habits: [] });
  expect((await group.scores())[0]).toEqual([man.id, 0, 1]);
  expect((await man.post(`${group.path}/checkins`, { note: null })).status).toBe(400);
  await ok(group.checkIn(man));
  expect((await group.scores())[0]).toEqual([man.id, 10, 1]);
});

test('an edit changes only the fields that it names', async () => {
  const { man, group } = await twoMen();
  const photoKey = await uploadPhoto(man);
  const { id } = await ok(group.checkIn(man, { note: 'Cold', photoKey, askPrayer: true }));
  await ok(man.post(`${group.path}/checkins`, { note: 'Warm' }));
  expect(await group.feed(man)).toMatchObject([{ points: 10, note: 'Warm', photoKey, askPrayer: true }]);

  await ok(man.delete(`/checkins/${id}`));
  server.clock.set(at('10:00'));
  const edit = { id, note: 'Warmer', updatedAt: at('10:00') };
  expect(await ok(man.post(`${group.path}/checkins`, edit))).toMatchObject({ deleted: true, unapplied: 'deleted' });
});

test('the group is told of a request for prayer once, without his words', async () => {
  const { admin, man, group } = await twoMen();
  for (const askPrayer of [false, true, true, false, true])
    expect(await ok(group.checkIn(man, { note: 'Dad is ill', askPrayer }))).toMatchObject({ askPrayer });
  expect(await inboxKinds(admin)).toEqual(['prayer', 'member_joined']);
  expect(JSON.stringify(await ok(admin.get('/notifications')))).not.toContain('Dad');
  expect((await ok(man.get('/me/export'))).checkIns).toMatchObject([{ askPrayer: true }]);
});

test('the next morning he checks in for yesterday, and for today besides', async () => {
  const { man, group } = await twoMen();
  server.clock.set('2026-06-11T06:30:00Z');
  await ok(group.checkIn(man, { date: '2026-06-10', updatedAt: '2026-06-11T06:30:00Z' }));
  await ok(group.checkIn(man));
  expect((await group.scores())[0]).toEqual([man.id, 20, 2]);
});

test('one upload serves several groups, and is seen only through a group that still has it', async () => {
  const { admin, man, group } = await twoMen();
  const friend = await server.signUp();
  const other = await createGroup(friend, [man]);
  const photoKey = await uploadPhoto(man);
  const [first] = await Promise.all([group, other].map((each) => ok(each.checkIn(man, { photoKey }))));
  await ok(admin.delete(`/checkins/${first.id}`));
  server.clock.set('2026-06-12T09:00:00Z');
  await server.runJobs();
  expect((await admin.get(`/media/${photoKey}`)).status).toBe(404);
  expect((await friend.get(`/media/${photoKey}`)).status).toBe(200);
});

test('a write says when it was too old, and a newer one erases only what he has seen', async () => {
  const { man, group } = await twoMen();
  const photoKey = await uploadPhoto(man);
  await ok(group.checkIn(man, { note: 'Tablet', photoKey, updatedAt: at('07:00') }));
  const write = (body, notes = [], photoKeys = []) =>
    ok(group.checkIn(man, { updatedAt: at('08:00'), seen: { notes, photoKeys }, ...body }));
  const untouched = { note: 'Tablet', photoKey, points: 10 };

  expect(await write({ note: 'Phone', updatedAt: at('06:00') })).toMatchObject({ ...untouched, unapplied: 'outdated' });
  for (const body of [{ note: 'Phone' }, { note: null }, { photoKey: null }, { photoKey: await uploadPhoto(man) }])
    expect(await write({ ...body, habitIds: [group.read] })).toMatchObject({ ...untouched, unapplied: 'unseen' });
  expect(await write({ habitIds: [group.read] })).toMatchObject({ ...untouched, points: 5, unapplied: null });
  expect(await write({ note: 'Phone', photoKey: null }, ['Tablet'], [photoKey])).toMatchObject({
    note: 'Phone',
    photoKey: null,
  });
});

test('what an admin removed returns through no edit, also after he has checked in afresh and deleted that', async () => {
  const { admin, man, group } = await twoMen();
  const photoKey = await uploadPhoto(man);
  const { id } = await ok(group.checkIn(man, { photoKey }));
  await ok(admin.delete(`/checkins/${id}`));
  async function expectEditsTurnedAway(time: string) {
    server.clock.set(at(time));
    for (const edit of [{ id, note: 'Edited' }, { photoKey }])
      expect(await ok(group.checkIn(man, { ...edit, updatedAt: at(time) }))).toMatchObject({ unapplied: 'removed' });
  }

  await expectEditsTurnedAway('10:00');
  const fresh = await ok(group.checkIn(man));
  await expectEditsTurnedAway('11:00');
  expect(await group.feed(admin)).toMatchObject([{ id: fresh.id, note: null, photoKey: null }]);
  await ok(man.delete(`/checkins/${fresh.id}`));
  await expectEditsTurnedAway('12:00');
  expect(await group.feed(admin)).toEqual([]);
  expect((await ok(man.get('/activity'))).items).toMatchObject([{ kind: 'checkin_removed' }]);
  expect((await ok(man.get('/me/export'))).removedCheckIns).toMatchObject([{ id }]);
});

test('a withdrawal deletes a check-in before or after it arrives, but not one edited unseen or another man’s', async () => {
  const { admin, man, group } = await twoMen();
  const version = (time: string) => ({ id: randomUUID(), date: '2026-06-10', updatedAt: at(time) });
  const withdraw = (write, by = man) => by.post(`${group.path}/checkins/withdraw`, write);
  const [overtaken, arrived, edited] = [version('06:00'), version('06:30'), version('07:00')];

  await ok(withdraw(overtaken));
  expect(await ok(group.checkIn(man, overtaken))).toMatchObject({ deleted: true, unapplied: 'deleted' });
  expect((await ok(group.checkIn(man, arrived))).unapplied).toBeNull();
  await ok(withdraw(arrived));
  expect(await group.feed(admin)).toEqual([]);

  await ok(group.checkIn(man, { ...edited, note: 'Tablet', updatedAt: at('08:00') }));
  await ok(withdraw({ ...edited, updatedAt: at('08:30'), seen: { notes: [], photoKeys: [] } }));
  await ok(withdraw(edited));
  await ok(withdraw({ ...edited, updatedAt: at('09:00') }, admin));
  expect((await withdraw(edited, await server.signUp())).status).toBe(404);
  expect((await group.scores())[0]).toEqual([man.id, 10, 1]);
});

test('a check-in deleted after the end keeps its points, and its day cannot be scored again', async () => {
  const { man, group } = await twoMen({ endDate: '2026-06-10' });
  const { id } = await ok(group.checkIn(man));
  server.clock.set('2026-06-11T09:00:00Z');
  await ok(man.delete(`/checkins/${id}`));
  server.clock.advance(1000);
  expect((await group.checkIn(man, { date: '2026-06-10' })).body.code).toBe('check_in_closed');
  expect((await group.scores())[0]).toEqual([man.id, 10, 1]);
});
