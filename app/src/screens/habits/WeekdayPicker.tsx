import { EVERY_WEEKDAY } from '@mens-social/core/habits/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { FormError } from '@/components/common/FormError';
import { Text } from '@/components/common/Text';
import { space } from '@/theme';
import { shortWeekday } from './weekdays';

type Props = { value: number[]; onChange(weekdays: number[]): void; error?: string };

/** The narrowest screen, at the usual text size, whose one row holds seven days that a thumb can hit. */
const ONE_ROW_FROM = 375;

export function WeekdayPicker({ value, onChange, error }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const oneRow = width >= ONE_ROW_FROM * fontScale;
  const toggle = (pressed: number): void =>
    onChange(EVERY_WEEKDAY.filter((weekday) => value.includes(weekday) !== (weekday === pressed)));
  return (
    <View role="group" aria-label="Due on" style={styles.picker}>
      <Text variant="overline">Due on</Text>
      <View style={[styles.days, oneRow && styles.tight]}>
        {EVERY_WEEKDAY.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            stretched={oneRow}
            label={shortWeekday(weekday)}
            selected={value.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </View>
      <FormError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  tight: { columnGap: space.xs },
});
