import { z } from 'zod';
import { LIMITS } from '../limits';
import { CHANGES_PER_HABIT, habitRecordSchema, type Change } from '../records/habit';
import { dayTickSchema } from '../records/tick';
import {
  cursorSchema,
  daySchema,
  idSchema,
  instantSchema,
  untilFirstFault,
  pullPositionSchema,
  textSchema,
} from '../wire';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

/** One request carries this many writes, each with this many ticks, at most. */
const WRITES_PER_BATCH = 20;
const TICKS_PER_WRITE = 100;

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

const tickSchema = z.object({ date: daySchema, done: z.boolean(), at: instantSchema });

/** Whatever was done to one habit. With `createdAt`, a name and weekdays, it creates the habit if need be. */
const habitWriteSchema = habitContentSchema.partial().extend({
  id: idSchema,
  ticks: untilFirstFault(z.array(tickSchema).max(TICKS_PER_WRITE)).optional(),
  deletedAt: instantSchema.optional(),
});
export type HabitWrite = z.infer<typeof habitWriteSchema>;

export const habitsPullSchema = pullPositionSchema.extend({
  /** The cursor that was asked with. */
  since: z.string().nullable(),
  habits: z.array(habitRecordSchema),
  deleted: z.array(z.string()),
  logs: z.array(dayTickSchema),
});
export type HabitsPull = z.infer<typeof habitsPullSchema>;

export const habitBatchSchema = z.object({
  writes: z.array(habitWriteSchema).max(WRITES_PER_BATCH),
  cursor: cursorSchema.optional(),
});
export type HabitBatch = z.infer<typeof habitBatchSchema>;

export const habitBatchAnswerSchema = z.object({
  refused: z.array(z.object({ id: z.string(), code: z.string(), message: z.string() })),
  changes: habitsPullSchema,
});
export type HabitBatchAnswer = z.infer<typeof habitBatchAnswerSchema>;

export const TOO_MANY_HABITS = `You can keep ${LIMITS.habitsPerUser} habits. Delete one to add another.`;
