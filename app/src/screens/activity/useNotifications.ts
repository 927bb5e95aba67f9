import { useEffect } from 'react';
import { toast } from '@/components/common/toast';
import { push } from '@/platform/push';
import type { LocalNotification } from '@/platform/push-channel';
import { navigationRef, whenSignedIn } from '@/routes/ref';
import { watchNotifications } from '@/notifications/notifications';
import { openPlace, watchPlacesSeen } from './places';

function showAsToast(notification: LocalNotification): void {
  // Today celebrates a milestone itself, and a toast would cover the medal.
  if (notification.kind === 'milestone') return;
  if (notification.at === null && navigationRef.getCurrentRoute()?.name === 'Activity') return;
  const action = { label: 'Open', onPress: () => openPlace(notification) };
  toast(notification.title, { detail: notification.body, tone: 'info', action });
}

/** While he is signed in: keeps his reminders and read marks current, and opens a notification that he taps. */
export function useNotifications(): void {
  useEffect(() => push.onUnshown?.(showAsToast), []);
  useEffect(watchNotifications, []);
  useEffect(watchPlacesSeen, []);
  useEffect(() => push.onOpen((notification) => whenSignedIn(() => openPlace(notification))), []);
}
