import type { AccountDeletion } from '@mens-social/core/accounts';
import { z } from 'zod';
import { accountsApi } from '../api/accounts';
import { serverTimeSeen, tokenRejected } from '../api/client';
import { ApiError } from '../api/errors';
import { deviceNow } from '../platform/device';
import { joinParts } from '../sync/session';
import { signOut } from './account';
import { createAccountStore } from '../sync/account-store';

/** Whether he asked for deletion and no answer came. It is on disk, since the app may be closed before he learns. */
const useDeletion = createAccountStore('deletion', z.object({ unanswered: z.boolean() }), { unanswered: false });

/** When the last attempt ended; Infinity while one is under way. */
let attemptEnded = 0;

// A full disk must not stand between a man and deleting his account.
const remember = (unanswered: boolean): Promise<unknown> => Promise.allSettled([useDeletion.save({ unanswered })]);

export async function deleteAccount(deletion: AccountDeletion): Promise<void> {
  attemptEnded = Infinity;
  await remember(true);
  try {
    await accountsApi.erase(deletion);
  } catch (error) {
    if (error instanceof ApiError && !error.retryable) await remember(false);
    throw error;
  } finally {
    attemptEnded = deviceNow();
  }
  await signOut();
}

export const deletionPart = joinParts(useDeletion, {
  run: () => [
    // An ended session usually keeps his data for his return. After an unanswered deletion there is none to return to.
    tokenRejected.on(() => {
      if (useDeletion.getState().unanswered) void signOut();
    }),
    // A later request that succeeds shows that the deletion never arrived.
    serverTimeSeen.on((_serverTime, sentAt) => {
      if (useDeletion.getState().unanswered && sentAt > attemptEnded) void remember(false);
    }),
  ],
});
