import { addDays, type Day } from '@mens-social/core/days';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useReading } from '../../store/reading';
import { colors, radius, space } from '../../theme';
import { weekdayName } from './wording';

interface Props {
  today: Day;
  caption?: string;
  onPress: () => void;
}

/** The last seven days, ending today. */
export function WeekStrip({ today, caption, onPress }: Props): ReactElement {
  const reads = useReading((reading) => reading.reads);
  const days = Array.from({ length: 7 }, (_, index) => addDays(today, index - 6));
  const summary = `Read on ${days.filter((day) => day in reads).length} of the last 7 days.`;
  return (
    <Card onPress={onPress} aria-label={caption ? `${summary} ${caption}` : summary} style={styles.card}>
      <View style={styles.week}>
        {days.map((day) => (
          <View key={day} style={styles.day}>
            <View style={[styles.mark, day in reads ? styles.read : day === today && styles.due]}>
              {day in reads && <Check size={15} strokeWidth={2.5} color={colors.onGold} />}
            </View>
            <Text variant="caption" color={day === today ? 'gold' : 'secondary'}>
              {weekdayName(day).charAt(0)}
            </Text>
          </View>
        ))}
      </View>
      {caption && (
        <Text variant="small" color="secondary" align="center">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: 14, paddingHorizontal: 12 },
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  mark: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  read: { backgroundColor: colors.gold, borderColor: colors.gold },
  due: { borderColor: colors.gold, borderStyle: 'dashed' },
});
