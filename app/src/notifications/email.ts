// Turning email on needs the server's answer. Turning it off is a change of settings like any other.
import type { EmailConfirmation } from '@mens-social/core/accounts/schemas';
import { emailApi } from '@/api/email';
import { ApiError } from '@/api/errors';
import { useAccount, useMe } from '@/store/accounts/account';
import { awaitCode, stopAwaitingCode, useAwaitedCode } from '@/store/accounts/awaited-codes';
import { countCode } from '@/store/accounts/mailed-codes';
import { confirmEmail } from '@/store/accounts/profile';
import { syncNow } from '@/sync/pull';

export function useAwaitsCode(): boolean {
  const { email } = useMe();
  return useAwaitedCode('ownEmail')?.email === email;
}

export async function sendCode(): Promise<void> {
  await emailApi.sendCode();
  const to = useAccount.getState().user?.email ?? '';
  countCode(to);
  awaitCode('ownEmail', to);
}

export const forgetCode = (): void => stopAwaitingCode('ownEmail');

async function switchOn(): Promise<void> {
  await emailApi.turnOn();
  // The server does not tell a phone of its own change.
  await syncNow();
  forgetCode();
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
