import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@mens-social/core/days';
import { AwsClient } from 'aws4fetch';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../../scripts/free-port';
import { runCommand } from '../support/command';
import { createGroup, keysOnDisk, picture, sendFile, uploadPhoto } from '../support/groups';
import { ok, startServer } from '../support/server';
import { freshStorage } from '../support/storage';

const keys = { accessKeyId: 'photos', secretAccessKey: 'only-for-this-test' };
const s3 = new AwsClient({ ...keys, service: 's3', region: 'us-east-1', retries: 0 });
const folder = await mkdtemp(join(tmpdir(), 'seaweedfs-'));
const ports = new Set<number>();
while (ports.size < 8) ports.add(await freePort());
const [master, masterGrpc, volume, volumeGrpc, filer, filerGrpc, gateway, gatewayGrpc] = ports;
const bucket = `http://127.0.0.1:${gateway}/photos`;
const env = { S3_URL: bucket, S3_ACCESS_KEY_ID: keys.accessKeyId, S3_SECRET_ACCESS_KEY: keys.secretAccessKey };
const stops: (() => Promise<unknown>)[] = [];

function weed(command: string, flags: Record<string, unknown>) {
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(process.env.WEED_BIN ?? 'weed', [command, '-ip.bind=127.0.0.1', ...args], {
    cwd: folder,
    stdio: 'ignore',
  });
  const exited = once(child, 'exit');
  stops.push(() => (child.kill('SIGKILL'), exited));
}

beforeAll(async () => {
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  const identities = [{ name: 'photos', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));
  weed('server', {
    ip: '127.0.0.1',
    dir: folder,
    filer: true,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 16,
    'volume.max': 30,
    'master.port': master,
    'master.port.grpc': masterGrpc,
    'volume.port': volume,
    'volume.port.grpc': volumeGrpc,
    'filer.port': filer,
    'filer.port.grpc': filerGrpc,
  });
  weed('s3', {
    filer: `127.0.0.1:${filer}.${filerGrpc}`,
    config: 's3.json',
    port: gateway,
    'port.grpc': gatewayGrpc,
    'port.iceberg': 0,
  });
  await vi.waitFor(
    async () => {
      await s3.fetch(bucket, { method: 'PUT' });
      // A new master makes no volumes for its first 15 seconds, which is not to count against an upload.
      expect((await fetch(`http://127.0.0.1:${master}/vol/grow?collection=photos&count=4`)).status).toBe(200);
      expect((await s3.fetch(`${bucket}/ready`, { method: 'PUT', body: 'yes' })).status).toBe(200);
    },
    { timeout: 90_000, interval: 300 },
  );
}, 100_000);

afterAll(async () => {
  await Promise.all(stops.map((stop) => stop()));
  await rm(folder, { recursive: true, force: true });
});

async function serverWith(settings: Record<string, string> = {}) {
  const server = await startServer({ now: '2026-06-10T09:00:00Z', env: { ...env, ...settings } });
  onTestFinished(() => server.close());
  return server;
}

const listing = async () => (await s3.fetch(`${bucket}?list-type=2`)).text();
const upload = async (man) => sendFile(man, await picture().jpeg().toBuffer());

test('photos are stored in the bucket, served from it, and swept out of it', async () => {
  const server = await serverWith();
  const [man, friend] = [await server.signUp(), await server.signUp()];
  const group = await createGroup(man, [friend]);
  const [photoKey, orphan] = [await uploadPhoto(man), await uploadPhoto(man)];
  await ok(group.checkIn(man, { photoKey }));
  expect(await keysOnDisk(server.dataDir)).toEqual([]);
  expect(await listing()).toContain(orphan);
  for (const size of ['full', 'feed'])
    expect((await sharp(await ok(friend.get(`/media/${photoKey}?size=${size}`))).metadata()).format).toBe('jpeg');

  server.clock.advance(13 * HOUR_MS);
  await server.runJobs();
  expect(await listing()).not.toContain(orphan);

  await s3.fetch(`${bucket}/${photoKey}-feed.jpg`, { method: 'DELETE' });
  expect((await friend.get(`/media/${photoKey}?size=feed`)).status).toBe(404);
  await ok(man.delete('/me', { password: man.password }));
  expect(await listing()).not.toContain(photoKey);
  expect(await server.ctx.db.selectFrom('photos').select('key').execute()).toEqual([]);
});

test('the photos of a deleted group leave the bucket, and then those of a deleted account', async () => {
  const server = await serverWith();
  const [admin, man] = [await server.signUp(), await server.signUp()];
  const [doomed, lasting] = [await createGroup(admin, [man]), await createGroup(admin, [man])];
  const photoKeys = await Promise.all([admin, admin, man, man].map(uploadPhoto));
  const [ofGroup, untouched, inBoth, avatar] = photoKeys;
  await ok(doomed.checkIn(admin, { photoKey: ofGroup }));
  await ok(lasting.checkIn(admin, { photoKey: untouched }));
  for (const group of [doomed, lasting]) await ok(group.checkIn(man, { photoKey: inBoth }));
  await ok(man.patch('/me', { photoKey: avatar }));
  async function leftAfter(deletion) {
    await ok(deletion);
    server.clock.advance(2 * HOUR_MS);
    await server.runJobs();
    const listed = await listing();
    return photoKeys.filter((key) => listed.includes(key));
  }

  expect(await leftAfter(admin.delete(doomed.path))).toEqual([untouched, inBoth, avatar]);
  expect(await leftAfter(man.delete('/me', { password: man.password }))).toEqual([untouched]);
});

test('a backup takes its photos out of the bucket, and a restore puts them back', async () => {
  const [live, backup, restored] = [await freshStorage(null), await freshStorage(null), await freshStorage(null)];
  for (const { remove } of [live, backup, restored]) onTestFinished(remove);
  const before = await serverWith(live.env);
  const man = await before.signUp();
  const photoKey = await uploadPhoto(man);
  await ok((await createGroup(man)).checkIn(man, { photoKey }));
  const photo = await ok(man.get(`/media/${photoKey}`));
  expect(await runCommand(before.env, 'backup', backup.dataDir)).toMatchObject({ code: 0 });
  expect(await keysOnDisk(backup.dataDir)).toEqual([photoKey]);

  for (const size of ['full', 'feed']) await s3.fetch(`${bucket}/${photoKey}-${size}.jpg`, { method: 'DELETE' });
  expect(await runCommand({ ...env, ...restored.env }, 'restore', backup.dataDir)).toMatchObject({ code: 0 });
  expect(await keysOnDisk(restored.dataDir)).toEqual([]);
  expect(await ok((await serverWith(restored.env)).as(man.token).get(`/media/${photoKey}`))).toEqual(photo);
});

test('a wrong key is a fault of the store, not of the photo', async () => {
  const server = await serverWith({ S3_SECRET_ACCESS_KEY: 'wrong' });
  expect(await upload(await server.signUp())).toMatchObject({ status: 503, body: { code: 'photos_unavailable' } });
});

test('with the store down, photos wait and check-ins go on', async () => {
  const server = await serverWith();
  const man = await server.signUp();
  const group = await createGroup(man);
  const photoKey = await uploadPhoto(man);
  await stops.pop()?.();
  expect((await upload(man)).body.code).toBe('photos_unavailable');
  expect((await man.get(`/media/${photoKey}`)).status).toBe(503);
  expect((await ok(group.checkIn(man))).points).toBe(10);

  server.clock.advance(13 * HOUR_MS);
  await server.runJobs();
  expect(await server.ctx.db.selectFrom('photos').select('key').execute()).toContainEqual({ key: photoKey });
});
