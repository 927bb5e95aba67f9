import { hash } from 'node:crypto';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { Allowance } from '../throttle';

const networkHash = (userId: string, network: string): string => hash('sha256', `${userId} ${network}`, 'base64url');

export async function rememberNetwork(ctx: Context, trx: Trx, userId: string, network: string): Promise<void> {
  const lastSeenAt = ctx.now();
  await trx
    .insertInto('knownNetworks')
    .values({ userId, networkHash: networkHash(userId, network), lastSeenAt })
    .onConflict((conflict) => conflict.columns(['userId', 'networkHash']).doUpdateSet({ lastSeenAt }))
    .execute();
}

/** Each an hour, for one account: from one network, and from all the networks that he has never signed in from. */
const HOURLY = {
  password: { here: 10, elsewhere: 100 },
  resetCode: { here: 10, elsewhere: 100 },
  resetMail: { here: 5, elsewhere: 20 },
};

export interface Attempt {
  email: string;
  network: string;
  /** Absent where the address has no account, which is limited in the same way so as to look the same. */
  userId: string | undefined;
}

export function allowanceHere(action: keyof typeof HOURLY, { email, network }: Attempt): Allowance {
  return { key: `${action} ${email} ${network}`, limit: HOURLY[action].here };
}

/**
 * What a stranger uses up is his own network's allowance, and at worst that of networks new to the account.
 * Neither touches another account on the same network, nor the owner where he has signed in before.
 */
export async function allowancesFor(
  ctx: Context,
  action: keyof typeof HOURLY,
  attempt: Attempt,
): Promise<[Allowance, ...Allowance[]]> {
  const { email, network, userId = '' } = attempt;
  const known = await ctx.db
    .selectFrom('knownNetworks')
    .select('userId')
    .where('userId', '=', userId)
    .where('networkHash', '=', networkHash(userId, network))
    .executeTakeFirst();
  const here = allowanceHere(action, attempt);
  return known ? [here] : [here, { key: `${action} ${email}`, limit: HOURLY[action].elsewhere }];
}
