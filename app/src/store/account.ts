import { userSchema, type User } from '@mens-social/core/accounts';
import { createQueue } from '@mens-social/core/queue';
import { create } from 'zustand';
import { currentToken, setToken, tokenRejected } from '../api/client';
import { ApiError, tolerate } from '../api/errors';
import { syncApi } from '../api/sync';
import { readSecret, writeSecret } from '../platform/secrets';
import { deviceDisk } from '../sync/disk';
import { closeSession, openSession, wipeAccount, type AccountPart } from '../sync/session';

interface AccountState {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** Kept after sign-out, for screens that are still fading away. `status` says whether anyone is signed in. */
  user: User | null;
  /** Why the app cannot open, while `status` stays 'loading'. */
  problem: string | null;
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
  return openSession(user.id, () => {
    setToken(token);
    useAccount.setState({ status: 'signedIn', user });
  });
}

/** Stops all work for the open account and leaves its data on disk. */
export async function closeAccount(status: 'signedOut' | 'loading'): Promise<void> {
  setToken(null);
  useAccount.setState({ status });
  await closeSession();
}

async function forgetSignIn(): Promise<void> {
  await deviceDisk.removeMany(['user']);
  await writeSecret('token', null);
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
    const [storedToken, user] = await Promise.all([readSecret('token'), deviceDisk.get('user', userSchema)]);
    if (storedToken && user) await open(storedToken, user);
    else {
      // The iOS keychain outlives a reinstall, which leaves a token with no user beside it.
      await forgetSignIn();
      useAccount.setState({ status: 'signedOut' });
    }
    void revokeEndedToken();
  });
}

export function enterAccount(signedIn: { token: string; user: User }): Promise<void> {
  return inTurn(async () => {
    if (currentToken()) await closeAccount('signedOut');
    await writeSecret('token', signedIn.token);
    await deviceDisk.setMany([['user', signedIn.user]]);
    await open(signedIn.token, signedIn.user);
    void revokeEndedToken();
  });
}

/** Ends the session and wipes the account from this phone, unsent work included. */
export function signOut(): Promise<void> {
  const { user } = useAccount.getState();
  return inTurn(async () => {
    const ended = currentToken();
    await closeAccount('signedOut');
    await forgetSignIn();
    if (user) await wipeAccount(user.id, 'all');
    if (ended) await writeSecret('ended-token', ended);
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

/** Everything of his stays on disk, and his unsent work is sent when he signs in again. */
function leaveRejectedAccount(): void {
  const rejected = currentToken();
  void inTurn(async () => {
    if (currentToken() !== rejected) return;
    await closeAccount('signedOut');
    await forgetSignIn();
  });
}

export const accountPart: AccountPart = { run: () => [tokenRejected.on(leaveRejectedAccount)] };
