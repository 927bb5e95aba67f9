import type { ActivityPlace } from '@mens-social/core/activity/kinds';
import { placeToOpen } from '@mens-social/core/activity/paths';
import type { LocalNotification } from '@/platform/push-channel';
import { cachedActivityItem, markActivityRead, markThreadRead } from '@/queries/activity';
import { navigationRef } from '@/routes/ref';
import type { TabRoutes } from '@/routes/types';

type Pointer = Pick<LocalNotification, 'id' | 'kind' | 'groupId' | 'checkInId'>;

const openTab = (screen: keyof TabRoutes): void => navigationRef.navigate('Tabs', { screen }, { pop: true });

const OPENERS: Record<ActivityPlace, (pointer: Pointer) => void> = {
  thread: ({ id, checkInId }) => {
    const commentId = cachedActivityItem(id)?.commentId ?? undefined;
    return checkInId ? navigationRef.navigate('Thread', { checkInId, commentId }) : openTab('Groups');
  },
  group: ({ groupId }) => (groupId ? navigationRef.navigate('GroupFeed', { groupId }) : openTab('Groups')),
  notice: ({ groupId }) => (groupId ? navigationRef.navigate('Notice', { groupId }) : openTab('Groups')),
  groupSettings: ({ groupId }) => (groupId ? navigationRef.navigate('GroupSettings', { groupId }) : openTab('Groups')),
  groups: () => openTab('Groups'),
  today: () => openTab('Today'),
  profile: () => openTab('Profile'),
  support: () => navigationRef.navigate('Support'),
};

/** For an item, its notification or a reminder. A thread or group that has gone since says so on its own screen. */
export function openPlace(pointer: Pointer): void {
  OPENERS[placeToOpen(pointer)](pointer);
  void markActivityRead(({ id }) => id === pointer.id);
}

function markShownOn(route: { name: string; params?: object } | undefined): void {
  const { checkInId }: { checkInId?: string } = route?.params ?? {};
  if (route?.name === 'Thread' && checkInId) void markThreadRead(checkInId);
  if (route?.name === 'Support') void markActivityRead(({ kind }) => kind === 'support_answer');
}

/** Marks items read when he opens or leaves the screen that they point at. Answers a function that stops watching. */
export function watchPlacesSeen(): () => void {
  let shown: Parameters<typeof markShownOn>[0];
  return navigationRef.addListener('state', () => {
    markShownOn(shown);
    shown = navigationRef.getCurrentRoute();
    markShownOn(shown);
  });
}
