import { awayTooLong, waitAfter } from '@mens-social/core/notes/lock';
import { v5 as digestOf } from 'uuid';
import { z } from 'zod';
import { create } from 'zustand';
import { accountsApi } from '@/api/accounts';
import { tolerate } from '@/api/errors';
import { deviceNow } from '@/platform/device';
import { newId } from '@/platform/ids';
import { readSecret, writeSecret } from '@/platform/secrets';
import type { AccountPart } from '@/sync/account-parts';

const pinSchema = z.object({
  salt: z.string(),
  /** Four digits cannot be made hard to search. This only keeps a PIN that he uses elsewhere out of plain sight. */
  digest: z.string(),
  biometrics: z.boolean(),
  /** Wrong PINs in a row, and the time of the last. */
  misses: z.int(),
  missedAt: z.number(),
});
type StoredPin = z.infer<typeof pinSchema>;

interface LockState {
  userId?: string;
  /** Undefined while he has set no lock on this phone. */
  pin?: StoredPin;
  locked: boolean;
  /** Rises each time the lock falls, also on a notebook that was locked already. */
  lockings: number;
  /** When he left the app, while he is away. */
  leftAt?: number;
  /** Set while something waits for him to unlock. */
  reply?: (unlocked: boolean) => void;
}

/** A screen lock for one account on one phone. It encrypts nothing. */
export const useNoteLock = create<LockState>(() => ({ locked: false, lockings: 0 }));

export const useLocked = (): boolean => useNoteLock((lock) => lock.locked);

const secretOf = (userId: string): string => `notebook-lock.${userId}`;

async function storePin(pin: StoredPin | undefined): Promise<void> {
  const { userId } = useNoteLock.getState();
  if (!userId) return;
  await writeSecret(secretOf(userId), pin ? JSON.stringify(pin) : null);
  useNoteLock.setState({ pin });
}

/** Full storage must neither shut him out nor give free tries, so the count holds in memory regardless. */
async function storeMisses(known: StoredPin, misses: number): Promise<void> {
  const pin = { ...known, misses, missedAt: deviceNow() };
  useNoteLock.setState({ pin });
  await tolerate('counting wrong PINs', storePin(pin));
}

export function lockNow(): void {
  useNoteLock.setState(({ pin, lockings }) => ({ locked: pin !== undefined, lockings: lockings + 1 }));
}

/** Ends the wait of `askToUnlock`, unlocked or not. */
export function stopAsking(): void {
  const { reply, locked } = useNoteLock.getState();
  useNoteLock.setState({ reply: undefined });
  reply?.(!locked);
}

/** For once he has proved who he is. */
export async function unlock(): Promise<void> {
  const { pin } = useNoteLock.getState();
  useNoteLock.setState({ locked: false });
  stopAsking();
  if (pin?.misses) await storeMisses(pin, 0);
}

/** Whether the notebook is open, having asked for the PIN if it was not. Every export starts with this. */
export async function askToUnlock(): Promise<boolean> {
  if (!useNoteLock.getState().locked) return true;
  stopAsking();
  return new Promise((reply) => useNoteLock.setState({ reply }));
}

/** How long until a PIN may be tried. */
export function pinWait(): number {
  const { pin } = useNoteLock.getState();
  if (!pin) return 0;
  const wait = waitAfter(pin.misses);
  return Math.min(wait, Math.max(0, pin.missedAt + wait - deviceNow()));
}

export async function tryPin(typed: string): Promise<boolean> {
  const { pin } = useNoteLock.getState();
  if (!pin || pinWait() > 0) return false;
  const right = digestOf(typed, pin.salt) === pin.digest;
  await (right ? unlock() : storeMisses(pin, pin.misses + 1));
  return right;
}

export function setPin(typed: string, biometrics: boolean): Promise<void> {
  const salt = newId();
  return storePin({ salt, digest: digestOf(typed, salt), biometrics, misses: 0, missedAt: 0 });
}

export async function allowBiometrics(biometrics: boolean): Promise<void> {
  const { pin } = useNoteLock.getState();
  if (pin) await storePin({ ...pin, biometrics });
}

export async function removeLock(): Promise<void> {
  await storePin(undefined);
  await unlock();
}

export async function removeLockByPassword(password: string): Promise<void> {
  await accountsApi.checkPassword(password);
  await removeLock();
}

export function noteLeaving(): void {
  useNoteLock.setState(({ leftAt }) => ({ leftAt: leftAt ?? deviceNow() }));
}

export function noteReturn(): void {
  const { leftAt } = useNoteLock.getState();
  if (leftAt !== undefined && awayTooLong(leftAt, deviceNow())) lockNow();
  useNoteLock.setState({ leftAt: undefined });
}

/** Takes up an account's lock, locked. It needs no session, since it also guards what a signed-out phone offers. */
export async function loadLock(userId: string): Promise<void> {
  const stored = await readSecret(secretOf(userId));
  const pin = stored ? pinSchema.parse(JSON.parse(stored)) : undefined;
  useNoteLock.setState({ userId, pin });
  lockNow();
  // After a clock is set back, the wait starts again rather than last until the old time comes round.
  if (pin && pin.missedAt > deviceNow()) await storeMisses(pin, pin.misses);
}

export const noteLockPart: AccountPart = {
  open: ({ userId }) => loadLock(userId),
  close() {
    lockNow();
    stopAsking();
  },
  async wipe(userId, scope) {
    if (scope === 'all') await writeSecret(secretOf(userId), null);
  },
};
