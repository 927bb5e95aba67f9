import type { CheckIn } from '@mens-social/core/checkins/schemas';
import { countOf, inline } from '@mens-social/core/text';
import Eraser from 'lucide-react-native/icons/eraser';
import ImageOff from 'lucide-react-native/icons/image-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ExplainedError } from '@/api/errors';
import { dialog } from '@/components/common/dialog';
import { toast } from '@/components/common/toast';
import { navigationRef } from '@/routes/ref';
import { today } from '@/sync/clock';
import { removeCheckIn, retract } from '@/queries/feed-actions';
import { cachedCheckIn } from '@/queries/feed-cache';
import { safetyActions } from '@/components/moderation/safety-actions';
import type { MenuAction } from '@/components/common/menu';
import type { CardContext } from './card-context';
import { prayerActions } from './prayer-menu';

export const checkInTitle = ({ author }: Pick<CheckIn, 'author'>, mine: boolean): string =>
  `${mine ? 'Your' : `${inline(author.displayName)}’s`} check-in`;

/** His answer is about what the question showed, so words or a photo that arrived while it was open are not erased. */
function requireUnchanged(shown: CheckIn): void {
  const { note, photoKey } = cachedCheckIn(shown.id) ?? shown;
  if (note !== shown.note || photoKey !== shown.photoKey)
    throw new ExplainedError('This check-in has just changed, so nothing was removed.');
}

async function confirmDelete(checkIn: CheckIn, finished: boolean): Promise<void> {
  const message = finished
    ? 'Its sharpens and comments go with it. The result keeps its points.'
    : `Its ${countOf(checkIn.points, 'point')}, sharpens and comments go with it.`;
  if (!(await dialog.confirm({ title: 'Delete this check-in?', message, action: 'Delete', danger: true }))) return;
  requireUnchanged(checkIn);
  await removeCheckIn(checkIn);
  toast('Check-in deleted');
}

async function confirmRetract(checkIn: CheckIn, part: 'photo' | 'note'): Promise<void> {
  const question = { title: `Remove the ${part}?`, message: 'The check-in keeps its points.' };
  if (!(await dialog.confirm({ ...question, action: 'Remove', danger: true }))) return;
  requireUnchanged(checkIn);
  await retract(checkIn.id, part === 'photo' ? { photoKey: null } : { note: null });
}

/** In a finished challenge a man can still take back what is his own, but an admin can remove nothing. */
export function checkInActions(checkIn: CheckIn, viewer: CardContext & { mine: boolean }): MenuAction[] {
  const { mine, isAdmin, finished, editableFrom } = viewer;
  const actions = mine
    ? prayerActions(checkIn, finished)
    : safetyActions({ type: 'checkin', id: checkIn.id }, checkIn.author);
  const { groupId, date } = checkIn;
  const editable = mine && editableFrom !== undefined && date >= editableFrom && date <= today();
  if (editable)
    actions.push({ label: 'Edit', icon: PenLine, value: () => navigationRef.navigate('CheckIn', { groupId, date }) });
  if (mine && !(editable && date === today())) {
    if (checkIn.photo)
      actions.push({ label: 'Remove photo', icon: ImageOff, value: () => confirmRetract(checkIn, 'photo') });
    if (checkIn.note && checkIn.habits.length > 0)
      actions.push({ label: 'Remove note', icon: Eraser, value: () => confirmRetract(checkIn, 'note') });
  }
  if (mine || (isAdmin && !finished))
    actions.push({
      label: 'Delete check-in',
      icon: Trash2,
      danger: true,
      value: () => confirmDelete(checkIn, finished),
    });
  return actions;
}
