import { NO_DAYS, withTicks, type DayMarks } from '@mens-social/core/day-marks';
import type { Day } from '@mens-social/core/days';
import {
  TICKS_PER_WRITE,
  TOO_MANY_HABITS,
  WRITES_PER_BATCH,
  type EditHabit,
  type HabitForm,
  type HabitRecord,
  type HabitsPull,
  type HabitWrite,
} from '@mens-social/core/habits';
import { applyHabitWrite, byAge, habitState, mergeHabitWrites, writeOfEdit } from '@mens-social/core/habits-merge';
import { LIMITS } from '@mens-social/core/limits';
import { toInstant, type Refusal } from '@mens-social/core/wire';
import { z } from 'zod';
import { ExplainedError } from '../api/errors';
import { habitsApi } from '../api/habits';
import { newId } from '../platform/ids';
import { editTime, today } from '../sync/clock';
import { joinParts } from '../sync/session';
import { confirmedHabits, confirmHabits, useConfirmedHabits } from './habits-confirmed';
import { createWrites } from '../sync/outbox';
import { pullSection } from '../sync/pull';

const cursor = (): string | undefined => useConfirmedHabits.getState().cursor ?? undefined;

/** A long backlog of ticks goes as several writes. The first carries everything else. */
function split({ ticks = [], ...rest }: HabitWrite): HabitWrite[] {
  return Array.from({ length: Math.max(1, Math.ceil(ticks.length / TICKS_PER_WRITE)) }, (_, part) => ({
    ...(part === 0 ? rest : { id: rest.id }),
    ticks: ticks.slice(part * TICKS_PER_WRITE, (part + 1) * TICKS_PER_WRITE),
  }));
}

/** Each answer holds what changed since the cursor, these writes included, so it is stored just as a pull is. */
async function send(writes: HabitWrite[]): Promise<Map<string, Refusal>> {
  const unsent = writes.flatMap(split);
  const refusals = new Map<string, Refusal>();
  for (let more = true; more || unsent.length > 0;) {
    const answer = await habitsApi.sendBatch({ writes: unsent.splice(0, WRITES_PER_BATCH), cursor: cursor() });
    for (const { id, ...why } of answer.refused) if (!refusals.has(id)) refusals.set(id, why);
    await confirmHabits(answer.changes);
    more = answer.changes.more;
  }
  return refusals;
}

/** A habit's edits and ticks wait as one write, so a tick can never overtake the habit's creation. */
export const habitWrites = createWrites<HabitWrite>({
  kind: 'habit',
  schema: z.custom<HabitWrite>(),
  record: (write) => write.id,
  merge: mergeHabitWrites,
  batchSize: WRITES_PER_BATCH,
  send,
});

export const habitsPart = joinParts(
  confirmedHabits,
  habitWrites,
  pullSection('habits', { cursor, apply: confirmHabits }),
);

/** The habit that he sees: the confirmed one with its waiting write laid over it. */
export function shownRecord(record: HabitRecord | undefined, write: HabitWrite | undefined): HabitRecord | undefined {
  if (!write) return record;
  return write.deletedAt ? undefined : applyHabitWrite(record, write);
}

export const shownDoneDays = (doneDays: DayMarks | undefined, write: HabitWrite | undefined): DayMarks =>
  withTicks(doneDays ?? NO_DAYS, write?.ticks);

/** Every habit that he sees, oldest first. */
export function shownRecords(
  records = useConfirmedHabits.getState().records,
  waiting = habitWrites.waiting(),
): HabitRecord[] {
  return [...new Set([...records.keys(), ...waiting.keys()])]
    .flatMap((id) => shownRecord(records.get(id), waiting.get(id)?.payload) ?? [])
    .sort(byAge);
}

/** The time of a write to this habit: now, and after the version that he is looking at. */
function writeTime(id: string): string {
  const record = shownRecord(useConfirmedHabits.getState().records.get(id), habitWrites.waiting().get(id)?.payload);
  if (!record) throw new ExplainedError('This habit was deleted on another device.');
  return toInstant(editTime(Date.parse(habitState(record).updatedAt)));
}

export async function addHabit(form: HabitForm): Promise<string> {
  if (shownRecords().length >= LIMITS.habitsPerUser) throw new ExplainedError(TOO_MANY_HABITS);
  const id = newId();
  const createdAt = toInstant(editTime());
  await habitWrites.add([{ ...writeOfEdit(id, form, createdAt, today()), createdAt }]);
  return id;
}

export async function editHabit(id: string, edit: EditHabit): Promise<void> {
  await habitWrites.add([writeOfEdit(id, edit, writeTime(id), today())]);
}

/** Saves only what he changed in the form: the rest may have newer values from another device. */
export function reviseHabit(id: string, before: HabitForm, after: HabitForm): Promise<void> {
  return editHabit(id, {
    name: after.name === before.name ? undefined : after.name,
    weekdays: after.weekdays.join() === before.weekdays.join() ? undefined : after.weekdays,
  });
}

export async function deleteHabit(id: string): Promise<void> {
  await habitWrites.add([{ id, deletedAt: writeTime(id) }]);
}

export async function tickHabit(id: string, date: Day, done: boolean): Promise<void> {
  if (date > today()) throw new ExplainedError('That day has not come yet.');
  await habitWrites.add([{ id, ticks: [{ date, done, at: writeTime(id) }] }]);
}
