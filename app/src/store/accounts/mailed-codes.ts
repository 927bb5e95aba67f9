import { CODES_PER_HOUR } from '@mens-social/core/accounts/schemas';
import { HOUR_MS, MINUTE_MS } from '@mens-social/core/days';
import { accountsApi } from '@/api/accounts';
import { deviceNow } from '@/platform/device';
import { awaitCode } from './awaited-codes';

/** Time for an email to arrive, since a new code ends the one before. */
const PAUSE_MS = MINUTE_MS;

/** When this phone last asked for codes for each address, newest first. */
const askedAt = new Map<string, number[]>();

const mailbox = (email: string): string => email.trim().toLowerCase();

export function countCode(email: string): void {
  askedAt.set(mailbox(email), [deviceNow(), ...(askedAt.get(mailbox(email)) ?? [])].slice(0, CODES_PER_HOUR));
}

/** The server cannot say, for its answer would tell who has an account. */
export function secondsUntilNextCode(email: string): number {
  const times = askedAt.get(mailbox(email)) ?? [];
  const next = Math.max((times[0] ?? 0) + PAUSE_MS, (times[CODES_PER_HOUR - 1] ?? 0) + HOUR_MS);
  return Math.max(0, Math.ceil((next - deviceNow()) / 1000));
}

/** Answers with the server's words, which are the same for every address. */
export async function askForResetCode(email: string): Promise<string> {
  const { message } = await accountsApi.forgot(email);
  countCode(email);
  awaitCode('reset', email, message);
  return message;
}
