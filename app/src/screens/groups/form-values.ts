import type { Day } from '@mens-social/core/days';
import { groupHabitInputSchema, groupInputSchema, type Policy } from '@mens-social/core/groups/schemas';
import { z } from 'zod';

export interface DetailValues {
  name: string;
  description: string;
  startDate: Day;
  endDate: Day | null;
}

/** A habit as it is typed. */
export interface HabitValues {
  name: string;
  points: string;
}

export interface GroupValues extends DetailValues {
  policy: Policy;
  habits: HabitValues[];
}

export const BLANK_HABIT: HabitValues = { name: '', points: '10' };

/** Anything but digits becomes 0, which the rule for points then explains. */
const typedHabit = ({ name, points }: HabitValues): unknown => ({
  name,
  points: /^\d{1,9}$/.test(points.trim()) ? Number(points) : 0,
});

export const habitFormSchema = z.preprocess(typedHabit, groupHabitInputSchema);

export const groupFormSchema = z.preprocess((values: GroupValues) => {
  // Rows that he added at the end and left without a name are not habits.
  const lastNamed = values.habits.map(({ name }) => name.trim() !== '').lastIndexOf(true);
  return { ...values, habits: values.habits.slice(0, Math.max(lastNamed, 0) + 1).map(typedHabit) };
}, groupInputSchema);

/** Only what he changed is sent, so that he undoes nothing that another admin did meanwhile. */
export function changesFrom<Edit extends object>(before: Edit, after: Edit): Partial<Edit> {
  const changed = Object.entries(after).filter(([name, value]) => value !== before[name as keyof Edit]);
  return Object.fromEntries(changed) as Partial<Edit>;
}
