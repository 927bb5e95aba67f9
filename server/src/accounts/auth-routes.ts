import {
  forgotAnswerSchema,
  forgotSchema,
  resetSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@mens-social/core/accounts';
import { HOUR_MS, MINUTE_MS } from '@mens-social/core/days';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { networkOf } from '../http/network';
import { endSessions, sweepSessions } from '../users/sessions';
import { requestReset, resetPassword } from './reset';
import { retryResetMail, sweepResets } from './reset-mail';
import { signIn, signUp } from './sign-in';

const response = { 200: sessionSchema };

export function authRoutes(app: App, ctx: Context): void {
  app.post(
    '/auth/signup',
    { schema: { summary: 'Create an account and sign in', body: signUpSchema, response } },
    ({ body, ip }) => signUp(ctx, body, networkOf(ip)),
  );

  app.post('/auth/login', { schema: { summary: 'Sign in', body: signInSchema, response } }, ({ body, ip }) =>
    signIn(ctx, body, networkOf(ip)),
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this token', response: { 200: z.object({}) } } },
    async ({ user }) => {
      await ctx.write((trx) => endSessions(ctx, trx, user.id, { only: user.tokenHash }));
      return {};
    },
  );

  app.post(
    '/auth/forgot',
    {
      schema: {
        summary: 'Ask for a reset code; every address gets the same answer',
        body: forgotSchema,
        response: { 200: forgotAnswerSchema },
      },
    },
    ({ body, ip }) => requestReset(ctx, body.email, networkOf(ip)),
  );

  app.post(
    '/auth/reset',
    { schema: { summary: 'Set a new password with the code, and sign in', body: resetSchema, response } },
    ({ body, ip }) => resetPassword(ctx, body, networkOf(ip)),
  );

  ctx.jobs.every('reset mail', MINUTE_MS, () => retryResetMail(ctx));
  ctx.jobs.every('resets', HOUR_MS, () => sweepResets(ctx));
  ctx.jobs.every('sessions', 6 * HOUR_MS, () => sweepSessions(ctx));
}
