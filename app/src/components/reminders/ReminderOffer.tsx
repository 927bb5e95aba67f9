import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { OfferCard } from './OfferCard';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Offers the phone's notifications before the system asks. */
export function ReminderOffer(): ReactNode {
  const { permission, ask } = useNotificationPermission();
  if (permission !== 'undecided') return null;
  return (
    <OfferCard promise="Allow notifications, and this phone will remind you when the day’s verse is ready.">
      <Button label="Turn on reminders" variant="outlined" icon={Bell} compact onPress={() => void ask()} />
    </OfferCard>
  );
}
