import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { EmailCodeStep } from './EmailCodeStep';
import { OfferCard } from './OfferCard';
import { useCalendarFile } from './useCalendarFile';
import { useTurnEmailOn } from './useTurnEmailOn';
import { useAwaitsCode } from '@/notifications/email';
import { useAbout } from '@/queries/about';
import { declineInvitation } from '@/store/accounts/push-permission';
import { settingsPart, useSettings } from '@/store/settings';

function EmailOffer(): ReactNode {
  const { turnOn, busy } = useTurnEmailOn();
  const awaitsCode = useAwaitsCode();
  // He has decided once the setting exists, on whichever phone, and also if he has since unsubscribed.
  if (useSettings(() => settingsPart.get('emailOn') !== undefined)) return null;
  return awaitsCode ? (
    <OfferCard>
      <EmailCodeStep />
    </OfferCard>
  ) : (
    <OfferCard promise="A closed browser cannot remind you. We can email your reminders, and word from your brothers that you have not seen.">
      <Button label="Remind me by email" variant="outlined" icon={Mail} compact busy={busy} onPress={turnOn} />
    </OfferCard>
  );
}

function CalendarOffer(): ReactNode {
  const { times, save } = useCalendarFile();
  if (!times) return null;
  return (
    <OfferCard promise={`A closed browser cannot remind you. Your calendar can, each day at ${times}.`}>
      <Button
        label="Add to my calendar"
        variant="outlined"
        icon={CalendarPlus}
        compact
        onPress={() => save(declineInvitation)}
      />
    </OfferCard>
  );
}

/** A browser's notifications stop when it closes, so this offers email, or a calendar file where the server has none. */
export function ReminderOffer(): ReactNode {
  const about = useAbout();
  if (!about) return null;
  return about.offersEmail ? <EmailOffer /> : <CalendarOffer />;
}
