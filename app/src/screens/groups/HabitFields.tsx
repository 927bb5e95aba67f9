import { describeSchedule } from '@mens-social/core/groups/schedule-words';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { ErrorAnchor } from '@/components/common/FormScrollView';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { WeekdayPicker } from '@/components/common/WeekdayPicker';
import { useTextScale } from '@/hooks/useTextScale';
import { space } from '@/theme';
import type { HabitValues } from './form-values';
import { ReadingField, type ReadingContext } from './ReadingField';

interface Props {
  value: HabitValues;
  onChange: <Name extends keyof HabitValues>(name: Name, value: HabitValues[Name]) => void;
  errorOf: (name: keyof HabitValues) => string | undefined;
  /** Null where another habit has the group's one reading. */
  readingIn: ReadingContext | null;
  /** Its place in a list of habits, from 1. */
  number?: number;
  autoFocus?: boolean;
  /** Drawn inside the name's field. */
  trailing?: ReactNode;
}

const WHEN = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Some days' },
  { value: 'perWeek', label: 'Per week' },
] as const;

const TIMES_A_WEEK = [1, 2, 3, 4, 5, 6];
const NAME_WIDTH = 150;
const POINTS_WIDTH = 96;

/** The fields of a group habit, wherever one is made, edited or suggested. */
export function HabitFields({ value, onChange, errorOf, readingIn, number, autoFocus, trailing }: Props): ReactElement {
  const scale = useTextScale();
  const numbered = (label: string): string => (number ? `${label} ${number}` : label);
  const pointsError = errorOf('points');
  return (
    <View style={styles.habit}>
      <ErrorAnchor error={pointsError} style={styles.fields}>
        <View style={[styles.name, { flexBasis: NAME_WIDTH * scale }]}>
          <Field
            label={numbered('Habit')}
            value={value.name}
            error={errorOf('name')}
            autoFocus={autoFocus}
            trailing={trailing}
            onChangeText={(text) => onChange('name', text)}
          />
        </View>
        <View style={{ width: POINTS_WIDTH * scale }}>
          <Field
            label="Points"
            aria-label={numbered('Points')}
            aria-invalid={Boolean(pointsError)}
            value={value.points}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(text) => onChange('points', text)}
          />
        </View>
      </ErrorAnchor>
      {pointsError ? (
        <Text variant="caption" color="error" role="alert" align="right">
          {pointsError}
        </Text>
      ) : null}

      {!number && (
        <Text variant="overline" style={styles.title}>
          When
        </Text>
      )}
      <Segmented
        label={numbered('When')}
        options={WHEN}
        value={value.when}
        onChange={(when) => onChange('when', when)}
      />
      {value.when === 'weekdays' && (
        <WeekdayPicker
          value={value.weekdays}
          error={errorOf('weekdays')}
          onChange={(days) => onChange('weekdays', days)}
        />
      )}
      {value.when === 'perWeek' && (
        <TimesPicker value={value.perWeek} onChange={(times) => onChange('perWeek', times)} />
      )}

      <ReadingField
        habit={value}
        context={readingIn}
        error={errorOf('reading')}
        onChange={(text) => onChange('reading', text)}
      />
    </View>
  );
}

function TimesPicker({ value, onChange }: { value: number; onChange: (times: number) => void }): ReactElement {
  return (
    <View>
      <View role="radiogroup" aria-label="Times a week" style={styles.times}>
        {TIMES_A_WEEK.map((times) => (
          <Chip
            key={times}
            role="radio"
            stretched
            label={String(times)}
            aria-label={describeSchedule({ perWeek: times })}
            selected={times === value}
            onPress={() => onChange(times)}
          />
        ))}
      </View>
      <Text variant="small" color="secondary" align="center">
        {describeSchedule({ perWeek: value })}, on any days.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  habit: { gap: space.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  title: { paddingTop: space.sm },
  times: { flexDirection: 'row', gap: 3 },
});
