import { isWithinChallenge } from '@mens-social/core/groups/challenge';
import { localMoment, type Day } from '@mens-social/core/days';
import type { Group } from '@mens-social/core/groups/schemas';
import type { BoardRow } from '@mens-social/core/groups/board';
import { isDueDay } from '@mens-social/core/groups/schedule';
import { countOf } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { linesFor, useShortNames } from '@/components/groups/names';
import { joinedOn } from '@/components/groups/quiet';
import { Rationed } from '@/components/common/Rationed';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useTextScale } from '@/hooks/useTextScale';
import { useMe } from '@/store/accounts/account';
import { useToday } from '@/sync/clock';
import { colors, LABEL_GROWTH, radius, sizes, space } from '@/theme';

interface Props {
  group: Group;
  dates: Day[];
  rows: BoardRow[];
}

const FACE = 30;
const MARK = 22;
/** In less room than this, measured in points of the usual text size, the days go beneath the name. */
const ONE_LINE_FROM = 355;

function spoken({ displayName, points, pointsOn }: BoardRow, dates: Day[]): string {
  const weekdays = dates.filter((day) => pointsOn.has(day)).map((day) => format(localMoment(day), 'EEEE'));
  return `${displayName}, ${countOf(points, 'point')}, ${weekdays.length > 0 ? `in on ${weekdays.join(', ')}` : 'no check-ins'}`;
}

/** A row of days for each man: a tick for habits done, a ring for a note alone, a dot for a day missed and a dash for rest. */
export function Board({ group, dates, rows }: Props): ReactElement {
  const navigation = useNavigation();
  const myId = useMe().id;
  const today = useToday();
  const nameOf = useShortNames(rows);
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  const stacked = Math.min(width, sizes.column) / fontScale < ONE_LINE_FROM;
  const pointsWidth = 10 * String(rows[0]?.points ?? 0).length * Math.min(fontScale, LABEL_GROWTH);

  const week = (draw: (day: Day) => ReactNode): ReactElement => (
    <View style={[styles.week, stacked && styles.weekBeneath]}>
      {dates.map((day) => (
        <View key={day} style={styles.day}>
          {draw(day)}
        </View>
      ))}
    </View>
  );

  const markOf = (row: BoardRow, day: Day): ReactNode => {
    const points = row.pointsOn.get(day);
    if (points === 0) return <View style={[styles.mark, styles.noteOnly]} />;
    if (points !== undefined)
      return (
        <View style={[styles.mark, styles.done]}>
          <Check size={13} color={colors.onGold} strokeWidth={3} />
        </View>
      );
    if (!isWithinChallenge(group, day) || day < joinedOn(row)) return null;
    if (!isDueDay(group, day)) return <View testID="rest-day" style={styles.rest} />;
    return day === today ? (
      <View style={[styles.mark, styles.open]} />
    ) : (
      <View testID="missed-day" style={styles.missed} />
    );
  };

  const lineOf = (row: BoardRow): ReactElement => {
    const { userId, displayName, photoKey, points } = row;
    const name = nameOf(userId, displayName);
    const marks = week((day) => markOf(row, day));
    return (
      <Touchable
        key={userId}
        aria-label={spoken(row, dates)}
        pressScale={0.985}
        style={styles.row}
        onPress={() => navigation.navigate('Member', { groupId: group.id, userId })}
      >
        <Avatar id={userId} name={displayName} photoKey={photoKey} size={FACE} />
        <View style={styles.name}>
          <Text
            variant="smallStrong"
            color={userId === myId ? 'gold' : 'text'}
            numberOfLines={linesFor(name)}
            maxFontSizeMultiplier={LABEL_GROWTH}
          >
            {name}
          </Text>
          {stacked && marks}
        </View>
        {!stacked && marks}
        <Text
          variant="smallStrong"
          color="gold"
          align="right"
          maxFontSizeMultiplier={LABEL_GROWTH}
          style={{ width: pointsWidth }}
        >
          {points}
        </Text>
      </Touchable>
    );
  };

  return (
    <Card style={styles.card}>
      <View
        aria-hidden
        style={[styles.initials, !stacked && styles.initialsBeside, { paddingRight: pointsWidth + space.sm }]}
      >
        {week((day) => (
          <Text variant="caption" color={day === today ? 'gold' : 'muted'} maxFontSizeMultiplier={LABEL_GROWTH}>
            {format(localMoment(day), 'EEEEE')}
          </Text>
        ))}
      </View>
      <Rationed items={rows} first={15} isKept={({ userId }) => userId === myId}>
        {(shown) => shown.map(lineOf)}
      </Rationed>
      {dates.some((day) => isWithinChallenge(group, day) && !isDueDay(group, day)) && (
        <Text variant="caption" color="muted" align="center" style={styles.legend}>
          A dash is a rest day.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingBottom: space.sm },
  initials: { paddingLeft: FACE + space.sm },
  initialsBeside: { alignItems: 'flex-end' },
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6 },
  name: { flex: 1, gap: 2 },
  week: { flexDirection: 'row', gap: 3 },
  weekBeneath: { justifyContent: 'space-between', gap: 0 },
  day: { width: MARK, minHeight: MARK, alignItems: 'center', justifyContent: 'center' },
  mark: { width: MARK, height: MARK, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  done: { backgroundColor: colors.gold },
  noteOnly: { borderWidth: 2, borderColor: colors.gold },
  open: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.muted },
  rest: { width: 12, height: 1, backgroundColor: colors.muted },
  legend: { paddingVertical: space.xs },
  missed: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: colors.muted },
});
