import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createGroup } from '../../../server/test/support/groups';
import { ok, startServer } from '../../../server/test/support/server';
import { checkInPhone, ticking } from '../support/check-ins';

const server = await startServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set('2026-06-10T09:00:00Z'));

async function morning(groupCount = 1) {
  const [admin, man] = [await server.signUp(), await server.signUp()];
  const groups = [];
  while (groups.length < groupCount) groups.push(await createGroup(admin, [man]));
  const feeds = () => Promise.all(groups.map((group) => group.feed(admin)));
  return { admin, man, groups, group: groups[0], feeds, phone: await checkInPhone(server, man) };
}
const uploadsOf = (phone) => phone.requests.filter(({ line }) => line === 'POST /media').length;
const losingAnswers = (line: string) => (line.endsWith('/checkins') ? 'loses-answers' : 'up');

test('one sheet posts where he ticked, with one upload, and one refusal stops no other', async () => {
  const { phone, groups, feeds, man } = await morning(5);
  const [lost, first, second, third] = groups;
  await ok(lost.remove(man));
  const ticks = ticking(lost, first, second, third);
  await phone.send(groups, { ticks, note: 'Cold', photo: 30, audience: [lost.id, first.id, second.id] });
  await phone.deliver();

  const whole = { points: 10, note: 'Cold', photo: { width: 30 } };
  expect(await feeds()).toMatchObject([[], [whole], [whole], [{ points: 10, note: null, photo: null }], []]);
  expect(uploadsOf(phone)).toBe(1);
  expect(phone.writes()).toMatchObject([{ state: 'refused', payload: { groupId: lost.id, note: 'Cold' } }]);
});

test('with storage full, a check-in goes straight to the server', async () => {
  const { phone, groups, group, feeds } = await morning();
  await phone.fill(groups, { ticks: ticking(group), note: 'Cold' });
  phone.storageFull = true;
  await phone.stores.sendSheet(phone.scope(groups));
  expect([await feeds(), phone.writes()]).toMatchObject([[[{ points: 10, note: 'Cold' }]], []]);
});

test('a request for prayer goes only to the groups that he picks', async () => {
  const { phone, groups, feeds } = await morning(2);
  const [runners, close] = groups;
  await phone.fill(groups, { ticks: ticking(runners), note: 'My marriage', photo: 30 });
  await phone.fill(groups, { askPrayer: true });
  expect(phone.plan(groups).problem).toBe('Choose the groups to ask for prayer.');

  await phone.send(groups, { audience: [close.id] });
  await phone.deliver();
  expect(await feeds()).toMatchObject([
    [{ points: 10, note: null, photo: null, askPrayer: false }],
    [{ points: 0, note: 'My marriage', photo: { width: 30 }, askPrayer: true }],
  ]);
});

test('groups share the tries of one upload, and all post at once when he gives up its photo', async () => {
  const { phone, groups, feeds } = await morning(3);
  let tries = 0;
  phone.network = (line) => (line === 'POST /media' ? (++tries > 4 ? new Promise(() => {}) : 'down') : 'up');
  await phone.send(groups, { ticks: ticking(...groups), photo: 30 });
  await vi.waitUntil(() => phone.writes().every(({ state }) => state === 'stalled'), { timeout: 20_000 });
  expect(tries).toBe(4);

  phone.foreground();
  await vi.waitUntil(() => tries === 5);
  await phone.stores.replaceWaitingPhoto(phone.writes()[0].payload.photo, null);
  await phone.deliver();
  expect(await feeds()).toMatchObject(Array(3).fill([{ points: 10, photo: null }]));
});

test('giving up the photo that was to replace a posted one leaves the posted one', async () => {
  const { phone, groups, group, man } = await morning();
  await phone.send(groups, { ticks: ticking(group), photo: 30 });
  await phone.deliver();
  phone.network = (line) => (line === 'POST /media' ? new Promise(() => {}) : 'up');
  await phone.send(groups, { photo: 31 });
  await vi.waitUntil(() => Object.values(phone.stores.useUploadProgress.getState()).includes(0));

  const { write, stored } = phone.slot(group);
  await phone.stores.replaceWaitingPhoto(write.payload.photo, null, stored);
  await phone.deliver();
  expect(phone.writes()).toEqual([]);
  expect(await group.feed(man)).toMatchObject([{ points: 10, photo: { width: 30 } }]);
});

