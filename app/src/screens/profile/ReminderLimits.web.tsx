import { standingReminders } from '@mens-social/core/reminders/plan';
import { useMutation } from '@tanstack/react-query';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { install } from '@/components/accounts/InstallOffer';
import { Row, RowGroup } from '@/components/common/Rows';
import { toast, toastError } from '@/components/common/toast';
import { serverAddress } from '@/platform/address';
import { deviceNow } from '@/platform/device';
import { useWayToInstall } from '@/platform/home-screen';
import { shareFile } from '@/platform/share';
import { useSettings } from '@/store/settings';
import { reminderCalendar } from '@/utils/reminder-calendar';

async function saveCalendar(): Promise<void> {
  const settings = useSettings.getState();
  if (standingReminders(settings).length === 0)
    return toast('Switch on the verse or check-in reminder first.', { tone: 'info' });
  const text = reminderCalendar(settings, serverAddress(), deviceNow());
  await shareFile({ name: 'mens-social-reminders.ics', mimeType: 'text/calendar', text });
  toast('Open the file to add it to your calendar.', { tone: 'info' });
}

export function ReminderLimits(): ReactNode {
  const way = useWayToInstall();
  const { mutate: save } = useMutation({ mutationFn: saveCalendar, onError: toastError });
  return (
    <RowGroup title="In this browser">
      <Row
        icon={CalendarPlus}
        label="Add reminders to my calendar"
        detail="A closed browser cannot remind you. Your calendar can, at your verse and check-in times."
        onPress={save}
      />
      {way && <Row icon={Smartphone} label="Add to home screen" onPress={() => void install(way)} />}
    </RowGroup>
  );
}
