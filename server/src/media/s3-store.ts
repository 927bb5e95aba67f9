import { AwsClient } from 'aws4fetch';
import type { S3Settings } from '../settings';
import type { PhotoStore } from './photo-store';

const TIMEOUT_MS = 20_000;

export function s3PhotoStore({ url, ...credentials }: S3Settings): PhotoStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 1 });

  /** Null when there is no such object. A missing bucket is a fault, not a missing photo. */
  async function call(method: string, name: string, init: RequestInit = {}): Promise<Buffer | null> {
    const response = await client.fetch(`${url}/${name}`, { ...init, method, signal: AbortSignal.timeout(TIMEOUT_MS) });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    if (response.status === 404 && method !== 'PUT' && !body.includes('NoSuchBucket')) return null;
    throw new Error(`The photo store answered ${response.status} to ${method}: ${body.toString('utf8', 0, 300)}`);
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
