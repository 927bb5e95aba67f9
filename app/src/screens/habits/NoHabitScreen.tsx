import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/Skeleton';
import { EmptyState } from '@/components/common/States';
import { useHabitSections } from '@/hooks/useHabits';

/** Stands in for a habit that has yet to reach this phone, or is gone. */
export function NoHabitScreen(): ReactElement {
  const { goBack } = useNavigation();
  const { loaded } = useHabitSections();
  return (
    <Screen header={<BackHeader title="Habit" />}>
      <OfflineBanner />
      {loaded ? (
        <EmptyState icon={CalendarX} title="This habit is gone" action={{ label: 'Back to habits', onPress: goBack }} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
