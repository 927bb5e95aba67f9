import type { Day } from './days';
import type { Change, EditHabit, HabitRecord, HabitWrite, Tick } from './habits';

// Every instant here is in UTC with milliseconds, so instants compare as strings.
// Of two writes with the same instant, the one merged last wins.
const byTime = (a: { at: string }, b: { at: string }): number => Number(a.at > b.at) - Number(a.at < b.at);

/** A change overrides older ones from its own day on, and leaves earlier days as they were. */
function mergeChanges<Value>(older: Change<Value>[] = [], newer: Change<Value>[] = []): Change<Value>[] {
  const kept: Change<Value>[] = [];
  for (const change of [...older, ...newer].sort(byTime)) {
    while ((kept.at(-1)?.from ?? '') >= change.from) kept.pop();
    kept.push(change);
  }
  return kept;
}

/** The last word on each day. */
export function latestTicks(ticks: Tick[]): Tick[] {
  return [...new Map([...ticks].sort(byTime).map((tick) => [tick.date, tick])).values()];
}

/** Two writes to one habit as a single write, each field at its latest. */
export function mergeHabitWrites(older: HabitWrite, newer: HabitWrite): HabitWrite {
  return {
    id: older.id,
    createdAt: older.createdAt ?? newer.createdAt,
    name: newer.name && newer.name.at >= (older.name?.at ?? '') ? newer.name : older.name,
    weekdays: (older.weekdays ?? newer.weekdays) && mergeChanges(older.weekdays, newer.weekdays),
    archived: (older.archived ?? newer.archived) && mergeChanges(older.archived, newer.archived),
    ticks: (older.ticks ?? newer.ticks) && latestTicks([...(older.ticks ?? []), ...(newer.ticks ?? [])]),
    deletedAt: newer.deletedAt ?? older.deletedAt,
  };
}

/** The habit after a write, apart from its ticks and deletion. Undefined if the write is to a habit that is not there. */
export function applyHabitWrite(record: HabitRecord | undefined, write: HabitWrite): HabitRecord | undefined {
  const { id, createdAt, name, weekdays, archived = [] } = mergeHabitWrites(record ?? { id: write.id }, write);
  return createdAt && name && weekdays ? { id, createdAt, name, weekdays, archived } : undefined;
}

/** The write for an edit made at the instant `at`, on the day `from`. */
export function writeOfEdit(id: string, { name, weekdays, archived }: EditHabit, at: string, from: Day): HabitWrite {
  return {
    id,
    name: name === undefined ? undefined : { value: name, at },
    weekdays: weekdays && [{ from, at, value: weekdays }],
    archived: archived === undefined ? undefined : [{ from, at, value: archived }],
  };
}

export interface HabitState {
  name: string;
  weekdays: number[];
  archived: boolean;
  updatedAt: string;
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
