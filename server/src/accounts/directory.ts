import { foldText } from '@mens-social/core/text';
import { toInstant } from '@mens-social/core/wire';
import { isNotErased } from '../access/erased';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { OperatorError } from '../errors';
import { broadcastMember } from '../feed/rooms';
import { findUserByEmail, type UserRow } from '../users/queries';
import { lockUser } from '../users/revision';

export const PLAIN_NAME = 'Member';

export interface ListedAccount {
  displayName: string;
  email: string;
  createdAt: string;
  suspended: boolean;
}

/** Accounts whose name or address holds `part`, oldest first. Matched here, since SQL cannot ignore accents portably. */
export async function listAccounts(db: Db, part: string): Promise<ListedAccount[]> {
  const users = await db
    .selectFrom('users')
    .select(['displayName', 'email', 'createdAt', 'suspendedAt'])
    .where(isNotErased('users.id'))
    .orderBy('createdAt')
    .execute();
  const wanted = foldText(part);
  return users
    .filter(({ displayName, email }) => [displayName, email].some((text) => foldText(text).includes(wanted)))
    .map(({ createdAt, suspendedAt, ...user }) => ({
      ...user,
      createdAt: toInstant(createdAt),
      suspended: suspendedAt !== null,
    }));
}

export async function requireAccount(db: Db, typedEmail: string): Promise<UserRow> {
  const user = await findUserByEmail(db, typedEmail.trim().toLowerCase());
  if (!user) throw new OperatorError(`No account has the email ${typedEmail}. See "accounts list".`);
  return user;
}

/** Replaces a member's display name with a plain one, and tells him to choose another. */
export function resetName(ctx: Context, email: string): Promise<void> {
  return ctx.write(async (trx) => {
    const { id } = await requireAccount(trx, email);
    await lockUser(trx, id);
    await broadcastMember(ctx, trx, id);
    await trx.updateTable('users').set({ displayName: PLAIN_NAME }).where('id', '=', id).execute();
    trx.hintSync(id, 'account');
    await recordActivity(ctx, trx, { kind: 'name_reset', to: [id] });
  });
}
