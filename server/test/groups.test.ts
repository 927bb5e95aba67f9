import { randomUUID } from 'node:crypto';
import { LIMITS } from '@mens-social/core/limits';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createGroup, inboxKinds, watchGroup } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set('2026-06-10T09:00:00Z'));
const men = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));

test('an approval group holds a request until an admin approves it', async () => {
  const [admin, friend] = await men(2);
  const group = await createGroup(admin, [], { policy: 'approval' });
  expect(group.inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  expect(group.inviteUrl).toBe(`${server.url}/join/${group.inviteCode}`);

  const code = ` ${group.inviteCode.slice(0, 3)} ${group.inviteCode.slice(3)} `.toLowerCase();
  expect(await ok(friend.post('/groups/join', { code }))).toMatchObject({ groupId: group.id, state: 'pending' });
  await ok(group.join(friend));
  expect(await inboxKinds(admin)).toEqual(['join_request']);
  expect((await ok(friend.get('/groups'))).items).toMatchObject([{ state: 'pending', inviteCode: null, habits: [] }]);
  expect(await ok(admin.get(group.path))).toMatchObject({ requestCount: 1, memberCount: 1 });

  const waiting = await watchGroup(friend, group.id, /^group:/);
  await ok(group.editMember(friend, { state: 'active' }));
  await ok(group.editMember(friend, { state: 'active' }));
  expect(await waiting.names(1)).toEqual(['group:changed']);
  expect(await inboxKinds(friend)).toEqual(['join_approved']);
  expect(await group.feed(friend)).toEqual([]);
  expect((await ok(group.join(friend))).state).toBe('active');
});

test('wrong and renewed codes are not found, and ten wrong ones stop the guessing for an hour', async () => {
  const [admin, guesser] = await men(2);
  const group = await createGroup(admin);
  const { inviteCode: code } = await ok(admin.post(`${group.path}/code`));
  expect((await group.join(guesser)).body.message).toBe('Code not found');
  for (let guess = 0; guess < 9; guess++)
    expect((await guesser.post('/groups/join', { code: 'NO\0PE' })).status).toBe(404);
  expect((await guesser.post('/groups/join', { code })).status).toBe(429);
  server.clock.advance(61 * 60_000);
  expect((await ok(guesser.post('/groups/join', { code }))).state).toBe('active');
});

test('a replayed create makes one group, and its id cannot be taken over', async () => {
  const [admin, other] = await men(2);
  const id = randomUUID();
  const replays = await Promise.all([1, 2, 3].map(() => createGroup(admin, [], { id })));
  expect(new Set(replays.map(({ inviteCode }) => inviteCode)).size).toBe(1);
  expect((await ok(admin.get('/groups'))).items).toHaveLength(1);
  await expect(createGroup(other, [], { id })).rejects.toThrow('id_taken');
});

test('a removed member needs approval to return, even after cancelling, and finds his points again', async () => {
  const [admin, member] = await men(2);
  const group = await createGroup(admin, [member]);
  await ok(group.checkIn(member));
  await ok(group.remove(member));
  expect(await group.scores()).toEqual([[admin.id, 0, 0]]);
  expect(await group.feed(admin)).toHaveLength(1);

  expect((await ok(group.join(member))).state).toBe('pending');
  await ok(group.leave(member));
  expect(await inboxKinds(admin)).toEqual(['member_joined']);
  expect((await ok(group.join(member))).state).toBe('pending');
  await ok(group.editMember(member, { state: 'active' }));
  expect((await group.scores())[0]).toEqual([member.id, 10, 1]);
  await ok(group.leave(member));
  expect((await ok(group.join(member))).state).toBe('active');
});

test('the creator promotes and cannot be removed; once he has gone, any admin promotes', async () => {
  const [creator, second, third] = await men(3);
  const group = await createGroup(creator, [second, third]);
  expect((await group.leave(creator)).body.code).toBe('last_admin');
  await ok(group.editMember(second, { role: 'admin' }));
  expect((await group.editMember(third, { role: 'admin' }, second)).status).toBe(403);
  expect((await group.remove(creator, second)).status).toBe(403);
  expect((await group.editMember(creator, { role: 'member' })).status).toBe(403);

  await ok(group.leave(creator));
  expect((await group.editMember(second, { role: 'member' }, second)).body.code).toBe('last_admin');
  expect((await ok(group.editMember(third, { role: 'admin' }, second))).role).toBe('admin');
});

test('the leaving of the only member deletes the group', async () => {
  const [creator, applicant] = await men(2);
  const group = await createGroup(creator, [applicant], { policy: 'approval' });
  await ok(group.leave(creator));
  expect((await ok(applicant.get('/groups'))).items).toEqual([]);
  expect((await group.join(applicant)).body.message).toBe('Code not found');
});

test('a member suggests a habit, and accepting it twice adds it once', async () => {
  const [admin, member] = await men(2);
  const group = await createGroup(admin, [member]);
  const suggestion = { id: randomUUID(), name: 'Pray', points: 7 };
  for (const attempt of [1, 2])
    expect((await member.post(`${group.path}/suggestions`, suggestion)).status, `${attempt}`).toBe(200);
  expect((await ok(admin.get(group.path))).suggestionCount).toBe(1);

  const answer = (state: string) => admin.patch(`${group.path}/suggestions/${suggestion.id}`, { state });
  await Promise.all([ok(answer('accepted')), ok(answer('accepted'))]);
  expect((await answer('declined')).status).toBe(409);
  expect((await ok(member.get(group.path))).habits.map(({ name }) => name)).toEqual(['Run', 'Read', 'Pray']);
  expect((await ok(member.get(`${group.path}/suggestions`))).items).toMatchObject([{ state: 'accepted' }]);
});

test('an edit keeps omitted fields, and refuses dates out of order and a group with no habit', async () => {
  const [admin] = await men(1);
  const group = await createGroup(admin, [], { endDate: '2026-06-30' });
  expect((await admin.patch(group.path, { startDate: '2026-07-01' })).body.message).toMatch(/end date/);
  expect(await ok(admin.patch(group.path, { endDate: null, description: null }))).toMatchObject({
    name: group.name,
    endDate: null,
    description: '',
  });
  await ok(admin.patch(`${group.path}/habits/${group.run}`, { active: false }));
  expect((await admin.patch(`${group.path}/habits/${group.read}`, { active: false })).status).toBe(400);
});

test('the limits on habits and on groups hold when requests race', async () => {
  const [admin] = await men(1);
  const group = await createGroup(admin);
  const add = (_, at) => admin.post(`${group.path}/habits`, { name: `More ${at}`, points: 1 });
  await Promise.all(Array.from({ length: LIMITS.habitsPerGroup }, add));
  expect((await ok(admin.get(group.path))).habits).toHaveLength(LIMITS.habitsPerGroup);
  await Promise.allSettled(Array.from({ length: LIMITS.groupsPerUser + 3 }, () => createGroup(admin)));
  expect((await ok(admin.get('/groups'))).items).toHaveLength(LIMITS.groupsPerUser);
});
