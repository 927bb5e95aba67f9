import { isTicked } from '@mens-social/core/habits/ticked-days';
import type { Day } from '@mens-social/core/days';
import { dialog } from '@/components/common/dialog';
import { toast } from '@/components/common/toast';
import type { ShownHabit } from '@/hooks/useHabits';
import { haptics } from '@/platform/haptics';
import { deleteHabit, editHabit, tickHabit } from '@/store/habits';

export async function toggleDay({ habit, day }: { habit: ShownHabit; day: Day }): Promise<void> {
  const done = !isTicked(habit.doneDays, day);
  await tickHabit(habit.id, day, done);
  if (done) haptics.success();
}

export async function toggleArchived(habit: ShownHabit): Promise<void> {
  const archived = !habit.archived;
  await editHabit(habit.id, { archived });
  toast(archived ? 'Habit archived' : 'Habit restored');
}

/** Whether the habit is now gone. */
export async function askToDelete(habit: ShownHabit): Promise<boolean> {
  const confirmed = await dialog.confirm({
    title: 'Delete this habit?',
    message: `“${habit.name}” and its calendar will be erased for good.${habit.archived ? '' : ' Archiving keeps them.'}`,
    action: 'Delete',
    danger: true,
  });
  if (confirmed) await deleteHabit(habit.id);
  return confirmed;
}
