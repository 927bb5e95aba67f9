import { NO_DAYS, withTicks, type DayMarks } from '@mens-social/core/day-marks';
import type { HabitRecord, Tick } from '@mens-social/core/habits';
import { byAge } from '@mens-social/core/habits-merge';
import type { Db, Trx } from '../db/database';
import type { HabitRow } from '../db/tables/habits';

export interface HabitKey {
  userId: string;
  id: string;
}

export const parseRecord = (json: string): HabitRecord => JSON.parse(json) as HabitRecord;

export const parseDoneDays = (json?: string | null): DayMarks => (json ? (JSON.parse(json) as DayMarks) : NO_DAYS);

export interface StoredHabit {
  record: HabitRecord;
  doneDays: DayMarks;
}

const parseHabit = (row: { record: string; doneDays: string | null }): StoredHabit => ({
  record: parseRecord(row.record),
  doneDays: parseDoneDays(row.doneDays),
});

const habitRow = (db: Db, { userId, id }: HabitKey) =>
  db.selectFrom('habits').selectAll().where('userId', '=', userId).where('id', '=', id).execute();

export const findHabitRow = async (db: Db, key: HabitKey): Promise<HabitRow | undefined> =>
  (await habitRow(db, key))[0];

export const putHabitRow = (
  db: Db,
  { userId, id, record, cappedTimes, revision }: Omit<HabitRow, 'doneDays'>,
): Promise<unknown> =>
  db
    .insertInto('habits')
    .values({ userId, id, record, cappedTimes, revision })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ record, cappedTimes, revision }))
    .execute();

export function countHabits(db: Db, userId: string): Promise<{ living: number; ever: number }> {
  return db
    .selectFrom('habits')
    .select(({ fn }) => [fn.count<number>('record').as('living'), fn.countAll<number>().as('ever')])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

const livingHabits = (db: Db, { userId }: { userId: string }) =>
  db
    .selectFrom('habits')
    .select(['record', 'doneDays'])
    .where('userId', '=', userId)
    .where('record', 'is not', null)
    .$narrowType<{ record: string }>()
    .execute();

/** Oldest first. */
export async function loadHabits(db: Db, userId: string): Promise<StoredHabit[]> {
  const habits = (await livingHabits(db, { userId })).map(parseHabit);
  return habits.sort((a, b) => byAge(a.record, b.record));
}

export async function findHabit(db: Db, key: HabitKey): Promise<StoredHabit | undefined> {
  const row = await findHabitRow(db, key);
  return row?.record ? parseHabit({ record: row.record, doneDays: row.doneDays }) : undefined;
}

const setDoneDays = (db: Db, { userId, id, doneDays }: HabitKey & { doneDays: string | null }) =>
  db.updateTable('habits').set({ doneDays }).where('userId', '=', userId).where('id', '=', id).execute();

/** Each day takes its latest tick. `ticks` must name no day twice. */
export async function putTicks(
  trx: Trx,
  { userId, id, doneDays }: HabitKey & { doneDays: DayMarks },
  ticks: Tick[],
  revision: number,
): Promise<void> {
  if (ticks.length === 0) return;
  const winners = await trx
    .insertInto('habitLogs')
    .values(
      ticks.map(({ date, done, at }) => ({
        userId,
        habitId: id,
        date,
        done: Number(done),
        editedAt: Date.parse(at),
        revision,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'habitId', 'date'])
        .doUpdateSet((eb) => ({ done: eb.ref('excluded.done'), editedAt: eb.ref('excluded.editedAt'), revision }))
        .whereRef('habitLogs.editedAt', '<=', 'excluded.editedAt'),
    )
    .returning(['date', 'done'])
    .execute();
  const changes = winners.map(({ date, done }) => ({ date, done: done === 1 }));
  await setDoneDays(trx, { userId, id, doneDays: JSON.stringify(withTicks(doneDays, changes)) });
}

export async function eraseLogs(trx: Trx, { userId, id }: HabitKey): Promise<void> {
  await trx.deleteFrom('habitLogs').where('userId', '=', userId).where('habitId', '=', id).execute();
  await setDoneDays(trx, { userId, id, doneDays: null });
}
