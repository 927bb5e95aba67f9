import type { CheckIn } from '@mens-social/core/checkins';
import { countOf } from '@mens-social/core/text';
import Eraser from 'lucide-react-native/icons/eraser';
import ImageOff from 'lucide-react-native/icons/image-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { dialog } from '../../../components/dialog';
import { toast } from '../../../components/toast';
import { today } from '../../../store/clock';
import { removeCheckIn, retract } from '../../../store/feed-actions';
import { safetyActions } from '../../groups/safety-actions';
import { openMenu } from '../menu';
import type { CardContext } from './CheckInCard';

async function confirmDelete(checkIn: CheckIn): Promise<void> {
  const message = `Its ${countOf(checkIn.points, 'point')}, sharpens and comments go with it.`;
  if (!(await dialog.confirm({ title: 'Delete this check-in?', message, action: 'Delete', danger: true }))) return;
  await removeCheckIn(checkIn);
  toast('Check-in deleted');
}

async function confirmRetract(checkIn: CheckIn, part: 'photo' | 'note'): Promise<void> {
  const question = { title: `Remove the ${part}?`, message: 'The check-in keeps its points.' };
  if (await dialog.confirm({ ...question, action: 'Remove', danger: true }))
    await retract(checkIn.id, part === 'photo' ? { photoKey: null } : { note: null });
}

export function openCheckInMenu(checkIn: CheckIn, viewer: CardContext & { mine: boolean }): Promise<void> {
  const { mine, isAdmin, finished, onEdit } = viewer;
  const edit = mine && !finished && checkIn.date === today() && onEdit;
  const retracts = mine && !edit;
  return openMenu(mine ? 'Your check-in' : `${checkIn.author.displayName}’s check-in`, [
    edit && { label: 'Edit', icon: PenLine, run: edit },
    retracts && !!checkIn.photo && { label: 'Remove photo', icon: ImageOff, run: () => confirmRetract(checkIn, 'photo') },
    retracts && !!checkIn.note && { label: 'Remove note', icon: Eraser, run: () => confirmRetract(checkIn, 'note') },
    ...(mine ? [] : safetyActions({ type: 'checkin', id: checkIn.id }, checkIn.author)),
    (mine || isAdmin) &&
      !finished && { label: 'Delete check-in', icon: Trash2, danger: true, run: () => confirmDelete(checkIn) },
  ]);
}
