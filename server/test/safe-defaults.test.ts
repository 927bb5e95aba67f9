import { chmodSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@mens-social/core/days';
import { describe, expect, onTestFinished, test } from 'vitest';
import { clientFor, signUpAt } from './support/client';
import { runCommand, spawnServer } from './support/command';
import { createGroup, keysOnDisk, uploadPhoto } from './support/groups';
import { ok, startServer } from './support/server';
import { freshStorage } from './support/storage';

async function embeddedStorage() {
  const storage = await freshStorage(null);
  onTestFinished(storage.remove);
  chmodSync(storage.dataDir, 0o755);
  return storage;
}

async function serve(env) {
  const server = await spawnServer(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

const openToOthers = (folder: string) =>
  readdirSync(folder).filter((name) => statSync(join(folder, name)).mode & 0o077);

test('in folders that the operator made, the data, its backup and a restored copy are his alone', async () => {
  const [{ env, dataDir }, backup, restored] = await Promise.all([1, 2, 3].map(embeddedStorage));
  await uploadPhoto(await signUpAt((await serve(env)).url));
  expect((await runCommand(env, 'backup', backup.dataDir)).code).toBe(0);
  expect(openToOthers(backup.dataDir)).toEqual([]);
  chmodSync(join(backup.dataDir, 'social.db'), 0o644);
  expect((await runCommand(restored.env, 'restore', backup.dataDir)).code).toBe(0);

  expect(readdirSync(dataDir)).toEqual(expect.arrayContaining(['social.db', 'social.db-wal', 'photos']));
  expect([openToOthers(dataDir), openToOthers(restored.dataDir)]).toEqual([[], []]);
});

test('files that anyone could read are closed at the next start', async () => {
  const { env, dataDir } = await embeddedStorage();
  await (await serve(env)).stop('SIGKILL');
  mkdirSync(join(dataDir, 'photos'));
  for (const name of readdirSync(dataDir)) if (name !== 'server.lock') chmodSync(join(dataDir, name), 0o755);
  expect(openToOthers(dataDir)).toHaveLength(4);
  await serve(env);
  expect(openToOthers(dataDir)).toEqual([]);
});

test('one folder takes one server; commands still work, and a killed server leaves no lock', async () => {
  const { env } = await embeddedStorage();
  const first = await serve(env);
  expect(await runCommand({ ...env, PORT: '0' }, 'serve')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Another server is already running on .+\n$/),
  });
  expect((await runCommand(env, 'tickets', 'list')).code).toBe(0);
  const { token } = await signUpAt(first.url);
  await first.stop('SIGKILL');
  await ok(clientFor((await serve(env)).url, token).get('/me'));
});

describe('a start with the clock a year ahead', () => {
  async function afterLeap() {
    const server = await startServer({ now: '2026-06-10T08:00:00Z' });
    onTestFinished(server.close);
    const [man, friend] = [await server.signUp(), await server.signUp()];
    const group = await createGroup(man, [friend], { endDate: '2026-06-30' });
    const { id } = await ok(group.checkIn(man));
    await ok(friend.post(`/checkins/${id}/comments`, { text: 'Well run' }));
    const photoKey = await uploadPhoto(man);
    await server.stop();
    server.clock.advance(365 * DAY_MS);
    await server.start();
    await server.runJobs();
    return { server, man, friend, group, photoKey };
  }

  test('loses nothing, and everything recovers when the clock does', async () => {
    const { server, man, friend, group, photoKey } = await afterLeap();
    const signIn = (password: string) => server.stranger.post('/auth/login', { email: man.email, password });
    expect(server.logs.join()).toContain('Check the clock');
    await uploadPhoto(friend);
    for (let tries = 0; tries < 10; tries += 1) await signIn('a wrong guess');

    server.clock.advance(-365 * DAY_MS + HOUR_MS);
    await server.restart();
    expect((await ok(man.get('/activity'))).items).toMatchObject([{ kind: 'comment' }, { kind: 'member_joined' }]);
    await ok(group.checkIn(man, { photoKey }));
    await ok(signIn(man.password));

    server.clock.advance(DAY_MS);
    await server.runJobs();
    expect(await keysOnDisk(server.dataDir)).toEqual([photoKey]);
  });

  test('is believed after two days, restarts included', async () => {
    const { server, man, friend } = await afterLeap();
    await ok(friend.get('/me'));
    for (let days = 0; days < 2; days += 1) {
      server.clock.advance(DAY_MS);
      await server.restart();
    }
    expect((await man.get('/me')).body.reason).toBe('idle');
    await ok(friend.get('/me'));
    expect(await keysOnDisk(server.dataDir)).toEqual([]);

    server.clock.advance(-365 * DAY_MS);
    await ok(man.get('/me'));
  });
});
