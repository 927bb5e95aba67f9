// Turning email on needs the server's answer. Turning it off is a change of settings like any other.
import { RESET_CODE_MINUTES, type EmailConfirmation } from '@mens-social/core/accounts/schemas';
import { MINUTE_MS } from '@mens-social/core/days';
import { z } from 'zod';
import { emailApi } from '@/api/email';
import { ApiError, tolerate } from '@/api/errors';
import { deviceNow } from '@/platform/device';
import { useAccount, useMe } from '@/store/accounts/account';
import { countCode } from '@/store/accounts/mailed-codes';
import { confirmEmail } from '@/store/accounts/profile';
import { createAccountStore } from '@/sync/account-store';
import { syncNow } from '@/sync/pull';

/** The code that he has yet to enter. It is stored because a phone may close the app while he reads his mail. */
export const useSentCode = createAccountStore('email-code', z.object({ to: z.string(), expiresAt: z.number() }), {
  to: '',
  expiresAt: 0,
});

export function useAwaitsCode(): boolean {
  const { email } = useMe();
  const { to, expiresAt } = useSentCode();
  return to === email && deviceNow() < expiresAt;
}

export async function sendCode(): Promise<void> {
  await emailApi.sendCode();
  const to = useAccount.getState().user?.email ?? '';
  countCode(to);
  await tolerate('noting a code', useSentCode.save({ to, expiresAt: deviceNow() + RESET_CODE_MINUTES * MINUTE_MS }));
}

export async function forgetCode(): Promise<void> {
  await tolerate('forgetting a code', useSentCode.save({ to: '', expiresAt: 0 }));
}

async function switchOn(): Promise<void> {
  await emailApi.turnOn();
  // The server does not tell a phone of its own change.
  await syncNow();
  await forgetCode();
}

/** Answers false if he has been sent a code that he must enter first. */
export async function turnEmailOn(): Promise<boolean> {
  try {
    await switchOn();
    return true;
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'email_unconfirmed') throw error;
    await sendCode();
    return false;
  }
}

export async function enterCode(confirmation: EmailConfirmation): Promise<void> {
  await confirmEmail(confirmation);
  await switchOn();
}
