import { afterAll, expect, test } from 'vitest';
import { evictStrangers } from '../src/feed/rooms';
import { createGroup, uploadPhoto, watchGroup } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-10T09:00:00Z' });
afterAll(() => server.close());

const ROLES = ['outsider', 'pending', 'removed', 'member', 'admin'] as const;
const [admin, author, member, pending, removed, outsider, applicant] = await Promise.all(
  Array.from({ length: 7 }, () => server.signUp()),
);
const cast = { outsider, pending, removed, member, admin };
// Running a group of his own must give an outsider no rights in this one.
await createGroup(outsider);

async function stage() {
  const group = await createGroup(admin, [author, member, removed]);
  await ok(group.remove(removed));
  await ok(admin.patch(group.path, { policy: 'approval' }));
  await Promise.all([pending, applicant].map((man) => ok(group.join(man))));
  const photoKey = await uploadPhoto(author);
  const post = await ok(group.checkIn(author, { photoKey, askPrayer: true }));
  const { notice } = await ok(admin.put(`${group.path}/notice`, { text: 'Saturday at seven' }));
  const comment = await ok(author.post(`/checkins/${post.id}/comments`, { text: 'Mine' }));
  const suggestion = await ok(author.post(`${group.path}/suggestions`, { name: 'Swim', points: 3 }));
  return { group, photoKey, post, comment, suggestion, notice };
}

const habit = { name: 'Pray', points: 1 };
type Stage = Awaited<ReturnType<typeof stage>>;
type Least = 'member' | 'admin' | 'author';

const DATES = 'from=2026-06-04&to=2026-06-10&startDate=2026-06-05';
const later = () => ({ startDate: '2026-07-01' });
const finish = ({ group }: Stage) => ok(admin.patch(group.path, { endDate: '2026-06-09' }));

/** What must have happened before a call can succeed. */
const PRELUDES = {
  'POST /groups/{id}/rematch': finish,
  async 'POST /groups/{id}/rematch/join'(staged: Stage) {
    await finish(staged);
    await ok(admin.post(`${staged.group.path}/rematch`, later()));
  },
  async 'POST /groups/{id}/members/{userId}/encouragement'({ group }: Stage) {
    await ok(group.editMember(applicant, { state: 'active' }));
    server.clock.advance(4 * 86_400_000);
  },
};

const ROUTES: [string, Least, ((stage: Stage) => object)?][] = [
  ['GET /groups/{id}/snapshot', 'member'],
  [
    'POST /groups/{id}/checkins/withdraw',
    'member',
    () => ({ id: crypto.randomUUID(), date: '2026-06-10', updatedAt: '2026-06-10T09:00:00Z' }),
  ],
  ['GET /groups/{id}/days', 'member'],
  ['GET /groups/{id}/readings', 'member'],
  ['POST /groups/{id}/readings/preview', 'admin', () => ({ reading: 'Mark' })],
  ['GET /groups/{id}/members/{userId}/habits', 'member'],
  ['GET /groups/{id}/recap', 'member'],
  ['GET /groups/{id}/uncounted', 'admin'],
  ['POST /groups/{id}/rematch', 'admin', later],
  ['POST /groups/{id}/rematch/join', 'member'],
  ['POST /groups/{id}/members/{userId}/encouragement', 'member', () => ({})],
  ['GET /groups/{id}', 'member'],
  ['PATCH /groups/{id}', 'admin', () => ({ name: 'Renamed' })],
  ['DELETE /groups/{id}', 'admin'],
  ['POST /groups/{id}/code', 'admin'],
  ['PUT /groups/{id}/notice', 'admin', () => ({ text: 'At the bridge' })],
  ['GET /groups/{id}/prayers', 'member'],
  ['PUT /checkins/{id}/prayer', 'author', () => ({ state: 'closed' })],
  ['GET /groups/{id}/ranking', 'member'],
  ['GET /groups/{id}/members', 'member'],
  ['PATCH /groups/{id}/members/{userId}', 'admin', () => ({ state: 'active', role: 'admin' })],
  ['DELETE /groups/{id}/members/{userId}', 'admin'],
  ['POST /groups/{id}/habits', 'admin', () => habit],
  ['PATCH /groups/{id}/habits/{habitId}', 'admin', () => habit],
  ['GET /groups/{id}/suggestions', 'member'],
  ['POST /groups/{id}/suggestions', 'member', () => habit],
  ['PATCH /groups/{id}/suggestions/{suggestionId}', 'admin', () => ({ state: 'accepted' })],
  ['GET /groups/{id}/checkins', 'member'],
  ['POST /groups/{id}/checkins', 'member', ({ group }) => ({ habitIds: [group.run] })],
  ['GET /checkins/{id}', 'member'],
  ['PATCH /checkins/{id}', 'author', () => ({ photoKey: null })],
  ['DELETE /checkins/{id}', 'admin'],
  ['PUT /checkins/{id}/sharpen', 'member', () => ({ sharpened: true })],
  ['GET /checkins/{id}/comments', 'member'],
  ['POST /checkins/{id}/comments', 'member', () => ({ text: 'Amen' })],
  ['DELETE /comments/{id}', 'admin'],
  ['GET /media/{photoKey}', 'member'],
  ['POST /reports', 'member', ({ post }) => ({ targetType: 'checkin', targetId: post.id })],
  ['POST /reports', 'member', ({ comment }) => ({ targetType: 'comment', targetId: comment.id })],
];

