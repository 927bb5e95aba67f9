import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { activityData } from '../src/activity/personal-data';
import { setSuspended } from '../src/users/sessions';
import { runCommand } from './support/command';
import { useEveryFeature } from './support/full-account';
import { createGroup, keysOnDisk, uploadPhoto } from './support/groups';
import { nextEvent, ok, startServer } from './support/server';

let server, man, friend, used;

beforeEach(async () => {
  server = await startServer({ now: '2026-06-10T08:00:00Z' });
  man = await server.signUp({ displayName: 'Quixote Name', email: 'quixote@example.com' });
  friend = await server.signUp({ displayName: 'Sancho' });
  used = await useEveryFeature(man, friend, 'Quixote');
});
afterEach(() => server.close());

/** Every row of every table, every file of the data folder, and the log. */
async function everythingStored() {
  const { db } = server.ctx;
  const places = { log: server.logs.join() };
  for (const { name } of await db.introspection.getTables())
    places[name] = JSON.stringify(await db.selectFrom(name).selectAll().execute());
  for (const file of await readdir(server.dataDir, { recursive: true, withFileTypes: true }))
    if (file.isFile()) places[file.name] = await readFile(join(file.parentPath, file.name), 'latin1');
  return places;
}

const placesWith = async (pattern: RegExp) =>
  Object.entries(await everythingStored()).flatMap(([place, content]) =>
    pattern.test(place + content) ? [place] : [],
  );

test("his download holds all that he wrote, and no secret or other man's address", async () => {
  const download = await ok(man.get('/me/export'));
  const text = JSON.stringify(download);
  for (const kind of ['Name', 'note', 'tag', 'habit', 'ticket', 'alone', 'check-in', 'suggestion', 'comment', 'reason'])
    expect(text).toContain(`Quixote ${kind}`);
  expect(download).toMatchObject({ settings: { verseReminderTime: '06:45' }, devices: [{}], photos: [{}, {}] });
  for (const secret of ['argon2', man.token, friend.email]) expect(text).not.toContain(secret);
});

test('deleting an account that has used every feature leaves nothing of his in any table or file', async () => {
  const other = await server.signUp();
  await createGroup(man, [friend, other], { name: 'Handed on' });
  await createGroup(friend, [man], { policy: 'approval' });
  await uploadPhoto(man);
  await ok(man.put(`/blocks/${other.id}`));
  await ok(server.stranger.post('/auth/forgot', { email: man.email }));
  await server.ctx.jobs.settled();
  const his = new RegExp(['quixote', man.id, ...(await keysOnDisk(server.dataDir))].join('|'), 'i');
  expect(await placesWith(his)).toEqual(
    expect.arrayContaining([
      'users',
      'records',
      'checkIns',
      'activity',
      expect.stringMatching(/eml$/),
      expect.stringMatching(/jpg$/),
    ]),
  );

  const ended = nextEvent(await man.connect(), 'disconnect');
  await ok(man.delete('/me', { password: man.password, eraseComments: true }));
  await ended;
  await server.ctx.jobs.settled();
  expect(await placesWith(his)).toEqual([]);
  expect(await used.group.feed(friend)).toMatchObject([{ userId: friend.id, sharpenCount: 0, commentCount: 0 }]);
  expect((await ok(friend.get('/groups'))).items).toContainEqual(
    expect.objectContaining({ name: 'Handed on', role: 'admin' }),
  );
  await server.signUp({ email: man.email });
});

test('unless he asks otherwise his comments stay, and only they, under "Deleted user"', async () => {
  expect((await man.delete('/me', { password: 'a wrong guess' })).status).toBe(403);
  await ok(man.delete('/me', { password: man.password }));
  await server.ctx.jobs.settled();
  const { items } = await ok(friend.get(`/checkins/${used.friends.id}/comments`));
  expect(items).toMatchObject([{ text: 'Quixote comment', author: { displayName: 'Deleted user' } }]);
  expect(await placesWith(new RegExp(`quixote(?! comment)|${man.id}`, 'i'))).toEqual([]);
});

