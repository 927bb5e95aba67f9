import { LIMITS } from '@mens-social/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import type { Form } from '@/hooks/useForm';
import { colors, space } from '@/theme';
import { BLANK_HABIT, type GroupValues, type HabitValues } from './form-values';
import { HabitFields } from './HabitFields';

/** The habits of a new group. */
export function HabitRows({ form }: { form: Form<GroupValues> }): ReactElement {
  const { habits, startDate, endDate } = form.values;
  const [hasAdded, setHasAdded] = useState(false);
  const readingAt = habits.findIndex(({ reading }) => reading?.trim());

  const setHabits = (changed: HabitValues[]): void => form.set('habits', changed);
  const add = (): void => {
    setHasAdded(true);
    setHabits([...habits, BLANK_HABIT]);
  };

  return (
    <>
      {habits.map((habit, index) => (
        <View
          key={index}
          role="group"
          aria-label={`Settings of habit ${index + 1}`}
          style={index > 0 && styles.divided}
        >
          <HabitFields
            number={index + 1}
            value={habit}
            autoFocus={hasAdded}
            readingIn={readingAt === -1 || readingAt === index ? { startDate, endDate } : null}
            errorOf={(name) => form.errors[`habits.${index}.${name}`]}
            onChange={(name, value) =>
              setHabits(habits.map((old, at) => (at === index ? { ...old, [name]: value } : old)))
            }
            trailing={
              habits.length > 1 && (
                <IconButton
                  removesRow
                  icon={X}
                  label={`Remove ${habit.name || 'the empty row'}`}
                  onPress={() => setHabits(habits.filter((_, at) => at !== index))}
                />
              )
            }
          />
        </View>
      ))}
      {habits.length < LIMITS.habitsPerGroup && (
        <Button compact variant="outlined" label="Add habit" icon={Plus} onPress={add} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  divided: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
});
