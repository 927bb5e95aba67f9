import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimeField } from '@/components/common/PickerField';
import { Row, RowGroup, SwitchRow } from '@/components/common/Rows';
import { toastError } from '@/components/common/toast';
import { EmailCodeStep } from '@/components/reminders/EmailCodeStep';
import { useTurnEmailOn } from '@/components/reminders/useTurnEmailOn';
import { useNotificationPermission, type NotificationPermissionControls } from '@/hooks/useNotificationPermission';
import { forgetCode, useAwaitsCode } from '@/notifications/email';
import { useAbout } from '@/queries/about';
import { useMe } from '@/store/accounts/account';
import { changeSettings, useSettings } from '@/store/settings';
import { space } from '@/theme';

const TOGGLES = [
  { name: 'verseReminderOn', label: 'Verse reminder', detail: 'Once a day, at your time' },
  { name: 'nudgesOn', label: 'Nudges', detail: 'At noon and 21:00, if still unread' },
  { name: 'groupReminderOn', label: 'Check-in reminder', detail: 'At 19:00, if a group is waiting' },
  { name: 'milestoneOn', label: 'Milestones', detail: 'When your streak reaches one' },
  { name: 'socialOn', label: 'Group activity', detail: 'Sharpens, comments, prayer and requests' },
] as const;

function remedy({ permission, ask, openSettings }: NotificationPermissionControls): {
  detail: string;
  onPress?: () => void;
} {
  if (permission === 'undecided') return { detail: 'Tap to allow them', onPress: ask };
  if (openSettings) return { detail: 'Open system settings', onPress: openSettings };
  return { detail: 'Allow them in your browser’s settings for this site' };
}

function EmailSetting({ turnOff }: { turnOff: () => void }): ReactElement {
  const { email } = useMe();
  const isOn = useSettings((settings) => settings.emailOn);
  const awaitsCode = useAwaitsCode() && !isOn;
  const { turnOn, busy } = useTurnEmailOn();
  return (
    <>
      <SwitchRow
        label="Also by email"
        detail={busy ? 'One moment…' : `Reminders, and word from your brothers that you have not seen, to ${email}`}
        value={isOn}
        onChange={isOn ? turnOff : awaitsCode ? forgetCode : turnOn}
      />
      {awaitsCode && <EmailCodeStep />}
    </>
  );
}

export function NotificationSettings(): ReactElement {
  const settings = useSettings();
  const { mutate: change } = useMutation({ mutationFn: changeSettings, onError: toastError });
  const controls = useNotificationPermission();
  const offersEmail = useAbout()?.offersEmail;
  const off = controls.permission === 'denied' || controls.permission === 'undecided';

  return (
    <RowGroup title="Notifications">
      {off && <Row icon={BellOff} label="Notifications are off" {...remedy(controls)} />}
      <View style={styles.time}>
        <TimeField
          label="Verse reminder time"
          value={settings.verseReminderTime}
          onChange={(verseReminderTime) => change({ verseReminderTime })}
        />
      </View>
      {TOGGLES.map(({ name, ...wording }) => (
        <SwitchRow key={name} {...wording} value={settings[name]} onChange={(on) => change({ [name]: on })} />
      ))}
      {offersEmail && <EmailSetting turnOff={() => change({ emailOn: false })} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ time: { paddingVertical: space.sm + space.xs } });
