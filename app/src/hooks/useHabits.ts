import { isMarked, type DayMarks } from '@mens-social/core/day-marks';
import type { HabitRecord } from '@mens-social/core/habits';
import { habitState, type HabitState } from '@mens-social/core/habits-merge';
import { habitStreak, isDueOn, type HabitStreak } from '@mens-social/core/habits-streak';
import { useMemo } from 'react';
import { useToday } from '../sync/clock';
import { habitWrites, shownDoneDays, shownRecord, shownRecords } from '../store/habits';
import { useConfirmedHabits } from '../store/habits-confirmed';

export interface ShownHabit extends HabitState {
  id: string;
  record: HabitRecord;
  doneDays: DayMarks;
  streak: HabitStreak;
  /** Why the server would not take his last change. */
  refusal?: string;
}

export function useHabit(id: string | undefined = ''): ShownHabit | undefined {
  const today = useToday();
  const confirmed = useConfirmedHabits((habits) => habits.records.get(id));
  const confirmedDays = useConfirmedHabits((habits) => habits.doneDays.get(id));
  const write = habitWrites.useWrite(id);
  return useMemo(() => {
    const record = shownRecord(confirmed, write?.payload);
    if (!record) return undefined;
    const doneDays = shownDoneDays(confirmedDays, write?.payload);
    const streak = habitStreak(record, doneDays, today);
    return { ...habitState(record), id: record.id, record, doneDays, streak, refusal: write?.refusal };
  }, [confirmed, confirmedDays, write, today]);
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
  const { records, doneDays, cursor } = useConfirmedHabits();
  const waiting = habitWrites.useWaiting();
  return useMemo(() => {
    const sections: HabitSections = { loaded: cursor !== null, due: [], resting: [], archived: [], doneCount: 0 };
    for (const record of shownRecords(records, waiting)) {
      const live = isDueOn(record, today) ? 'due' : 'resting';
      sections[habitState(record).archived ? 'archived' : live].push(record.id);
    }
    const isDone = (id: string): boolean => isMarked(shownDoneDays(doneDays.get(id), waiting.get(id)?.payload), today);
    return { ...sections, doneCount: sections.due.filter(isDone).length };
  }, [records, doneDays, cursor, waiting, today]);
}
