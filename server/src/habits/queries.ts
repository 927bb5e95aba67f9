import { NO_DAYS, type TickedDays } from '@mens-social/core/habits/ticked-days';
import { byAge, habitKind, isLiveHabit, type HabitRecord } from '@mens-social/core/records/habit';
import type { Db } from '../db/database';
import { listedRowsOf, recordIn } from '../sync/queries';

export interface StoredHabit {
  record: HabitRecord;
  doneDays: TickedDays;
}

const parseDoneDays = (json: string | undefined): TickedDays => (json ? (JSON.parse(json) as TickedDays) : NO_DAYS);

export async function loadDoneDays(db: Db, userId: string, habitId: string): Promise<TickedDays> {
  const row = await db
    .selectFrom('habitDays')
    .select('doneDays')
    .where('userId', '=', userId)
    .where('habitId', '=', habitId)
    .executeTakeFirst();
  return parseDoneDays(row?.doneDays);
}

/** Oldest first. */
export async function loadHabits(db: Db, userId: string): Promise<StoredHabit[]> {
  const [rows, days] = await Promise.all([
    listedRowsOf(db, habitKind, userId).execute(),
    db.selectFrom('habitDays').select(['habitId', 'doneDays']).where('userId', '=', userId).execute(),
  ]);
  const doneDays = new Map(days.map((row) => [row.habitId, row.doneDays]));
  const habits = rows.map((row) => recordIn(habitKind, row)).filter(isLiveHabit);
  return habits.sort(byAge).map((record) => ({ record, doneDays: parseDoneDays(doneDays.get(record.id)) }));
}
