import { describeSchedule } from '@mens-social/core/groups/schedule-words';
import { countTicked, isTicked } from '@mens-social/core/habits/ticked-days';
import { isDueOn } from '@mens-social/core/habits/streak';
import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { MonthCalendar } from '@/components/common/MonthCalendar';
import { Row, RowGroup } from '@/components/common/Rows';
import { Screen } from '@/components/common/Screen';
import { StatStrip } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { useHabit } from '@/hooks/useHabits';
import type { ScreenProps } from '@/routes/types';
import { useToday } from '@/sync/clock';
import { discardRefused, retryHabit } from '@/store/habits';
import { space } from '@/theme';
import { askToDelete, toggleArchived, toggleDay } from './habit-actions';
import { NoHabitScreen } from './NoHabitScreen';

export function HabitDetailScreen({ route, navigation }: ScreenProps<'HabitDetail'>): ReactNode {
  const { habitId } = route.params;
  const today = useToday();
  const habit = useHabit(habitId);
  const tick = useMutation({ mutationFn: toggleDay, onError: toastError });
  const archiving = useMutation({ mutationFn: toggleArchived, onError: toastError });
  const deleting = useMutation({
    mutationFn: askToDelete,
    onSuccess: (gone) => gone && navigation.goBack(),
    onError: toastError,
  });

  if (!habit) return <NoHabitScreen />;

  const { archived, streak, doneDays } = habit;
  return (
    <Screen
      header={
        <BackHeader
          title={habit.name}
          subtitle={archived ? 'Archived' : describeSchedule(habit)}
          action={
            <IconButton
              icon={Pencil}
              label="Edit habit"
              onPress={() => navigation.navigate('HabitForm', { habitId })}
            />
          }
        />
      }
    >
      {habit.refusal && (
        <Card style={styles.refusal}>
          <FormError message={`Not saved. ${habit.refusal}`} />
          <Button label="Try again" variant="outlined" compact onPress={() => retryHabit(habitId)} />
          <Button
            label="Discard the change"
            variant="text"
            compact
            onPress={() => void discardRefused(habitId).catch(toastError)}
          />
        </Card>
      )}
      <StatStrip
        stats={[
          { label: 'Current streak', value: streak.current },
          { label: 'Best streak', value: streak.best },
          { label: 'Days done', value: countTicked(doneDays) },
        ]}
      />
      <MonthCalendar
        today={today}
        isFilled={(day) => isTicked(doneDays, day)}
        isDimmed={(day) => !isDueOn(habit.record, day)}
        onPressDay={archived ? undefined : (day) => tick.mutate({ habit, day })}
      />
      <Text variant="small" color="secondary" align="center">
        {archived
          ? 'The streak is frozen until you restore this habit.'
          : 'Tap a day to mark it. Only due days add to the streak.'}
      </Text>
      <RowGroup>
        <Row
          label={archived ? 'Restore habit' : 'Archive habit'}
          detail={archived ? undefined : 'Keeps the calendar and freezes the streak'}
          icon={archived ? ArchiveRestore : Archive}
          trailing={false}
          onPress={() => archiving.mutate(habit)}
        />
        <Row label="Delete habit" icon={Trash} trailing={false} danger onPress={() => deleting.mutate(habit)} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  refusal: { gap: space.sm },
});
