import { sessionSchema, signInSchema, signUpSchema } from '@mens-social/core/accounts';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { endSessions } from './sessions';
import { signIn, signUp } from './sign-in';

export function authRoutes(app: App, ctx: Context): void {
  app.post('/auth/signup', { schema: { body: signUpSchema, response: { 200: sessionSchema } } }, ({ body }) =>
    signUp(ctx, body),
  );
  app.post('/auth/login', { schema: { body: signInSchema, response: { 200: sessionSchema } } }, ({ body }) =>
    signIn(ctx, body),
  );
  app.post('/auth/logout', { schema: { response: { 200: z.object({}) } } }, async ({ user }) => {
    await ctx.write((trx) => endSessions(ctx, trx, user.id, { only: user.tokenHash }));
    return {};
  });
}