test.each(ROUTES)('%s needs at least: %s', async (route, least, body) => {
  const staged = await stage();
  const { group, post, comment, suggestion, photoKey } = staged;
  const [method, pattern] = route.split(' ');
  const id = { groups: group.id, checkins: post.id, comments: comment.id }[pattern.split('/')[1]];
  const values = { id, userId: applicant.id, habitId: group.run, suggestionId: suggestion.id, photoKey };
  const path = pattern.replace(/{(\w+)}/g, (_, name) => values[name]) + (method === 'GET' ? `?${DATES}` : '');
  await PRELUDES[route]?.(staged);

  const outcomes = [];
  for (const role of ROLES) {
    const { status } = await cast[role].send(method, path, body?.(staged));
    outcomes.push(status < 300 ? 'allowed' : status);
  }
  const inside = { member: ['allowed', 'allowed'], admin: [403, 'allowed'], author: [403, 403] }[least];
  expect(outcomes).toEqual([404, 404, 404, ...inside]);
  expect((await server.stranger.send(method, path, body?.(staged))).status).toBe(401);
});

test('the table covers every route that names a group, check-in, comment or photo', async () => {
  const { paths } = await ok(server.stranger.get('/openapi.json'));
  const routes = Object.entries(paths)
    .filter(([path]) => /^\/(groups|checkins|comments|media)\/{|^\/reports/.test(path))
    .flatMap(([path, methods]) => Object.keys(methods as object).map((method) => `${method.toUpperCase()} ${path}`));
  expect(new Set(routes)).toEqual(new Set(ROUTES.map(([route]) => route)));
});

test('only members can report a notice', async () => {
  const { notice } = await stage();
  const report = (man) => man.post('/reports', { targetType: 'notice', targetId: notice.id });
  const answers = await Promise.all([outsider, pending, removed, member].map(report));
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 200]);
});

test('a man who waits is shown no schedule, reading or ticks', async () => {
  const { group } = await stage();
  await ok(admin.patch(`${group.path}/habits/${group.run}`, { perWeek: 2 }));
  await ok(admin.patch(`${group.path}/habits/${group.read}`, { reading: 'Mark' }));
  const rowOf = async (man) => (await ok(man.get('/groups'))).items.find(({ id }) => id === group.id);
  expect(await rowOf(member)).toMatchObject({ readings: expect.any(Array), recentCheckIns: [] });
  expect(JSON.stringify(await rowOf(pending))).not.toMatch(/Mark|perWeek|recentCheckIns/);
});

test('only a man who is invited can see, accept or end an invitation', async () => {
  const staged = await stage();
  await finish(staged);
  const { id } = await ok(admin.post(`${staged.group.path}/rematch`, later()));
  const isListed = async (man) => (await ok(man.get('/invitations'))).items.some(({ groupId }) => groupId === id);
  for (const man of [outsider, pending, removed]) {
    expect([await isListed(man), (await man.post(`/invitations/${id}/accept`)).status]).toEqual([false, 404]);
    await ok(man.delete(`/invitations/${id}`));
  }
  expect([await isListed(member), (await member.get(`/groups/${id}`)).status]).toEqual([true, 404]);
  for (const route of [
    'GET /invitations',
    `POST /invitations/${id}/accept`,
    `DELETE /invitations/${id}`,
    'POST /readings/preview',
  ])
    expect((await server.stranger.send(...route.split(' '))).status).toBe(401);
});

test('only admins see requests', async () => {
  const { group } = await stage();
  const states = async (man) => (await ok(man.get(`${group.path}/members`))).items.map(({ state }) => state);
  expect(await states(member)).toEqual(['active', 'active', 'active']);
  expect(await states(admin)).toEqual(['active', 'active', 'active', 'pending', 'pending']);
});

test('the room admits active members only, and a removal evicts at once', async () => {
  const { group, photoKey } = await stage();
  const rooms = await Promise.all(ROLES.map((role) => watchGroup(cast[role], group.id)));
  async function expectHeard(expected: string[][]) {
    const heard = [];
    for (let at = rooms.length - 1; at >= 0; at--) heard[at] = await rooms[at].names(expected[at].length);
    expect(heard).toEqual(expected);
  }
  expect(rooms.map(({ admitted }) => admitted)).toEqual([false, false, false, true, true]);
  await ok(group.checkIn(admin));
  await expectHeard([[], [], [], ['checkin:new'], ['checkin:new']]);

  await ok(group.remove(member));
  await ok(group.checkIn(admin, { note: 'After' }));
  await expectHeard([[], [], [], ['group:gone'], ['checkin:updated']]);
  expect((await member.get(`/media/${photoKey}`)).status).toBe(404);

  await ok(admin.delete(group.path));
  await expectHeard([[], ['group:gone'], [], [], ['group:gone']]);
  expect((await author.get(`/media/${photoKey}`)).status).toBe(404);
});

test('a member whose eviction was lost is put out of the room by the recheck', async () => {
  const { group } = await stage();
  const rooms = await Promise.all([member, admin].map((man) => watchGroup(man, group.id)));
  await server.ctx.write((trx) =>
    trx
      .updateTable('memberships')
      .set({ state: 'removed' })
      .where('groupId', '=', group.id)
      .where('userId', '=', member.id)
      .execute(),
  );
  await evictStrangers(server.ctx);
  await ok(group.checkIn(admin));
  expect(await rooms[1].names(1)).toContain('checkin:new');
  expect(await rooms[0].names()).not.toContain('checkin:new');
});
