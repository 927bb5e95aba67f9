import { localDay, MINUTE_MS, type Day } from '@mens-social/core/days';
import { z } from 'zod';
import { serverTimeSeen } from '@/api/client';
import { tolerate } from '@/api/errors';
import { createAccountStore } from '@/sync/account-store';
import { joinParts } from '@/sync/account-parts';

/** An honest clock may be this slow. */
const SLACK_MS = 15 * MINUTE_MS;

/** A moment that the server has vouched for. Setting the phone's date back cannot undo it, even offline. */
const usePassed = createAccountStore('passed', z.object({ at: z.number() }), { at: 0 });

function notePassing(serverTime: number): void {
  const at = serverTime - SLACK_MS;
  if (localDay(at) !== localDay(usePassed.getState().at)) void tolerate('noting the day', usePassed.save({ at }));
}

export const daysGone = joinParts(usePassed, { run: () => [serverTimeSeen.on(notePassing)] });

/** Whether a day is known to have ended where he now is, whatever the phone's clock says. */
export const hasDayGone = (day: Day): boolean => day < localDay(usePassed.getState().at);
