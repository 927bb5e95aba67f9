/** Durable strings by key. Calls take effect in the order in which they are made. */
export interface KeyValue {
  keys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<(string | undefined)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
