import type { AccountDeletion } from '@mens-social/core/accounts';
import { toInstant } from '@mens-social/core/wire';
import { checkInData } from '../checkins/personal-data';
import type { Context } from '../context';
import { groupData } from '../groups/personal-data';
import { habitData } from '../habits/personal-data';
import { removeSavedMail } from '../mail';
import { mediaData } from '../media/personal-data';
import { moderationData } from '../moderation/personal-data';
import { noteData } from '../notes/personal-data';
import { notificationData } from '../notifications/personal-data';
import { supportData } from '../support/personal-data';
import { verseData } from '../verses/personal-data';
import { endSessions } from './sessions';
import type { SignedInUser } from './sessions';
import { withPassword } from './sign-in';
import { loadUserSettings } from './user-settings';
import { loadUser, presentUser } from './users';

/** In the order of erasure: what points at something goes before it. */
const PARTS = [
  moderationData,
  checkInData,
  groupData,
  mediaData,
  habitData,
  noteData,
  verseData,
  supportData,
  notificationData,
];

export async function exportAccount(ctx: Context, userId: string): Promise<Record<string, unknown>> {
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
  for (const part of PARTS.toReversed()) Object.assign(everything, await part.collect(ctx, userId));
  return everything;
}

export async function deleteAccount(ctx: Context, user: SignedInUser, deletion: AccountDeletion): Promise<void> {
  const { password, eraseComments = false } = deletion;
  await withPassword(ctx, user, password, async (trx) => {
    await endSessions(ctx, trx, user.id);
    for (const part of PARTS) await part.erase?.(ctx, trx, user.id, { eraseComments });
    await trx.deleteFrom('users').where('id', '=', user.id).execute();
    trx.afterCommit(() => removeSavedMail(ctx, ({ userId }) => userId === user.id));
    trx.afterCommit(() => ctx.database.scrub());
  });
}
