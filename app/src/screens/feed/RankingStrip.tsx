import { hasCheckedIn, type Standing } from '@mens-social/core/groups/ranking';
import type { Group } from '@mens-social/core/groups/schemas';
import { countOf, inline } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { linesFor, useShortNames, type ShortName } from '@/components/groups/names';
import { useQuietMen, whenLastIn } from '@/components/groups/quiet';
import { ordinal, placeAmong } from '@/components/groups/wording';
import { useTextScale } from '@/hooks/useTextScale';
import { useRanking } from '@/queries/group-reads';
import { useMe } from '@/store/accounts/account';
import { useToday } from '@/sync/clock';
import { colors, LABEL_GROWTH, sizes, space } from '@/theme';

const FACE = 44;
const NARROWEST_PLACE = 68;

/** The first `count` places. If his own is not among them, it takes the last one's room. */
function shownPlaces(standings: Standing[], mine: Standing | undefined, count: number): Standing[] {
  const first = standings.slice(0, count);
  return mine && !first.includes(mine) ? [...first.slice(0, -1), mine] : first;
}

/** The leaders and himself, with a ring round those who are in today, and the way to the whole ranking. */
export function RankingStrip({ group, standings = [] }: { group: Group; standings?: Standing[] }): ReactElement {
  const groupId = group.id;
  const navigation = useNavigation();
  const me = useMe();
  const failed = useRanking(groupId).isError;
  const { width } = useWindowDimensions();
  const textScale = useTextScale(LABEL_GROWTH);
  const nameOf = useShortNames(standings);
  const quiet = useQuietMen(group, standings);
  const mine = standings.find(({ userId }) => userId === me.id);
  const room = Math.min(width, sizes.column) - 2 * space.gutter - sizes.control;
  const fitting = Math.max(2, Math.floor(room / (NARROWEST_PLACE * textScale)));

  return (
    <Card style={styles.card}>
      <View style={styles.strip}>
        <View style={styles.places}>
          {shownPlaces(standings, mine, fitting).map((standing) => (
            <Place key={standing.userId} groupId={groupId} standing={standing} nameOf={nameOf} />
          ))}
          {standings.length === 0 &&
            (failed ? (
              <Text variant="small" color="secondary" style={styles.failure}>
                The ranking didn’t load. Open it to try again.
              </Text>
            ) : (
              [1, 2, 3].map((place) => <Skeleton key={place} round height={FACE} width={FACE} />)
            ))}
        </View>
        <Touchable
          aria-label={`Ranking ${placeAmong(standings, me.id)}`.trim()}
          onPress={() => navigation.navigate('Ranking', { groupId })}
          style={styles.link}
        >
          <View style={styles.face}>
            <Trophy size={sizes.icon} color={colors.gold} />
          </View>
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={LABEL_GROWTH}>
            {mine && standings.length > 1 ? ordinal(mine.rank) : 'All'}
          </Text>
        </Touchable>
      </View>
      <QuietLine groupId={groupId} quiet={quiet} nameOf={nameOf} />
    </Card>
  );
}

function Place({
  groupId,
  standing,
  nameOf,
}: {
  groupId: string;
  standing: Standing;
  nameOf: ShortName;
}): ReactElement {
  const { userId, displayName, photoKey, rank, points } = standing;
  const navigation = useNavigation();
  const isMe = userId === useMe().id;
  const checkedIn = hasCheckedIn(standing, useToday());
  const name = nameOf(userId, displayName);
  const spoken = [ordinal(rank), isMe ? 'You' : displayName, countOf(points, 'point'), checkedIn && 'in today'];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Member', { groupId, userId })}
      style={styles.place}
    >
      <View style={styles.face}>
        <Avatar
          id={userId}
          name={displayName}
          photoKey={photoKey}
          size={checkedIn ? FACE : FACE - 8}
          ring={checkedIn}
        />
      </View>
      <View style={styles.label}>
        <Text
          variant="caption"
          color={isMe ? 'text' : 'secondary'}
          numberOfLines={linesFor(name)}
          maxFontSizeMultiplier={LABEL_GROWTH}
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="caption" color="gold" maxFontSizeMultiplier={LABEL_GROWTH}>
          {points}
        </Text>
      </View>
    </Touchable>
  );
}

function QuietLine({
  groupId,
  quiet,
  nameOf,
}: {
  groupId: string;
  quiet: Standing[];
  nameOf: ShortName;
}): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const [man, ...others] = quiet;
  if (!man) return null;
  const alone = man.lastCheckInDate
    ? `was last in ${whenLastIn(man.lastCheckInDate, today)}`
    : 'has not checked in yet';
  return (
    <Touchable
      pressScale={1}
      style={styles.quiet}
      onPress={() => navigation.navigate('Ranking', { groupId, show: 'quiet' })}
    >
      <Avatar id={man.userId} name={man.displayName} photoKey={man.photoKey} size={26} />
      <Text variant="small" color="secondary" maxFontSizeMultiplier={LABEL_GROWTH} style={styles.summary}>
        {inline(nameOf(man.userId, man.displayName))}{' '}
        {others.length > 0 ? `and ${others.length} more have gone quiet` : alone}
      </Text>
      <ChevronRight size={16} color={colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  // The strip keeps its height while the ranking loads.
  strip: { minHeight: 84, flexDirection: 'row', paddingVertical: 10 },
  places: { flex: 1, flexDirection: 'row', justifyContent: 'space-evenly', paddingHorizontal: space.xs },
  place: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  face: { width: FACE, height: FACE, alignItems: 'center', justifyContent: 'center', marginBottom: 3 },
  label: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xs,
  },
  name: { flexShrink: 1 },
  failure: { flex: 1, alignSelf: 'center', paddingHorizontal: 12 },
  link: { minWidth: sizes.control, alignItems: 'center', borderLeftWidth: 1, borderColor: colors.hairline },
  quiet: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  summary: { flex: 1 },
});
