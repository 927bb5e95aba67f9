import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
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
  const { items } = await ok(friend.get(`/checkins/${used.friends.id}/comments`));
  expect(items).toMatchObject([{ text: 'Quixote comment', author: { displayName: 'Deleted user' } }]);
  expect(await placesWith(new RegExp(`quixote(?! comment)|${man.id}`, 'i'))).toEqual([]);
});
