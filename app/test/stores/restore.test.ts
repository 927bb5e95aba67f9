import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { listTicked } from '@mens-social/core/habits/ticked-days';
import { DAY_MS } from '@mens-social/core/days';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildServer } from '../../../scripts/builds';
import { programFolder } from '../../../scripts/postgres';
import { runCommand } from '../../../server/test/support/command';
import { createGroup } from '../../../server/test/support/groups';
import { ok, startServer } from '../../../server/test/support/server';
import { freshStorage } from '../../../server/test/support/storage';
import released from '../fixtures/phone-release-1.0.json';
import { NotebookPhone } from '../support/notebook';

await buildServer();

const loadStores = async () => ({
  ...(await import('@/store/habits')),
  ...(await import('@/store/notes/drafts')),
  ...(await import('@/store/notes/notebook')),
  ...(await import('@/store/notes/edits')),
  ...(await import('@/store/reading/plan')),
  ...(await import('@/store/reading/reads')),
  ...(await import('@/store/settings')),
  isNewEpoch: (await import('@/sync/records-pull')).isNewEpoch,
});

async function serverAndPhone(options = {}) {
  const server = await startServer(options);
  onTestFinished(server.close);
  return { server, phone: new NotebookPhone({ url: server.url, now: server.clock.now }, loadStores) };
}

const command = async (env, ...args) => expect(await runCommand(env, ...args)).toMatchObject({ code: 0, stderr: '' });
const postgres = (program, ...args) => promisify(execFile)(join(programFolder(), program), args);

/** Backs up by the operator's documented steps, and answers with the function that restores by them. */
async function backUp({ env, stop, start }) {
  const { dataDir: folder, remove } = await freshStorage(null);
  onTestFinished(remove);
  const dump = join(folder, 'social.dump');
  if (env.DATABASE_URL) await postgres('pg_dump', '--format=custom', `--file=${dump}`, env.DATABASE_URL);
  else await command(env, 'backup', folder);
  return async () => {
    await stop();
    if (env.DATABASE_URL) {
      await postgres('psql', env.DATABASE_URL, '-c', 'drop schema public cascade; create schema public');
      await postgres('pg_restore', '--no-owner', `--dbname=${env.DATABASE_URL}`, dump);
      await command(env, 'db', 'restored');
    } else {
      await rm(env.DATA_DIR, { recursive: true });
      await command(env, 'restore', folder);
    }
    await start();
  };
}

test('a phone mends a restore: entries, deletions, habits, settings and reads older than 30 days', async () => {
  const { server, phone } = await serverAndPhone({ now: Date.now() - 41 * DAY_MS });
  const sam = await server.signUp();
  await createGroup(sam);
  await (await phone.launch()).signIn(sam.email, sam.password);
  const { stores, spine } = phone;
  const [edited, deleted] = [await phone.write({ text: 'Call Dad' }), await phone.write({ text: 'Regretted' })];
  await phone.settle();
  const restore = await backUp(server);

  await phone.write({ text: 'Visit Dad' }, edited);
  await phone.write({ text: 'Written after the backup' });
  await stores.deleteNote(stores.currentEntry(deleted));
  await stores.tickHabit(await stores.addHabit({ name: 'Run', weekdays: [1] }), spine.today(), true);
  await stores.changeSettings({ nudgesOn: false });
  await stores.recordRead(stores.plannedVerse(spine.today()));
  await phone.settle();
  const ownData = async () => {
    const { notes, setAside, habits, verseReads, settings } = await ok(sam.get('/me/export'));
    return { notes, setAside, habits, verseReads, settings };
  };
  const before = await ownData();
  expect(before).toMatchObject({
    notes: { length: 2 },
    setAside: [],
    habits: { length: 1 },
    verseReads: { length: 1 },
  });

  await phone.kill();
  server.clock.set(Date.now());
  await restore();
  expect((await ownData()).verseReads).toEqual([]);
  await (await phone.launch()).spine.syncNow();
  await phone.settle();
  expect(await ownData()).toEqual(before);
  expect((await ok(sam.get('/activity'))).items).toMatchObject([{ kind: 'restored' }]);
});