test('lists longer than a slice are exported whole and erased whole', async () => {
  const texts = Array.from({ length: 130 }, (_, nth) => `Quixote ${nth}`);
  const createdAt = '2026-06-10T08:00:00Z';
  for (const text of texts)
    await Promise.all([
      ok(man.post('/notes', { text, createdAt })),
      ok(man.post(`/checkins/${used.friends.id}/comments`, { text })),
      ok(friend.post(`/checkins/${used.checkIn.id}/comments`, { text })),
    ]);
  const { notes, comments } = await ok(man.get('/me/export'));
  for (const list of [notes, comments])
    expect(
      list
        .map(({ text }) => text)
        .filter((text) => /\d/.test(text))
        .sort(),
    ).toEqual(texts.toSorted());

  await ok(man.delete('/me', { password: man.password, eraseComments: true }));
  await server.ctx.jobs.settled();
  // SQLite can leave scraps in the unused part of a page whose rows it has moved, until the file is rewritten.
  expect((await placesWith(/quixote/i)).filter((place) => place !== 'social.db')).toEqual([]);
  expect(await used.group.feed(friend)).toMatchObject([{ commentCount: 0 }]);
});

test('he is gone from view before a row is erased, and the next start finishes what was cut short', async () => {
  const { photoKey } = used.checkIn;
  const paths = [
    ...['/groups', '/activity', '/notifications'],
    ...['checkins', 'ranking', 'members', 'suggestions', 'days?from=2026-06-04&to=2026-06-10'].map(
      (path) => `${used.group.path}/${path}`,
    ),
    ...['', '/comments'].map((path) => `/checkins/${used.friends.id}${path}`),
  ];
  const his = new RegExp(`quixote|${man.id}`, 'i');
  const showingHim = async () =>
    (
      await Promise.all(paths.map(async (path) => (his.test(JSON.stringify(await ok(friend.get(path)))) ? path : [])))
    ).flat();
  expect((await showingHim()).length).toBeGreaterThan(8);
  const blocker = await server.signUp();
  await ok(used.group.join(blocker));
  await ok(blocker.put(`/blocks/${man.id}`));

  vi.spyOn(activityData.erase, 0).mockRejectedValueOnce(new Error('The power failed.'));
  await ok(man.delete('/me', { password: man.password, eraseComments: true }));
  expect(await placesWith(his)).toEqual(expect.arrayContaining(['checkIns', 'comments', 'activity', 'records']));
  expect([await showingHim(), (await ok(blocker.get('/blocks'))).items]).toEqual([[], []]);
  expect(await used.group.feed(friend)).toMatchObject([{ sharpenCount: 0, commentCount: 0 }]);
  for (const path of [`/checkins/${used.checkIn.id}`, `/media/${photoKey}`])
    expect((await friend.get(path)).status).toBe(404);
  expect((await server.stranger.post('/auth/login', man)).status).toBe(401);

  await server.restart();
  expect(await placesWith(his)).toEqual([]);
});

test('a page deletes the account without the app, also while he is suspended', async () => {
  const send = (form) => fetch(`${server.url}/delete-account`, { method: 'POST', body: new URLSearchParams(form) });
  await server.ctx.write((trx) => setSuspended(server.ctx, trx, man.id, true));
  expect(await ok(server.stranger.get('/delete-account'))).toContain('<form');
  expect(await (await send({ email: '"><b>', password: 'x' })).text()).toMatch(
    /value="&#34;&#62;&#60;b&#62;".*Enter your email/s,
  );
  expect(await (await send({ email: man.email, password: 'a wrong guess' })).text()).toContain('do not match');

  expect((await send({ email: man.email, password: man.password, eraseComments: 'on' })).status).toBe(200);
  await server.ctx.jobs.settled();
  expect([(await man.get('/me')).body.reason, await placesWith(/quixote/i)]).toEqual(['deleted', []]);
});

test('the operator deletes an account on request, once he has seen whose it is', async () => {
  const remove = (...args: string[]) => runCommand(server.env, 'accounts', 'delete', ...args);
  expect(await remove('nobody@example.com', '--yes')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account'),
  });
  expect(await remove(man.email)).toMatchObject({ code: 1, stderr: expect.stringContaining('Quixote Name') });
  await ok(man.get('/me'));
  expect(await remove(man.email.toUpperCase(), '--yes')).toMatchObject({ code: 0, stderr: '' });
  expect((await man.get('/me')).body.reason).toBe('deleted');
  expect(await used.group.feed(friend)).toMatchObject([{ userId: friend.id }]);
  expect(await keysOnDisk(server.dataDir)).toEqual([]);
});
