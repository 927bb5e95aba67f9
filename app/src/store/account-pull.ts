import type { InboxItem } from '@mens-social/core/notifications';
import { createSignal } from '../utils/signal';
import { setUser, useAccount } from './account';
import { useConfirmedSettings } from './settings';
import { pullSection } from '../sync/pull';

/** A pull found server events waiting, oldest first. They come again until they are acknowledged. */
export const eventsPulled = createSignal<[InboxItem[]]>();

const known = (): { user: unknown; settings: unknown } => ({
  user: useAccount.getState().user,
  settings: useConfirmedSettings.getState(),
});

let knownWhenAsked = known();

// The section always comes whole, so it has no cursor. An edit that was confirmed while the pull was under way may be
// newer than the pull's answer, which is then passed over: the edit's own hint brings another pull.
export const accountPullPart = pullSection('account', {
  cursor() {
    knownWhenAsked = known();
    return undefined;
  },
  async apply({ user, settings, notifications }) {
    const now = known();
    if (now.user === knownWhenAsked.user) await setUser(user);
    if (now.settings === knownWhenAsked.settings && JSON.stringify(settings) !== JSON.stringify(now.settings))
      await useConfirmedSettings.save(settings);
    if (notifications.length > 0) eventsPulled.emit(notifications);
  },
});
