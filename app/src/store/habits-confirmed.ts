import { markedDays, NO_DAYS, withTicks, type DayMarks } from '@mens-social/core/day-marks';
import type { Day } from '@mens-social/core/days';
import type { HabitLog, HabitRecord, HabitsPull } from '@mens-social/core/habits';
import { createQueue } from '@mens-social/core/queue';
import { z } from 'zod';
import { create } from 'zustand';
import type { Disk } from '../sync/disk';
import { joinParts } from '../sync/session';

/** His habits as the server has confirmed them, up to `cursor`. */
export interface ConfirmedHabits {
  records: ReadonlyMap<string, HabitRecord>;
  doneDays: ReadonlyMap<string, DayMarks>;
  cursor: string | null;
}

/** Done days are stored a year at a time, as `MM-DD`, so no entry outgrows 3 KB and a tick rewrites only one. */
interface StoredYear {
  habitId: string;
  year: string;
  days: string[];
}

const CURSOR_KEY = 'habits-cursor';
const recordKey = (id: string): string => `habit:${id}`;
const YEARS = 'habit-year:';
const yearKey = (habitId: string, year: string): string => `${YEARS}${habitId}:${year}`;
const yearOf = (day: Day): string => day.slice(0, 4);

const NONE: ConfirmedHabits = { records: new Map(), doneDays: new Map(), cursor: null };

export const useConfirmedHabits = create<ConfirmedHabits>(() => NONE);

let accountDisk: Disk | undefined;

function withLogs(before: ConfirmedHabits['doneDays'], logs: HabitLog[]): Map<string, DayMarks> {
  const byHabit = new Map(logs.map(({ habitId }) => [habitId, [] as HabitLog[]]));
  for (const log of logs) byHabit.get(log.habitId)?.push(log);
  const after = new Map(before);
  for (const [id, ticks] of byHabit) after.set(id, withTicks(before.get(id) ?? NO_DAYS, ticks));
  return after;
}

export const confirmedHabits = joinParts({
  async open({ disk }) {
    const stored = async <Value>(prefix: string): Promise<Value[]> =>
      (await disk.getMany(await disk.keys(prefix), z.custom<Value>())).filter((value) => value !== undefined);
    const [records, years, cursor = null] = await Promise.all([
      stored<HabitRecord>(recordKey('')),
      stored<StoredYear>(YEARS),
      disk.get(CURSOR_KEY, z.string()),
    ]);
    const logs = years.flatMap(({ habitId, year, days }) =>
      days.map((day) => ({ habitId, date: `${year}-${day}`, done: true })),
    );
    const doneDays = withLogs(NONE.doneDays, logs);
    useConfirmedHabits.setState({ records: new Map(records.map((record) => [record.id, record])), doneDays, cursor });
    accountDisk = disk;
  },
  close() {
    accountDisk = undefined;
    useConfirmedHabits.setState(NONE);
  },
});

function withChanges(before: ConfirmedHabits, { habits, deleted, logs, cursor }: HabitsPull): ConfirmedHabits {
  const records = new Map([...before.records, ...habits.map((record) => [record.id, record] as const)]);
  const doneDays = withLogs(before.doneDays, logs);
  for (const id of deleted) {
    records.delete(id);
    doneDays.delete(id);
  }
  return { records, doneDays, cursor };
}

async function store(disk: Disk, page: HabitsPull): Promise<void> {
  const before = useConfirmedHabits.getState();
  // A pull and a send can be under way together. Both begin at or before the stored cursor, so only an end that is
  // further on has anything new. The end moves backwards only when the server itself went back to a backup.
  const isNews = page.since === before.cursor ? page.cursor !== before.cursor : +page.cursor > Number(before.cursor);
  if (disk !== accountDisk || !isNews) return;
  const after = withChanges(before, page);
  const touched = new Map(page.logs.map((log) => [yearKey(log.habitId, yearOf(log.date)), log]));
  const years = [...touched].map(([key, { habitId, date }]): [string, StoredYear] => {
    const year = yearOf(date);
    const days = markedDays(after.doneDays.get(habitId) ?? NO_DAYS, `${year}-01-01`, `${year}-12-31`);
    return [key, { habitId, year, days: days.map((day) => day.slice(5)) }];
  });
  if (page.deleted.length > 0) {
    const gone = (await disk.keys(YEARS)).filter((key) => page.deleted.some((id) => key.startsWith(yearKey(id, ''))));
    await disk.removeMany([...page.deleted.map(recordKey), ...gone]);
  }
  await disk.setMany([
    ...page.habits.map((record): [string, HabitRecord] => [recordKey(record.id), record]),
    ...years,
    [CURSOR_KEY, page.cursor],
  ]);
  if (disk === accountDisk) useConfirmedHabits.setState(after);
}

const inTurn = createQueue();

/** Stores a page of changes with its cursor, and then shows it. */
export async function confirmHabits(page: HabitsPull): Promise<void> {
  const disk = accountDisk;
  if (disk) await inTurn(() => store(disk, page));
}
