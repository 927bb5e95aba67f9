import { challengePhase } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import { hasCheckedIn, type Standing } from '@mens-social/core/groups/ranking';
import { countOf } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { WinnerCard } from '@/components/groups/WinnerCard';
import { ordinal, progressOf } from '@/components/groups/wording';
import { Rationed } from '@/components/common/Rationed';
import { Text } from '@/components/common/Text';
import { useMe } from '@/store/accounts/account';
import { useToday } from '@/sync/clock';
import { colors, LABEL_GROWTH, space } from '@/theme';

interface Props {
  group: Group;
  standings: Standing[];
  finished: boolean;
}

export function WholeChallenge({ group, standings, finished }: Props): ReactElement {
  const myId = useMe().id;
  const today = useToday();
  const isMe = ({ userId }: Standing): boolean => userId === myId;
  const started = challengePhase(group, today) !== 'upcoming';
  return (
    <>
      {finished ? (
        <WinnerCard group={group} standings={standings} />
      ) : (
        <Text variant="overline">{progressOf(group, today)}</Text>
      )}
      <Rationed items={standings} first={30} isKept={isMe}>
        {(shown) => (
          <View role="list" style={styles.list}>
            {shown.map((man) => (
              <Place
                key={man.userId}
                groupId={group.id}
                standing={man}
                started={started}
                isMe={isMe(man)}
                isIn={!finished && hasCheckedIn(man, today)}
              />
            ))}
          </View>
        )}
      </Rationed>
      <Text variant="small" color="muted" align="center">
        A tie goes to the man with more check-in days, then to whoever joined first.
      </Text>
    </>
  );
}

interface PlaceProps {
  groupId: string;
  standing: Standing;
  /** Nobody has a rank before the start. */
  started: boolean;
  isMe: boolean;
  isIn: boolean;
}

function Place({ groupId, standing, started, isMe, isIn }: PlaceProps): ReactElement {
  const navigation = useNavigation();
  const { userId, rank, displayName, photoKey, points, days } = standing;
  const detail = [isMe && 'You', countOf(days, 'day'), isIn && 'in today'].filter(Boolean).join(' · ');
  return (
    <View role="listitem">
      <Card
        aria-label={started ? `${ordinal(rank)}, ${displayName}, ${countOf(points, 'point')}, ${detail}` : displayName}
        style={[styles.place, isMe && styles.mine]}
        onPress={() => navigation.navigate('Member', { groupId, userId })}
      >
        {started && (
          <Text variant="heading" color={rank === 1 ? 'gold' : 'secondary'} align="center" style={styles.rank}>
            {rank}
          </Text>
        )}
        <Avatar id={userId} name={displayName} photoKey={photoKey} ring={isIn} />
        <View style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={LABEL_GROWTH}>
            {displayName}
          </Text>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </View>
        <Text variant="heading" color="gold">
          {points}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  place: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12, paddingLeft: 10 },
  mine: { borderColor: colors.goldEdgeStrong, borderTopColor: colors.goldEdgeStrong, backgroundColor: colors.feature },
  rank: { minWidth: 24 },
  words: { flex: 1 },
});
