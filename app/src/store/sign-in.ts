import type { Reset, SignIn, SignUp } from '@mens-social/core/accounts';
import { accountsApi } from '../api/accounts';
import { deviceTimezone } from '../platform/device';
import { enterAccount } from './account';

export async function signUp(details: SignUp): Promise<void> {
  await enterAccount(await accountsApi.signUp({ ...details, timezone: deviceTimezone() }));
}

export async function signIn(details: SignIn): Promise<void> {
  await enterAccount(await accountsApi.signIn(details));
}

export async function resetPassword(details: Reset): Promise<void> {
  await enterAccount(await accountsApi.reset(details));
}
