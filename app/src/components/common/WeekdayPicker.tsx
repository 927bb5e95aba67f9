import { MONDAY_FIRST, shortWeekday } from '@mens-social/core/groups/schedule-words';
import { EVERY_WEEKDAY } from '@mens-social/core/habits/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { space } from '@/theme';
import { Chip } from './Chip';
import { FormError } from './FormError';
import { Text } from './Text';

interface Props {
  title?: string;
  /** 0 is Sunday. */
  value: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
}

/** The narrowest screen, at the usual text size, whose one row holds seven days that a thumb can hit. */
const ONE_ROW_FROM = 375;

export function WeekdayPicker({ title, value, onChange, error }: Props): ReactElement {
  const oneRow = useWindowDimensions().width >= ONE_ROW_FROM * useTextScale();
  const toggle = (pressed: number): void =>
    onChange(EVERY_WEEKDAY.filter((weekday) => value.includes(weekday) !== (weekday === pressed)));
  return (
    <View role="group" aria-label="Due on" style={styles.picker}>
      {title ? <Text variant="overline">{title}</Text> : null}
      <View style={[styles.days, oneRow && styles.tight]}>
        {MONDAY_FIRST.map((weekday) => (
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
