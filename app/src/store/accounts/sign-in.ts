import type { Reset, Session, SignIn, SignUp } from '@mens-social/core/accounts/schemas';
import { accountsApi } from '@/api/accounts';
import { ApiError } from '@/api/errors';
import { deviceTimezone } from '@/platform/device';
import { deviceOffset } from '@/platform/zone';
import { enterAccount } from './account';

/** The emails whose sign-up or reset got no answer, and so may have been carried out. */
const unanswered = new Set<string>();

/** When the refusal `spent` may be the work of his own earlier try, his password settles it. */
async function enterBy(request: Promise<Session>, { email, password }: SignIn, spent: string): Promise<void> {
  const session = await request.catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    if (error.retryable) unanswered.add(email);
    if (error.code !== spent || !unanswered.has(email)) throw error;
    return accountsApi
      .signIn({ email, password })
      .catch((again: ApiError) => Promise.reject(again.status ? error : again));
  });
  unanswered.delete(email);
  await enterAccount(session);
}

export const signUp = (details: SignUp): Promise<void> =>
  enterBy(
    accountsApi.signUp({ ...details, timezone: deviceTimezone(), utcOffset: deviceOffset() }),
    details,
    'email_taken',
  );

export const signIn = async (details: SignIn): Promise<void> => enterAccount(await accountsApi.signIn(details));

export const resetPassword = (details: Reset): Promise<void> =>
  enterBy(accountsApi.reset(details), details, 'wrong_code');
