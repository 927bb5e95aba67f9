import { addDays } from '@mens-social/core/days';
import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WaitingLine } from '@/components/checkins/WaitingLine';
import { Arrive } from '@/components/common/Arrive';
import { Button } from '@/components/common/Button';
import { useHabitSections } from '@/hooks/useHabits';
import { useHour } from '@/hooks/useHour';
import { useNarrow } from '@/hooks/useNarrow';
import { useHasNotesOnVerse } from '@/hooks/useNotes';
import { useCheckInDays } from '@/queries/check-in-days';
import { checkInWrites } from '@/store/checkins/writes';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';

interface Step {
  label: string;
  onPress: () => void;
  /** It is offered, but never in gold. */
  optional?: boolean;
}

/** What is left of his morning, in order. Undefined once nothing is left to do or to send. */
export function useMorning(verse: DailyVerse | undefined): { steps: Step[] } | undefined {
  const { navigate } = useNavigation();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const written = useHasNotesOnVerse(today);
  const { groups, isOpen, awaitsHim } = useCheckInDays(useHour());
  const habits = useHabitSections();
  const unsent = checkInWrites.useWaiting().size;
  const steps: Step[] = [];

  if (verse && !written) {
    const write = (): void => navigate('NoteEditor', { verseDate: verse.date, verseReference: verse.reference });
    steps.push({ label: 'Write in notebook', onPress: write });
  }
  const running = groups?.filter((group) => isOpen(group, today));
  if (running?.some((group) => awaitsHim(group, today)))
    steps.push({ label: 'Check in', onPress: () => navigate('CheckIn') });
  else if (running?.some((group) => awaitsHim(group, yesterday)))
    steps.push({ label: 'Add yesterday', optional: true, onPress: () => navigate('CheckIn', { date: yesterday }) });
  else if (running?.length === 0 && habits.doneCount < habits.due.length)
    steps.push({ label: 'Your habits', onPress: () => navigate('Tabs', { screen: 'Habits' }) });

  return steps.length > 0 || unsent > 0 ? { steps } : undefined;
}

/** Stays above the tab bar, however long the verse is. Only the next step is gold. */
export function MorningDock({ steps, fresh }: { steps: Step[]; fresh: boolean }): ReactElement {
  const narrow = useNarrow();
  return (
    <Arrive play={fresh} order={2} style={styles.dock}>
      <WaitingLine />
      {steps.length > 0 && (
        <View style={styles.steps}>
          {steps.map(({ label, optional, onPress }, place) => (
            <Button
              key={label}
              label={label}
              variant={place === 0 && !optional ? 'primary' : 'outlined'}
              compact={narrow}
              onPress={onPress}
              style={styles.step}
            />
          ))}
        </View>
      )}
    </Arrive>
  );
}

const styles = StyleSheet.create({
  dock: { gap: space.sm },
  steps: { flexDirection: 'row', gap: space.sm },
  step: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
});
