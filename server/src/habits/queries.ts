import type { Day } from '@mens-social/core/days';
import type { HabitRecord, Tick } from '@mens-social/core/habits';
import { byAge } from '@mens-social/core/habits-merge';
import { compileOnce } from '../db/compile-once';
import type { Db, Trx } from '../db/database';
import type { HabitRow } from './tables';

export interface HabitKey {
  userId: string;
  id: string;
}

export const parseRecord = (json: string): HabitRecord => JSON.parse(json) as HabitRecord;

const habitRow = compileOnce((db, { userId, id }: HabitKey) =>
  db.selectFrom('habits').selectAll().where('userId', '=', userId).where('id', '=', id),
);

export const findHabitRow = async (db: Db, key: HabitKey): Promise<HabitRow | undefined> =>
  (await habitRow(db, key))[0];

export const putHabitRow = compileOnce((db, { userId, id, record, cappedTimes, revision }: HabitRow) =>
  db
    .insertInto('habits')
    .values({ userId, id, record, cappedTimes, revision })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ record, cappedTimes, revision })),
);

export async function countHabits(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('habits')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where('record', 'is not', null)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** His habits, or the one with `id`, oldest first, each with its done days. */
export async function loadHabits(
  db: Db,
  userId: string,
  id?: string,
): Promise<{ record: HabitRecord; doneDays: Day[] }[]> {
  const habits = db.selectFrom('habits').select('record').where('userId', '=', userId).where('record', 'is not', null);
  const logs = db
    .selectFrom('habitLogs')
    .select(['habitId', 'date'])
    .where('userId', '=', userId)
    .where('done', '=', 1);
  const [habitRows, logRows] = await Promise.all([
    (id ? habits.where('id', '=', id) : habits).$narrowType<{ record: string }>().execute(),
    (id ? logs.where('habitId', '=', id) : logs).orderBy('habitId').orderBy('date').execute(),
  ]);
  const records = habitRows.map(({ record }) => parseRecord(record)).sort(byAge);
  const loaded = new Map(records.map((record) => [record.id, { record, doneDays: [] as Day[] }]));
  for (const { habitId, date } of logRows) loaded.get(habitId)?.doneDays.push(date);
  return [...loaded.values()];
}

/** Each day takes its latest tick. `ticks` must name no day twice. */
export async function putTicks(trx: Trx, { userId, id }: HabitKey, ticks: Tick[], revision: number): Promise<void> {
  if (ticks.length === 0) return;
  await trx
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
    .execute();
}

export async function isDone(db: Db, { userId, id }: HabitKey, date: Day): Promise<boolean> {
  const log = await db
    .selectFrom('habitLogs')
    .select('done')
    .where((eb) => eb.and({ userId, habitId: id, date }))
    .executeTakeFirst();
  return log?.done === 1;
}

export async function eraseLogs(trx: Trx, { userId, id }: HabitKey): Promise<void> {
  await trx.deleteFrom('habitLogs').where('userId', '=', userId).where('habitId', '=', id).execute();
}
