import { MINUTE_MS, localDay, localMoment } from '@mens-social/core/days';
import type { DailyReminder } from '@mens-social/core/reminders/plan';
import ical, { ICalAlarmType, ICalEventRepeatingFreq, ICalEventTransparency } from 'ical-generator';

const EVENT_MS = 5 * MINUTE_MS;
/** Such as Europe/London. A device may report only an offset, or Etc/Unknown, and its times are then given in UTC. */
const NAMED_ZONE = /^(?!Etc\/Unknown)\w+\//;

/** His daily reminders as a calendar file. `timezone` must be the device's own, in which their times are written. */
export function reminderCalendar(
  reminders: DailyReminder[],
  { appAddress, timezone, now }: { appAddress: string; timezone: string; now: number },
): string {
  const events = reminders.map(({ kind, time, title, body }) => {
    const start = localMoment(localDay(now), time);
    return {
      // With the same id and a higher sequence, a later file can replace this event.
      id: `${kind}@${new URL(appAddress).hostname}`,
      sequence: Math.floor(now / MINUTE_MS),
      start,
      end: new Date(start.getTime() + EVENT_MS),
      // Some calendars take a time with no zone for UTC.
      timezone: NAMED_ZONE.test(timezone) ? timezone : null,
      repeating: { freq: ICalEventRepeatingFreq.DAILY },
      transparency: ICalEventTransparency.TRANSPARENT,
      summary: title,
      description: `${body}\n${appAddress}`,
      url: appAddress,
      alarms: [{ type: ICalAlarmType.display, trigger: 0 }],
    };
  });
  return ical({ prodId: '//Christian Men’s Social//Reminders//EN', events }).toString();
}
