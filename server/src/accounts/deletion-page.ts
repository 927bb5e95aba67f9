import { signInSchema } from '@mens-social/core/accounts/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { refusalFor } from '../http/refusals';
import { contactHtml, escapeHtml, HTML, publicPage } from '../legal/page';
import type { Settings } from '../settings';
import type { PersonalData } from '../users/personal-data';
import { callerOf } from './callers';
import { closeAccount, eraseSoon } from './erase';
import { withCredentials } from './sign-in';

const typedSchema = z.object({ email: z.string(), eraseComments: z.string() }).partial().catch({});
const formSchema = signInSchema.extend({ eraseComments: z.string().optional() });

function formPage(settings: Settings, typed: z.infer<typeof typedSchema> = {}, problem?: string): string {
  return publicPage(
    'Delete your account',
    `<p>This erases your streak, notebook, habits, check-ins, photos and support messages at once. It cannot be undone.</p>
<p>Your groups pass to another member. Your comments stay, shown as “Deleted user”, unless you erase them too. So does your place in a finished challenge. Backups hold older data until the operator discards them.</p>
<form method="post" action="/delete-account">
<label>Email <input name="email" type="email" autocomplete="email" required value="${escapeHtml(typed.email ?? '')}"></label>
<label>Password <input name="password" type="password" autocomplete="current-password" required></label>
<label class="tick"><input name="eraseComments" type="checkbox"${typed.eraseComments ? ' checked' : ''}> Erase my comments too</label>
${problem ? `<p role="alert">${escapeHtml(problem)}</p>` : ''}
<button>Delete my account</button>
</form>
<p>Without your password, <a href="/">reset it</a> first, or ask the operator to delete the account, writing from its email address. ${contactHtml(settings)}</p>`,
  );
}

/** Deletion for a man who has no app, or cannot sign in because he is suspended. */
export function deletionPageRoutes(app: App, ctx: Context, parts: PersonalData[]): void {
  const FORM = 'application/x-www-form-urlencoded';
  app.removeContentTypeParser(FORM);
  app.addContentTypeParser<string>(FORM, { parseAs: 'string', bodyLimit: 8192 }, (_, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(body))),
  );

  app.get('/delete-account', { schema: { hide: true } }, (_, reply) => reply.type(HTML).send(formPage(ctx.settings)));

  app.post(
    '/delete-account',
    {
      schema: { hide: true, body: formSchema },
      errorHandler(err, request, reply) {
        const { status, message } = refusalFor(err);
        if (status >= 500) request.log.error({ err }, 'Request failed');
        void reply
          .status(status)
          .type(HTML)
          .send(formPage(ctx.settings, typedSchema.parse(request.body), message));
      },
    },
    async (request, reply) => {
      const userId = await withCredentials(ctx, request.body, callerOf(request), async (trx, { id }) => {
        await closeAccount(ctx, trx, parts, { userId: id, eraseComments: request.body.eraseComments !== undefined });
        return id;
      });
      await eraseSoon(ctx, parts, userId);
      const done = '<p>Each phone that is signed in to it clears its copy when it next connects.</p>';
      return reply.type(HTML).send(publicPage('Your account is deleted', done));
    },
  );
}
