import type { User } from '@mens-social/core/accounts/schemas';
import { photoPath } from '@mens-social/core/media';
import { toInstant } from '@mens-social/core/wire';
import type { Selectable } from 'kysely';
import type { Db } from '../db/database';
import type { AccountTables } from '../db/tables/accounts';
import { RefusalError, signedOut } from '../errors';
import type { SignedInUser } from '../signed-in-user';

export type UserRow = Selectable<AccountTables['users']>;

/** As he sees himself. Other members are never sent this, for it has his email. */
export function presentUser({
  id,
  displayName,
  email,
  photoKey,
  timezone,
  createdAt,
}: Omit<SignedInUser, 'tokenHash'>): User {
  const photoUrl = photoKey && photoPath(photoKey);
  return { id, displayName, email, photoKey, photoUrl, timezone, createdAt: toInstant(createdAt) };
}

const userById = (db: Db, { id }: { id: string }) => db.selectFrom('users').selectAll().where('id', '=', id).execute();

export async function loadUser(db: Db, id: string): Promise<UserRow> {
  const [user] = await userById(db, { id });
  if (!user) throw signedOut();
  return user;
}

export function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function emailTaken(): RefusalError {
  return new RefusalError(409, 'email_taken', 'That email already has an account.');
}
