import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { declineInvitation, useInvitation } from '@/store/accounts/push-permission';
import { space } from '@/theme';

/** Says why, before the system asks its own question. Once answered it stays away; the Profile can still ask. */
export function ReminderInvitation(): ReactNode {
  const { permission, ask } = useNotificationPermission();
  const answered = useInvitation((invitation) => invitation.answer !== null);
  if (permission !== 'undecided' || answered) return null;
  return (
    <Card style={styles.card}>
      <Text variant="overline">Tomorrow too?</Text>
      <Text variant="small" color="secondary" style={styles.why}>
        Allow notifications and we will tell you when the day’s verse is ready, and when a brother sharpens you.
      </Text>
      <Button label="Turn on reminders" variant="outlined" icon={Bell} compact onPress={() => void ask()} />
      <Button label="Not now" variant="text" compact onPress={() => void declineInvitation()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.gutter, paddingBottom: space.sm },
  why: { marginBottom: space.sm },
});
