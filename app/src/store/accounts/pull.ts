import type { NotificationItem } from '@mens-social/core/activity/notifications';
import { createSignal } from '@/utils/signal';
import { setUser, useAccount } from './account';
import { pullSection } from '@/sync/pull';

/** A pull found server events waiting, oldest first. They come again until they are acknowledged. */
export const eventsPulled = createSignal<[NotificationItem[]]>();

let userWhenAsked: unknown;

// The section always comes whole, so it has no cursor. An edit that was confirmed while the pull was under way may be
// newer than the pull's answer, which is then passed over: the edit's own hint brings another pull.
export const accountPullPart = pullSection('account', {
  cursor() {
    userWhenAsked = useAccount.getState().user;
    return undefined;
  },
  async apply({ user, notifications }) {
    if (useAccount.getState().user === userWhenAsked) await setUser(user);
    if (notifications.length > 0) eventsPulled.emit(notifications);
  },
});
