import { RESET_CODE_MINUTES } from '@mens-social/core/accounts/schemas';
import { newCode } from '../accounts/codes';
import { mailCode, storeCode } from '../accounts/email-change';
import { hashSecret } from '../accounts/passwords';
import type { Context } from '../context';
import { requireEmailOffered } from '../user-settings/mailbox';
import { loadUser } from '../users/queries';
import { lockUser } from '../users/revision';

const letter = (code: string): string => `Your confirmation code is ${code}

Type it into the app to get your reminders and word from your groups at this address.
It works for ${RESET_CODE_MINUTES} minutes.

If you did not ask for it, ignore this email. They are not sent without the code.
`;

/** He confirms his present address as he would a new one, which needs no password because nothing changes. */
export async function sendConfirmationCode(ctx: Context, userId: string): Promise<void> {
  requireEmailOffered(ctx.settings);
  const code = newCode();
  const codeHash = await hashSecret(code, userId);
  const user = await ctx.write(async (trx) => {
    await lockUser(trx, userId);
    const { id, email } = await loadUser(trx, userId);
    await storeCode(ctx, trx, id, email, codeHash);
    return { id, email };
  });
  await mailCode(ctx, user, 'Confirm your email address', letter(code));
}
