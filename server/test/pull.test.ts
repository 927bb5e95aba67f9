import { DAY_MS } from '@mens-social/core/days';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { setDefaultBible } from '../src/bibles/store';
import { publishVerses, removeVerses } from '../src/reading/publish';
import { createGroup, uploadPhoto } from './support/groups';
import { queryCounter } from './support/queries';
import { readDays } from './support/reads';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-01T09:00:00Z' });
const queriesOf = queryCounter(server.ctx);
afterAll(() => server.close());
beforeEach(() => server.clock.set('2026-06-01T09:00:00Z'));

/** Returns a function that pulls from the cursors of its last call. */
function puller(man) {
  let cursors = {};
  return async () => {
    const pulled = await ok(man.get(`/sync/changes?${new URLSearchParams(cursors)}`));
    cursors = Object.fromEntries(Object.keys(pulled).map((name) => [name, pulled[name].cursor]));
    return pulled;
  };
}

/** Returns a function that gives the sections of each hint that this phone has heard since its last call. */
async function listener(phone) {
  const socket = await phone.connect();
  const hints = [];
  socket.on('sync', ({ sections }) => hints.push(sections.sort()));
  // The acknowledgement travels behind any hint that was sent before it.
  return () => socket.emitWithAck('group:join', null).then(() => hints.splice(0));
}

/** Sam's check-in is sharpened by Ed, Joel and Dan, in that order. Mike's has a comment by Sam and a reply by Dan. */
async function stage() {
  const [ed, sam, joel, dan, mike] = await Promise.all(
    ['Ed', 'Sam', 'Joel', 'Dan', 'Mike'].map((displayName) => server.signUp({ displayName })),
  );
  const group = await createGroup(mike, [ed, sam, joel, dan]);
  const [own, mikes] = [await ok(group.checkIn(sam)), await ok(group.checkIn(mike))];
  for (const man of [ed, joel, dan]) {
    server.clock.advance(1000);
    await ok(man.put(`/checkins/${own.id}/sharpen`, { sharpened: true }));
  }
  await ok(sam.post(`/checkins/${mikes.id}/comments`, { text: 'Well run' }));
  await ok(dan.post(`/checkins/${mikes.id}/comments`, { text: 'Amen' }));
  return { ed, sam, joel, dan, mike, group, own };
}

test('an idle pull makes two queries, and one more for a man who has blocked someone', async () => {
  const { sam, ed, joel, group } = await stage();
  await ok(sam.patch('/me/settings', { translation: 'KJV' }));
  const pull = puller(sam);
  await ok(sam.post('/notifications/ack', { ids: (await pull()).account.notifications.map(({ id }) => id) }));
  await ok(group.checkIn(joel));
  expect(await queriesOf(pull)).toBe(2);
  expect(await pull()).toMatchObject({
    account: { user: sam.user, notifications: [] },
    plan: { plan: null },
    scripture: { catalogue: null, translation: 'KJV' },
    activity: { page: null },
  });
  await ok(sam.put(`/blocks/${ed.id}`));
  expect((await pull()).blocked.people).toMatchObject([{ id: ed.id }]);
  expect(await queriesOf(pull)).toBe(3);
});

const erase = (man) => man.delete('/me', { password: man.password });
/** He opens the app afterwards, so that his token does not expire. */
const pass46Days = (man) => (server.clock.advance(46 * DAY_MS), man.get('/me'));

test.each([
  ['a man whom it names is renamed', ({ joel }) => joel.patch('/me', { displayName: 'Joe' })],
  ['the actor has a new photo', async ({ dan }) => dan.patch('/me', { photoKey: await uploadPhoto(dan) })],
  ['the group is renamed', ({ mike, group }) => mike.patch(group.path, { name: 'Dusk Walkers' })],
  ['the group is deleted', ({ mike, group }) => mike.delete(group.path)],
  ['the check-in asks for prayer', ({ sam, group }) => group.checkIn(sam, { askPrayer: true })],
  ['the check-in is deleted', ({ sam, own }) => sam.delete(`/checkins/${own.id}`)],
  ['a man whom it only counts blocks him', ({ ed, sam }) => ed.put(`/blocks/${sam.id}`)],
  ['a man whom it only counts deletes his account', ({ ed }) => erase(ed)],
  ['the actor deletes his account', ({ dan }) => erase(dan)],
  [
    'a block on him is lifted',
    ({ mike, sam }) => mike.delete(`/blocks/${sam.id}`),
    ({ mike, sam }) => mike.put(`/blocks/${sam.id}`),
  ],
  ['its items grow too old', ({ sam }) => pass46Days(sam), ({ sam }) => pass46Days(sam)],
])('the pull brings Activity again when %s', async (_, change, prepare?) => {
  const men = await stage();
  if (prepare) await ok(prepare(men));
  await server.ctx.jobs.settled();
  const pull = puller(men.sam);
  const before = (await pull()).activity.page;
  await ok(change(men));
  const after = (await pull()).activity.page;
  expect(after).toEqual(await ok(men.sam.get('/activity')));
  expect(after).not.toEqual(before);
});

test('the plan and Scripture follow the day, his translation and the editor', async () => {
  const sam = await server.signUp();
  const pull = puller(sam);
  const pulledVerse = async () => (await pull()).plan.plan?.verses[1];
  await pull();
  server.clock.advance(DAY_MS);
  const starter = await pulledVerse();
  expect(starter).toMatchObject({ date: '2026-06-02', translation: 'WEB' });

  const written = { ...starter, reference: 'John 11:35', text: 'Jesus wept.' };
  await publishVerses(server.ctx, [written]);
  expect(await pull()).toMatchObject({
    plan: { plan: { verses: expect.arrayContaining([written]) } },
    scripture: { months: { '2026-06': {} }, chapters: { 'John 11:35': {} } },
  });
  await removeVerses(server.ctx, starter.date, starter.date);
  expect(await pulledVerse()).toEqual(starter);

  await setDefaultBible(server.ctx, 'KJV');
  expect(await pulledVerse()).toMatchObject({ translation: 'KJV' });
  await ok(sam.patch('/me/settings', { translation: 'WEB' }));
  expect(await pulledVerse()).toEqual(starter);
  await setDefaultBible(server.ctx, 'WEB');
});

test('a hint names the changed sections, and goes to the writer only if there is news for him', async () => {
  const sam = await server.signUp();
  const otherPhone = server.as((await ok(server.stranger.post('/auth/login', sam))).token);
  const listeners = [await listener(sam), await listener(otherPhone)];
  const heard = () => Promise.all(listeners.map((take) => take()));

  await ok(sam.patch('/me/settings', { groupReminderOn: false }));
  expect(await heard()).toEqual([[], [['records']]]);
  await ok(sam.patch('/me', { displayName: 'Samuel' }));
  expect(await heard()).toEqual([[], [['account']]]);
  await ok(sam.patch('/me/settings', { translation: 'KJV' }));
  expect(await heard()).toEqual(Array(2).fill([['plan', 'records', 'scripture']]));
  server.clock.set('2026-06-03T09:00:00Z');
  await readDays(sam, ['2026-06-01', '2026-06-02', '2026-06-03']);
  expect(await heard()).toEqual(Array(2).fill([['account', 'activity', 'records']]));
});
