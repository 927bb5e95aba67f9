import type { HabitsPull } from '@mens-social/core/habits';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { SignedInUser } from '../signed-in-user';
import { parseRecord } from './queries';

const HABITS_PER_PAGE = 200;
/** Well above the ticks of one write, which share a revision and so must share a page. */
const LOGS_PER_PAGE = 2000;

interface Span {
  userId: string;
  after: number;
  upTo: number;
}

const latestRevision = (db: Db, { userId }: { userId: string }) =>
  db.selectFrom('users').select('revision').where('id', '=', userId).execute();

const changedHabits = (db: Db, { userId, after, upTo }: Span) =>
  db
    .selectFrom('habits')
    .select(['id', 'record', 'revision'])
    .where('userId', '=', userId)
    .where('revision', '>', after)
    .where('revision', '<=', upTo)
    .orderBy('revision')
    .limit(HABITS_PER_PAGE + 1)
    .execute();

const changedLogs = (db: Db, { userId, after, upTo }: Span) =>
  db
    .selectFrom('habitLogs')
    .select(['habitId', 'date', 'done', 'revision'])
    .where('userId', '=', userId)
    .where('revision', '>', after)
    .where('revision', '<=', upTo)
    .orderBy('revision')
    .limit(LOGS_PER_PAGE + 1)
    .execute();

/** What changed after the cursor, which is a revision. A page ends on a whole revision. */
export async function pullHabits(
  ctx: Context,
  user: SignedInUser,
  { cursor }: { cursor?: string },
): Promise<HabitsPull> {
  // Read first: whatever commits between the queries below lies beyond it, and comes whole in the next pull.
  const [{ revision: upTo } = { revision: 0 }] = await latestRevision(ctx.db, { userId: user.id });
  // A cursor that was never issued, as after a restore from backup, starts again from the beginning.
  const after = cursor && /^\d+$/.test(cursor) && Number(cursor) <= upTo ? Number(cursor) : 0;
  const span = { userId: user.id, after, upTo };
  const [habitRows, logRows] =
    after === upTo ? [[], []] : await Promise.all([changedHabits(ctx.db, span), changedLogs(ctx.db, span)]);

  const firstLeftOut = [habitRows[HABITS_PER_PAGE], logRows[LOGS_PER_PAGE]];
  const end = Math.min(...firstLeftOut.map((row) => (row ? row.revision - 1 : upTo)));
  const habits = habitRows.filter(({ revision }) => revision <= end);
  return {
    since: cursor ?? null,
    cursor: String(end),
    more: end < upTo,
    habits: habits.flatMap(({ record }) => (record === null ? [] : [parseRecord(record)])),
    deleted: habits.filter(({ record }) => record === null).map(({ id }) => id),
    logs: logRows
      .filter(({ revision }) => revision <= end)
      .map(({ habitId, date, done }) => ({ habitId, date, done: done === 1 })),
  };
}
