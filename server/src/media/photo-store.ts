export interface PhotoStore {
  /** Resolves once the bytes are durable. */
  put(name: string, bytes: Buffer): Promise<void>;
  /** Null when there is no such file. */
  get(name: string): Promise<Buffer | null>;
  /** Succeeds for a file that is already gone. */
  remove(name: string): Promise<void>;
}
