import {
  forgotAnswerSchema,
  forgotSchema,
  resetSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@mens-social/core/accounts/schemas';
import { HOUR_MS, MINUTE_MS } from '@mens-social/core/days';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { endSessions } from '../users/sessions';
import { callerOf, forgetOldNetworks, rememberDevice } from './callers';
import { mailOldAddresses } from './old-address';
import { requestReset, resetPassword } from './reset';
import { retryResetMail, sweepMail } from './reset-mail';
import { signIn, signUp } from './sign-in';

const response = { 200: sessionSchema };

export function authRoutes(app: App, ctx: Context): void {
  app.post(
    '/auth/signup',
    { schema: { summary: 'Create an account and sign in', body: signUpSchema, response } },
    (request) => signUp(ctx, request.body, callerOf(request)),
  );

  app.post('/auth/login', { schema: { summary: 'Sign in', body: signInSchema, response } }, (request) =>
    signIn(ctx, request.body, callerOf(request)),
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
    (request) => requestReset(ctx, request.body.email, callerOf(request)),
  );

  app.post(
    '/auth/reset',
    { schema: { summary: 'Set a new password with the code, and sign in', body: resetSchema, response } },
    (request) => resetPassword(ctx, request.body, callerOf(request)),
  );

  app.put(
    '/me/device',
    {
      schema: {
        summary: 'Count the phone named by X-Device-Key as one that he has used',
        response: { 200: z.object({}) },
      },
    },
    async (request) => {
      await ctx.write((trx) => rememberDevice(ctx, trx, request.user.id, callerOf(request)));
      return {};
    },
  );

  ctx.jobs.every('reset mail', MINUTE_MS, () => retryResetMail(ctx), { anyDate: true });
  ctx.jobs.every('old addresses', 10 * MINUTE_MS, () => mailOldAddresses(ctx), { anyDate: true });
  ctx.jobs.every('resets', HOUR_MS, () => sweepMail(ctx));
  ctx.jobs.every('networks', 6 * HOUR_MS, () => forgetOldNetworks(ctx));
}
