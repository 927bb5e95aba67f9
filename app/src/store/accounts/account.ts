import { userSchema, type User } from '@mens-social/core/accounts/schemas';
import { createQueue } from '@mens-social/core/queue';
import { sessionEndSchema, type SessionEnd } from '@mens-social/core/accounts/session-end';
import { z } from 'zod';
import { create } from 'zustand';
import { currentToken, setToken, tokenRejected } from '@/api/client';
import { introduceThisPhone } from '@/api/device-key';
import { ApiError, tolerate } from '@/api/errors';
import { syncApi } from '@/api/sync';
import { readSecret, writeSecret } from '@/platform/secrets';
import { deviceDisk } from '@/sync/disk';
import { draftCount } from '@/sync/drafts';
import { unsentCount } from '@/sync/outbox';
import { isNewEpoch } from '@/sync/records-pull';
import { closeParts, openParts, wipeAccount, type AccountPart, type WipeScope } from '@/sync/account-parts';
import { forgetAwaitedCodes, loadAwaitedCodes } from './awaited-codes';
import { offerRescue } from './notebook-rescue';

/** Why he is signed out, if not by his own choice, and whether the phone holds work that the server lacks. */
const endingSchema = z.object({
  reason: sessionEndSchema,
  unsent: z.boolean(),
});
export type Ending = z.infer<typeof endingSchema>;

const wipeSchema = z.object({ userId: z.string(), scope: z.enum(['all', 'allButUnsent']) });

/** A token that is merely unknown or idle wipes nothing, since this phone may hold the last copy. */
const WIPED_WHEN: Partial<Record<SessionEnd, WipeScope>> = { deleted: 'all', revoked: 'allButUnsent' };

interface AccountState {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** Kept after sign-out, for screens that are still fading away. `status` says whether anyone is signed in. */
  user: User | null;
  /** Why the app cannot open, while `status` stays 'loading'. */
  problem: string | null;
  ending?: Ending;
}

export const useAccount = create<AccountState>(() => ({ status: 'loading', user: null, problem: null }));

/** The signed-in man, for screens that show only to him. */
export function useMe(): User {
  const user = useAccount((account) => account.user);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}

/** Accounts open and close strictly one after another. */
const inTurn = createQueue();

function open(token: string, user: User): Promise<void> {
  return openParts(user.id, () => {
    setToken(token);
    useAccount.setState({ status: 'signedIn', user });
  });
}

/** Stops all work for the open account and leaves its data on disk. */
export async function closeAccount(status: 'signedOut' | 'loading'): Promise<void> {
  setToken(null);
  useAccount.setState({ status });
  await closeParts();
}

async function forgetSignIn(): Promise<void> {
  await deviceDisk.removeMany(['user']);
  await writeSecret('token', null);
}

async function finishLeaving(wipe: z.infer<typeof wipeSchema> | undefined): Promise<void> {
  await forgetSignIn();
  if (wipe) await wipeAccount(wipe.userId, wipe.scope);
  await deviceDisk.removeMany(['wipe']);
}

async function leave(scope: WipeScope | undefined, ending?: Ending): Promise<void> {
  const { user } = useAccount.getState();
  const wipe = user && scope ? { userId: user.id, scope } : undefined;
  useAccount.setState({ ending: undefined });
  await closeAccount('signedOut');
  // Noted first, since the app may be killed half way, or be running with no screen. A full disk stops no wipe.
  const notes = Object.entries({ wipe, ending }).filter(([, note]) => note);
  await tolerate('noting a sign-out', deviceDisk.setMany(notes));
  await forgetAwaitedCodes();
  await finishLeaving(wipe);
  useAccount.setState({ ending });
}

/** Ends on the server a session that was signed out of here. With no network, a later launch does. */
async function revokeEndedToken(): Promise<void> {
  const ended = await readSecret('ended-token');
  if (!ended) return;
  try {
    await syncApi.endSession(ended);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 401) return;
  }
  await writeSecret('ended-token', null);
}

export function resumeAccount(): Promise<void> {
  return inTurn(async () => {
    const [storedToken, user, wipe] = await Promise.all([
      readSecret('token'),
      deviceDisk.get('user', userSchema),
      deviceDisk.get('wipe', wipeSchema),
      loadAwaitedCodes(),
    ]);
    if (storedToken && user && !wipe) await open(storedToken, user);
    else {
      // The iOS keychain outlives a reinstall, which leaves a token with no user beside it.
      await finishLeaving(wipe);
      useAccount.setState({ status: 'signedOut', ending: await deviceDisk.get('ending', endingSchema) });
    }
    void revokeEndedToken();
  });
}

export function enterAccount(signedIn: { token: string; user: User }): Promise<void> {
  return inTurn(async () => {
    if (currentToken()) await closeAccount('signedOut');
    await deviceDisk.removeMany(['ending', 'wipe']);
    await forgetAwaitedCodes();
    await writeSecret('token', signedIn.token);
    await deviceDisk.setMany([['user', signedIn.user]]);
    await open(signedIn.token, signedIn.user);
    void revokeEndedToken();
  });
}

/** Ends the session and wipes the account from this phone, unsent work included. */
export function signOut(reason?: 'deleted'): Promise<void> {
  return inTurn(async () => {
    const ended = currentToken();
    await leave('all', reason && { reason, unsent: false });
    if (ended && !reason) await writeSecret('ended-token', ended);
    void revokeEndedToken();
  });
}

export async function setUser(user: User): Promise<void> {
  const account = useAccount.getState();
  if (!currentToken() || account.user?.id !== user.id || JSON.stringify(account.user) === JSON.stringify(user)) return;
  useAccount.setState({ user });
  // The server has it, so a full disk loses nothing.
  await tolerate('keeping his profile', deviceDisk.setMany([['user', user]]));
}

/** Unless the account is gone, his unsent work stays, and is sent when he signs in again. */
function leaveRejectedAccount({ details }: ApiError, epoch: string): void {
  const reason = sessionEndSchema.parse(details.reason);
  const rejected = currentToken();
  void inTurn(async () => {
    if (currentToken() !== rejected) return;
    const userId = useAccount.getState().user?.id ?? '';
    const ending = { reason, unsent: unsentCount() + draftCount() > 0 };
    // After a restore, what the server once acknowledged may be on this phone alone.
    if (reason !== 'deleted' && (await isNewEpoch(userId, epoch))) {
      await tolerate('noting a restored server', offerRescue(userId, useAccount.getState().user?.displayName ?? ''));
      await leave(undefined, ending);
    } else await leave(WIPED_WHEN[reason], ending);
  });
}

export const accountPart: AccountPart = {
  run() {
    void tolerate('introducing this phone', introduceThisPhone());
    return [tokenRejected.on(leaveRejectedAccount)];
  },
};
