import { DAY_MS } from '@mens-social/core/days';
import { expect, onTestFinished, test } from 'vitest';
import { createGroup, inboxKinds, watchGroup } from './support/groups';
import { ok, startServer } from './support/server';

const SURGERY = { note: 'Dad has surgery on Tuesday', askPrayer: true };

async function stage() {
  const server = await startServer({ now: '2026-06-10T09:00:00Z' });
  onTestFinished(server.close);
  const [dan, mike, joel, luis] = await Promise.all(
    ['Dan', 'Mike', 'Joel', 'Luis'].map((displayName) => server.signUp({ displayName })),
  );
  const group = await createGroup(dan, [mike, joel, luis]);
  const request = await ok(group.checkIn(mike, SURGERY));
  const set = (body, { id } = request) => mike.put(`/checkins/${id}/prayer`, body);
  /** The call and the group's own answer must agree. */
  async function list(man = joel, { path } = group) {
    const { items } = await ok(man.get(`${path}/prayers`));
    expect((await ok(man.get(path))).prayers).toEqual(items);
    return items.map(({ note, prayer }) => [note, prayer.state, prayer.answer]);
  }
  return { server, dan, mike, joel, luis, group, request, set, list };
}

const answersTold = async (man) => (await inboxKinds(man)).filter((kind) => kind === 'prayer_answered').length;

test('a request is listed for 30 days and its answer for 30 more, with open ones first', async () => {
  const { server, joel, group, set, list } = await stage();
  server.clock.advance(5 * DAY_MS);
  await ok(group.checkIn(joel, { note: 'Patience', askPrayer: true }));
  expect(await list()).toEqual([
    ['Patience', 'open', null],
    [SURGERY.note, 'open', null],
  ]);

  server.clock.advance(24 * DAY_MS);
  const { prayer } = await ok(set({ state: 'answered', answer: 'He is home' }));
  expect(prayer).toEqual({ state: 'answered', answer: 'He is home', date: '2026-07-09' });
  expect(await list()).toEqual([
    ['Patience', 'open', null],
    [SURGERY.note, 'answered', 'He is home'],
  ]);
  server.clock.advance(29 * DAY_MS);
  expect(await list()).toEqual([[SURGERY.note, 'answered', 'He is home']]);
  await ok(set({ state: 'answered' }));
  server.clock.advance(2 * DAY_MS);
  expect(await list()).toEqual([]);
});

test('an answer tells once the men who prayed or commented, and open feeds hear it', async () => {
  const { dan, joel, luis, group, request, set } = await stage();
  await ok(joel.put(`/checkins/${request.id}/sharpen`, { sharpened: true }));
  await ok(luis.post(`/checkins/${request.id}/comments`, { text: 'Praying' }));
  expect((await ok(joel.get(`${group.path}/prayers`))).items).toMatchObject([{ sharpened: true, sharpenCount: 1 }]);
  const room = await watchGroup(dan, group.id);
  await ok(set({ state: 'answered', answer: 'He is home' }));
  expect(await room.heard(1)).toMatchObject([['checkin:updated', { prayer: { answer: 'He is home' } }]]);
  expect(JSON.stringify(await ok(joel.get('/notifications')))).not.toContain('home');

  await ok(set({ state: 'open' }));
  expect(await answersTold(joel)).toBe(0);
  await ok(set({ state: 'answered' }));
  await ok(set({ state: 'answered', answer: 'He is well' }));
  expect(await Promise.all([dan, joel, luis].map(answersTold))).toEqual([0, 1, 1]);
});

test('a request sent to several groups is answered once, in those alone', async () => {
  const { dan, mike, joel, request, set, list } = await stage();
  const [same, other, silent] = [
    await createGroup(dan, [mike, joel]),
    await createGroup(dan, [mike, joel]),
    await createGroup(dan, [mike, joel]),
  ];
  const copy = await ok(same.checkIn(mike, SURGERY));
  await ok(other.checkIn(mike, { note: 'Something else', askPrayer: true }));
  await ok(silent.checkIn(mike, { note: SURGERY.note }));
  for (const { id } of [request, copy]) await ok(joel.put(`/checkins/${id}/sharpen`, { sharpened: true }));

  await ok(set({ state: 'answered', answer: 'He is home' }));
  expect(await list(joel, same)).toEqual([[SURGERY.note, 'answered', 'He is home']]);
  expect(await list(joel, other)).toEqual([['Something else', 'open', null]]);
  expect(await silent.feed(joel)).toMatchObject([{ prayer: null }]);
  expect(await answersTold(joel)).toBe(1);
});

test('an edit keeps the answer, which goes with the note or with the request', async () => {
  const { mike, group, request, set, list } = await stage();
  const answer = () => ok(set({ state: 'answered', answer: 'He is home' }));
  await answer();
  await ok(group.checkIn(mike, { habitIds: [group.run, group.read] }));
  expect(await list()).toEqual([[SURGERY.note, 'answered', 'He is home']]);
  expect((await ok(mike.get('/me/export'))).checkIns).toMatchObject([{ prayer: { answer: 'He is home' } }]);
  await ok(group.checkIn(mike, { note: null }));
  expect(await list()).toEqual([[null, 'answered', null]]);
  await answer();
  await ok(mike.patch(`/checkins/${request.id}`, { note: null }));
  expect(await list()).toEqual([[null, 'answered', null]]);
  await ok(group.checkIn(mike, { askPrayer: false }));
  expect([await list(), (await set({ state: 'open' })).body.code]).toEqual([[], 'not_a_request']);
  await ok(group.checkIn(mike, { askPrayer: true }));
  expect(await list()).toEqual([[null, 'open', null]]);
});

test('an answer is filtered, limited and reported with its check-in', async () => {
  const { server, joel, request, set } = await stage();
  for (const answer of ['You faggot', 'a'.repeat(201)])
    expect((await set({ state: 'answered', answer })).status).toBe(400);
  await ok(set({ state: 'answered', answer: 'Unkind words' }));
  await ok(joel.post('/reports', { targetType: 'checkin', targetId: request.id }));
  const { excerpt } = await server.ctx.db.selectFrom('reports').select('excerpt').executeTakeFirst();
  expect(excerpt).toContain('Unkind words');
});

test('the list follows blocks and deletions as the feed does', async () => {
  const { dan, mike, joel, list } = await stage();
  await Promise.all([joel, dan].map((man) => ok(man.put(`/blocks/${mike.id}`))));
  expect([await list(joel), await list(dan)]).toEqual([[], [[SURGERY.note, 'open', null]]]);
  await ok(mike.delete('/me', { password: mike.password }));
  expect(await list(dan)).toEqual([]);
});

test('in a finished group he can still close his own, and nothing else', async () => {
  const { server, dan, group, set, list } = await stage();
  await ok(dan.patch(group.path, { endDate: '2026-06-10' }));
  server.clock.advance(DAY_MS);
  expect((await set({ state: 'answered', answer: 'Late' })).body.code).toBe('challenge_finished');
  await ok(set({ state: 'closed' }));
  expect(await list()).toEqual([]);
});
