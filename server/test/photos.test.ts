import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@mens-social/core/days';
import { LIMITS } from '@mens-social/core/limits';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createGroup, keysOnDisk, picture, sendFile, uploadPhoto } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set('2026-06-10T09:00:00Z'));
const men = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));

const grainy = (width: number, height: number) =>
  sharp({
    create: { width, height, channels: 3, background: 'grey', noise: { type: 'gaussian', mean: 128, sigma: 30 } },
  });

test('a photo is turned upright, bounded, stripped of metadata, and given a small copy', async () => {
  const [man] = await men(1);
  const sideways = await grainy(2000, 1000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Copyright: 'Secret place' } })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('Secret place')).toBe(true);
  const photo = await ok(sendFile(man, sideways));
  expect(photo).toMatchObject({
    width: 800,
    height: 1600,
    placeholder: expect.stringMatching(/^data:image\/webp;.{20,300}$/),
  });

  const full = await man.get(`/media/${photo.photoKey}`);
  const feed = await man.get(`/media/${photo.photoKey}?size=feed`);
  expect(feed.body.length).toBeLessThanOrEqual(full.body.length / 4);
  for (const { body, headers } of [full, feed]) {
    const { format, exif, icc, xmp, orientation } = await sharp(body).metadata();
    expect([format, exif, icc, xmp, orientation]).toEqual(['jpeg', undefined, undefined, undefined, undefined]);
    expect(headers.get('cache-control')).toMatch(/^private, max-age=/);
    expect(headers.get('vary')).toMatch(/authorization/);
  }
});

test('the bytes decide: PNG and WebP become JPEG unenlarged, and anything else is refused', async () => {
  const [man] = await men(1);
  for (const format of ['png', 'webp'] as const) {
    const { photoKey } = await ok(sendFile(man, await picture().toFormat(format).toBuffer()));
    expect(await sharp(await ok(man.get(`/media/${photoKey}`))).metadata()).toMatchObject({
      format: 'jpeg',
      width: 64,
    });
  }
  const whole = await grainy(400, 400).jpeg().toBuffer();
  const vast = Buffer.from(whole);
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt32BE(0x7530_7530, frame + 5);
  const wrong = {
    empty: Buffer.alloc(0),
    text: Buffer.from('Not a picture'),
    svg: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>'),
    heif: await picture().heif({ compression: 'av1', effort: 0 }).toBuffer(),
    gif: await picture().gif().toBuffer(),
    tiff: await picture().tiff().toBuffer(),
    truncated: whole.subarray(0, whole.length / 2),
    vast,
  };
  for (const [name, bytes] of Object.entries(wrong))
    expect((await sendFile(man, bytes)).body.code, name).toBe('not_a_photo');
  expect((await sendFile(man, whole, 'other')).status).toBe(400);
  expect((await man.post('/media', { file: 'x' })).status).toBe(400);
});

test.each(['png', 'webp'] as const)('black lettering on a clear %s becomes black on white', async (format) => {
  const [man] = await men(1);
  const lettering = sharp({ create: { width: 32, height: 32, channels: 4, background: 'black' } });
  const upload = await lettering.extend({ right: 32, background: '#0000' }).toFormat(format).toBuffer();
  const { photoKey } = await ok(sendFile(man, upload));
  const shades = await sharp(await ok(man.get(`/media/${photoKey}`)))
    .greyscale()
    .raw()
    .toBuffer();
  expect([shades[0], shades[63]]).toEqual([0, 255]);
});

test('a photo over 5 MB is answered with a request for a smaller one', async () => {
  const [man] = await men(1);
  for (const bytes of [LIMITS.photoBytes + 1, 2 * LIMITS.photoBytes])
    expect(await sendFile(man, Buffer.alloc(bytes))).toMatchObject({
      status: 413,
      body: { message: expect.stringMatching(/smaller/) },
    });
});

