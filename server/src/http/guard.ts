import type { Context } from '../context';
import type { SignedInUser } from '../signed-in-user';
import type { App } from './app-type';

/** How requests and sockets learn whose token they hold. */
export interface Tokens {
  authenticate(ctx: Context, token: string, appVersion?: string): Promise<SignedInUser>;
  liveTokenHashes(ctx: Context, tokenHashes: string[]): Promise<Set<string>>;
}

/** Every other route needs a token. */
const PUBLIC_ROUTES = new Set([
  '/auth/signup',
  '/auth/login',
  '/auth/forgot',
  '/auth/reset',
  '/invites/:code',
  '/health',
  '/openapi.json',
  '/about',
  '/privacy',
  '/terms',
  '/child-safety',
  '/delete-account',
  '/unsubscribe/:key',
  // The browser build.
  '/',
  '/*',
  '/app',
  '/app/*',
  '/join/:code',
]);

export const isPublic = (route: string): boolean => PUBLIC_ROUTES.has(route);

/** Runs before a body is read, so a stranger cannot make the server take one in. */
export function guardRoutes(app: App, ctx: Context, tokens: Tokens): void {
  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('x-server-time', ctx.now());
    reply.header('x-content-type-options', 'nosniff');
    const route = request.routeOptions.url;
    if (route === undefined || isPublic(route)) return;
    reply.header('cache-control', 'no-store');
    const { authorization = '', 'x-app-version': appVersion } = request.headers;
    const token = /^Bearer (\S+)$/i.exec(authorization)?.[1] ?? '';
    request.user = await tokens.authenticate(ctx, token, appVersion?.toString().slice(0, 60));
  });
}
