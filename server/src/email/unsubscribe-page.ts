import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { HTML, publicPage } from '../legal/page';
import { ownerOfKey, unsubscribe } from './unsubscribe';

const QUESTION = publicPage(
  'Stop these emails?',
  `<p>You will get no more reminders or word from your groups by email. Codes that you ask for will still come.</p>
<form method="post"><button>Stop the emails</button></form>`,
);
const STOPPED = publicPage('The emails have stopped', '<p>You can turn them on again in the app, under Profile.</p>');
const UNKNOWN = publicPage(
  'This link no longer works',
  '<p>If you still get emails, use the link in the newest one, or turn them off in the app, under Profile.</p>',
);

/** Only a POST unsubscribes (RFC 8058), because mail scanners visit every link. */
export function unsubscribePageRoutes(app: App, ctx: Context): void {
  // Mail programs post either kind of form. The address says it all, so the body is ignored.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: 8192 }, (_request, _body, done) => done(null));
  // A key of any other shape is nobody's.
  const schema = { hide: true, params: z.object({ key: z.base64url().catch('') }) };

  app.get('/unsubscribe/:key', { schema }, async ({ params }, reply) => {
    const known = (await ownerOfKey(ctx, params.key)) !== undefined;
    return reply
      .type(HTML)
      .status(known ? 200 : 404)
      .send(known ? QUESTION : UNKNOWN);
  });

  app.post('/unsubscribe/:key', { schema }, async ({ params }, reply) => {
    const known = await unsubscribe(ctx, params.key);
    return reply
      .type(HTML)
      .status(known ? 200 : 404)
      .send(known ? STOPPED : UNKNOWN);
  });
}