test('only its uploader can see a new photo or attach it', async () => {
  const [owner, other] = await men(2);
  const group = await createGroup(owner, [other]);
  const photoKey = await uploadPhoto(owner);
  expect((await other.get(`/media/${photoKey}`)).status).toBe(404);
  expect((await group.checkIn(other, { photoKey })).body.code).toBe('unknown_photo');
  expect((await other.patch('/me', { photoKey })).body.code).toBe('unknown_photo');
  expect(await group.feed(owner)).toEqual([]);
});

test('an avatar is for those who share a group with him or must approve him', async () => {
  const [admin, member, man, stranger] = await men(4);
  const group = await createGroup(admin, [member]);
  await ok(admin.patch(group.path, { policy: 'approval' }));
  const { photoUrl } = await ok(man.patch('/me', { photoKey: await uploadPhoto(man) }));
  const seenBy = () => Promise.all([man, admin, member, stranger].map(async (one) => (await one.get(photoUrl)).status));
  await ok(group.join(man));
  expect(await seenBy()).toEqual([200, 200, 404, 404]);
  await ok(group.editMember(man, { state: 'active' }));
  expect(await seenBy()).toEqual([200, 200, 200, 404]);
  await ok(group.leave(man));
  expect(await seenBy()).toEqual([200, 404, 404, 404]);
});

test('within a day, and across a restart, the sweep removes every photo that nothing uses', async () => {
  const own = await startServer({ now: '2026-06-10T09:00:00Z' });
  onTestFinished(() => own.close());
  const man = await own.signUp();
  const [orphan, replaced, shared, deleted, ofDeletedGroup, oldAvatar, avatar] = await Promise.all(
    Array.from({ length: 7 }, () => uploadPhoto(man)),
  );
  const [first, second, third, doomed] = await Promise.all(Array.from({ length: 4 }, () => createGroup(man)));
  for (const photoKey of [replaced, shared]) await ok(first.checkIn(man, { photoKey }));
  for (const photoKey of [shared, null]) await ok(second.checkIn(man, { photoKey }));
  await ok(man.delete(`/checkins/${(await ok(third.checkIn(man, { photoKey: deleted }))).id}`));
  await ok(doomed.checkIn(man, { photoKey: ofDeletedGroup }));
  await ok(man.delete(doomed.path));
  for (const photoKey of [oldAvatar, avatar]) await ok(man.patch('/me', { photoKey }));

  own.clock.advance(2 * HOUR_MS);
  await own.restart();
  await own.runJobs();
  expect((await keysOnDisk(own.dataDir)).sort()).toEqual([orphan, shared, avatar].sort());
  own.clock.advance(21 * HOUR_MS);
  await own.runJobs();
  expect((await keysOnDisk(own.dataDir)).sort()).toEqual([shared, avatar].sort());
  expect((await second.checkIn(man, { photoKey: orphan })).body.code).toBe('unknown_photo');
  expect(await own.ctx.db.selectFrom('groups').select('id').where('id', '=', doomed.id).execute()).toEqual([]);
});

test('uploads that race the deletion of their account leave no file behind', async () => {
  const own = await startServer();
  onTestFinished(() => own.close());
  const man = await own.signUp();
  const bytes = await picture().jpeg().toBuffer();
  const uploadUntilRefused = async () => {
    while ((await sendFile(man, bytes)).status === 201);
  };
  await uploadPhoto(man);
  await Promise.all([
    ...Array.from({ length: 8 }, uploadUntilRefused),
    ok(man.delete('/me', { password: man.password })),
  ]);
  expect(await keysOnDisk(own.dataDir)).toEqual([]);
});

test('an upload that cannot be stored is not acknowledged', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'photos-'));
  await writeFile(join(folder, 'file'), '');
  const broken = await startServer({ env: { PHOTO_DIR: join(folder, 'file') } });
  onTestFinished(() => broken.close().then(() => rm(folder, { recursive: true })));
  const answer = await sendFile(await broken.signUp(), await picture().jpeg().toBuffer());
  expect(answer).toMatchObject({ status: 503, body: { code: 'photos_unavailable' } });
});