test('offline for a week, the sheet offers what is due, and the server gives the points that it showed', async () => {
  const man = await server.signUp();
  const habits = [
    { name: 'Train', points: 10, perWeek: 3 },
    { name: 'Read', points: 5, weekdays: [1, 2, 3, 4, 5, 6] },
  ];
  const group = await createGroup(man, [], { habits });
  const phone = await checkInPhone(server, man);
  phone.network = 'down';
  const offered = [];
  for (let day = 10; day <= 15; day++) {
    server.clock.set(`2026-06-${day}T09:00:00Z`);
    await phone.launch();
    const [shown] = phone.scope([group]).groups;
    offered.push([shown.habits.map(({ name }) => name).join(), shown.otherDays[0].done, shown.rests]);
    await phone.send([group], { ticks: { [group.id]: shown.habits.map(({ id }) => id) }, note: 'Here' });
  }
  expect(offered).toEqual([
    ['Train,Read', 0, false],
    ['Train,Read', 1, false],
    ['Train,Read', 2, false],
    ['Read', 3, false],
    ['', 3, true],
    ['Train,Read', 0, false],
  ]);
  await phone.deliver();
  expect((await group.feed(man)).map(({ points }) => points).reverse()).toEqual([15, 15, 15, 5, 0, 15]);
});

test('an edit of one word leaves what his other phone changed', async () => {
  const { phone, groups, group, man } = await morning();
  await phone.send(groups, { ticks: ticking(group), note: 'Cold one', photo: 30 });
  await phone.deliver();
  await ok(group.checkIn(man, { habitIds: [group.run, group.read] }));
  server.clock.advance(1000);
  await phone.send(groups, { note: 'Warm one' });
  await phone.deliver();
  expect(await group.feed(man)).toMatchObject([{ points: 15, note: 'Warm one', photo: { width: 30 } }]);
});

test.each([
  ['outdated', 60_000],
  ['unseen', -60_000],
])('a write that is %s beside his other phone’s keeps its note and photo for him to use', async (code, apart) => {
  const { phone, groups, group, man } = await morning();
  phone.network = 'down';
  await phone.send(groups, { ticks: ticking(group), note: 'Phone', photo: 30 });
  const updatedAt = new Date(server.clock.now() + apart).toISOString();
  server.clock.advance(120_000);
  await ok(group.checkIn(man, { habitIds: [group.read], note: 'Tablet', updatedAt }));
  await phone.deliver();
  expect(await group.feed(man)).toMatchObject([{ points: 5, note: 'Tablet', photo: null }]);

  await phone.launch();
  const { write, stored } = phone.slot(group);
  expect(write).toMatchObject({ state: 'refused', code });
  await phone.stores.insistOn(write.payload, stored);
  await phone.deliver();
  expect(await group.feed(man)).toMatchObject([{ points: 5, note: 'Phone', photo: { width: 30 } }]);
});

test('a lost answer and a restart are no conflict with himself', async () => {
  const { phone, groups, group, man } = await morning();
  phone.network = losingAnswers;
  await phone.send(groups, { ticks: ticking(group), note: 'First', photo: 30 });
  await expect.poll(() => group.feed(man)).toHaveLength(1);
  await phone.launch();
  await phone.send(groups, { note: 'Second', photo: 31 });
  await phone.deliver();
  expect(await group.feed(man)).toMatchObject([{ note: 'Second', photo: { width: 31 } }]);
  expect(uploadsOf(phone)).toBe(2);
});

test('discarding a check-in whose answer was lost deletes it, and spares the one that he makes next', async () => {
  const { phone, groups, group, man } = await morning();
  phone.network = losingAnswers;
  await phone.send(groups, { ticks: ticking(group), note: 'Regretted', photo: 30 });
  await expect.poll(() => group.feed(man)).toHaveLength(1);
  phone.network = 'down';
  await phone.stores.discardCheckIn(phone.slot(group).write);
  await phone.send(groups, { ticks: { [group.id]: [group.read] } });
  await phone.launch();
  await phone.deliver();
  expect(await group.feed(man)).toMatchObject([{ points: 5, note: null, photo: null }]);
});

test('an edit that the app was killed in shows when its check-in has changed or gone, and is not posted unasked', async () => {
  const { phone, groups, group, man } = await morning();
  await phone.send(groups, { ticks: ticking(group), note: 'Posted', photo: 30 });
  await phone.deliver();
  await phone.fill(groups, { note: 'Half an edit' });
  await phone.launch();
  expect(phone.sheet(groups)).toMatchObject({ overtaken: false, fields: { note: 'Half an edit' } });

  const { id } = await ok(group.checkIn(man, { note: 'Tablet', photoKey: null }));
  await phone.look(group);
  expect(phone.sheet(groups)).toMatchObject({ overtaken: true, fields: { note: 'Half an edit', photo: null } });

  await ok(man.delete(`/checkins/${id}`));
  await phone.look(group);
  expect(phone.sheet(groups)).toMatchObject({
    fields: { note: '', photo: null },
    otherDrafts: [{ changes: { note: 'Half an edit' } }],
  });
});

test('a posted photo stays on the phone for seven days', async () => {
  const { phone, groups, group } = await morning();
  await phone.send(groups, { ticks: ticking(group), photo: 30 });
  await phone.deliver();
  phone.files.set('stray.jpg', '31');
  server.clock.set('2026-06-17T09:00:00Z');
  await phone.launch();
  await expect.poll(() => [...phone.files.values()]).toEqual(['30']);
  server.clock.set('2026-06-18T09:00:00Z');
  await phone.launch();
  await expect.poll(() => phone.files.size).toBe(0);
});
