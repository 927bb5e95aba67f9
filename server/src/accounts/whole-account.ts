import type { AccountDeletion } from '@mens-social/core/accounts';
import { toInstant } from '@mens-social/core/wire';
import type { Context } from '../context';
import { removeSavedMail } from '../mail';
import type { SignedInUser } from '../signed-in-user';
import { loadUserSettings } from '../user-settings/service';
import type { PersonalData } from '../users/personal-data';
import { loadUser, presentUser } from '../users/queries';
import { endSessions } from '../users/sessions';
import { withPassword } from './sign-in';

export async function exportAccount(
  ctx: Context,
  parts: PersonalData[],
  userId: string,
): Promise<Record<string, unknown>> {
  const sessions = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  const everything = {
    exportedAt: toInstant(ctx.now()),
    user: presentUser(await loadUser(ctx.db, userId)),
    settings: await loadUserSettings(ctx.db, userId),
    devices: sessions.map(({ appVersion, createdAt, lastSeenAt }) => ({
      appVersion,
      signedInAt: toInstant(createdAt),
      lastSeenAt: toInstant(lastSeenAt),
    })),
  };
  for (const part of parts.toReversed()) Object.assign(everything, await part.collect(ctx, userId));
  return everything;
}

export async function deleteAccount(
  ctx: Context,
  parts: PersonalData[],
  user: SignedInUser,
  deletion: AccountDeletion,
): Promise<void> {
  const { password, eraseComments = false } = deletion;
  await withPassword(ctx, user, password, async (trx) => {
    await endSessions(ctx, trx, user.id);
    for (const part of parts) await part.erase?.(ctx, trx, user.id, { eraseComments });
    await trx.deleteFrom('users').where('id', '=', user.id).execute();
    trx.afterCommit(() => removeSavedMail(ctx, ({ userId }) => userId === user.id));
    trx.afterCommit(() => ctx.database.scrub());
  });
}
