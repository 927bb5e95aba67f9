import { isTicked } from '@mens-social/core/habits/ticked-days';
import type { Day } from '@mens-social/core/days';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { useHabit, useHabitSections } from '@/hooks/useHabits';
import { tickHabit } from '@/store/habits';
import { Chip } from '@/components/common/Chip';
import { toastError } from '@/components/common/toast';
import { SheetSection } from './SheetSection';

interface Props {
  date: Day;
  onTick: () => void;
}

/** His personal habits that are due today. A tick is saved at once, and no group sees it. */
export function OwnHabits(props: Props): ReactElement | null {
  const { due } = useHabitSections();
  if (due.length === 0) return null;
  return (
    <SheetSection chips title="Your own habits">
      {due.map((id) => (
        <OwnHabit key={id} id={id} {...props} />
      ))}
    </SheetSection>
  );
}

function OwnHabit({ id, date, onTick }: Props & { id: string }): ReactElement | null {
  const habit = useHabit(id);
  if (!habit) return null;
  const done = isTicked(habit.doneDays, date);
  const toggle = (): void => {
    onTick();
    tickHabit(id, date, !done).catch(toastError);
  };
  return <Chip role="checkbox" label={habit.name} icon={done ? Check : Circle} selected={done} onPress={toggle} />;
}
