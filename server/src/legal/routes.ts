import type { Context } from '../context';
import type { App } from '../http/app-type';
import { privacyPage } from './privacy-page';

export function legalRoutes(app: App, ctx: Context): void {
  app.get('/privacy', { schema: { hide: true } }, (_, reply) =>
    reply.type('text/html; charset=utf-8').send(privacyPage(ctx.settings)),
  );
}
