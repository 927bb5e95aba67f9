import type { NotificationItem } from '@mens-social/core/activity/notifications';
import { createSignal } from '@/utils/signal';
import { setUser, useAccount } from './account';
import { pullSection, syncNow } from '@/sync/pull';

/** A pull found server events waiting, oldest first. They come again until they are acknowledged. */
export const eventsPulled = createSignal<[NotificationItem[]]>();

let userWhenAsked: unknown;

// The section always comes whole, so it has no cursor. If he edits his profile while a pull is under way, the pull's
// answer may be the older of the two, so it is ignored and the app pulls again.
export const accountPullPart = pullSection('account', {
  cursor() {
    userWhenAsked = useAccount.getState().user;
    return undefined;
  },
  async apply({ user, notifications }) {
    if (useAccount.getState().user === userWhenAsked) await setUser(user);
    else void syncNow();
    if (notifications.length > 0) eventsPulled.emit(notifications);
  },
});
