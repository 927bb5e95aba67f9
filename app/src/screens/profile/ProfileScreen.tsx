import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/common/Rows';
import { Screen } from '@/components/common/Screen';
import { StatStrip } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { useNoteCount } from '@/hooks/useNotes';
import { useReadingStreak } from '@/hooks/useReading';
import { appVersion } from '@/platform/device';
import { HelpRows } from './HelpRows';
import { NotificationSettings } from './NotificationSettings';
import { Portrait } from './Portrait';
import { ReadingSettings } from './ReadingSettings';
import { ReminderLimits } from './ReminderLimits';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { best, totalDays } = useReadingStreak();
  const entries = useNoteCount();

  return (
    <Screen>
      <Portrait />
      <StatStrip
        stats={[
          { label: 'Longest streak', value: best },
          { label: 'Days read', value: totalDays },
          { label: 'Entries', value: entries ?? '–' },
        ]}
      />
      <ReadingSettings />
      <NotificationSettings />
      <ReminderLimits />
      <RowGroup title="Account">
        <Row icon={UserRound} label="Change name" onPress={() => navigate('ChangeName')} />
        <Row icon={Mail} label="Change email" onPress={() => navigate('ChangeEmail')} />
        <Row icon={KeyRound} label="Change password" onPress={() => navigate('ChangePassword')} />
        <Row icon={Ban} label="Blocked members" onPress={() => navigate('Blocked')} />
      </RowGroup>
      <HelpRows />
      <RowGroup>
        <SignOutRow />
        <Row icon={Trash} danger label="Delete account" onPress={() => navigate('DeleteAccount')} />
      </RowGroup>
      <Text variant="caption" color="muted" align="center">
        Christian Men’s Social {appVersion()}
      </Text>
    </Screen>
  );
}
