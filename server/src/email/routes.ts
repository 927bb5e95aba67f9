import { MINUTE_MS } from '@mens-social/core/days';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { offersEmail } from '../user-settings/mailbox';
import { mailActivity } from './activity';
import { mailReminders } from './reminders';
import { Round } from './round';
import { sendConfirmationCode } from './verify';

export async function mailWhatIsDue(ctx: Context): Promise<void> {
  const round = new Round(ctx);
  await mailReminders(round);
  if (!round.ended) await mailActivity(round);
}

/** Reminders and Activity by email, for the men who ask for it. */
export function emailRoutes(app: App, ctx: Context): void {
  app.post(
    '/me/email/verify',
    {
      schema: {
        summary: 'Send a code to his present address, to confirm it for `emailOn`',
        response: { 200: z.object({}) },
      },
    },
    ({ user }) => sendConfirmationCode(ctx, user.id).then(() => ({})),
  );

  if (offersEmail(ctx.settings)) ctx.jobs.every('email', MINUTE_MS, () => mailWhatIsDue(ctx));
}
