import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { uploadPhoto } from './support/groups';
import { startServer } from './support/server';

/** Answers as Amazon S3 does to a key without `s3:ListBucket`. */
async function unlistableBucket() {
  const bucket = { objects: new Map<string, Buffer>(), readable: true, url: '' };
  const http = createServer(async (request, response) => {
    const held = bucket.objects.get(request.url);
    if (request.method === 'PUT') bucket.objects.set(request.url, await buffer(request));
    else if (request.method === 'DELETE') bucket.objects.delete(request.url);
    else if (held && bucket.readable) response.write(held);
    else response.writeHead(403).write('<Error><Code>AccessDenied</Code></Error>');
    response.end();
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  onTestFinished(() => void http.close());
  return Object.assign(bucket, { url: `http://127.0.0.1:${http.address().port}/photos` });
}

test('a 403 means a missing photo where the key can read, and a fault of the store where it cannot', async () => {
  const bucket = await unlistableBucket();
  const server = await startServer({ env: { S3_URL: bucket.url, S3_ACCESS_KEY_ID: 'a', S3_SECRET_ACCESS_KEY: 'b' } });
  onTestFinished(() => server.close());
  const man = await server.signUp();
  const photoKey = await uploadPhoto(man);

  bucket.objects.delete(`/photos/${photoKey}-feed.jpg`);
  expect((await man.get(`/media/${photoKey}?size=feed`)).status).toBe(404);
  bucket.readable = false;
  expect((await man.get(`/media/${photoKey}`)).status).toBe(503);
  expect([...bucket.objects.keys()]).toEqual([`/photos/${photoKey}-full.jpg`]);
});
