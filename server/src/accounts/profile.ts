import type { EmailChange, PasswordChange, ProfileEdit, User } from '@mens-social/core/accounts';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { errorCode } from '../errors';
import { announceMember } from '../feed/rooms';
import { keepRankingsFrozen } from '../feed/standings';
import { setAvatar } from '../media/usage';
import type { SignedInUser } from '../signed-in-user';
import { checkTimezone, emailTaken, loadUser, presentUser } from '../users/queries';
import type { UserRow } from '../users/queries';
import { lockUser } from '../users/revision';
import { endSessions } from '../users/sessions';
import { hashSecret } from './passwords';
import { withPassword } from './sign-in';

const DUPLICATE = /^(SQLITE_CONSTRAINT_UNIQUE|23505)$/;

async function updateUser(trx: Trx, id: string, changes: Partial<UserRow>): Promise<User> {
  if (Object.keys(changes).length > 0) await trx.updateTable('users').set(changes).where('id', '=', id).execute();
  trx.hintSync(id);
  return presentUser(await loadUser(trx, id));
}

/** A code sent before the change must not undo it. */
async function cancelReset(trx: Trx, userId: string): Promise<void> {
  await trx.deleteFrom('passwordResets').where('userId', '=', userId).execute();
}

export function editProfile(ctx: Context, userId: string, edit: ProfileEdit): Promise<User> {
  checkTimezone(edit.timezone);
  return ctx.write(async (trx) => {
    await lockUser(trx, userId);
    if (edit.timezone !== undefined) await keepRankingsFrozen(ctx, trx, userId);
    if (edit.displayName !== undefined) await announceMember(ctx, trx, userId);
    if (edit.photoKey !== undefined) await setAvatar(ctx, trx, userId, edit.photoKey);
    return updateUser(trx, userId, edit);
  });
}

export function changeEmail(ctx: Context, user: SignedInUser, { email, password }: EmailChange): Promise<User> {
  return withPassword(ctx, user, password, async (trx) => {
    await cancelReset(trx, user.id);
    return updateUser(trx, user.id, { email });
  }).catch((error: unknown) => Promise.reject(DUPLICATE.test(errorCode(error)) ? emailTaken() : error));
}

export async function changePassword(ctx: Context, user: SignedInUser, change: PasswordChange): Promise<User> {
  const passwordHash = await hashSecret(change.password);
  return withPassword(ctx, user, change.currentPassword, async (trx) => {
    await cancelReset(trx, user.id);
    await endSessions(ctx, trx, user.id, { except: user.tokenHash });
    return updateUser(trx, user.id, { passwordHash });
  });
}
