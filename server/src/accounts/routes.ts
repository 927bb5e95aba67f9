import {
  accountDeletionSchema,
  emailChangeAnswerSchema,
  emailChangeSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  passwordCheckSchema,
  profileEditSchema,
  settingsEditSchema,
  userSchema,
  userSettingsSchema,
} from '@mens-social/core/accounts/schemas';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { editUserSettings, loadUserSettings } from '../user-settings/service';
import type { PersonalData } from '../users/personal-data';
import { loadUser, presentUser } from '../users/queries';
import { confirmEmailChange, requestEmailChange } from './email-change';
import { deleteAccount, ERASURE_RETRY_MS, finishErasures } from './erase';
import { exportAccount } from './export';
import { changePassword, editProfile } from './profile';
import { checkPassword } from './sign-in';

const response = { 200: userSchema };
const settings = { 200: userSettingsSchema };

export function accountRoutes(app: App, ctx: Context, personalData: PersonalData[]): void {
  app.get('/me', { schema: { summary: 'His own account', response } }, async ({ user }) =>
    presentUser(await loadUser(ctx.db, user.id)),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change his name, timezone or photo', body: profileEditSchema, response } },
    ({ user, body }) => editProfile(ctx, user, body),
  );

  app.post(
    '/me/email/change',
    {
      schema: {
        summary: 'Ask to change his email; the new address is sent a code',
        body: emailChangeSchema,
        response: { 200: emailChangeAnswerSchema },
      },
    },
    ({ user, body }) => requestEmailChange(ctx, user, body),
  );

  app.post(
    '/me/email/confirm',
    { schema: { summary: 'Confirm the new email with its code', body: emailConfirmationSchema, response } },
    ({ user, body }) => confirmEmailChange(ctx, user.id, body.code),
  );

  app.post(
    '/me/password/check',
    { schema: { summary: 'Check his password', body: passwordCheckSchema, response: { 200: z.object({}) } } },
    ({ user, body }) => checkPassword(ctx, user, body.password).then(() => ({})),
  );

  app.put(
    '/me/password',
    { schema: { summary: 'Change his password, and end his other tokens', body: passwordChangeSchema, response } },
    ({ user, body }) => changePassword(ctx, user, body),
  );

  app.get('/me/settings', { schema: { summary: 'His reminder time and toggles', response: settings } }, ({ user }) =>
    loadUserSettings(ctx.db, user.id),
  );

  app.patch(
    '/me/settings',
    {
      schema: {
        summary: 'Change settings; the latest edit of each wins',
        body: settingsEditSchema,
        response: settings,
      },
    },
    ({ user, body }) => editUserSettings(ctx, user, body),
  );

  app.get(
    '/me/export',
    { schema: { summary: 'Everything stored about him', response: { 200: z.looseObject({}) } } },
    ({ user }, reply: FastifyReply) =>
      void reply.type('application/json; charset=utf-8').send(exportAccount(ctx, personalData, user.id)),
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account', body: accountDeletionSchema, response: { 200: z.object({}) } } },
    async ({ user, body }) => {
      await deleteAccount(ctx, personalData, user, body);
      return {};
    },
  );

  const finish = (): Promise<void> => finishErasures(ctx, personalData);
  app.addHook('onListen', async () => ctx.jobs.inBackground('erasures', finish));
  ctx.jobs.every('erasures', ERASURE_RETRY_MS, finish, { anyDate: true });
}
