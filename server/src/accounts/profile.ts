import { UNKNOWN_TIMEZONE } from '@mens-social/core/accounts/schemas';
import type { PasswordChange, ProfileEdit, User } from '@mens-social/core/accounts/schemas';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { broadcastMember } from '../feed/rooms';
import { invalid } from '../errors';
import { keepRankingsFrozen } from '../feed/standings';
import { setAvatar } from '../media/usage';
import type { SignedInUser } from '../signed-in-user';
import { replanMailbox } from '../user-settings/mailbox';
import { loadUser, presentUser } from '../users/queries';
import type { UserRow } from '../users/queries';
import { lockUser } from '../users/revision';
import { endSessions } from '../users/sessions';
import { usableZone } from '../zones';
import { hashSecret, matchesHash } from './passwords';
import { withPassword } from './sign-in';

/** `writer` is the token hash of a phone that stores the answer, and so needs no hint. */
export async function updateUser(trx: Trx, id: string, changes: Partial<UserRow>, writer?: string): Promise<User> {
  if (Object.keys(changes).length > 0) await trx.updateTable('users').set(changes).where('id', '=', id).execute();
  trx.hintSync(id, 'account', writer);
  return presentUser(await loadUser(trx, id));
}

export function editProfile(ctx: Context, user: SignedInUser, { utcOffset, ...edit }: ProfileEdit): Promise<User> {
  const userId = user.id;
  if (edit.timezone !== undefined) {
    edit.timezone = usableZone({ timezone: edit.timezone, utcOffset });
    if (!edit.timezone) throw invalid(UNKNOWN_TIMEZONE);
  }
  return ctx.write(async (trx) => {
    await lockUser(trx, userId);
    if (edit.timezone !== undefined) await keepRankingsFrozen(ctx, trx, userId);
    if (edit.timezone !== undefined) await replanMailbox(trx, userId, ctx.now());
    if (edit.displayName !== undefined) await broadcastMember(ctx, trx, userId);
    if (edit.photoKey !== undefined) await setAvatar(ctx, trx, userId, edit.photoKey);
    return updateUser(trx, userId, edit, user.tokenHash);
  });
}

/** After a new password, no token or code that was got with the old one still works. */
export async function shutOutOthers(ctx: Context, trx: Trx, userId: string, except?: string): Promise<void> {
  for (const table of ['passwordResets', 'emailChanges'] as const)
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
  await endSessions(ctx, trx, userId, { except });
}

/** A session may repeat its last change exactly, as the app does when the answer was lost. */
export async function changePassword(
  ctx: Context,
  user: SignedInUser,
  { currentPassword, password }: PasswordChange,
): Promise<User> {
  const change = JSON.stringify([currentPassword, password]);
  const session = await ctx.db
    .selectFrom('sessions')
    .select('passwordChangeHash')
    .where('tokenHash', '=', user.tokenHash)
    .executeTakeFirst();
  const isRepeat = await matchesHash(change, session?.passwordChangeHash, user.id);
  const passwordHash = await hashSecret(password, user.id);
  const passwordChangeHash = await hashSecret(change, user.id);
  return withPassword(ctx, user, isRepeat ? password : currentPassword, async (trx) => {
    await shutOutOthers(ctx, trx, user.id, user.tokenHash);
    await trx.updateTable('sessions').set({ passwordChangeHash }).where('tokenHash', '=', user.tokenHash).execute();
    return updateUser(trx, user.id, { passwordHash });
  });
}
