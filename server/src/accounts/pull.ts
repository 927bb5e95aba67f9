import type { AccountPull } from '@mens-social/core/accounts/schemas';
import { listNotifications } from '../activity/notifications';
import type { Context } from '../context';
import type { SignedInUser } from '../signed-in-user';
import { loadUser, presentUser } from '../users/queries';

/** Always the whole section, so its cursor never moves. */
export async function pullProfile(ctx: Context, { id }: SignedInUser): Promise<AccountPull> {
  const [user, waiting] = await Promise.all([loadUser(ctx.db, id), listNotifications(ctx, id)]);
  return { user: presentUser(user), notifications: waiting.items.reverse(), cursor: '0', more: false };
}
