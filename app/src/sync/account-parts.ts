import { diskAt, type Disk } from './disk';

/** One account's two corners of the phone's storage. */
export interface AccountDisks {
  /** Copies of what the server has, and what he chose on this phone. */
  disk: Disk;
  /** What exists nowhere else: waiting writes and drafts. */
  unsent: Disk;
}

export interface OpenAccount extends AccountDisks {
  userId: string;
}

export type WipeScope = 'all' | 'allButUnsent';

type Stop = () => void;

/** Something that holds one account's data, or works for it, while that account is open. `start.ts` lists them. */
export interface AccountPart {
  /** Reads from disk. The first screen shows once every part has. */
  open?(account: OpenAccount): void | Promise<void>;
  /** Starts listeners and timers, once every part is open. Answers with the functions that stop them. */
  run?(account: OpenAccount): Stop[];
  /** Forgets everything held in memory. */
  close?(): void;
  /** Removes what was kept for him outside his disks. It runs after `close`. */
  wipe?(userId: string, scope: WipeScope): Promise<void>;
}

export const joinParts = (...parts: AccountPart[]): Required<AccountPart> => ({
  open: async (account) => void (await Promise.all(parts.map((part) => part.open?.(account)))),
  run: (account) => parts.flatMap((part) => part.run?.(account) ?? []),
  close: () => parts.forEach((part) => part.close?.()),
  wipe: async (userId, scope) => void (await Promise.all(parts.map((part) => part.wipe?.(userId, scope)))),
});

export const disksOf = (userId: string, isOpen?: () => boolean): AccountDisks => ({
  disk: diskAt(`account:${userId}:`, isOpen),
  unsent: diskAt(`unsent:${userId}:`, isOpen),
});

const underWay = new Set<Promise<unknown>>();
let everyPart = joinParts();
let current: OpenAccount | undefined;
let stops: Stop[] = [];

export function setAccountParts(parts: AccountPart[]): void {
  everyPart = joinParts(...parts);
}

/** Marks work that takes several steps. The next account opens only after it ends, so no step can run as him. */
export function whileAccountOpen<Result>(work: Promise<Result>): Promise<Result> {
  const forget = (): void => void underWay.delete(work);
  underWay.add(work);
  work.then(forget, forget);
  return work;
}

/** `opened` is called between the parts' reading from disk and their starting to run. */
export async function openParts(userId: string, opened: () => void): Promise<void> {
  const account: OpenAccount = { userId, ...disksOf(userId, () => current === account) };
  current = account;
  await everyPart.open(account);
  if (current !== account) return;
  opened();
  stops = everyPart.run(account);
}

export async function closeParts(): Promise<void> {
  current = undefined;
  stops.splice(0).forEach((stop) => stop());
  everyPart.close();
  if (underWay.size === 0) return;
  await Promise.allSettled([...underWay]);
  // What was under way may have left its result in a store.
  everyPart.close();
}

export async function wipeAccount(userId: string, scope: WipeScope): Promise<void> {
  const { disk, unsent } = disksOf(userId);
  for (const wiped of scope === 'all' ? [disk, unsent] : [disk]) await wiped.removeMany(await wiped.keys());
  await everyPart.wipe(userId, scope);
}
