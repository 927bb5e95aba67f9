import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { runCommand } from './support/command';
import { createGroup, inboxKinds, keysOnDisk, uploadPhoto, watchGroup } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set('2026-06-10T09:00:00Z'));
const men = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const authors = (items: { userId: string }[]) => items.map(({ userId }) => userId).sort();

test('a block hides posts, photos, comments and live events both ways, but not from the admin', async () => {
  const [admin, blocker, blocked] = await men(3);
  const group = await createGroup(admin, [blocker, blocked]);
  const neutral = `/checkins/${(await ok(group.checkIn(admin))).id}`;
  await ok(blocker.put(`/blocks/${blocked.id}`));
  await ok(blocker.put(`/blocks/${blocked.id}`));
  expect((await ok(blocker.get('/blocks'))).items).toMatchObject([{ id: blocked.id }]);
  expect((await ok(blocked.get('/blocks'))).items).toEqual([]);

  for (const [writer, reader] of [
    [blocker, blocked],
    [blocked, blocker],
  ]) {
    const [room, adminRoom] = await Promise.all([reader, admin].map((man) => watchGroup(man, group.id)));
    const post = await ok(group.checkIn(writer, { photoKey: await uploadPhoto(writer) }));
    await ok(writer.post(`${neutral}/comments`, { text: 'Hello' }));
    await ok(writer.put(`${neutral}/sharpen`, { sharpened: true }));
    await ok(admin.post(`/checkins/${post.id}/comments`, { text: 'About his post' }));
    expect(await adminRoom.names(4)).toHaveLength(4);
    expect(await room.names()).toEqual([]);

    expect(authors(await group.feed(reader))).not.toContain(writer.id);
    expect(authors((await ok(reader.get(`${neutral}/comments`))).items)).not.toContain(writer.id);
    expect((await ok(reader.get(neutral))).sharpeners.map(({ id }) => id)).not.toContain(writer.id);
    const attempts = await Promise.all([
      reader.get(`/checkins/${post.id}`),
      reader.get(`/media/${post.photoKey}`),
      reader.put(`/checkins/${post.id}/sharpen`, { sharpened: true }),
      reader.post(`/checkins/${post.id}/comments`, { text: 'Hey' }),
    ]);
    expect(attempts.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  }
  expect(await group.scores(blocker)).toHaveLength(3);
  await ok(blocker.delete(`/blocks/${blocked.id}`));
  expect(await group.feed(blocked)).toHaveLength(3);
});

test('a blocked admin still sees and can delete a post, but cannot respond to it', async () => {
  const [admin, member, stranger] = await men(3);
  const group = await createGroup(admin, [member]);
  const path = `/checkins/${(await ok(group.checkIn(member))).id}`;
  await ok(admin.post(`${path}/comments`, { text: 'Before' }));
  await ok(member.put(`/blocks/${admin.id}`));
  expect((await admin.post(`${path}/comments`, { text: 'After' })).status).toBe(403);
  expect((await admin.put(`${path}/sharpen`, { sharpened: true })).status).toBe(403);
  expect(await inboxKinds(member)).toEqual([]);
  expect(await group.feed(admin)).toHaveLength(1);
  await ok(admin.delete(path));
  expect((await stranger.put(`/blocks/${admin.id}`)).status).toBe(404);
  expect((await admin.put(`/blocks/${admin.id}`)).status).toBe(400);
});

test('the editor lists reports, dismisses one and removes what others name', async () => {
  const [admin, offender] = await men(2);
  const group = await createGroup(admin, [offender]);
  const own = await ok(group.checkIn(admin));
  const post = await ok(group.checkIn(offender, { note: 'Rude \u001b[2J', photoKey: await uploadPhoto(offender) }));
  const comment = await ok(offender.post(`/checkins/${own.id}/comments`, { text: 'Ruder' }));
  const report = async (targetType: string, targetId: string) =>
    (await ok(admin.post('/reports', { targetType, targetId, reason: 'Unkind' }))).id;
  const ids = [
    await report('checkin', post.id),
    await report('comment', comment.id),
    await report('member', offender.id),
  ];
  expect(await report('checkin', post.id)).toBe(ids[0]);

  const reports = (...args: string[]) => runCommand(server.env, 'reports', ...args);
  const file = join(server.dataDir, 'reported.jpg');
  const [list, unknown] = await Promise.all([
    reports('list'),
    reports('remove', '%%%%%%%%'),
    reports('photo', ids[0], file),
  ]);
  expect(list.stdout).toContain('Rude \\u001b[2J');
  expect(list.stdout).toContain(offender.email);
  expect(unknown).toMatchObject({ code: 1, stderr: expect.stringContaining('No report has the id') });
  expect((await sharp(file).metadata()).width).toBe(64);

  await Promise.all([reports('remove', ids[0].slice(0, 8)), reports('remove', ids[1]), reports('dismiss', ids[2])]);
  expect(await group.feed(admin)).toMatchObject([{ id: own.id, commentCount: 0 }]);
  expect((await group.scores())[1]).toEqual([offender.id, 0, 0]);
  expect(await keysOnDisk(server.dataDir)).not.toContain(post.photoKey);
  expect(JSON.parse((await reports('list', '--all', '--json')).stdout).map(({ state }) => state)).toEqual([
    'removed',
    'removed',
    'dismissed',
  ]);
}, 180_000);

test('a suspended account is signed out until the editor lifts the suspension', async () => {
  const [man] = await men(1);
  const login = () => server.stranger.post('/auth/login', { email: man.email, password: man.password });
  await runCommand(server.env, 'suspend', man.email.toUpperCase());
  expect((await man.get('/groups')).status).toBe(401);
  expect((await login()).body.code).toBe('suspended');
  await runCommand(server.env, 'unsuspend', man.email);
  expect((await login()).status).toBe(200);
});

test.each([false, true])(
  'a deleted account hands on its groups and corrects the counts (comments erased: %s)',
  async (eraseComments) => {
    const [man, eldest, younger] = await men(3);
    const [toMember, toAdmin] = [await createGroup(man, [eldest, younger]), await createGroup(man, [eldest, younger])];
    const alone = await createGroup(man);
    await ok(toAdmin.editMember(younger, { role: 'admin' }));
    const path = `/checkins/${(await ok(toMember.checkIn(eldest))).id}`;
    const { photoKey } = await ok(toMember.checkIn(man, { note: 'My run', photoKey: await uploadPhoto(man) }));
    await ok(man.put(`${path}/sharpen`, { sharpened: true }));
    await ok(man.post(`${path}/comments`, { text: 'Keep going' }));
    await ok(man.put(`/blocks/${younger.id}`));

    expect(await ok(man.get('/me/export'))).toMatchObject({
      groups: [{ points: 10 }, {}, {}],
      checkIns: [{ note: 'My run', habits: [{ name: 'Run' }] }],
      comments: [{ text: 'Keep going' }],
      sharpens: [{}],
      photos: [{ photoKey }],
      blocked: [{ id: younger.id }],
    });
    await ok(man.delete('/me', { password: man.password, eraseComments }));

    const roles = async (group) => (await ok(eldest.get(`${group.path}/members`))).items.map(({ role }) => role);
    expect([await roles(toMember), await roles(toAdmin)]).toEqual([
      ['admin', 'member'],
      ['member', 'admin'],
    ]);
    expect((await alone.join(eldest)).status).toBe(404);
    expect(await toMember.feed(eldest)).toMatchObject([
      { userId: eldest.id, sharpenCount: 0, commentCount: eraseComments ? 0 : 1 },
    ]);
    expect((await ok(younger.get(`${path}/comments`))).items).toMatchObject(
      eraseComments ? [] : [{ text: 'Keep going', userId: null, author: { displayName: 'Deleted user' } }],
    );
    expect(await keysOnDisk(server.dataDir)).not.toContain(photoKey);
  },
);
