import type { ActivityPlace } from '@mens-social/core/activity/kinds';
import { placeToOpen } from '@mens-social/core/activity/paths';
import type { LocalNotification } from '@/platform/push-channel';
import { markActivityRead } from '@/queries/activity';
import { navigationRef } from '@/routes/ref';
import type { TabRoutes } from '@/routes/types';

type Pointer = Pick<LocalNotification, 'id' | 'kind' | 'groupId' | 'checkInId'>;

const openTab = (screen: keyof TabRoutes): void => navigationRef.navigate('Tabs', { screen }, { pop: true });

const OPENERS: Record<ActivityPlace, (pointer: Pointer) => void> = {
  thread: ({ checkInId }) => (checkInId ? navigationRef.navigate('Thread', { checkInId }) : openTab('Groups')),
  group: ({ groupId }) => (groupId ? navigationRef.navigate('GroupFeed', { groupId }) : openTab('Groups')),
  notice: (pointer) => OPENERS.group(pointer),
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
  if (route?.name === 'Thread')
    void markActivityRead((item) => item.checkInId === checkInId && item.kind !== 'comment_removed');
  if (route?.name === 'Support') void markActivityRead(({ kind }) => kind === 'support_answer');
}

/** What he has seen in its own place is not new, however he got there. Answers a function that stops watching. */
export function watchPlacesSeen(): () => void {
  let shown: Parameters<typeof markShownOn>[0];
  return navigationRef.addListener('state', () => {
    markShownOn(shown);
    shown = navigationRef.getCurrentRoute();
    markShownOn(shown);
  });
}
