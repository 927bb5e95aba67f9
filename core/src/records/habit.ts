import { z } from 'zod';
import type { Day } from '../days';
import { instantSchema, untilFirstFault } from '../wire';
import { byEditTime, isSame, later, type RecordKind } from './kind';

/** A habit remembers this many changes of its weekdays, and as many of archiving. */
export const CHANGES_PER_HABIT = 1000;

/** A value that was chosen at the instant `at`, and holds from the day `from` on. */
export interface Change<Value> {
  from: Day;
  at: string;
  value: Value;
}

const changesSchema = <Value>(value: z.ZodType<Value>): z.ZodArray<z.ZodType<Change<Value>>> =>
  z.array(z.object({ from: z.string(), at: instantSchema, value })).max(2 * CHANGES_PER_HABIT);

/** A habit with the history that its streak needs, oldest first. Instants are in UTC, so they compare as strings. */
export const habitRecordSchema = z.object({
  id: z.string(),
  createdAt: instantSchema,
  name: z.object({ value: z.string(), at: instantSchema }),
  weekdays: untilFirstFault(changesSchema(z.array(z.number()).max(7))),
  archived: untilFirstFault(changesSchema(z.boolean())),
});
export type HabitRecord = z.infer<typeof habitRecordSchema>;

/** Nothing brings a deleted habit back, since its ticks are erased. */
export type SyncedHabit = HabitRecord | { id: string; deletedAt: string };

export const isLiveHabit = (habit: SyncedHabit | undefined): habit is HabitRecord =>
  habit !== undefined && !('deletedAt' in habit);

/** A change undoes older ones that began after its own day. The first stays, for the days before them all. */
function mergeChanges<Value>(known: Change<Value>[], incoming: Change<Value>[]): Change<Value>[] {
  const kept: Change<Value>[] = [];
  for (const change of [...known, ...incoming].sort((a, b) => byEditTime(a, b) || (a.from < b.from ? -1 : 1))) {
    while (kept.length > 1 && (kept.at(-1)?.from ?? '') > change.from) kept.pop();
    if (!isSame(kept.at(-1), change)) kept.push(change);
  }
  return kept;
}

/** The habit with some changes merged in. */
export const withChanges = (habit: HabitRecord, changes: Partial<HabitRecord>): HabitRecord => ({
  id: habit.id,
  createdAt: changes.createdAt && changes.createdAt < habit.createdAt ? changes.createdAt : habit.createdAt,
  name: later(habit.name, changes.name ?? habit.name),
  weekdays: mergeChanges(habit.weekdays, changes.weekdays ?? []),
  archived: mergeChanges(habit.archived, changes.archived ?? []),
});

export const habitKind: RecordKind<SyncedHabit> = {
  name: 'habits',
  schema: z.union([z.object({ id: z.string(), deletedAt: instantSchema }), habitRecordSchema]),
  batchSize: 20,
  isLive: isLiveHabit,
  merge(known, incoming) {
    if (isLiveHabit(known)) return isLiveHabit(incoming) ? withChanges(known, incoming) : incoming;
    return isLiveHabit(incoming) || incoming.deletedAt < known.deletedAt ? known : incoming;
  },
};

export interface HabitState {
  name: string;
  weekdays: number[];
  archived: boolean;
  updatedAt: string;
}

/** An edit made at the instant `at`, on the day `from`. */
export function changesOfEdit(
  { name, weekdays, archived }: Partial<HabitState>,
  at: string,
  from: Day,
): Partial<HabitRecord> {
  return {
    name: name === undefined ? undefined : { value: name, at },
    weekdays: weekdays && [{ from, at, value: weekdays }],
    archived: archived === undefined ? undefined : [{ from, at, value: archived }],
  };
}

/** Changes make a new habit only if they hold its time of creation, its name and its weekdays. */
export function habitAfter(known: HabitRecord | undefined, changes: Partial<HabitRecord>): HabitRecord | undefined {
  const { id, createdAt, name, weekdays } = changes;
  const habit =
    known ?? (id && createdAt && name && weekdays ? { id, createdAt, name, weekdays, archived: [] } : undefined);
  return habit && withChanges(habit, changes);
}

/** The habit as it stands, without its history. */
export function habitState({ name, weekdays, archived }: HabitRecord): HabitState {
  return {
    name: name.value,
    weekdays: weekdays.at(-1)?.value ?? [],
    archived: archived.at(-1)?.value ?? false,
    updatedAt: [...weekdays, ...archived].reduce((latest, { at }) => (at > latest ? at : latest), name.at),
  };
}

/** The order in which habits are listed: oldest first. */
export function byAge(a: HabitRecord, b: HabitRecord): number {
  return Date.parse(a.createdAt) - Date.parse(b.createdAt) || a.id.localeCompare(b.id);
}
