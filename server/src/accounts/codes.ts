import { randomInt } from 'node:crypto';
import { RESET_CODE_DIGITS, RESET_CODE_MINUTES } from '@mens-social/core/accounts/schemas';
import { MINUTE_MS } from '@mens-social/core/days';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import { RefusalError } from '../errors';

/** A code to send by email. */
export const newCode = (): string => String(randomInt(10 ** (RESET_CODE_DIGITS - 1), 10 ** RESET_CODE_DIGITS));

export const wrongCode = (): RefusalError =>
  new RefusalError(
    400,
    'wrong_code',
    'That code is wrong or has expired. Check the newest email, or ask for a new code.',
  );

/** A code that would last longer than any can was made by a clock that ran ahead. */
export const isLiveCode = (now: number): Expression<SqlBool> =>
  sql`"triesLeft" > 0 and "expiresAt" > ${now} and "expiresAt" < ${now + 2 * RESET_CODE_MINUTES * MINUTE_MS}`;
