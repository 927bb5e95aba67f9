import type { Challenge } from '@mens-social/core/groups/challenge';
import { PER_WEEK_HAS_NO_READING } from '@mens-social/core/groups/schemas';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Text } from '@/components/common/Text';
import { useReadingPreview } from '@/queries/reading-preview';
import { space } from '@/theme';
import { typedHabit, type HabitValues } from './form-values';
import { ReadingDays } from './ReadingDays';

/** What a reading is planned within: some dates, or a group that he runs. */
export type ReadingContext = Challenge | { groupId: string; habitId?: string };

interface Props {
  habit: HabitValues;
  context: ReadingContext | null;
  error?: string;
  onChange: (reading: string) => void;
}

/** A habit's optional reading, with the days that it would have. */
export function ReadingField({ habit, context, error, onChange }: Props): ReactElement | null {
  const [tapped, setTapped] = useState(false);
  const { reading, weekdays, perWeek } = typedHabit(habit);
  const allowed = context !== null && !perWeek;
  const preview = useReadingPreview(
    allowed && reading && weekdays?.length !== 0 ? { ...context, reading, weekdays } : null,
  );

  // What he has typed stays in sight even where it is not allowed, with the reason.
  if (!allowed && !reading) return null;
  if (habit.reading === null) {
    const open = (): void => {
      setTapped(true);
      onChange('');
    };
    return <Button variant="text" icon={BookOpen} label="Add a Bible reading" style={styles.open} onPress={open} />;
  }
  return (
    <>
      <Text variant="overline" style={styles.title}>
        Read together (optional)
      </Text>
      <Field
        label="A book, or one passage to a line"
        multiline
        autoFocus={tapped}
        autoCorrect={false}
        value={habit.reading}
        hint={
          reading
            ? undefined
            : '“Mark” or “Psalms 1-41” is spread over the days. Or paste a list, with a line for each day.'
        }
        error={perWeek ? PER_WEEK_HAS_NO_READING : (error ?? preview.refusal)}
        style={styles.input}
        onChangeText={onChange}
      />
      <ReadingDays preview={preview} />
    </>
  );
}

const styles = StyleSheet.create({
  open: { alignSelf: 'flex-start' },
  title: { paddingTop: space.sm },
  input: { minHeight: 32 },
});
