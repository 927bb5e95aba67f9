import { isMarked } from '@mens-social/core/day-marks';
import type { Day } from '@mens-social/core/days';
import { describeError } from '../../api/errors';
import { dialog } from '../../components/dialog';
import { toast } from '../../components/toast';
import type { ShownHabit } from '../../hooks/useHabits';
import { haptics } from '../../platform/haptics';
import { deleteHabit, editHabit, tickHabit } from '../../store/habits';

/** Whether the write was saved. If not, he is told why. */
async function saved(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    toast(describeError(error), { tone: 'error' });
    return false;
  }
}

export async function toggleDay(habit: ShownHabit, day: Day): Promise<void> {
  const done = !isMarked(habit.doneDays, day);
  if ((await saved(tickHabit(habit.id, day, done))) && done) haptics.success();
}

export async function setArchived(habit: ShownHabit, archived: boolean): Promise<void> {
  if (await saved(editHabit(habit.id, { archived }))) toast(archived ? 'Habit archived' : 'Habit restored');
}

/** Whether the habit is now gone. */
export async function askToDelete(habit: ShownHabit): Promise<boolean> {
  const confirmed = await dialog.confirm({
    title: 'Delete this habit?',
    message: `“${habit.name}” and its calendar will be erased for good.${habit.archived ? '' : ' Archiving keeps them.'}`,
    action: 'Delete',
    danger: true,
  });
  return confirmed && saved(deleteHabit(habit.id));
}
