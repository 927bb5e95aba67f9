import { hash } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@mens-social/core/days';
import { countOf } from '@mens-social/core/text';
import type { Context } from './context';
import type { Trx } from './db/database';
import { RefusalError } from './errors';
import { createFairQueue, createLanes } from './fair-queue';

/** So many uses of `key` in a window that opens with the first. Counted in the database, so processes share it. */
export interface Allowance {
  key: string;
  limit: number;
  /** An hour unless given. */
  windowMs?: number;
}

// Keys hold email and network addresses, which are not to be stored.
const storedKey = ({ key }: Allowance): string => hash('sha256', key, 'base64url');

export function tooMany(what: string, waitMs: number, code = 'too_many_requests'): RefusalError {
  const wait = countOf(Math.ceil(waitMs / MINUTE_MS), 'minute');
  return new RefusalError(429, code, `Too many ${what}. Try again in ${wait}.`, {
    retryAfter: Math.ceil(waitMs / 1000),
  });
}

async function countUse(trx: Trx, allowance: Allowance, now: number): Promise<{ count: number; endsAt: number }> {
  const key = storedKey(allowance);
  const windowEnd = now + (allowance.windowMs ?? HOUR_MS);
  await trx
    .deleteFrom('throttles')
    .where('key', '=', key)
    // A window that has not begun was opened by a clock that ran ahead.
    .where((eb) => eb('endsAt', '<=', now).or('endsAt', '>', windowEnd + MINUTE_MS))
    .execute();
  return trx
    .insertInto('throttles')
    .values({ key, count: 1, endsAt: windowEnd })
    .onConflict((conflict) => conflict.column('key').doUpdateSet((eb) => ({ count: eb('throttles.count', '+', 1) })))
    .returning(['count', 'endsAt'])
    .executeTakeFirstOrThrow();
}

/** Counts one use, and answers whether the allowance covers it. */
export async function isWithin(ctx: Context, trx: Trx, allowance: Allowance): Promise<boolean> {
  return (await countUse(trx, allowance, ctx.now())).count <= allowance.limit;
}

/** Uses one of each allowance, or refuses with a 429. */
export async function spend(ctx: Context, trx: Trx, allowances: Allowance[]): Promise<void> {
  const now = ctx.now();
  for (const allowance of allowances) {
    const { count, endsAt } = await countUse(trx, allowance, now);
    if (count > allowance.limit) throw tooMany('tries', endsAt - now, 'too_many_tries');
  }
}

/** Gives back one use of each allowance. */
export async function refund(trx: Trx, allowances: Allowance[]): Promise<void> {
  for (const key of allowances.map(storedKey)) {
    await trx.deleteFrom('throttles').where('key', '=', key).where('count', '<=', 1).execute();
    await trx
      .updateTable('throttles')
      .set((eb) => ({ count: eb('count', '-', 1) }))
      .where('key', '=', key)
      .execute();
  }
}

export async function restoreAllowance(trx: Trx, allowance: Allowance): Promise<void> {
  await trx.deleteFrom('throttles').where('key', '=', storedKey(allowance)).execute();
}

/** A crowd on one network shares a counter's row. Taking turns here leaves PostgreSQL's pool to other requests. */
const inTurn = createFairQueue();

/** Like `spend`, in a write of its own. It waits behind others of its `lane` only. */
export const spendFirst = (ctx: Context, allowances: Allowance[], lane = ''): Promise<void> =>
  inTurn(lane, () => ctx.write((trx) => spend(ctx, trx, allowances)));

const guessesInLine = createLanes();

/**
 * Runs `guess`, which answers `undefined` when it was wrong; only wrong ones count. Call it outside any write.
 * A guess is paid for first, so parallel ones cannot pass the limit, and those of one `lane` take turns,
 * so parallel right ones are not mistaken for too many.
 */
export function limitGuesses<Found>(
  ctx: Context,
  allowances: [Allowance, ...Allowance[]],
  guess: () => Promise<Found | undefined>,
  lane = allowances[0].key,
): Promise<Found | undefined> {
  return guessesInLine(lane, async () => {
    await spendFirst(ctx, allowances, lane);
    let wrong = false;
    try {
      const found = await guess();
      wrong = found === undefined;
      return found;
    } finally {
      if (!wrong) await inTurn(lane, () => ctx.write((trx) => refund(trx, allowances)));
    }
  });
}

export async function sweepThrottles(ctx: Context): Promise<void> {
  await ctx.write((trx) => trx.deleteFrom('throttles').where('endsAt', '<=', ctx.now()).execute());
}
