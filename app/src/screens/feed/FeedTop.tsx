import { challengePhase } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import type { Standing } from '@mens-social/core/groups/ranking';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useToday } from '@/sync/clock';
import { colors, sizes, space } from '@/theme';
import { GroupRows } from '@/components/groups/GroupRows';
import { RankingStrip } from './RankingStrip';
import { Recap } from './Recap';
import { dateInWords } from '@/components/groups/day-wording';

interface Props {
  group: Group;
  standings: Standing[] | undefined;
  checkedIn: boolean;
  onCheckIn: () => void;
}

/** What stands above the cards: the ranking once there is one, the group's rows, and the button to check in. */
export function FeedTop({ group, standings, checkedIn, onCheckIn }: Props): ReactElement {
  const today = useToday();
  const phase = challengePhase(group, today);
  return (
    <View style={styles.top}>
      {phase === 'running' && <RankingStrip group={group} standings={standings} />}
      {phase === 'finished' && <Recap group={group} standings={standings} />}
      {phase === 'upcoming' && (
        <Card feature style={styles.start}>
          <CalendarClock size={sizes.icon} color={colors.gold} />
          <Text variant="bodyStrong" style={styles.startWords}>
            Starts on {dateInWords(group.startDate, today)}
          </Text>
        </Card>
      )}
      <GroupRows group={group} on="feed" />
      {phase === 'running' &&
        (checkedIn ? (
          <Button compact variant="outlined" icon={PenLine} label="Edit check-in" onPress={onCheckIn} />
        ) : (
          <Button icon={Check} label="Check in" onPress={onCheckIn} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: 12, paddingTop: space.xs, paddingBottom: 12 },
  start: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12, padding: space.md },
  startWords: { flexShrink: 1 },
});
