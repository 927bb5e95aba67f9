import type { Group } from '@mens-social/core/groups/schemas';
import { countOf } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement, ReactNode } from 'react';
import { Row, RowGroup } from '@/components/common/Rows';
import { describeHabit } from '@/components/groups/wording';
import { useToday } from '@/sync/clock';

interface Props {
  group: Group;
  /** Makes each habit a button, and lists the retired ones too. */
  onEdit?: (habitId: string) => void;
  /** The last row. */
  children: ReactNode;
}

/** A group's habits with their schedules, and the way to its reading plan. */
export function HabitList({ group, onEdit, children }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const current = group.habits.filter(({ active }) => active);
  const retired = onEdit ? group.habits.filter(({ active }) => !active) : [];
  return (
    <RowGroup title="Habits">
      {[...current, ...retired].map((habit) => (
        <Row
          key={habit.id}
          label={habit.name}
          detail={habit.active ? describeHabit(habit, today) : undefined}
          value={habit.active ? countOf(habit.points, 'point') : 'Retired'}
          onPress={onEdit && (() => onEdit(habit.id))}
        />
      ))}
      {current.some(({ reading }) => reading) && (
        <Row
          icon={BookOpen}
          label="Reading plan"
          onPress={() => navigation.navigate('ReadingPlan', { groupId: group.id })}
        />
      )}
      {children}
    </RowGroup>
  );
}
