import { useEffect } from 'react';
import { toast } from '../../components/toast';
import { navigationRef, whenSignedIn } from '../../routes/ref';
import { push } from '../../platform/push';
import type { LocalNotification } from '../../platform/push-channel';
import { watchNotifications } from '../../store/notifications';

/** A thread or group that has gone since says so on its own screen. */
function openScreenOf({ kind, groupId, checkInId }: LocalNotification): void {
  const tab = (screen: 'Today' | 'Groups'): void => navigationRef.navigate('Tabs', { screen }, { pop: true });
  switch (kind) {
    case 'sharpen':
    case 'comment':
      return checkInId ? navigationRef.navigate('Thread', { checkInId }) : tab('Groups');
    case 'join_request':
      return groupId ? navigationRef.navigate('GroupSettings', { groupId }) : tab('Groups');
    case 'join_approved':
    case 'check_in':
      return groupId ? navigationRef.navigate('GroupFeed', { groupId }) : tab('Groups');
    default:
      return tab('Today');
  }
}

function showAsToast(notification: LocalNotification): void {
  // Today celebrates a milestone itself, and a toast would cover the medal.
  if (notification.kind === 'milestone') return;
  const action = { label: 'Open', onPress: () => openScreenOf(notification) };
  toast(notification.title, { detail: notification.body, tone: 'info', action });
}

/** While he is signed in: keeps his reminders current, and opens the screen of a notification that he taps. */
export function useNotifications(): void {
  useEffect(() => push.onUnshown?.(showAsToast), []);
  useEffect(watchNotifications, []);
  useEffect(() => push.onOpen((notification) => whenSignedIn(() => openScreenOf(notification))), []);
}
