import { localMoment, type Day } from '@mens-social/core/days';
import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { weekStart } from '@/platform/week-start';
import { colors, radius, sizes, space } from '@/theme';
import { monthGrid, monthOf, stepMonth, type Month } from '@/utils/month-grid';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  today: Day;
  initialMonth?: Month;
  isFilled: (day: Day) => boolean;
  /** What a screen reader says of a filled day. */
  filledLabel?: string;
  /** Days drawn as quietly as those still to come. */
  isDimmed?: (day: Day) => boolean;
  onPressDay?: (day: Day) => void;
  canPress?: (day: Day) => boolean;
  /** The month to show, for a screen that turns the pages itself. */
  month?: Month;
  onMonthChange?: (month: Month) => void;
}

const WEEKDAY_INITIALS = 'SMTWTFS';

export function MonthCalendar({
  today,
  initialMonth,
  isFilled,
  filledLabel = 'done',
  isDimmed,
  onPressDay,
  canPress = (day) => day <= today,
  month: given,
  onMonthChange,
}: Props): ReactElement {
  const [chosen, setChosen] = useState(initialMonth);
  const [firstWeekday] = useState(weekStart);
  const month = given ?? chosen ?? monthOf(today);

  const turn = (step: 1 | -1): void => {
    const next = stepMonth(month, step);
    setChosen(next);
    onMonthChange?.(next);
  };

  const renderDay = (day: Day | null, column: number): ReactElement => {
    if (!day) return <View key={column} style={styles.cell} />;
    const filled = isFilled(day);
    const label = format(localMoment(day), 'EEEE d MMMM') + (filled ? `, ${filledLabel}` : '');
    const disc = (
      <View style={[styles.disc, day === today && styles.today, filled && styles.filled]}>
        <Text
          variant={filled ? 'smallStrong' : 'small'}
          color={filled ? 'onGold' : day > today || isDimmed?.(day) ? 'muted' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
    );
    return onPressDay && canPress(day) ? (
      <Touchable key={day} aria-label={label} pressScale={0.88} onPress={() => onPressDay(day)} style={styles.cell}>
        {disc}
      </Touchable>
    ) : (
      <View key={day} accessible role="img" aria-label={label} style={styles.cell}>
        {disc}
      </View>
    );
  };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton icon={ChevronLeft} label="Previous month" repeats onPress={() => turn(-1)} />
        <Text variant="heading" role="heading" aria-level={2} aria-live="polite" align="center" style={styles.wide}>
          {format(localMoment(`${month}-01`), 'MMMM yyyy')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          repeats
          disabled={month >= monthOf(today)}
          onPress={() => turn(1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.initials]}>
        {[...WEEKDAY_INITIALS].map((_, column) => (
          <Text key={column} variant="caption" color="muted" align="center" style={styles.wide}>
            {WEEKDAY_INITIALS[(firstWeekday + column) % 7]}
          </Text>
        ))}
      </View>
      {monthGrid(month, firstWeekday).map((week, index) => (
        <View key={index} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  initials: { paddingVertical: space.xs },
  wide: { flex: 1 },
  cell: { flex: 1, height: sizes.touch, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disc: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  today: { borderWidth: 1, borderColor: colors.gold },
  filled: { backgroundColor: colors.gold },
});
