import { ExplainedError } from '../api/errors';
import { storage } from '../platform/storage';

/** JSON values by key, in one corner of the phone's storage. */
export interface Disk {
  /** The keys that start with `prefix`. */
  keys(prefix?: string): Promise<string[]>;
  get<Value>(key: string): Promise<Value | undefined>;
  getMany<Value>(keys: string[]): Promise<(Value | undefined)[]>;
  /** Rejects with a `StorageFullError`. */
  setMany(entries: [key: string, value: unknown][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export class StorageFullError extends ExplainedError {
  constructor() {
    super('Not saved: this phone’s storage is full. Free some space and try again.');
  }
}

/** Once `isOpen` turns false, writes are refused: late work must not bring back what sign-out wiped. */
export function diskAt(root: string, isOpen: () => boolean = () => true): Disk {
  const getMany = async <Value>(keys: string[]): Promise<(Value | undefined)[]> => {
    const stored = keys.length ? await storage.getMany(keys.map((key) => root + key)) : [];
    return stored.map((json) => (json === undefined ? undefined : (JSON.parse(json) as Value)));
  };
  return {
    getMany,
    get: async <Value>(key: string) => (await getMany<Value>([key]))[0],
    keys: async (prefix = '') =>
      (await storage.keys()).filter((key) => key.startsWith(root + prefix)).map((key) => key.slice(root.length)),
    async setMany(entries) {
      if (!isOpen()) throw new ExplainedError('Not saved: you were signed out.');
      if (entries.length === 0) return;
      const encoded = entries.map(([key, value]): [string, string] => [root + key, JSON.stringify(value)]);
      await storage.setMany(encoded).catch(() => Promise.reject(new StorageFullError()));
    },
    async removeMany(keys) {
      if (isOpen() && keys.length) await storage.removeMany(keys.map((key) => root + key));
    },
  };
}

/** What belongs to the phone and to no account. */
export const deviceDisk = diskAt('device:');

/** Raise it, with a migration in `checkStorageFormat`, whenever a stored shape changes. */
const STORAGE_FORMAT = 1;

export async function checkStorageFormat(): Promise<void> {
  const format = await deviceDisk.get<number>('format');
  if (format === undefined) await deviceDisk.setMany([['format', STORAGE_FORMAT]]);
  else if (format > STORAGE_FORMAT) {
    throw new ExplainedError('A newer version of the app saved your data on this phone. Update the app to open it.');
  }
}
