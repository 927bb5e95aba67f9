import type { z } from 'zod';
import { ExplainedError } from '@/api/errors';
import { logError } from '@/platform/log';
import { storage } from '@/platform/storage';

/** JSON values by key, in one corner of the phone's storage. A value that fails its schema is logged, and left there. */
export interface Disk {
  /** The keys that start with `prefix`. */
  keys(prefix?: string): Promise<string[]>;
  get<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  getMany<Value>(keys: string[], schema: z.ZodType<Value>): Promise<(Value | undefined)[]>;
  /** Every value whose key starts with `prefix`, by the rest of its key. */
  getAll<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Map<string, Value>>;
  /** Rejects with a `StorageError`. */
  setMany(entries: [key: string, value: unknown][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** How browsers, SQLite, iOS and Android say that there is no room. */
const NO_ROOM = /QuotaExceeded|is full|ENOSPC|no space|out of space|enough space/i;

/** A write that the phone's storage refused. */
export class StorageError extends ExplainedError {
  constructor(cause?: unknown) {
    super(
      NO_ROOM.test(String(cause))
        ? 'Not saved: this phone’s storage is full. Free some space and try again.'
        : 'Not saved: this phone’s storage is not answering. Try again.',
    );
  }
}

export class SignedOutError extends ExplainedError {
  constructor() {
    super('Not saved: you were signed out.');
  }
}

function decode<Value>(key: string, json: string | undefined, schema: z.ZodType<Value>): Value | undefined {
  try {
    return json === undefined ? undefined : schema.parse(JSON.parse(json));
  } catch (error) {
    logError(`reading ${key.split(':')[0]}`, error);
    return undefined;
  }
}

/** Once `isOpen` turns false, writes are refused: late work must not bring back what sign-out wiped. */
export function diskAt(root: string, isOpen: () => boolean = () => true): Disk {
  const disk: Disk = {
    keys: async (prefix = '') =>
      (await storage.keys()).filter((key) => key.startsWith(root + prefix)).map((key) => key.slice(root.length)),
    get: async (key, schema) => (await disk.getMany([key], schema))[0],
    async getMany(keys, schema) {
      const stored = keys.length ? await storage.getMany(keys.map((key) => root + key)) : [];
      return keys.map((key, at) => decode(key, stored[at], schema));
    },
    async getAll(prefix, schema) {
      const keys = await disk.keys(prefix);
      const values = await disk.getMany(keys, schema);
      return new Map(
        keys.flatMap((key, at) => (values[at] === undefined ? [] : [[key.slice(prefix.length), values[at]]])),
      );
    },
    async setMany(entries) {
      if (!isOpen()) throw new SignedOutError();
      if (entries.length === 0) return;
      const encoded = entries.map(([key, value]): [string, string] => [root + key, JSON.stringify(value)]);
      await storage.setMany(encoded).catch((error: unknown) => {
        logError('writing to storage', error);
        throw new StorageError(error);
      });
    },
    async removeMany(keys) {
      if (isOpen() && keys.length) await storage.removeMany(keys.map((key) => root + key));
    },
  };
  return disk;
}

/** What belongs to the phone and to no account. */
export const deviceDisk = diskAt('device:');
