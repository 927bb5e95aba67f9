import { diskAt, type Disk } from './disk';

/** Something that holds one account's data while that account is open. */
export interface AccountPart {
  /** The account opens, and its first screen shows, once every part has. */
  open?(disk: Disk, userId: string): void | Promise<void>;
  /** Forget everything held in memory. */
  close?(): void;
  /** Sign-out: remove what was kept for him outside `disk`. It runs after `close`. */
  wipe?(userId: string): Promise<void>;
}

const ACCOUNTS_ROOT = 'account:';
/** Keys of what exists nowhere but on this phone: the outbox, and any store with "draft" in its name. */
const UNSENT = /^[^:]+:(outbox:|.*draft)/i;

const everyAccount = diskAt(ACCOUNTS_ROOT);
const parts: AccountPart[] = [];
const underWay = new Set<Promise<unknown>>();
let current: { userId: string; disk: Disk } | undefined;

export function onAccount(part: AccountPart): void {
  parts.push(part);
  if (current) void part.open?.(current.disk, current.userId);
}

/** Marks work that takes several steps. The next account opens only after it ends, so no step can run as him. */
export function withinSession<Result>(work: Promise<Result>): Promise<Result> {
  const forget = (): void => void underWay.delete(work);
  underWay.add(work);
  work.then(forget, forget);
  return work;
}

export async function openSession(userId: string): Promise<void> {
  const disk: Disk = diskAt(`${ACCOUNTS_ROOT}${userId}:`, () => current?.disk === disk);
  current = { userId, disk };
  await Promise.all(parts.map((part) => part.open?.(disk, userId)));
}

export async function closeSession(): Promise<void> {
  current = undefined;
  parts.forEach((part) => part.close?.());
  if (underWay.size === 0) return;
  await Promise.allSettled([...underWay]);
  // What was under way may have left its result in a store.
  parts.forEach((part) => part.close?.());
}

export async function wipeAccount(userId: string): Promise<void> {
  await everyAccount.removeMany(await everyAccount.keys(`${userId}:`));
  await Promise.all(parts.map((part) => part.wipe?.(userId)));
}

/** An account whose session expired keeps its unsent work here, and nothing else once another man signs in. */
export async function dropOtherAccountsCaches(userId: string): Promise<void> {
  const keys = await everyAccount.keys();
  await everyAccount.removeMany(keys.filter((key) => !key.startsWith(`${userId}:`) && !UNSENT.test(key)));
}
