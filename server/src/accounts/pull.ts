import type { AccountPull } from '@mens-social/core/accounts';
import { listInbox } from '../activity/inbox';
import type { Context } from '../context';
import type { SignedInUser } from '../signed-in-user';
import { loadUserSettings } from '../user-settings/service';
import { loadUser, presentUser } from '../users/queries';

/** Always the whole section, so its cursor never moves. */
export async function pullAccount(ctx: Context, { id }: SignedInUser): Promise<AccountPull> {
  const [user, settings, inbox] = await Promise.all([
    loadUser(ctx.db, id),
    loadUserSettings(ctx.db, id),
    listInbox(ctx, id),
  ]);
  return { user: presentUser(user), settings, notifications: inbox.items.reverse(), cursor: '0', more: false };
}
