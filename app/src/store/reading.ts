import type { Day } from '@mens-social/core/days';
import {
  READS_PER_BATCH,
  type DailyVerse,
  type ReadingPlan,
  verseReadSchema,
  type VerseRead,
} from '@mens-social/core/reading';
import { withDays, type Run } from '@mens-social/core/streak';
import { toInstant } from '@mens-social/core/wire';
import { z } from 'zod';
import { create } from 'zustand';
import { versesApi } from '../api/verses';
import { correctedNow } from '../sync/clock';
import { createWrites } from '../sync/outbox';
import { createAccountStore } from '../sync/account-store';
import { joinParts } from '../sync/session';
import { keepVerse } from './scripture';
import { pullSection } from '../sync/pull';

/** The reference that he read, by day. */
type Reads = Readonly<Record<Day, string>>;

const useConfirmed = createAccountStore(
  'reading',
  z.custom<{ reads: Reads; plan: ReadingPlan | null; cursor?: string }>(),
  {
    reads: {},
    plan: null,
  },
);

/** The day of his last pour on this phone, until he has seen any celebration that it earned. */
export const useLastPour = createAccountStore('last-pour', z.object({ uncelebrated: z.string().nullable() }), {
  uncelebrated: null,
});

const byDay = (reads: VerseRead[]): Reads => Object.fromEntries(reads.map((read) => [read.date, read.reference]));

function withConfirmed(reads: VerseRead[]): Reads {
  const known = useConfirmed.getState().reads;
  return reads.length ? { ...known, ...byDay(reads) } : known;
}

export const readWrites = createWrites<VerseRead>({
  kind: 'read',
  schema: verseReadSchema,
  record: (read) => read.date,
  // Days read offline arrive together, so that only the highest milestone among them is congratulated.
  batchSize: READS_PER_BATCH,
  async send(waiting) {
    const { reads, refused } = await versesApi.sendReads(waiting);
    await useConfirmed.save({ reads: withConfirmed(reads) });
    return new Map(refused.map(({ date, ...why }) => [date, why]));
  },
});

const pulled = pullSection('reading', {
  cursor: () => useConfirmed.getState().cursor,
  async apply({ reads, plan, cursor }) {
    const confirmed = useConfirmed.getState();
    if (cursor === confirmed.cursor) return;
    await useConfirmed.save({ reads: withConfirmed(reads), plan: plan ?? confirmed.plan, cursor });
  },
});

interface Reading {
  reads: Reads;
  runs: readonly Run[];
}

/** Every day that he has read, sent or not. */
export const useReading = create<Reading>(() => ({ reads: {}, runs: [] }));

function layWaitingOverConfirmed(): void {
  const waiting = [...readWrites.waiting().values()].filter(({ state }) => state !== 'refused');
  const reads = { ...byDay(waiting.map(({ payload }) => payload)), ...useConfirmed.getState().reads };
  const shown = useReading.getState().reads;
  const days = Object.keys(reads);
  if (days.length === Object.keys(shown).length && days.every((day) => reads[day] === shown[day])) return;
  useReading.setState({ reads, runs: withDays([], days) });
}

export const readingPart = joinParts(useConfirmed, useLastPour, readWrites, pulled, {
  run() {
    layWaitingOverConfirmed();
    return [useConfirmed.subscribe(layWaitingOverConfirmed), readWrites.subscribe(layWaitingOverConfirmed)];
  },
  close: layWaitingOverConfirmed,
});

export const isDayRead = (day: Day): boolean => day in useReading.getState().reads;

export const onReadsChange = (listener: () => void): (() => void) => useReading.subscribe(listener);

/** A day's verse in the plan: null if the day is known to have none, undefined if the plan does not reach it. */
function verseIn(plan: ReadingPlan | null, day: Day): DailyVerse | null | undefined {
  if (!plan || day < plan.from || day > plan.to) return undefined;
  return plan.verses.find((verse) => verse.date === day) ?? null;
}

export const plannedVerse = (day: Day): DailyVerse | null | undefined => verseIn(useConfirmed.getState().plan, day);

export const usePlannedVerse = (day: Day): DailyVerse | null | undefined =>
  useConfirmed((confirmed) => verseIn(confirmed.plan, day));

/** False on a new phone, until his reads have reached it. */
export const useHasPulledReading = (): boolean => useConfirmed((confirmed) => confirmed.cursor !== undefined);

/** Counts the verse's day as read at once. It rejects, and takes the read back, only if storage is full. */
export async function recordRead(verse: DailyVerse): Promise<void> {
  const { date, reference } = verse;
  if (isDayRead(date)) return;
  const saved = readWrites.add([{ date, reference, readAt: toInstant(correctedNow()) }]);
  await Promise.allSettled([saved, keepVerse(verse), useLastPour.save({ uncelebrated: date })]);
  await saved;
}

export async function endCelebration(): Promise<void> {
  await Promise.allSettled([useLastPour.save({ uncelebrated: null })]);
}
