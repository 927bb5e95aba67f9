import { cp, readdir, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../src/backup/restore';
import { commandLog } from '../src/log';
import { readSettings } from '../src/settings';
import { runCommand } from './support/command';
import { useEveryFeature } from './support/full-account';
import { uploadPhoto } from './support/groups';
import { ok, startServer } from './support/server';
import { freshStorage } from './support/storage';

/** Each was made by the release of its format, and is never remade: every later release must open it as it is. */
const fixture = (name: string) => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
const formatOne = fixture('backup-format-1');
const now = '2026-06-10T08:00:00Z';

async function emptyFolder() {
  const storage = await freshStorage(null);
  onTestFinished(storage.remove);
  return storage;
}

async function serverOn(env) {
  const server = await startServer({ env, now });
  onTestFinished(server.close);
  return server;
}

test('a backup taken while photos come and go restores whole, and phones that were ahead of it still sync', async () => {
  const [live, backup, restored] = [await emptyFolder(), await emptyFolder(), await emptyFolder()];
  const before = await serverOn(live.env);
  const [man, friend] = [await before.signUp(), await before.signUp()];
  const { group, checkIn } = await useEveryFeature(man, friend, 'Kept');

  let result;
  void runCommand(live.env, 'backup', backup.dataDir).then((finished) => (result = finished));
  while (!result) {
    await ok(group.checkIn(friend, { photoKey: await uploadPhoto(friend) }));
    before.clock.advance(3_600_000);
    await before.runJobs();
    before.clock.advance(-3_600_000);
  }
  expect(result).toMatchObject({ code: 0, stdout: expect.stringContaining('Backed up 2 accounts') });
  await ok(man.post('/notes', { text: 'Written after the backup' }));
  const { cursor } = (await ok(man.get('/sync/changes'))).records;

  expect(await runCommand(restored.env, 'restore', backup.dataDir)).toMatchObject({ code: 0 });
  const after = await serverOn(restored.env);
  const again = after.as(man.token);
  expect((await ok(again.get('/notes'))).items).toMatchObject([{ text: 'Kept note' }]);
  expect(await ok(again.get(`/media/${checkIn.photoKey}`))).toEqual(await ok(man.get(`/media/${checkIn.photoKey}`)));
  for (const { photoKey } of await group.feed(again)) await ok(again.get(`/media/${photoKey}?size=feed`));
  await ok(again.post('/notes', { text: 'Written after the restore' }));
  expect((await ok(again.get(`/sync/changes?records=${cursor}`))).records).toMatchObject({
    startedOver: true,
    changed: { notes: [{ text: { value: 'Kept note' } }, { text: { value: 'Written after the restore' } }] },
  });

  const refusals = await Promise.all([
    runCommand(live.env, 'restore', backup.dataDir),
    runCommand(live.env, 'backup', backup.dataDir),
  ]);
  expect(refusals).toMatchObject([
    { code: 1, stderr: expect.stringContaining('already exists') },
    { code: 1, stderr: expect.stringContaining('is not empty') },
  ]);
});

test.each(['backup-format-1', 'backup-migration-010', 'backup-migration-011'])(
  'the stored %s opens whole',
  async (name) => {
    const { env } = await emptyFolder();
    expect(await restore(readSettings(env), fixture(name), commandLog)).toEqual({
      accounts: 2,
      photos: 2,
      missingPhotos: [],
    });
    const server = await serverOn(env);
    const { token, user } = await ok(
      server.stranger.post('/auth/login', { email: 'first@example.com', password: 'iron sharpens iron' }),
    );
    const man = server.as(token);
    const list = async (path: string) => (await ok(man.get(path))).items;

    expect((await ok(man.get('/verse/today'))).streak).toEqual({ current: 1, best: 1, lastReadDate: '2026-06-10' });
    expect((await ok(man.get('/me/settings'))).verseReminderTime).toBe('06:45');
    expect(await list('/notes')).toMatchObject([{ text: 'Oração note', tag: 'Oração tag' }]);
    expect(await list('/habits')).toMatchObject([{ name: 'Oração habit', streak: { current: 1 } }]);
    expect(await list('/support')).toMatchObject([{ text: 'Oração ticket text' }]);
    const { todayCheckIn } = (await list('/groups')).find(({ name }) => name === 'Dawn Runners');
    expect(todayCheckIn).toMatchObject({ note: 'Oração check-in', points: 10, sharpenCount: 1 });
    expect(await list(`/checkins/${todayCheckIn.id}/comments`)).toMatchObject([{ text: 'Well done' }]);
    for (const key of [user.photoKey, todayCheckIn.photoKey]) await ok(man.get(`/media/${key}`));
  },
);

test('the stored backup of migration 018 opens with its answers, kept verses and texts set aside', async () => {
  const { env } = await emptyFolder();
  await restore(readSettings(env), fixture('backup-migration-018'), commandLog);
  const server = await serverOn(env);
  const { token } = await ok(
    server.stranger.post('/auth/login', { email: 'first@example.com', password: 'iron sharpens iron' }),
  );
  expect(await ok(server.as(token).get('/me/export'))).toMatchObject({
    notes: { length: 5, 3: { text: 'Visit Dad', answer: { text: 'He rang first' } } },
    setAside: [{ text: 'Write to Dad' }],
    keptVerses: [{ reference: '1 Timothy 1:15' }],
    habits: { length: 3 },
  });
});

test('notes that the first release deleted are counted when its database is opened', async () => {
  const { env, dataDir } = await emptyFolder();
  await cp(join(formatOne, 'social.db'), join(dataDir, 'social.db'));
  new Sqlite(join(dataDir, 'social.db'))
    .exec(
      `insert into notes (userId, id, textAt, tagAt, pinned, pinnedAt, verseAt, cappedEdits, createdAt, revision)
      select id, 'deleted', 1, 0, 0, 0, 0, '[]', 1, revision from users`,
    )
    .close();
  const { db } = (await serverOn(env)).ctx;
  expect(
    await db
      .selectFrom('recordCounts')
      .select(['live as noteCount', 'deleted as deletedCount'])
      .where('kind', '=', 'notes')
      .orderBy('noteCount')
      .execute(),
  ).toEqual([
    { noteCount: 0, deletedCount: 1 },
    { noteCount: 1, deletedCount: 1 },
  ]);
});

test.each([
  ['unfinished', (folder) => truncate(join(folder, 'backup.json')), 'not a finished backup'],
  ['from a newer release', (folder) => writeFile(join(folder, 'backup.json'), '{"format":2}'), 'newer release'],
  ['cut short', (folder) => truncate(join(folder, 'social.db'), 50_000), 'malformed'],
  ['emptied', (folder) => truncate(join(folder, 'social.db')), 'damaged'],
])('a backup that is %s is refused, and leaves nothing in the way', async (_, spoil, message) => {
  const [backup, target] = [await emptyFolder(), await emptyFolder()];
  await cp(formatOne, backup.dataDir, { recursive: true });
  await spoil(backup.dataDir);
  await expect(restore(readSettings(target.env), backup.dataDir, commandLog)).rejects.toThrow(message);
  expect(await readdir(target.dataDir)).toEqual([]);
});
