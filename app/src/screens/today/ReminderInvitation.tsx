import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { OfferCard } from '@/components/reminders/OfferCard';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useInvitation } from '@/store/accounts/push-permission';

/** Offers the phone's notifications before the system asks. Once he has answered, only Profile offers them. */
export function ReminderInvitation(): ReactNode {
  const { permission, ask } = useNotificationPermission();
  const answered = useInvitation((invitation) => invitation.answer !== null);
  if (permission !== 'undecided' || answered) return null;
  return (
    <OfferCard promise="Allow notifications, and this phone will remind you when the day’s verse is ready.">
      <Button label="Turn on reminders" variant="outlined" icon={Bell} compact onPress={() => void ask()} />
    </OfferCard>
  );
}
