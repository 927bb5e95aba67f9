import { expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../support/command';
import { useEveryFeature } from '../support/full-account';
import { ok, startServer } from '../support/server';
import { freshStorage } from '../support/storage';

test('an installation moves from SQLite to PostgreSQL whole, only when stopped, and only once', async () => {
  const now = '2026-06-10T08:00:00Z';
  const before = await startServer({ now, env: { DATABASE_URL: '' } });
  const target = await freshStorage();
  onTestFinished(() => before.close().then(target.remove));
  const [man, friend] = [await before.signUp(), await before.signUp()];
  const { group, checkIn } = await useEveryFeature(man, friend, 'Oração 🙏');
  for (let batch = 0; batch < 26; batch += 1)
    await Promise.all(Array.from({ length: 20 }, () => ok(friend.post('/notes', { text: 'One of many' }))));
  const view = async (client) => [
    { ...(await ok(client.get('/me/export'))), exportedAt: null },
    await group.feed(client),
    await group.scores(client),
  ];
  const expected = await view(man);

  const copy = () => runCommand(before.env, 'db', 'copy', target.env.DATABASE_URL, '--json');
  expect(await copy()).toMatchObject({ code: 1, stderr: expect.stringContaining('Stop the server first') });
  await before.stop();
  expect(JSON.parse((await copy()).stdout)).toEqual(
    expect.arrayContaining([
      { table: 'users', rows: 2 },
      { table: 'records', rows: 525 },
    ]),
  );
  expect(await copy()).toMatchObject({ code: 1, stderr: expect.stringContaining('already holds users') });

  const after = await startServer({ now, env: { ...target.env, DATA_DIR: before.dataDir } });
  onTestFinished(after.close);
  expect(await view(after.as(man.token))).toEqual(expected);
  await ok(after.as(man.token).get(`/media/${checkIn.photoKey}`));
  await ok(after.as(man.token).post('/notes', { text: 'Written after the move' }));
});
