import { hash } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@mens-social/core/days';
import { createQueue } from '@mens-social/core/queue';
import { countOf } from '@mens-social/core/text';
import type { Context } from './context';
import type { Trx } from './db/database';
import { RefusalError } from './errors';

/** So many uses of `key` in a window that opens with the first. Counted in the database, so processes share it. */
export interface Allowance {
  key: string;
  limit: number;
  /** An hour unless given. */
  windowMs?: number;
}

// Keys hold email and network addresses, which are not to be stored.
const storedKey = ({ key }: Allowance): string => hash('sha256', key, 'base64url');

/** Uses one of each allowance, or refuses with a 429. */
export async function spend(ctx: Context, trx: Trx, allowances: Allowance[]): Promise<void> {
  const now = ctx.now();
  for (const allowance of allowances) {
    const key = storedKey(allowance);
    await trx.deleteFrom('throttles').where('key', '=', key).where('endsAt', '<=', now).execute();
    const { count, endsAt } = await trx
      .insertInto('throttles')
      .values({ key, count: 1, endsAt: now + (allowance.windowMs ?? HOUR_MS) })
      .onConflict((conflict) => conflict.column('key').doUpdateSet((eb) => ({ count: eb('throttles.count', '+', 1) })))
      .returning(['count', 'endsAt'])
      .executeTakeFirstOrThrow();
    if (count > allowance.limit) {
      const wait = countOf(Math.ceil((endsAt - now) / MINUTE_MS), 'minute');
      throw new RefusalError(429, 'too_many_tries', `Too many tries. Try again in ${wait}.`);
    }
  }
}

async function refund(trx: Trx, allowances: Allowance[]): Promise<void> {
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
const inTurn = createQueue();

/** Like `spend`, in a write of its own. */
export const spendFirst = (ctx: Context, allowances: Allowance[]): Promise<void> =>
  inTurn(() => ctx.write((trx) => spend(ctx, trx, allowances)));

const guessesInLine = new Map<string, Promise<unknown>>();

/**
 * Runs `guess`, which answers `undefined` when it was wrong; only wrong ones count. Call it outside any write.
 * A guess is paid for first, so parallel ones cannot pass the limit, and those on the same first key take turns,
 * so parallel right ones are not mistaken for too many.
 */
export function limitGuesses<Found>(
  ctx: Context,
  allowances: [Allowance, ...Allowance[]],
  guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const [{ key }] = allowances;
  const outcome = Promise.resolve(guessesInLine.get(key)).then(async () => {
    await spendFirst(ctx, allowances);
    let wrong = false;
    try {
      const found = await guess();
      wrong = found === undefined;
      return found;
    } finally {
      if (!wrong) await inTurn(() => ctx.write((trx) => refund(trx, allowances)));
    }
  });
  const turn: Promise<unknown> = outcome
    .catch(() => {})
    .then(() => guessesInLine.get(key) === turn && guessesInLine.delete(key));
  guessesInLine.set(key, turn);
  return outcome;
}

export async function sweepThrottles(ctx: Context): Promise<void> {
  await ctx.write((trx) => trx.deleteFrom('throttles').where('endsAt', '<=', ctx.now()).execute());
}
