import type { Day } from '@mens-social/core/days';
import { groupHabitInputSchema, groupInputSchema } from '@mens-social/core/groups/schemas';
import type { GroupHabit, GroupHabitInput, Policy } from '@mens-social/core/groups/schemas';
import { z } from 'zod';

export interface DetailValues {
  name: string;
  description: string;
  startDate: Day;
  endDate: Day | null;
}

/** A habit as it is typed. It keeps both `weekdays` and `perWeek`, so that switching `when` loses neither. */
export interface HabitValues {
  name: string;
  points: string;
  when: 'daily' | 'weekdays' | 'perWeek';
  weekdays: number[];
  perWeek: number;
  /** Null until its field is opened. */
  reading: string | null;
}

export interface GroupValues extends DetailValues {
  policy: Policy;
  habits: HabitValues[];
}

export const BLANK_HABIT: HabitValues = {
  name: '',
  points: '10',
  when: 'daily',
  weekdays: [1, 2, 3, 4, 5, 6],
  perWeek: 3,
  reading: null,
};

export const habitValues = ({ name, points, weekdays, perWeek, reading }: GroupHabit): HabitValues => ({
  name,
  points: String(points),
  when: perWeek ? 'perWeek' : weekdays ? 'weekdays' : 'daily',
  weekdays: weekdays ?? BLANK_HABIT.weekdays,
  perWeek: perWeek ?? BLANK_HABIT.perWeek,
  reading: reading ?? null,
});

/** The habit as the server takes it. Points that are not digits become 0, which the rule for points then explains. */
export const typedHabit = ({ name, points, when, weekdays, perWeek, reading }: HabitValues): GroupHabitInput => ({
  name,
  points: /^\d{1,9}$/.test(points.trim()) ? Number(points) : 0,
  weekdays: when === 'weekdays' && weekdays.length < 7 ? weekdays : null,
  perWeek: when === 'perWeek' ? perWeek : null,
  reading: reading?.trimEnd() || null,
});

export const habitFormSchema = z.preprocess(typedHabit, groupHabitInputSchema);

export const groupFormSchema = z.preprocess((values: GroupValues) => {
  const habits = values.habits.map(typedHabit);
  // Rows that he added at the end and left empty are not habits.
  const lastFilled = habits.map(({ name, reading }) => Boolean(name.trim() || reading)).lastIndexOf(true);
  return { ...values, habits: habits.slice(0, Math.max(lastFilled, 0) + 1) };
}, groupInputSchema);

/** Only what he changed is sent, so that he undoes nothing that another admin did meanwhile. */
export function changesFrom<Edit extends object>(before: Edit, after: Edit): Partial<Edit> {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Edit]),
  );
  return Object.fromEntries(changed) as Partial<Edit>;
}
