import { hash } from 'node:crypto';
import { addDays, type Day } from '@mens-social/core/days';
import { DAYS_AHEAD, type ReadingPull } from '@mens-social/core/reading';
import { readKind } from '@mens-social/core/records/read';
import type { Pull } from '@mens-social/core/sync';
import { openShelf } from '../bibles/shelf';
import type { Context } from '../context';
import type { SignedInUser } from '../signed-in-user';
import { changesSince } from '../sync/pull';
import { recordIn } from '../sync/queries';
import { plannedDays } from './plan';
import { presentRead } from './queries';
import { catalogueOf } from './scripture';
import { readerOf, translate } from './translate';

type From = { cursor?: string; today: Day };

const fingerprintOf = (content: object): string => hash('sha256', JSON.stringify(content), 'base64url').slice(0, 16);

export async function pullCatalogue(ctx: Context, _user: SignedInUser, { cursor }: From): Promise<Pull['scripture']> {
  const catalogue = await catalogueOf(ctx, await openShelf(ctx.db));
  const fingerprint = fingerprintOf(catalogue);
  return { catalogue: cursor === fingerprint ? null : catalogue, cursor: fingerprint, more: false };
}

/** The verses from yesterday (for a flight west) to two weeks ahead, sent only if the cursor is not their fingerprint. */
export async function pullPlan(ctx: Context, user: SignedInUser, { cursor, today }: From): Promise<Pull['plan']> {
  const [from, to] = [addDays(today, -1), addDays(today, DAYS_AHEAD)];
  const [days, reader] = await Promise.all([plannedDays(ctx, ctx.db, from, to), readerOf(ctx.db, user.id)]);
  const plan = { from, to, verses: days.flatMap(({ verse }) => (verse ? translate(verse, reader) : [])) };
  const fingerprint = fingerprintOf(plan);
  return { plan: cursor === fingerprint ? null : plan, cursor: fingerprint, more: false };
}

/** His reads and the plan as one section, whose cursor joins theirs. */
export async function pullReading(
  ctx: Context,
  user: SignedInUser,
  { cursor = '', today }: From,
): Promise<ReadingPull> {
  const [, after, held] = /^(\d+)\.(.+)$/.exec(cursor) ?? [];
  const [{ rows, end, more }, planned] = await Promise.all([
    changesSince(ctx.db, { userId: user.id, after: Number(after), size: 2000, kinds: [readKind] }),
    pullPlan(ctx, user, { cursor: held, today }),
  ]);
  return {
    reads: rows.map((row) => presentRead(recordIn(readKind, row))),
    plan: planned.plan,
    cursor: `${end}.${planned.cursor}`,
    more,
  };
}
