import { useMutation } from '@tanstack/react-query';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '@/components/common/Rows';
import { toastError } from '@/components/common/toast';
import { askForExactAlarms, mayDelayAlarms } from '@/platform/exact-alarms';

/** What keeps reminders from him on this system, and what he can do about it. */
export function ReminderLimits(): ReactNode {
  const { mutate: ask } = useMutation({ mutationFn: askForExactAlarms, onError: toastError });
  if (!mayDelayAlarms()) return null;
  return (
    <RowGroup>
      <Row
        icon={AlarmClock}
        label="Get reminders on time"
        detail="Android may hold them back until you allow “Alarms & reminders” in this app’s settings."
        onPress={ask}
      />
    </RowGroup>
  );
}