test('a restore that lost the account wipes nothing, and the phone can tell', async () => {
  const { server, phone } = await serverAndPhone();
  const restore = await backUp(server);
  const sam = await server.signUp();
  await (await phone.launch()).signIn(sam.email, sam.password);
  await phone.write({ text: 'The last copy' });
  await phone.settle();
  const epoch = async () =>
    (await fetch(`${server.url}/me`, { headers: { connection: 'close' } })).headers.get('x-server-epoch');
  expect(await phone.stores.isNewEpoch(sam.id, await epoch())).toBe(false);

  await restore();
  phone.foreground();
  await vi.waitUntil(() => !phone.secrets.has('token'), { timeout: 20_000 });
  expect(await phone.stores.isNewEpoch(sam.id, await epoch())).toBe(true);
  const again = await server.signUp({ email: sam.email });
  await phone.signIn(again.email, again.password);
  await phone.settle();
  expect([await phone.texts(), (await ok(again.get('/notes'))).items]).toEqual([[], []]);
  expect([...phone.storage.values()].join()).toContain('The last copy');
});

test('a phone and a backup written by release 1.0 open whole, and come into step', async () => {
  const { env, remove } = await freshStorage(null);
  onTestFinished(remove);
  await command(
    env,
    'restore',
    fileURLToPath(new URL('../../../server/test/fixtures/backup-release-1.0', import.meta.url)),
  );
  const { server, phone } = await serverAndPhone({ env, now: '2026-06-10T09:00:00Z' });
  const { token } = await ok(
    server.stranger.post('/auth/login', { email: 'first@example.com', password: 'iron sharpens iron' }),
  );
  phone.secrets.set('token', token);
  for (const [key, value] of Object.entries(released)) phone.storage.set(key, value);

  const expected = {
    texts: ['Written offline', 'Sent after the backup', 'Be patient', 'Call Dad today', 'Oração note'],
    habits: [
      ['Oração habit', ['2026-06-09']],
      ['Run far', ['2025-12-31', '2026-06-08', '2026-06-09', '2026-06-10']],
      ['Pray', ['2026-06-10']],
    ],
    reads: ['2026-06-09', '2026-06-10'],
    settings: expect.objectContaining({ verseReminderTime: '06:45', nudgesOn: false }),
    setAside: [],
  };
  async function expectOnPhone() {
    const { stores } = phone;
    await stores.tickRecords.load();
    const { habits, doneDays } = stores.useHabits.getState();
    expect({
      texts: await phone.texts(),
      habits: habits.map(({ id, name }) => [name.value, listTicked(doneDays.get(id))]),
      reads: Object.keys(stores.useReading.getState().reads).sort(),
      settings: stores.useSettings.getState(),
      setAside: stores.useNotebook.getState().setAside,
    }).toEqual(expected);
    const drafts = [...stores.noteDrafts.all().values()].map(({ changes }) => changes.text);
    expect(drafts.sort()).toEqual(['Be patient with', 'Half a thought', 'On this verse']);
  }

  phone.network = 'down';
  await phone.launch();
  await expectOnPhone();
  // As if the app had been killed just before it noted the new format.
  phone.storage.set('device:format', '1');
  await phone.launch();
  await expectOnPhone();

  phone.network = 'up';
  await phone.spine.syncNow();
  await phone.settle();
  await expectOnPhone();
  const { notes, habits, verseReads, settings, setAside } = await ok(server.as(token).get('/me/export'));
  expect({
    texts: notes.map(({ text }) => text),
    habits: habits.map(({ name, doneDays }) => [name, doneDays]),
    reads: verseReads.map(({ date }) => date),
    settings,
    setAside,
  }).toEqual(expected);
  expect(phone.storage.get('device:error-log')).toBeUndefined();
});

test('a damaged chunk costs nothing that the server has', async () => {
  const { server, phone } = await serverAndPhone();
  const sam = await server.signUp();
  await (await phone.launch()).signIn(sam.email, sam.password);
  await phone.write({ text: 'Call Dad' });
  await phone.settle();
  await phone.kill();
  phone.storage.set(`account:${sam.id}:notes:chunk:0`, '[{"id":"cut off');
  await (await phone.launch()).entries();
  await phone.settle();
  expect(await phone.texts()).toEqual(['Call Dad']);
  expect(phone.storage.get('device:error-log')).toContain('reading notes: SyntaxError');
});
