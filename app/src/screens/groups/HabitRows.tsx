import { LIMITS } from '@mens-social/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { ErrorAnchor } from '@/components/common/FormScrollView';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import type { Form } from '@/hooks/useForm';
import { space } from '@/theme';
import { BLANK_HABIT, type GroupValues, type HabitValues } from './form-values';

const POINTS_WIDTH = 96;

/** The habits of a new group, each with its points. */
export function HabitRows({ form }: { form: Form<GroupValues> }): ReactElement {
  const { habits } = form.values;
  const [hasAdded, setHasAdded] = useState(false);
  const { fontScale } = useWindowDimensions();

  const change = (at: number, patch: Partial<HabitValues>): void =>
    form.set(
      'habits',
      habits.map((habit, index) => (index === at ? { ...habit, ...patch } : habit)),
    );
  const remove = (at: number): void =>
    form.set(
      'habits',
      habits.filter((_, index) => index !== at),
    );
  const add = (): void => {
    setHasAdded(true);
    form.set('habits', [...habits, BLANK_HABIT]);
  };

  return (
    <>
      {habits.map(({ name, points }, index) => {
        const pointsError = form.errors[`habits.${index}.points`];
        const removal = (
          <IconButton removesRow icon={X} label={`Remove ${name || 'the empty row'}`} onPress={() => remove(index)} />
        );
        return (
          <ErrorAnchor key={index} error={pointsError} style={styles.habit}>
            <View style={styles.fields}>
              <View style={[styles.name, { flexBasis: 150 * fontScale }]}>
                <Field
                  label={`Habit ${index + 1}`}
                  value={name}
                  error={form.errors[`habits.${index}.name`]}
                  autoFocus={hasAdded}
                  trailing={habits.length > 1 && removal}
                  onChangeText={(text) => change(index, { name: text })}
                />
              </View>
              <View style={{ width: POINTS_WIDTH * fontScale }}>
                <Field
                  label="Points"
                  aria-label={`Points ${index + 1}`}
                  aria-invalid={Boolean(pointsError)}
                  value={points}
                  inputMode="numeric"
                  selectTextOnFocus
                  onChangeText={(text) => change(index, { points: text })}
                />
              </View>
            </View>
            {pointsError ? (
              <Text variant="caption" color="error" role="alert" align="right">
                {pointsError}
              </Text>
            ) : null}
          </ErrorAnchor>
        );
      })}
      {habits.length < LIMITS.habitsPerGroup && (
        <Button compact variant="outlined" label="Add habit" icon={Plus} onPress={add} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  habit: { gap: space.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
