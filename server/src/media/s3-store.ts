import { randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import type { S3Settings } from '../settings';
import type { PhotoStore } from './photo-store';

const TIMEOUT_MS = 20_000;
const PROBE = 'read-check-';

export function s3PhotoStore({ url, ...credentials }: S3Settings): PhotoStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 1 });

  /** Null when there is no such object. A missing bucket is a fault, not a missing photo. */
  async function call(method: string, name: string, init: RequestInit = {}): Promise<Buffer | null> {
    const response = await client.fetch(`${url}/${name}`, { ...init, method, signal: AbortSignal.timeout(TIMEOUT_MS) });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    if (response.status === 404 && method !== 'PUT' && !body.includes('NoSuchBucket')) return null;
    if (response.status === 403 && method === 'GET' && body.includes('AccessDenied') && !name.startsWith(PROBE)) {
      await proveReadable();
      return null;
    }
    throw new Error(`The photo store answered ${response.status} to ${method}: ${body.toString('utf8', 0, 300)}`);
  }

  /** To a key that may not list the bucket, S3 denies a missing object just as it denies a forbidden one. */
  async function proveReadable(): Promise<void> {
    const name = PROBE + randomUUID();
    await call('PUT', name, { body: name });
    await call('GET', name).finally(() => call('DELETE', name));
  }

  return {
    async put(name, bytes) {
      await call('PUT', name, { body: new Uint8Array(bytes), headers: { 'content-type': 'image/jpeg' } });
    },
    get: (name) => call('GET', name),
    async remove(name) {
      await call('DELETE', name);
    },
  };
}
