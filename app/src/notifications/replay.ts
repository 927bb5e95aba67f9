import { ACTIVITY_KINDS, switchOf } from '@mens-social/core/activity/kinds';
import { NOTIFICATION_PAGE, type NotificationItem } from '@mens-social/core/activity/notifications';
import { z } from 'zod';
import { tolerate } from '@/api/errors';
import { push } from '@/platform/push';
import { createAccountStore } from '@/sync/account-store';
import { useSettings } from '@/store/settings';

const REMEMBERED = 4 * NOTIFICATION_PAGE;

/** The server sends a notification again until its acknowledgement gets through, so the phone remembers what it has shown. */
export const useReplayed = createAccountStore('replayed-events', z.object({ ids: z.array(z.string()) }), { ids: [] });

/** The server applies his toggles too, but may not yet know of one that he has just switched off. */
const isWanted = ({ kind }: NotificationItem): boolean => useSettings.getState()[switchOf(kind)];

/**
 * What makes two notifications the same. A sharpen that is taken back and given again before this phone's
 * acknowledgement arrives comes with a new id, so sharpens go by their check-in and the stretch of time instead.
 */
function identityOf({ id, kind, checkInId, createdAt }: NotificationItem): string {
  const pause = kind === 'sharpen' && ACTIVITY_KINDS[kind].pause;
  return pause ? `${checkInId} ${Math.floor(Date.parse(createdAt) / pause.ms)}` : id;
}

/** Shows each server event once as a local notification, if he allows it. */
export async function replayEvents(items: NotificationItem[], allowed: boolean): Promise<void> {
  for (const item of items) {
    const { kind, id, title, body, groupId, checkInId } = item;
    const { ids } = useReplayed.getState();
    if (ids.includes(identityOf(item))) continue;
    if (allowed && isWanted(item)) await push.schedule(kind, null, { id, title, body, groupId, checkInId });
    await tolerate(
      'remembering a notification',
      useReplayed.save({ ids: [...ids, identityOf(item)].slice(-REMEMBERED) }),
    );
  }
}
