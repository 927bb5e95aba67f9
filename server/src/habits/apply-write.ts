import { latestDayOnEarth } from '@mens-social/core/days';
import { CHANGES_PER_HABIT, TOO_MANY_HABITS, type HabitWrite } from '@mens-social/core/habits';
import { applyHabitWrite, habitState, latestTicks } from '@mens-social/core/habits-merge';
import { LIMITS } from '@mens-social/core/limits';
import type { Trx } from '../db/database';
import { notFound, RefusalError } from '../errors';
import { nextRevision } from '../users/revision';
import { capTimes, type CappedTimes } from './capped-times';
import { countHabits, eraseLogs, findHabitRow, parseDoneDays, parseRecord, putHabitRow, putTicks } from './queries';

/** `deleted`: the habit is gone, by this write or an earlier one. Nothing brings it back, since its logs are erased. */
export type Outcome = 'stored' | 'deleted' | RefusalError;

const NO_MORE_HABITS = `This account has had ${LIMITS.habitsEverPerUser.toLocaleString('en')} habits, deleted ones included. Rename one instead.`;

/** Every change to a habit comes through here. A tick that is refused does not hold up the rest of its write. */
export async function applyWrite(trx: Trx, userId: string, claimed: HabitWrite, now: number): Promise<Outcome> {
  const key = { userId, id: claimed.id };
  const revision = await nextRevision(trx, userId);
  const row = await findHabitRow(trx, key);
  if (row?.record === null) return 'deleted';

  const { write, capped } = capTimes(claimed, JSON.parse(row?.cappedTimes ?? '[]') as CappedTimes, now);
  const record = applyHabitWrite(row?.record ? parseRecord(row.record) : undefined, write);
  if (!record) return notFound('That habit');

  const { living, ever } = row ? { living: 0, ever: 0 } : await countHabits(trx, userId);
  const hasRoom = ever < LIMITS.habitsEverPerUser;
  if (write.deletedAt && write.deletedAt >= habitState(record).updatedAt) {
    await eraseLogs(trx, key);
    // Where no new id is taken, one that was deleted before it was sent needs no row to keep it away.
    if (hasRoom) await putHabitRow(trx, { ...key, record: null, cappedTimes: '[]', revision });
    return 'deleted';
  }
  if (!hasRoom) return new RefusalError(409, 'too_many_habits', NO_MORE_HABITS);
  if (living >= LIMITS.habitsPerUser) return new RefusalError(409, 'too_many_habits', TOO_MANY_HABITS);
  if (Math.max(record.weekdays.length, record.archived.length) > CHANGES_PER_HABIT)
    return new RefusalError(409, 'too_many_changes', 'This habit has been changed too often. Start a new one.');

  const stored = { record: JSON.stringify(record), cappedTimes: JSON.stringify(capped) };
  if (stored.record !== row?.record || stored.cappedTimes !== row.cappedTimes)
    await putHabitRow(trx, { ...key, ...stored, revision });

  const ticks = latestTicks(write.ticks ?? []);
  const lastDay = latestDayOnEarth(now);
  await putTicks(
    trx,
    { ...key, doneDays: parseDoneDays(row?.doneDays) },
    ticks.filter(({ date }) => date <= lastDay),
    revision,
  );
  const early = ticks.find(({ date, done }) => done && date > lastDay);
  return early ? new RefusalError(400, 'future_date', `${early.date} has not come yet.`) : 'stored';
}
