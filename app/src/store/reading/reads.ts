import type { Day } from '@mens-social/core/days';
import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { readKind, type Read } from '@mens-social/core/records/read';
import { withDays, type UnbrokenDays } from '@mens-social/core/reading/streak';
import { z } from 'zod';
import { create } from 'zustand';
import { ExplainedError, tolerate } from '@/api/errors';
import { deviceNow } from '@/platform/device';
import { createAccountStore } from '@/sync/account-store';
import { today } from '@/sync/clock';
import { createRecords, type Records } from '@/sync/records';
import { usePosition } from '@/sync/records-pull';
import { joinParts } from '@/sync/account-parts';
import { daysGone, hasDayGone } from './days-gone';
import { heldScripture } from './plan';

/** The day of his last pour on this phone, until he has seen any celebration that it earned. */
export const useLastPour = createAccountStore('last-pour', z.object({ uncelebrated: z.string().nullable() }), {
  uncelebrated: null,
});

/** Every day that he has read, sent or not: its reference by day, and the days as runs. */
export const useReading = create<{ reads: Readonly<Record<Day, string>>; runs: readonly UnbrokenDays[] }>(() => ({
  reads: {},
  runs: [],
}));

const readRecords: Records<Read> = createRecords(readKind, {
  hidesRefused: true,
  onChange(days) {
    if (days.every((day) => readRecords.get(day)?.reference === useReading.getState().reads[day])) return;
    const reads = Object.fromEntries(readRecords.all().map(({ id, reference }) => [id, reference]));
    useReading.setState({ reads, runs: withDays([], Object.keys(reads)) });
  },
});

export const readWrites = readRecords.writes;

export const readingPart = joinParts(readRecords, heldScripture, daysGone, useLastPour);

export const isDayRead = (day: Day): boolean => day in useReading.getState().reads;

export const onReadsChange = (listener: () => void): (() => void) => useReading.subscribe(listener);

/** False on a new phone, until his reads have reached it. */
export const useHasPulledReading = (): boolean => usePosition((position) => position.everComplete);

/** Counts the verse's day as read, once that is stored or sent. It rejects, and counts nothing, if the day is over. */
export async function recordRead({ date, reference }: DailyVerse): Promise<void> {
  if (isDayRead(date)) return;
  if (date < today() || hasDayGone(date))
    throw new ExplainedError('That day has passed. Check the date on your phone.');
  await Promise.all([
    // Use the device's time, not the server-corrected time, so that `readAt` falls on `date`.
    readRecords.save([{ id: date, reference, readAt: deviceNow() }]),
    tolerate('noting a pour', useLastPour.save({ uncelebrated: date })),
  ]);
}

export const endCelebration = (): Promise<void> =>
  tolerate('noting a celebration', useLastPour.save({ uncelebrated: null }));
