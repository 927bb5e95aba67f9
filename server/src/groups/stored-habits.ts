// A group's habits as they are stored in its row, and what an edit makes of one.
import { randomUUID } from 'node:crypto';
import type { ScheduledChallenge, ScheduledHabit } from '@mens-social/core/groups/schedule';
import { PER_WEEK_HAS_NO_READING } from '@mens-social/core/groups/schemas';
import type { GroupHabit, GroupHabitEdit, GroupHabitInput } from '@mens-social/core/groups/schemas';
import type { GroupRow, StoredHabit } from '../db/tables/groups';
import { invalid } from '../errors';
import { isSameReading, readingOf } from './reading-text';

export const isActive = (habit: StoredHabit): boolean => habit.retiredAt === undefined;

export const storedHabits = (group: { habits: string }): StoredHabit[] => JSON.parse(group.habits);

export const scheduled = (habit: StoredHabit): StoredHabit & ScheduledHabit => ({ active: isActive(habit), ...habit });

export function scheduleOf(group: Pick<GroupRow, 'startDate' | 'endDate' | 'habits'>): ScheduledChallenge {
  return { startDate: group.startDate, endDate: group.endDate, habits: storedHabits(group).map(scheduled) };
}

/** As a leader would enter them for a new group. */
export const habitsInUse = (group: { habits: string }): GroupHabitInput[] =>
  storedHabits(group)
    .filter(isActive)
    .map(({ name, points, weekdays, perWeek, reading }) => ({ name, points, weekdays, perWeek, reading }));

export function presentHabit(groupId: string, habit: StoredHabit): GroupHabit {
  const { id, name, points, weekdays = null, perWeek = null, reading = null, earlier } = habit;
  return { id, groupId, name, points, active: isActive(habit), weekdays, perWeek, reading, earlier };
}

/** A field that is left out stays, and `null` removes it. Setting one kind of schedule removes the other. */
export function editedHabit(habit: StoredHabit, edit: Omit<GroupHabitEdit, 'active'>): StoredHabit {
  const { name = habit.name, points = habit.points, reading = habit.reading } = edit;
  const { weekdays = edit.perWeek ? null : habit.weekdays, perWeek = edit.weekdays ? null : habit.perWeek } = edit;
  if (reading && perWeek) throw invalid(PER_WEEK_HAS_NO_READING);
  // Refuses a reading that names no passages, on a retired habit too.
  if (edit.reading) readingOf(edit.reading);
  const goesOn = reading && habit.reading && isSameReading(reading, habit.reading);
  return {
    ...habit,
    name,
    points,
    weekdays: weekdays ?? undefined,
    perWeek: perWeek ?? undefined,
    reading: reading || undefined,
    readingId: goesOn ? habit.readingId : reading ? randomUUID() : undefined,
  };
}

export const newHabit = ({ id = randomUUID(), ...input }: GroupHabitInput): StoredHabit =>
  editedHabit({ id, name: input.name, points: input.points }, input);
