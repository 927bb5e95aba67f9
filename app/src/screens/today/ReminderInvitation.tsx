import type { ReactNode } from 'react';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { useInvitation } from '@/store/accounts/push-permission';

/** Once he has answered it, only Profile offers reminders. */
export function ReminderInvitation(): ReactNode {
  return useInvitation(({ answer }) => answer === null) && <ReminderOffer />;
}
