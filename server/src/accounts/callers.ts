import { hash } from 'node:crypto';
import { CODES_PER_HOUR } from '@mens-social/core/accounts/schemas';
import { DAY_MS } from '@mens-social/core/days';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import { networkOf } from '../http/network';
import type { Allowance } from '../throttle';
import { DEVICES_PER_ACCOUNT } from '../users/sessions';

const NETWORKS_KEPT_MS = 90 * DAY_MS;

/** Where a call with no token comes from. */
export interface Caller {
  network: string;
  /** A random secret that one phone keeps, also while signed out. */
  deviceKey?: string;
}

export function callerOf({ ip, headers }: FastifyRequest): Caller {
  return { network: networkOf(ip), deviceKey: /^[\w-]{22,128}$/.exec(String(headers['x-device-key']))?.[0] };
}

/** Differs from one account to the next, so that the database does not show who shares a phone or a network. */
const hashFor = (userId: string, place: string): string => hash('sha256', `${userId} ${place}`, 'base64url');

export async function rememberDevice(ctx: Context, trx: Trx, userId: string, { deviceKey }: Caller): Promise<void> {
  if (!deviceKey) return;
  const lastSeenAt = ctx.now();
  const newest = trx
    .selectFrom('knownDevices')
    .select('keyHash')
    .where('userId', '=', userId)
    .orderBy('lastSeenAt', 'desc');
  await trx
    .deleteFrom('knownDevices')
    .where('userId', '=', userId)
    .where('keyHash', 'not in', newest.limit(DEVICES_PER_ACCOUNT - 1))
    .execute();
  await trx
    .insertInto('knownDevices')
    .values({ userId, keyHash: hashFor(userId, deviceKey), lastSeenAt })
    .onConflict((conflict) => conflict.columns(['userId', 'keyHash']).doUpdateSet({ lastSeenAt }))
    .execute();
}

export async function rememberCaller(ctx: Context, trx: Trx, userId: string, caller: Caller): Promise<void> {
  const lastSeenAt = ctx.now();
  await trx
    .insertInto('knownNetworks')
    .values({ userId, networkHash: hashFor(userId, caller.network), lastSeenAt })
    .onConflict((conflict) => conflict.columns(['userId', 'networkHash']).doUpdateSet({ lastSeenAt }))
    .execute();
  await rememberDevice(ctx, trx, userId, caller);
}

export async function forgetOldNetworks(ctx: Context): Promise<void> {
  const oldest = ctx.now() - NETWORKS_KEPT_MS;
  await ctx.write((trx) => trx.deleteFrom('knownNetworks').where('lastSeenAt', '<=', oldest).execute());
}

/** A try at one account, from a phone that its owner has used, a network that he has, or neither. */
export interface Attempt {
  email: string;
  known: 'device' | 'network' | undefined;
  /** Whose allowance it uses and whose turn it waits for: the phone's if that is known, and otherwise the network's. */
  lane: string;
}

/** An address with no account, and so no `userId`, is limited in the same way so as to look the same. */
export async function attemptAt(
  db: Db,
  email: string,
  userId = '',
  { network, deviceKey = '' }: Caller,
): Promise<Attempt> {
  const device = await db
    .selectFrom('knownDevices')
    .select('keyHash')
    .where((eb) => eb.and({ userId, keyHash: hashFor(userId, deviceKey) }))
    .executeTakeFirst();
  if (device) return { email, known: 'device', lane: device.keyHash };
  const usedBefore = await db
    .selectFrom('knownNetworks')
    .select('userId')
    .where((eb) => eb.and({ userId, networkHash: hashFor(userId, network) }))
    .executeTakeFirst();
  return { email, known: usedBefore && 'network', lane: network };
}

/** Each an hour, for one account: from one phone or network, and from all those that he has never signed in from. */
const HOURLY = {
  password: { here: 10, elsewhere: 100 },
  resetCode: { here: 10, elsewhere: 100 },
  resetMail: { here: CODES_PER_HOUR, elsewhere: 20 },
};

/**
 * What a stranger uses up is his own network's allowance, and at worst that of networks new to the account.
 * Neither touches another account on the same network, nor the owner on a phone that he has used.
 */
export function allowancesFor(
  action: keyof typeof HOURLY,
  { email, known, lane }: Attempt,
): [Allowance, ...Allowance[]] {
  const here = { key: `${action} ${email} ${lane}`, limit: HOURLY[action].here };
  return known ? [here] : [here, { key: `${action} ${email}`, limit: HOURLY[action].elsewhere }];
}
