import { localMoment, type Day } from '@mens-social/core/days';
import { countOf } from '@mens-social/core/text';
import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { weekStart } from '@/platform/week-start';
import { useReading } from '@/store/reading/reads';
import { colors, LABEL_GROWTH, radius, space } from '@/theme';
import { monthGrid, monthOf, type Month } from '@/utils/month-grid';

interface Props {
  firstDay: Day;
  today: Day;
  onPressMonth: (month: Month) => void;
}

function MonthDots({ month, firstDay, today, onPressMonth }: Props & { month: Month }): ReactElement {
  const reads = useReading((reading) => reading.reads);
  // Each day is the round cap of a line with no length, so a month is three paths.
  const dots = { read: [] as string[], missed: [] as string[], outside: [] as string[] };
  monthGrid(month, weekStart()).forEach((week, row) =>
    week.forEach((day, column) => {
      if (!day) return;
      const sort = day in reads ? 'read' : day >= firstDay && day <= today ? 'missed' : 'outside';
      dots[sort].push(`M${column * 10 + 5} ${row * 10 + 5}h.01`);
    }),
  );
  const first = localMoment(`${month}-01`, '12:00');
  const lived = dots.read.length + dots.missed.length > 0;
  const content = (
    <>
      <Text
        variant="caption"
        color={month === monthOf(today) ? 'gold' : lived ? 'secondary' : 'muted'}
        maxFontSizeMultiplier={LABEL_GROWTH}
      >
        {format(first, 'MMM')}
      </Text>
      <View style={styles.dots}>
        <Svg width="100%" height="100%" viewBox="0 0 70 60">
          <Path d={dots.outside.join('')} stroke={colors.hairline} strokeWidth={4} strokeLinecap="round" />
          <Path d={dots.missed.join('')} stroke={colors.violetLight} strokeWidth={3} strokeLinecap="round" />
          <Path d={dots.read.join('')} stroke={colors.gold} strokeWidth={7.5} strokeLinecap="round" />
        </Svg>
      </View>
    </>
  );
  if (!lived)
    return (
      <View aria-hidden style={styles.month}>
        {content}
      </View>
    );
  const label = `${format(first, 'MMMM yyyy')}: ${countOf(dots.read.length, 'morning')}`;
  return (
    <Touchable aria-label={label} pressScale={0.92} onPress={() => onPressMonth(month)} style={styles.month}>
      {content}
    </Touchable>
  );
}

/** A calendar year with a dot for each day. */
export function YearGlance(props: Props): ReactElement {
  const [firstYear, thisYear] = [parseInt(props.firstDay), parseInt(props.today)];
  const [year, setYear] = useState(thisYear);
  const mornings = useReading(({ reads }) => Object.keys(reads).filter((day) => parseInt(day) === year).length);
  const months = Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
  return (
    <Card testID="year-glance" style={styles.card}>
      <View style={styles.top}>
        <IconButton
          icon={ChevronLeft}
          label="Previous year"
          disabled={year <= firstYear}
          onPress={() => setYear(year - 1)}
        />
        <View style={styles.title}>
          <Text variant="heading" role="heading" aria-level={2} align="center">
            {year}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {countOf(mornings, 'morning')}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next year"
          disabled={year >= thisYear}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.months}>
        {months.map((month) => (
          <MonthDots key={month} month={month} {...props} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  title: { flex: 1 },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '25%', gap: 2, paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.sm },
  dots: { aspectRatio: 7 / 6 },
});
