import { hash } from 'node:crypto';
import { addDays, type Day } from '@mens-social/core/days';
import { DAYS_AHEAD, type ReadingPull } from '@mens-social/core/reading';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { SignedInUser } from '../signed-in-user';
import { plannedDays } from './plan';
import { presentRead } from './queries';

const READS_PER_PAGE = 2000;

const latestRead = (db: Db, { userId }: { userId: string }) =>
  db.selectFrom('readingStreaks').select('revision').where('userId', '=', userId).execute();

const readsAfter = (db: Db, { userId, after }: { userId: string; after: number }) =>
  db
    .selectFrom('verseReads')
    .select(['date', 'reference', 'readAt', 'revision'])
    .where('userId', '=', userId)
    .where('revision', '>', after)
    .orderBy('revision')
    .limit(READS_PER_PAGE)
    .execute();

/**
 * His new reads, and the verses from yesterday (for a flight west) to two weeks ahead. The cursor is the revision of
 * the last read that the phone has, and a fingerprint of its verses, which are sent only when they differ.
 */
export async function pullReading(
  ctx: Context,
  user: SignedInUser,
  { cursor = '', today }: { cursor?: string; today: Day },
): Promise<ReadingPull> {
  const [from, to] = [addDays(today, -1), addDays(today, DAYS_AHEAD)];
  const [days, [{ revision: latest } = { revision: 0 }]] = await Promise.all([
    plannedDays(ctx, ctx.db, from, to),
    latestRead(ctx.db, { userId: user.id }),
  ]);
  const plan = { from, to, verses: days.flatMap(({ verse }) => verse ?? []) };
  const fingerprint = hash('sha256', JSON.stringify(plan), 'base64url').slice(0, 16);

  const [, position, held] = /^(\d+)\.(.+)$/.exec(cursor) ?? [];
  // A position that was never issued, as after a restore from backup, starts again from the beginning.
  const after = Number(position) <= latest ? Number(position) : 0;
  const rows = after === latest ? [] : await readsAfter(ctx.db, { userId: user.id, after });
  return {
    reads: rows.map(presentRead),
    plan: held === fingerprint ? null : plan,
    cursor: `${rows.at(-1)?.revision ?? after}.${fingerprint}`,
    more: rows.length === READS_PER_PAGE,
  };
}
