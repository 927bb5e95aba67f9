import { NO_DAYS, withTicks, type TickedDays } from '@mens-social/core/habits/ticked-days';
import type { Day } from '@mens-social/core/days';
import { TOO_MANY_HABITS, type EditHabit, type HabitForm } from '@mens-social/core/habits/schemas';
import { LIMITS } from '@mens-social/core/limits';
import {
  byAge,
  changesOfEdit,
  habitKind,
  isLiveHabit,
  withChanges,
  type HabitRecord,
  type SyncedHabit,
} from '@mens-social/core/records/habit';
import { lastEditOf } from '@mens-social/core/records/kind';
import { dayTickOf, ticksByHabit, tickId, tickKind, type Tick } from '@mens-social/core/records/tick';
import { toInstant } from '@mens-social/core/wire';
import { create } from 'zustand';
import { ExplainedError, tolerate } from '@/api/errors';
import { newId } from '@/platform/ids';
import { editTime, today } from '@/sync/clock';
import { createRecords, type Records } from '@/sync/records';
import { joinParts } from '@/sync/account-parts';

/** His habits, oldest first, and the days on which each was done, sent or not. */
export const useHabits = create<{ habits: HabitRecord[]; doneDays: ReadonlyMap<string, TickedDays> }>(() => ({
  habits: [],
  doneDays: new Map(),
}));

export const habitRecords: Records<SyncedHabit> = createRecords(habitKind, {
  onChange() {
    useHabits.setState({ habits: habitRecords.all().filter(isLiveHabit).sort(byAge) });
    forgetErasedTicks();
  },
});

export const tickRecords: Records<Tick> = createRecords(tickKind, {
  lazy: true,
  // A tick must not overtake its habit's creation.
  isHeld: (tick) => (habitRecords.writes.waiting().get(dayTickOf(tick).habitId)?.state ?? 'refused') !== 'refused',
  onChange(ids) {
    const doneDays = new Map(useHabits.getState().doneDays);
    for (const [habitId, logs] of ticksByHabit(ids.map((id) => tickRecords.get(id) ?? { id, value: false })))
      doneDays.set(habitId, withTicks(doneDays.get(habitId) ?? NO_DAYS, logs));
    useHabits.setState({ doneDays });
  },
});

function isErased(habitId: string): boolean {
  const habit = habitRecords.confirmed(habitId);
  return habit !== undefined && !isLiveHabit(habit);
}

function forgetErasedTicks(): void {
  if (![...useHabits.getState().doneDays.keys()].some(isErased)) return;
  void tolerate(
    'erasing ticks',
    tickRecords.forget((tick) => isErased(dayTickOf(tick).habitId)),
  );
}

export const habitsPart = joinParts(habitRecords, tickRecords, {
  run() {
    void tolerate('reading ticks', tickRecords.load().then(forgetErasedTicks));
    return [];
  },
  close: () => useHabits.setState({ doneDays: new Map() }),
});

function requireHabit(id: string): HabitRecord {
  const habit = habitRecords.get(id);
  if (!isLiveHabit(habit)) throw new ExplainedError('This habit was deleted on another device.');
  return habit;
}

/** Now, and after the version that he is looking at. */
const writeTime = (habit?: HabitRecord): string => toInstant(editTime(lastEditOf(habit)));

export async function addHabit({ name, weekdays }: HabitForm): Promise<string> {
  if (useHabits.getState().habits.length >= LIMITS.habitsPerUser) throw new ExplainedError(TOO_MANY_HABITS);
  const [id, at] = [newId(), writeTime()];
  await habitRecords.save([
    { id, createdAt: at, name: { value: name, at }, weekdays: [{ from: today(), at, value: weekdays }], archived: [] },
  ]);
  return id;
}

export async function editHabit(id: string, edit: EditHabit): Promise<void> {
  const habit = requireHabit(id);
  await habitRecords.save([withChanges(habit, changesOfEdit(edit, writeTime(habit), today()))]);
}

/** Saves only what he changed in the form: the rest may have newer values from another device. */
export function reviseHabit(id: string, before: HabitForm, after: HabitForm): Promise<void> {
  return editHabit(id, {
    name: after.name === before.name ? undefined : after.name,
    weekdays: after.weekdays.join() === before.weekdays.join() ? undefined : after.weekdays,
  });
}

export async function deleteHabit(id: string): Promise<void> {
  await habitRecords.save([{ id, deletedAt: writeTime(requireHabit(id)) }]);
  await tickRecords.writes.discard(refusedTicks(id));
}

export async function tickHabit(habitId: string, date: Day, done: boolean): Promise<void> {
  if (date > today()) throw new ExplainedError('That day has not come yet.');
  const id = tickId(requireHabit(habitId).id, date);
  await tickRecords.save([{ value: done, at: editTime(tickRecords.get(id)?.at), id }]);
}

/** The ids of a habit's ticks that the server would not take. */
export const refusedTicks = (habitId: string): string[] =>
  [...tickRecords.writes.waiting()].flatMap(([id, { state }]) =>
    state === 'refused' && id.startsWith(habitId) ? [id] : [],
  );

export function retryHabit(id: string): void {
  habitRecords.writes.retry([id]);
  tickRecords.writes.retry(refusedTicks(id));
}

export async function discardRefused(id: string): Promise<void> {
  if (habitRecords.writes.waiting().get(id)?.state === 'refused') await habitRecords.writes.discard([id]);
  await tickRecords.writes.discard(refusedTicks(id));
}
