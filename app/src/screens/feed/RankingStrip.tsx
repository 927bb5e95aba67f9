import type { Group } from '@mens-social/core/groups/schemas';
import { hasCheckedIn, type Standing } from '@mens-social/core/groups/ranking';
import { countOf, inline } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useRanking } from '@/queries/group-reads';
import { useMe } from '@/store/accounts/account';
import { useToday } from '@/sync/clock';
import { colors, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { ordinal, placeAmong } from '@/components/groups/wording';
import { linesFor, useShortNames, type ShortName } from '@/components/groups/names';
import { useQuietMen, whenLastIn } from '@/components/groups/quiet';

interface Props {
  group: Group;
  standings: Standing[] | undefined;
  /** Before the start, nobody is "in today". */
  running: boolean;
}

const FACE = 48;
const NARROWEST_PLACE = 64;

export function RankingStrip({ group, standings = [], running }: Props): ReactElement {
  const groupId = group.id;
  const navigation = useNavigation();
  const me = useMe();
  const today = useToday();
  const failed = useRanking(groupId).isError;
  const { width, fontScale } = useWindowDimensions();
  const openMan = useCallback(
    (userId: string) => navigation.navigate('Member', { groupId, userId }),
    [navigation, groupId],
  );
  const nameOf = useShortNames(standings);
  const quiet = useQuietMen(group, standings);

  // When they do not all fit, half a face at the edge shows that the row scrolls.
  const room = Math.min(width, sizes.column) - 2 * (space.gutter + space.xs + 1);
  const fitting = Math.max(2, Math.floor(room / (NARROWEST_PLACE * Math.min(fontScale, LABEL_GROWTH))));
  const placeWidth = room / (standings.length > fitting ? fitting - 0.5 : Math.max(standings.length, 1));

  return (
    <Card style={styles.card}>
      <Touchable pressScale={1} onPress={() => navigation.navigate('Ranking', { groupId })} style={styles.link}>
        <Text variant="overline" maxFontSizeMultiplier={LABEL_GROWTH}>
          Ranking
        </Text>
        <Text
          variant="caption"
          color="secondary"
          align="right"
          maxFontSizeMultiplier={LABEL_GROWTH}
          style={styles.summary}
        >
          {placeAmong(standings, me.id)}
        </Text>
        <ChevronRight size={16} color={colors.secondary} />
      </Touchable>
      <FlatList
        horizontal
        data={standings}
        keyExtractor={(standing) => standing.userId}
        showsHorizontalScrollIndicator={false}
        windowSize={5}
        contentContainerStyle={styles.places}
        ListEmptyComponent={
          <View style={[styles.pending, { width: room }]}>
            {failed ? (
              <Text variant="small" color="secondary" align="center">
                The ranking didn’t load. Open it to try again.
              </Text>
            ) : (
              [1, 2, 3, 4].map((place) => <Skeleton key={place} round height={FACE} width={FACE} />)
            )}
          </View>
        }
        renderItem={({ item }) => (
          <Place
            userId={item.userId}
            displayName={item.displayName}
            photoKey={item.photoKey}
            rank={item.rank}
            points={item.points}
            isMe={item.userId === me.id}
            shortName={nameOf(item.userId, item.displayName)}
            checkedIn={running && hasCheckedIn(item, today)}
            width={placeWidth}
            onPress={openMan}
          />
        )}
      />
      <QuietLine groupId={groupId} quiet={quiet} nameOf={nameOf} />
    </Card>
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

interface PlaceProps extends Pick<Standing, 'userId' | 'displayName' | 'photoKey' | 'rank' | 'points'> {
  isMe: boolean;
  shortName: string;
  checkedIn: boolean;
  width: number;
  onPress: (userId: string) => void;
}

const Place = memo(function Place(props: PlaceProps): ReactElement {
  const { displayName, photoKey, rank, points, isMe, checkedIn, width, onPress } = props;
  const spoken = [ordinal(rank), isMe ? 'You' : displayName, countOf(points, 'point'), checkedIn && 'in today'];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(props.userId)}
      style={[styles.place, { width }]}
    >
      <View style={styles.face}>
        <Avatar
          id={props.userId}
          name={displayName}
          photoKey={photoKey}
          size={checkedIn ? FACE : FACE - 8}
          ring={checkedIn}
        />
        {checkedIn && (
          <View style={styles.tick}>
            <Check size={10} color={colors.onGold} strokeWidth={4} />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={isMe ? 'text' : 'secondary'}
        numberOfLines={linesFor(props.shortName)}
        maxFontSizeMultiplier={LABEL_GROWTH}
      >
        {props.shortName}
      </Text>
      <Text variant="smallStrong" color="gold" maxFontSizeMultiplier={LABEL_GROWTH}>
        {points}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  link: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: 12,
  },
  quiet: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginLeft: space.md,
    marginRight: 12,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  summary: { flex: 1 },
  // The row keeps its height while the ranking loads.
  places: { minHeight: 100, paddingHorizontal: space.xs, paddingBottom: 10 },
  pending: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  place: { alignItems: 'center', paddingHorizontal: 2 },
  face: { width: FACE, height: FACE, alignItems: 'center', justifyContent: 'center', marginBottom: space.xs },
  tick: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.gold,
  },
});
