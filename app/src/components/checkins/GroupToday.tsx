import type { Day } from '@mens-social/core/days';
import { challengePhase } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import { asksForCheckIn } from '@mens-social/core/groups/scoring';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { GroupRows } from '@/components/groups/GroupRows';
import { progressOf } from '@/components/groups/wording';
import { useMyself } from '@/queries/feed';
import { queuedPost } from '@/queries/feed-posts';
import type { CheckInSlot } from '@/store/checkins/edits';
import { waitingDays, type QueuedCheckIn } from '@/store/checkins/writes';
import type { WaitingWrite } from '@/sync/outbox';
import { colors, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { DeliveryStatus } from './DeliveryStatus';

const FACES = 3;

interface Props {
  group: Group;
  slot: CheckInSlot;
  /** His check-ins for this group that the server lacks, of any day. */
  writes: WaitingWrite<QueuedCheckIn>[];
}

function summary(group: Group, today: Day, count: number): string {
  if (challengePhase(group, today) === 'upcoming') return progressOf(group, today);
  if (asksForCheckIn(group, today, waitingDays(group.id))) return `${count} of ${group.memberCount} in today`;
  return count > 0 ? `Rest day · ${count} in today` : 'Rest day';
}

/** A group's card on Today. It counts him as in only once the server has his check-in. */
export function GroupToday({ group, slot: { date, stored, write }, writes }: Props): ReactElement {
  const navigation = useNavigation();
  const me = useMyself();
  // The cached list may be from another day.
  const { count, people } = group.today?.date === date ? group.today : { count: 0, people: [] };
  const others = people.filter(({ id }) => id !== me.id);
  const faces = (stored ? [me, ...others] : others).slice(0, FACES);
  const whoIsIn = summary(group, date, count);
  const refused = writes.some(({ state }) => state === 'refused');
  const mine = writes.length > 0 && (refused ? 'Yours was not posted' : 'Yours is waiting to send');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[group.name, whoIsIn, mine].filter(Boolean).join(', ')}
        pressScale={0.985}
        onPress={() => navigation.navigate('GroupFeed', { groupId: group.id })}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={LABEL_GROWTH}>
            {group.name}
          </Text>
          <Text variant="small" color="secondary" maxFontSizeMultiplier={LABEL_GROWTH}>
            {whoIsIn}
          </Text>
          {mine && (
            <Text variant="small" color={refused ? 'error' : 'gold'} maxFontSizeMultiplier={LABEL_GROWTH}>
              {mine}
            </Text>
          )}
        </View>
        <View style={styles.faces}>
          {faces.map(({ id, displayName, photoKey }) => (
            <View key={id} style={styles.face}>
              <Avatar id={id} name={displayName} photoKey={photoKey} size={30} />
            </View>
          ))}
        </View>
        <ChevronRight size={sizes.iconSmall} color={colors.muted} />
      </Touchable>
      {write?.payload.photo?.kind === 'kept' && (
        <View style={styles.delivery}>
          <DeliveryStatus post={queuedPost(write, me, stored)} />
        </View>
      )}
      <GroupRows group={group} on="today" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  words: { flex: 1 },
  faces: { flexDirection: 'row', paddingLeft: 6 },
  face: { marginLeft: -6, padding: 1, borderRadius: radius.pill, backgroundColor: colors.surface },
  delivery: { paddingBottom: 12 },
});
