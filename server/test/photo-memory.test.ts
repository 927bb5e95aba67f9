import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { picture, sendFile } from './support/groups';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

test.each([
  ['a 25-megapixel interlaced PNG', 413, picture(5800, 4300).png({ progressive: true, compressionLevel: 1 })],
  ['a 25-megapixel progressive JPEG', 413, picture(5800, 4300).jpeg({ progressive: true })],
  ['a PNG 100,000 pixels wide', 413, picture(100_000, 10).png()],
  ['a 12-megapixel progressive JPEG', 201, picture(4032, 3024).jpeg({ progressive: true })],
  ['a 24-megapixel JPEG', 201, picture(6000, 4000).jpeg()],
  ['a small interlaced PNG', 201, picture(1600, 1200).png({ progressive: true })],
])('%s is answered with %i', async (_, status, image) => {
  const body = status === 413 ? { message: expect.stringContaining('Send a smaller copy') } : {};
  expect(await sendFile(await server.signUp(), await image.toBuffer())).toMatchObject({ status, body });
});

test('once 14 uploads of 5 MB are in hand, the next man is told that the server is busy', async () => {
  for (const { token } of await Promise.all(Array.from({ length: 7 }, () => server.signUp())))
    for (let nth = 0; nth < 2; nth++) {
      const headers = {
        authorization: `Bearer ${token}`,
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': 5_000_000,
        expect: '100-continue',
      };
      const upload = request(`${server.url}/media`, { method: 'POST', headers, agent: false }).on('error', () => {});
      onTestFinished(() => void upload.destroy());
      await once(upload, 'continue');
    }
  const answer = await sendFile(await server.signUp(), await picture().jpeg().toBuffer());
  expect(answer).toMatchObject({ status: 429, body: { code: 'busy' } });
});
