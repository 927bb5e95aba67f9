import type { Group } from '@mens-social/core/groups/schemas';
import type { Standing } from '@mens-social/core/groups/ranking';
import Check from 'lucide-react-native/icons/check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { lastSeenLine, useQuietMen } from '@/components/groups/quiet';
import { Rationed } from '@/components/common/Rationed';
import { Row } from '@/components/common/Rows';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { haptics } from '@/platform/haptics';
import { encourage, useEncouragedToday } from '@/store/groups/encouragements';
import { useToday } from '@/sync/clock';
import { colors, sizes, space } from '@/theme';

export function QuietMen({ group, standings }: { group: Group; standings: Standing[] }): ReactElement | null {
  const quiet = useQuietMen(group, standings);
  if (quiet.length === 0) return null;
  const everyDayIsDue = group.habits.some(({ active, weekdays, perWeek }) => active && !weekdays && !perWeek);
  return (
    <Card feature style={styles.card}>
      <Text variant="overline" role="heading" aria-level={2}>
        Gone quiet
      </Text>
      <Text variant="small" color="secondary">
        {everyDayIsDue ? 'No check-in for three days.' : 'No check-in for three due days, or for a week.'}
      </Text>
      <Rationed items={quiet} first={3}>
        {(shown) => shown.map((man) => <QuietMan key={man.userId} groupId={group.id} man={man} />)}
      </Rationed>
      <Text variant="small" color="secondary" align="center" style={styles.note}>
        A man never sees himself on this list. Your “Thinking of you” goes to him alone.
      </Text>
    </Card>
  );
}

function QuietMan({ groupId, man }: { groupId: string; man: Standing }): ReactElement {
  const navigation = useNavigation();
  const { userId, displayName, photoKey } = man;
  return (
    <View>
      <Row
        label={displayName}
        detail={lastSeenLine(man, useToday())}
        leading={<Avatar id={userId} name={displayName} photoKey={photoKey} />}
        onPress={() => navigation.navigate('Member', { groupId, userId })}
      />
      <ThinkingOfYou groupId={groupId} man={man} />
    </View>
  );
}

export function ThinkingOfYou({ groupId, man }: { groupId: string; man: Standing }): ReactElement {
  const sending = useMutation({
    mutationFn: () => encourage(groupId, man.userId),
    onSuccess: haptics.success,
    onError: toastError,
  });
  return useEncouragedToday(man.userId) ? (
    <View role="status" style={styles.sent}>
      <Check size={sizes.iconSmall} color={colors.success} />
      <Text variant="smallStrong" color="secondary">
        Sent today
      </Text>
    </View>
  ) : (
    <Button
      compact
      variant="outlined"
      icon={HeartHandshake}
      label="Thinking of you"
      accessibilityHint={`Tells ${man.displayName}`}
      busy={sending.isPending}
      onPress={() => sending.mutate()}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
  note: { paddingTop: space.xs },
  sent: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
