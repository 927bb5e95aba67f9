import { oldestListedDay } from '@mens-social/core/checkins/prayer';
import type { CheckIn } from '@mens-social/core/checkins/schemas';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { dialog } from '@/components/common/dialog';
import type { MenuAction } from '@/components/common/menu';
import { toast } from '@/components/common/toast';
import { setPrayer } from '@/queries/prayers';
import { navigationRef } from '@/routes/ref';
import { today } from '@/sync/clock';

export const writeAnswer = ({ id }: CheckIn): void => navigationRef.navigate('PrayerAnswer', { checkInId: id });

const WORDS = {
  open: { action: 'Reopen', done: 'Your request is back on the prayer list' },
  closed: { action: 'Close', done: 'Your request is off the prayer list' },
};

async function changeState({ id, prayer }: CheckIn, state: keyof typeof WORDS): Promise<void> {
  const { action, done } = WORDS[state];
  const question = { title: `${action} this request?`, message: 'What you wrote about its answer is erased.' };
  if (prayer?.answer && !(await dialog.confirm({ ...question, action, danger: true }))) return;
  await setPrayer(id, { state });
  toast(done);
}

/** What he can do with his own request for prayer. In a finished group he can only close it. */
export function prayerActions(request: CheckIn, finished: boolean): MenuAction[] {
  const state = request.prayer?.state;
  const actions: MenuAction[] = [];
  if (!state) return actions;
  if (state === 'answered' && !finished)
    actions.push({ label: 'Edit the answer', icon: PenLine, value: () => writeAnswer(request) });
  if (state !== 'open' && !finished && request.date >= oldestListedDay(today()))
    actions.push({ label: 'Reopen request', icon: RotateCcw, value: () => changeState(request, 'open') });
  if (state !== 'closed')
    actions.push({ label: 'Close request', icon: X, value: () => changeState(request, 'closed') });
  return actions;
}
