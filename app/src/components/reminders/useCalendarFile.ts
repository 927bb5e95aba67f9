import { groupStatus } from '@mens-social/core/groups/challenge';
import { standingReminders } from '@mens-social/core/reminders/plan';
import { useMutation, useQuery } from '@tanstack/react-query';
import { toast, toastError } from '@/components/common/toast';
import { serverAddress } from '@/platform/address';
import { deviceNow, deviceTimezone } from '@/platform/device';
import { newId } from '@/platform/ids';
import { shareFile } from '@/platform/share';
import { groupsQuery } from '@/queries/groups';
import { useSettings } from '@/store/settings';
import { today } from '@/sync/clock';
import { reminderCalendar } from '@/utils/reminder-calendar';

interface CalendarFile {
  /** When it rings, such as "07:00 and 19:00". Empty if he has switched both reminders off. */
  times: string;
  save(onSaved?: () => void): void;
}

/** His daily reminders as a file for his own calendar, which rings while the browser is closed. */
export function useCalendarFile(): CalendarFile {
  const { data: groups = [] } = useQuery(groupsQuery);
  const inGroup = groups.some((group) => group.state === 'active' && groupStatus(group, today()) === 'active');
  const reminders = standingReminders(useSettings(), inGroup);
  const { mutate } = useMutation({
    async mutationFn() {
      // The calendar library needs `randomUUID`, which a browser withholds from a page served over plain HTTP.
      if (!crypto.randomUUID) Object.assign(crypto, { randomUUID: newId });
      const text = reminderCalendar(reminders, {
        appAddress: serverAddress(),
        timezone: deviceTimezone(),
        now: deviceNow(),
      });
      await shareFile({ name: 'mens-social-reminders.ics', mimeType: 'text/calendar', text });
      toast('Open the file to add it to your calendar.', { tone: 'info' });
    },
    onError: toastError,
  });
  return {
    times: reminders.map(({ time }) => time).join(' and '),
    save: (onSaved) => mutate(undefined, { onSuccess: onSaved }),
  };
}
