import { z } from 'zod';
import type { Day } from '../days';
import { later, stamped, type RecordKind } from './kind';

/** Whether a habit was done on a day. An unticked day keeps its record, so that an older tick cannot bring it back. */
const tickSchema = stamped(z.boolean()).extend({ id: z.string() });
export type Tick = z.infer<typeof tickSchema>;

export const tickKind: RecordKind<Tick> = { name: 'ticks', schema: tickSchema, merge: later, batchSize: 2000 };

export const dayTickSchema = z.object({ habitId: z.string(), date: z.string(), done: z.boolean() });
export type DayTick = z.infer<typeof dayTickSchema>;

export const tickId = (habitId: string, date: Day): string => `${habitId}/${date}`;

export function dayTickOf({ id, value }: Omit<Tick, 'at'>): DayTick {
  const cut = id.indexOf('/');
  return { habitId: id.slice(0, cut), date: id.slice(cut + 1), done: value };
}

export function ticksByHabit(ticks: Omit<Tick, 'at'>[]): Map<string, DayTick[]> {
  const logs = ticks.map(dayTickOf);
  const byHabit = new Map(logs.map(({ habitId }): [string, DayTick[]] => [habitId, []]));
  for (const log of logs) byHabit.get(log.habitId)?.push(log);
  return byHabit;
}

/** The ticks that came inside a write to their habit. */
export const ticksOfWrite = ({
  id,
  ticks = [],
}: {
  id: string;
  ticks?: { date: Day; done: boolean; at: string }[];
}): Tick[] =>
  ticks.map(({ date, done, at }) => ({ value: done, at: Math.max(0, Date.parse(at)), id: tickId(id, date) }));
