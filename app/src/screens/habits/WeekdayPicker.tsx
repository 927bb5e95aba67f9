import { EVERY_WEEKDAY } from '@mens-social/core/habits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FormError } from '../../components/FormError';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { shortWeekday } from './weekdays';

type Props = { value: number[]; onChange(weekdays: number[]): void; error?: string };

export function WeekdayPicker({ value, onChange, error }: Props): ReactNode {
  const toggle = (pressed: number): void =>
    onChange(EVERY_WEEKDAY.filter((weekday) => value.includes(weekday) !== (weekday === pressed)));
  return (
    <View role="group" aria-label="Due on" style={styles.picker}>
      <Text variant="overline">Due on</Text>
      <View style={styles.days}>
        {EVERY_WEEKDAY.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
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
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
