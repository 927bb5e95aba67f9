import { z } from 'zod';
import { LIMITS } from '../limits';
import { CHANGES_PER_HABIT, type Change } from '../records/habit';
import { daySchema, idSchema, instantSchema, untilFirstFault, textSchema } from '../wire';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

const nameSchema = textSchema('The name', LIMITS.habitName);

const NOT_A_WEEKDAY = 'Weekdays run from 0 (Sunday) to 6 (Saturday).';
const weekdaysSchema = z
  .array(z.int(NOT_A_WEEKDAY).min(0, NOT_A_WEEKDAY).max(6, NOT_A_WEEKDAY), 'Give the weekdays as a list.')
  .min(1, 'Choose at least one day.')
  .max(2 * EVERY_WEEKDAY.length, 'Give each weekday once.')
  .overwrite((weekdays) => [...new Set(weekdays)].sort());

export const habitFormSchema = z.object({ name: nameSchema, weekdays: weekdaysSchema });
export type HabitForm = z.infer<typeof habitFormSchema>;

export const createHabitSchema = habitFormSchema.extend({
  id: idSchema.optional(),
  archived: z.boolean().optional(),
  createdAt: instantSchema.optional(),
  updatedAt: instantSchema.optional(),
});
export type CreateHabit = z.infer<typeof createHabitSchema>;

export const editHabitSchema = createHabitSchema.omit({ id: true, createdAt: true }).partial();
export type EditHabit = z.infer<typeof editHabitSchema>;

export const putTickSchema = z.object({ done: z.boolean(), updatedAt: instantSchema.optional() });

export const habitSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  weekdays: z.array(z.number()),
  archived: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
  streak: z.object({ current: z.number(), best: z.number() }),
});
export type Habit = z.infer<typeof habitSchema>;

const changesSchema = <Value>(value: z.ZodType<Value, Value>): z.ZodArray<z.ZodType<Change<Value>, Change<Value>>> =>
  z.array(z.object({ from: daySchema, at: instantSchema, value })).max(CHANGES_PER_HABIT);

/** The rules for a habit's record. */
export const habitContentSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  name: z.object({ value: nameSchema, at: instantSchema }),
  weekdays: untilFirstFault(changesSchema(weekdaysSchema).min(1)),
  archived: untilFirstFault(changesSchema(z.boolean())),
});

export const TOO_MANY_HABITS = `You can keep ${LIMITS.habitsPerUser} habits. Delete one to add another.`;
