import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { install } from '@/components/accounts/InstallOffer';
import { Row, RowGroup } from '@/components/common/Rows';
import { useCalendarFile } from '@/components/reminders/useCalendarFile';
import { useWayToInstall } from '@/platform/home-screen';

export function ReminderLimits(): ReactNode {
  const way = useWayToInstall();
  const { times, save } = useCalendarFile();
  return (
    <RowGroup title="In this browser">
      <Row label="A closed browser cannot remind you" detail="Its notifications come only while the app is open." />
      {times !== '' && (
        <Row
          icon={CalendarPlus}
          label="Add reminders to my calendar"
          detail={`It rings each day at ${times}, whatever you have done.`}
          onPress={() => save()}
        />
      )}
      {way && <Row icon={Smartphone} label="Add to home screen" onPress={() => void install(way)} />}
    </RowGroup>
  );
}
