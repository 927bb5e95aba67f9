import { addDays, type Day } from '@mens-social/core/days';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useReading } from '@/store/reading/reads';
import { colors, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { useFirstDay } from '@/components/reading/useFirstDay';
import { weekdayName } from '@/components/reading/wording';

interface DayProps {
  day: Day;
  read: boolean;
  isToday: boolean;
  /** A past day since sign-up. */
  opens: boolean;
}

const DayMark = memo(function DayMark({ day, read, isToday, opens }: DayProps): ReactElement {
  const { navigate } = useNavigation();
  const name = weekdayName(day);
  const content = (
    <>
      <View style={[styles.mark, read ? styles.read : isToday && styles.due]}>
        {read && <Check size={16} strokeWidth={2.5} color={colors.onGold} />}
        {!read && !isToday && <View style={[styles.dot, opens && styles.missed]} />}
      </View>
      <Text variant="caption" color={isToday ? 'gold' : 'secondary'} maxFontSizeMultiplier={LABEL_GROWTH}>
        {name.charAt(0)}
      </Text>
    </>
  );
  if (!opens)
    return (
      <View aria-hidden style={styles.day}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={`${name}’s verse (${read ? 'read' : 'missed'})`}
      pressScale={0.88}
      onPress={() => navigate('ReadingDay', { date: day })}
      style={styles.day}
    >
      {content}
    </Touchable>
  );
});

/** The last seven days, ending today. Each past one opens its verse, and the line beneath them opens his history. */
export function WeekStrip({ today, caption }: { today: Day; caption: string }): ReactElement {
  const { navigate } = useNavigation();
  const reads = useReading((reading) => reading.reads);
  const firstDay = useFirstDay();
  const days = Array.from({ length: 7 }, (_, index) => addDays(today, index - 6));
  return (
    <Card testID="week-strip" style={styles.card}>
      <View style={styles.row}>
        {days.map((day) => (
          <DayMark
            key={day}
            day={day}
            read={day in reads}
            isToday={day === today}
            opens={day >= firstDay && day < today}
          />
        ))}
      </View>
      <Touchable
        accessibilityHint="Opens your reading history"
        onPress={() => navigate('History')}
        style={[styles.row, styles.summary]}
      >
        <Text variant="small" color="secondary" align="center" style={styles.shrinking}>
          {caption}
        </Text>
        <ChevronRight size={16} color={colors.muted} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md, paddingBottom: space.xs, paddingHorizontal: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  day: { flex: 1, alignItems: 'center', gap: space.xs, borderRadius: radius.md },
  mark: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  read: { backgroundColor: colors.gold },
  due: { borderWidth: 1, borderColor: colors.gold, borderStyle: 'dashed' },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.hairline },
  missed: { backgroundColor: colors.muted },
  summary: { minHeight: sizes.touch, padding: 10, borderRadius: radius.md },
  shrinking: { flexShrink: 1 },
});
