import { existsSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import type { App } from './app-type';

const HASHED_NAME = /[.-][0-9a-f]{20,}[.@]/;

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  // react-native-web writes style elements.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ['blob:'],
  fontSrc: ["'self'"],
  manifestSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export const hasBrowserBuild = (webRoot: string | undefined): webRoot is string =>
  webRoot !== undefined && existsSync(join(webRoot, 'index.html'));

/** Serves the app's browser build from `webRoot`, and sets the headers of every page in this scope. */
export async function pageRoutes(app: App, ctx: Context, webRoot: string | undefined): Promise<void> {
  // On plain http, as on a church's own network, these headers are ignored with a warning or break the page.
  const secure = ctx.settings.publicUrl?.startsWith('https:') ?? false;
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
  });

  const page = { schema: { hide: true }, compress: false } as const;

  if (!hasBrowserBuild(webRoot)) {
    app.get('/', page, () => "Christian Men's Social is running, without its browser build.\n");
    return;
  }

  await app.register(serveStatic, {
    root: webRoot,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'allow',
    setHeaders: (response, path) =>
      response.setHeader('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  const openApp = (_: unknown, reply: FastifyReply): FastifyReply => reply.sendFile('index.html');
  for (const path of ['/', '/app', '/app/*']) app.get(path, page, openApp);
}
