import { MINUTE_MS, localDay } from '@mens-social/core/days';
import { standingReminders, type ReminderFacts } from '@mens-social/core/reminders/plan';
import ical, { ICalAlarmType, ICalEventRepeatingFreq, ICalEventTransparency } from 'ical-generator';

const EVENT_MS = 5 * MINUTE_MS;

/** His daily reminders as a calendar file. The times name no zone, so they follow his own clock wherever he is. */
export function reminderCalendar(settings: ReminderFacts['settings'], appAddress: string, now: number): string {
  const events = standingReminders(settings).map(({ kind, time, title, body }) => {
    // A floating time is written from a date's UTC parts.
    const start = new Date(`${localDay(now)}T${time}:00Z`);
    return {
      // With the same id and a higher sequence, a later file can replace this event.
      id: `${kind}@${new URL(appAddress).hostname}`,
      sequence: Math.floor(now / MINUTE_MS),
      start,
      end: new Date(start.getTime() + EVENT_MS),
      floating: true,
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
