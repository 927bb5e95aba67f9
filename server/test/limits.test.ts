import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { HOUR_MS } from '@mens-social/core/days';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { clientFor } from './support/client';
import { createGroup, picture, sendFile, uploadPhoto } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-10T02:00:00Z', env: { TRUST_PROXY: '127.0.0.1' } });
afterAll(() => server.close());

const from = (headers: Record<string, string>) => clientFor(server.url, undefined, headers);

async function expectHourlyLimit(limit: number, call) {
  for (let made = 0; made < limit; made += 1) await ok(call());
  const { status, body, headers } = await call();
  expect([status, body.message]).toEqual([429, expect.stringMatching(/^Too many .+ Try again in \d+ minutes\.$/)]);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(3000);
  server.clock.advance(HOUR_MS);
  await ok(call());
}

test('600 comments an hour', async () => {
  const man = await server.signUp();
  const { id } = await ok((await createGroup(man)).checkIn(man));
  await expectHourlyLimit(600, () => man.post(`/checkins/${id}/comments`, { text: 'Again' }));
});

test('120 avatars an hour', async () => {
  const man = await server.signUp();
  await expectHourlyLimit(120, async () => man.patch('/me', { photoKey: await uploadPhoto(man) }));
});

test('120 groups an hour, however many he deletes, and another man is not held up', async () => {
  const man = await server.signUp();
  for (let made = 0; made < 120; made += 1) await ok(man.delete((await createGroup(man)).path));
  await expect(createGroup(man)).rejects.toThrow(/429.*Too many new groups/);
  await createGroup(await server.signUp());
});

test('100 sign-ins an hour, and only the newest 100 tokens are kept', async () => {
  const man = await server.signUp();
  await expectHourlyLimit(99, () => server.stranger.post('/auth/login', man));
  expect((await man.get('/me')).body.reason).toBe('unknown');
});

test('50 sockets at once, and a closed one frees its place', async () => {
  const man = await server.signUp();
  const tries = await Promise.allSettled(Array.from({ length: 53 }, () => man.connect()));
  const open = tries.flatMap(({ value }) => value ?? []);
  expect(open).toHaveLength(50);
  expect(tries.find(({ reason }) => reason).reason.data.code).toBe('too_many_requests');
  open[0].close();
  await vi.waitFor(() => man.connect(), 5000);
});

test('a few men with stalled uploads leave room for everyone else', async () => {
  const stalling = [await server.signUp(), await server.signUp(), await server.signUp()];
  for (const { token } of stalling)
    for (let nth = 0; nth < 32; nth += 1) {
      const headers = {
        authorization: `Bearer ${token}`,
        'content-type': 'multipart/form-data; boundary=x',
        expect: '100-continue',
      };
      const upload = request(`${server.url}/media`, { method: 'POST', headers, agent: false }).on('error', () => {});
      onTestFinished(() => void upload.destroy());
      await once(upload, 'continue');
    }
  expect((await sendFile(stalling[2], await picture().jpeg().toBuffer())).status).toBe(429);
  await uploadPhoto(await server.signUp());
});

test('a right sign-in does not wait for a line of wrong ones from another network', async () => {
  const man = await server.signUp();
  let answered = 0;
  const wrong = Array.from({ length: 60 }, (_, nth) =>
    from({ 'x-forwarded-for': '198.51.100.1' })
      .post('/auth/login', { email: `guess${nth}@example.com`, password: 'a wrong guess' })
      .then(() => (answered += 1)),
  );
  await Promise.race(wrong);
  await ok(server.stranger.post('/auth/login', man));
  expect(answered).toBeLessThan(40);
  await Promise.all(wrong);
});

test('a stranger at his own address cannot lock him out of a phone that he has used', async () => {
  const [man, stranger] = [await server.signUp(), await server.signUp()];
  const [signedInOn, upgraded, strangers] = [1, 2, 3].map(() => ({ 'x-device-key': randomUUID() }));
  await ok(from(signedInOn).post('/auth/login', man));
  await ok(clientFor(server.url, man.token, upgraded).put('/me/device'));
  await ok(from(strangers).post('/auth/login', stranger));

  const guess = (device) => from(device).post('/auth/login', { email: man.email, password: 'a wrong guess' });
  for (let tries = 0; tries < 10; tries += 1) await guess({ 'x-device-key': randomUUID() });
  expect((await guess(strangers)).status).toBe(429);
  for (const phone of [signedInOn, upgraded]) await ok(from(phone).post('/auth/login', man));

  for (let tries = 0; tries < 10; tries += 1) await guess(signedInOn);
  expect((await guess(signedInOn)).status).toBe(429);
});
