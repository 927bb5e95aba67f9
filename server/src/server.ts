import compress from '@fastify/compress';
import { HOUR_MS } from '@mens-social/core/days';
import { PHOTO_TRANSFER_MS } from '@mens-social/core/media';
import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { authRoutes } from './accounts/auth-routes';
import { deletionPageRoutes } from './accounts/deletion-page';
import { accountData } from './accounts/personal-data';
import { accountSection } from './accounts/pull';
import { accountRoutes } from './accounts/routes';
import { activitySection } from './activity/pull';
import { activityData } from './activity/personal-data';
import { activityRoutes } from './activity/routes';
import { checkInData } from './checkins/personal-data';
import { checkInRoutes } from './checkins/routes';
import { createContext } from './context';
import type { Context } from './context';
import { openDatabase } from './db/open';
import { claimDataFolder } from './db/sole-server';
import { emailData } from './email/personal-data';
import { emailRoutes } from './email/routes';
import { unsubscribePageRoutes } from './email/unsubscribe-page';
import { notFound } from './errors';
import { invitationPageRoutes } from './groups/invitation-page';
import { groupData } from './groups/personal-data';
import { groupRoutes } from './groups/routes';
import { habitData } from './habits/personal-data';
import { habitRoutes } from './habits/routes';
import { habitRules, tickRules } from './habits/rules';
import { limitCalls, limitSockets } from './http/account-limits';
import type { App } from './http/app-type';
import { guardRoutes } from './http/guard';
import { describeApi } from './http/openapi';
import { pageRoutes } from './http/pages';
import { applySchemas } from './http/schemas';
import { attachRealtime } from './http/sockets';
import { sendRefusalOrPage } from './legal/missing-page';
import { legalRoutes } from './legal/routes';
import { logOptions } from './log';
import type { LogSink } from './log';
import { mediaData } from './media/personal-data';
import { mediaRoutes } from './media/routes';
import { blockedSection } from './moderation/pull';
import { moderationData } from './moderation/personal-data';
import { moderationRoutes } from './moderation/routes';
import { filterSharedText } from './moderation/word-filter';
import { noteData } from './notes/personal-data';
import { noteRoutes } from './notes/routes';
import { noteRules } from './notes/rules';
import type { Settings } from './settings';
import { supportData } from './support/personal-data';
import { supportRoutes } from './support/routes';
import { recordsSection } from './sync/pull';
import { syncRoutes, tellEpoch } from './sync/routes';
import type { SyncParts } from './sync/routes';
import { sweepThrottles } from './throttle';
import { settingRules } from './user-settings/service';
import { eraseRows, type PersonalData } from './users/personal-data';
import { sessionTokens } from './users/sessions';
import { keptVerseData, keptVerseRules } from './reading/kept';
import { readingPlaceData, readingPlaceRules } from './reading/place';
import { verseData } from './reading/personal-data';
import { planSection, scriptureSection } from './reading/pull';
import { readRules } from './reading/reads';
import { verseRoutes } from './reading/routes';

export interface ServerOptions {
  settings: Settings;
  now?: () => number;
  /** The folder of the browser build. */
  webRoot?: string;
  /** Standard output unless given. */
  logSink?: LogSink;
  checkResponses?: boolean;
}

export interface BuiltServer {
  app: App;
  ctx: Context;
}

function healthRoutes(app: App, ctx: Context): void {
  const response = { 200: z.object({ ok: z.boolean() }) };
  app.get('/health', { schema: { summary: 'Answers while the database does', response } }, async () => {
    await ctx.db.selectFrom('migrations').select('number').limit(1).execute();
    return { ok: true };
  });
}

/** In the order of erasure: what points at something goes before it. */
export const PERSONAL_DATA: PersonalData[] = [
  activityData,
  moderationData,
  checkInData,
  groupData,
  mediaData,
  habitData,
  noteData,
  verseData,
  keptVerseData,
  readingPlaceData,
  { collect: () => ({}), erase: [eraseRows('records', 'userId')] },
  supportData,
  emailData,
  accountData,
];

const SYNC: SyncParts = {
  kinds: [readRules, noteRules, habitRules, tickRules, settingRules, keptVerseRules, readingPlaceRules],
  pull: {
    account: accountSection,
    plan: planSection,
    scripture: scriptureSection,
    records: recordsSection,
    activity: activitySection,
    blocked: blockedSection,
  },
};

/** Each adds its routes, socket listeners and jobs. */
const FEATURES: ((app: App, ctx: Context) => void | Promise<void>)[] = [
  healthRoutes,
  authRoutes,
  (app, ctx) => accountRoutes(app, ctx, PERSONAL_DATA),
  activityRoutes,
  emailRoutes,
  supportRoutes,
  verseRoutes,
  noteRoutes,
  habitRoutes,
  mediaRoutes,
  groupRoutes,
  checkInRoutes,
  moderationRoutes,
  (app, ctx) => syncRoutes(app, ctx, SYNC),
];

/** Opens and migrates the database and assembles the server. `app.listen` starts it, and `app.close` ends all of it. */
export async function buildServer(options: ServerOptions): Promise<BuiltServer> {
  const { settings, now = Date.now } = options;
  const app = Fastify({
    logger: logOptions(settings.logLevel, options.logSink),
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: PHOTO_TRANSFER_MS,
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => sendRefusalOrPage(error, request, reply.header('x-server-time', now())),
  }).withTypeProvider<ZodTypeProvider>();

  const release = settings.databaseUrl || settings.standIn ? undefined : claimDataFolder(settings.dataDir);
  const database = await openDatabase(settings, app.log, { serving: true }).catch((error: unknown) => {
    release?.();
    throw error;
  });
  const ctx = createContext({ database, settings, now, log: app.log });
  app.addHook('onReady', () => ctx.jobs.checkClock());
  app.addHook('onListen', async () => ctx.jobs.start());
  app.addHook('onClose', async () => {
    await ctx.jobs.stop();
    await database.close();
    release?.();
  });
  ctx.jobs.every('throttles', HOUR_MS, () => sweepThrottles(ctx), { anyDate: true });
  ctx.jobs.every('scrub', HOUR_MS, () => database.scrub(), { anyDate: true });

  applySchemas(app, options.checkResponses ?? false);
  app.setErrorHandler(sendRefusalOrPage);
  app.setNotFoundHandler((request, reply) => sendRefusalOrPage(notFound('That address'), request, reply));
  guardRoutes(app, ctx, sessionTokens);
  await attachRealtime(app, ctx, sessionTokens);
  await tellEpoch(app, ctx);
  limitCalls(app, ctx);
  limitSockets(ctx);
  await describeApi(app);

  await app.register(async (api) => {
    // A page of a feed is quicker to send than to compress. A first sync or an export is not.
    await api.register(compress, {
      encodings: ['gzip'],
      threshold: 32 * 1024,
      zlibOptions: { level: 1 },
      globalDecompression: false,
    });
    filterSharedText(api);
    for (const addFeature of FEATURES) await api.register(async (scope: App) => addFeature(scope, ctx));
  });
  await app.register(async (scope: App) => {
    await pageRoutes(scope, ctx, options.webRoot);
    invitationPageRoutes(scope, ctx, options.webRoot);
    legalRoutes(scope, ctx);
    deletionPageRoutes(scope, ctx, PERSONAL_DATA);
    await scope.register(async (page: App) => unsubscribePageRoutes(page, ctx));
  });
  return { app, ctx };
}
