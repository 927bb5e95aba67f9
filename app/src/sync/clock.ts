import { addDays, localDay, localMoment, MINUTE_MS, type Day } from '@mens-social/core/days';
import { z } from 'zod';
import { create } from 'zustand';
import { serverTimeSeen } from '@/api/client';
import { deviceNow, onForeground } from '@/platform/device';
import { deviceDisk } from './disk';

/** A correction smaller than this is not worth a write to storage. */
const NOTABLE_DRIFT_MS = 1000;

/** The server's clock less the device's. */
let offset = 0;
let savedOffset = 0;
let lastEdit = 0;

/** The present by the server's clock, as well as this phone knows it. */
export const correctedNow = (): number => deviceNow() + offset;

/** The time of an edit made now. It is later than this phone's last, and than `after`, the version being edited. */
export function editTime(after = 0): number {
  lastEdit = Math.max(correctedNow(), lastEdit + 1);
  return Math.max(lastEdit, after + 1);
}

function correctClock(serverTime: number, sentAt: number, receivedAt: number): void {
  // The true offset lies somewhere in the round trip, so a slow answer never spoils what a quick one taught.
  const corrected = Math.min(Math.max(offset, serverTime - receivedAt), serverTime - sentAt);
  const setBack = offset - corrected > NOTABLE_DRIFT_MS;
  offset = corrected;
  if (setBack || lastEdit - correctedNow() > MINUTE_MS) lastEdit = 0;
  if (Math.abs(offset - savedOffset) < NOTABLE_DRIFT_MS) return;
  savedOffset = offset;
  deviceDisk.setMany([['clock-offset', offset]]).catch(() => (savedOffset = Infinity));
}

/** The day on the device's calendar at this instant. */
export const today = (): Day => localDay(deviceNow());

const useCalendar = create(() => ({ today: today() }));

/** Today, changing under an open screen at midnight. */
export const useToday = (): Day => useCalendar((calendar) => calendar.today);

export const onNewDay = (listener: () => void): (() => void) => useCalendar.subscribe(listener);

/**
 * Moves the screens to the device's day, and answers whether they were behind. Call it when he acts: timers stand still
 * while a device sleeps, and it may wake with no foreground event.
 */
export function turnCalendar(): boolean {
  const isBehind = today() !== useCalendar.getState().today;
  if (isBehind) useCalendar.setState({ today: today() });
  return isBehind;
}

let nextLook: ReturnType<typeof setTimeout> | undefined;

// Looks at least once a minute, since travel and clock changes move midnight.
function watchCalendar(): void {
  turnCalendar();
  clearTimeout(nextLook);
  nextLook = setTimeout(watchCalendar, Math.min(localMoment(addDays(today(), 1)).getTime() - deviceNow(), MINUTE_MS));
}

export async function startClock(): Promise<void> {
  offset = savedOffset = (await deviceDisk.get('clock-offset', z.number())) ?? 0;
  serverTimeSeen.on(correctClock);
  onForeground(watchCalendar);
  watchCalendar();
}
