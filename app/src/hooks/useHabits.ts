import { isTicked, NO_DAYS, type TickedDays } from '@mens-social/core/habits/ticked-days';
import { habitState, type HabitRecord, type HabitState } from '@mens-social/core/records/habit';
import { habitStreak, isDueOn, type HabitStreak } from '@mens-social/core/habits/streak';
import { useMemo, useSyncExternalStore } from 'react';
import { useToday } from '@/sync/clock';
import { habitRecords, refusedTicks, tickRecords, useHabits } from '@/store/habits';
import { usePosition } from '@/sync/records-pull';

export interface ShownHabit extends HabitState {
  id: string;
  record: HabitRecord;
  doneDays: TickedDays;
  streak: HabitStreak;
  /** Why the server would not take his last change. */
  refusal?: string;
}

export function useHabit(id: string | undefined = ''): ShownHabit | undefined {
  const today = useToday();
  const record = useHabits(({ habits }) => habits.find((habit) => habit.id === id));
  const doneDays = useHabits((habits) => habits.doneDays.get(id) ?? NO_DAYS);
  const { subscribe, waiting } = tickRecords.writes;
  const tickRefusal = useSyncExternalStore(subscribe, () => waiting().get(refusedTicks(id)[0] ?? '')?.refusal);
  const refusal = habitRecords.writes.useWrite(id)?.refusal ?? tickRefusal;
  return useMemo(
    () =>
      record && {
        ...habitState(record),
        id: record.id,
        record,
        doneDays,
        streak: habitStreak(record, doneDays, today),
        refusal,
      },
    [record, doneDays, refusal, today],
  );
}

export interface HabitSections {
  /** False until the first pull has said what he has. */
  loaded: boolean;
  due: string[];
  resting: string[];
  archived: string[];
  doneCount: number;
}

/** The ids of his habits, by what today asks of them. */
export function useHabitSections(): HabitSections {
  const today = useToday();
  const { habits, doneDays } = useHabits();
  const loaded = usePosition((position) => position.everComplete);
  return useMemo(() => {
    const sections: HabitSections = { loaded, due: [], resting: [], archived: [], doneCount: 0 };
    for (const record of habits) {
      const live = isDueOn(record, today) ? 'due' : 'resting';
      sections[habitState(record).archived ? 'archived' : live].push(record.id);
    }
    const isDone = (id: string): boolean => isTicked(doneDays.get(id) ?? NO_DAYS, today);
    return { ...sections, doneCount: sections.due.filter(isDone).length };
  }, [habits, doneDays, loaded, today]);
}
