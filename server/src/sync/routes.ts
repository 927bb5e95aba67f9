import type { Day } from '@mens-social/core/days';
import type { SyncedRecord } from '@mens-social/core/records/kind';
import { pullQuerySchema, pullSchema, recordRefusalsSchema, type Pull } from '@mens-social/core/sync/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import { RefusalError } from '../errors';
import type { App } from '../http/app-type';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';
import { ensureEpoch, readEpoch } from './epoch';
import type { RecordRules } from './rules';
import { asHeld, writeAs, writeRecords } from './write';

const BATCH_BYTES = 512 * 1024;

type Section<Answer> = (ctx: Context, user: SignedInUser, from: { cursor?: string; today: Day }) => Promise<Answer>;
type Sections<Answers> = { [Name in keyof Answers]: Section<Answers[Name]> };

export interface SyncParts {
  kinds: RecordRules<SyncedRecord>[];
  pull: Sections<Pull>;
}

function pullRoute(app: App, ctx: Context, sections: Record<string, Section<unknown>>): void {
  const summary = 'What changed in his own data since each cursor';
  const querystring = pullQuerySchema(Object.keys(sections));
  app.get(
    '/sync/changes',
    { schema: { summary, querystring, response: { 200: pullSchema } } },
    async ({ user, query }) => {
      const today = query.today ?? dayIn(user.timezone, ctx.now());
      const pulled = Object.entries(sections).map(async ([name, pull]) => [
        name,
        await pull(ctx, user, { cursor: query[name], today }),
      ]);
      return Object.fromEntries(await Promise.all(pulled));
    },
  );
}

function writeRoute(app: App, ctx: Context, rules: RecordRules<SyncedRecord>): void {
  const { name, schema, batchSize } = rules.kind;
  const records = z.array(schema);
  app.post(
    `/sync/${name}`,
    {
      bodyLimit: BATCH_BYTES,
      schema: {
        summary: `Merge in his ${name} as a phone holds them`,
        body: z.object({ records: records.max(batchSize, `Send at most ${batchSize} at a time.`) }),
        response: { 200: z.object({ records, refusals: recordRefusalsSchema }) },
      },
    },
    async ({ user, body }) => {
      const written = await writeAs(ctx, user, (scope) => writeRecords(scope, rules, body.records.map(asHeld)));
      return {
        records: written.records,
        refusals: written.refusals.map(([id, { code, message }]) => ({ id, code, message })),
      };
    },
  );
}

export function syncRoutes(app: App, ctx: Context, { kinds, pull }: SyncParts): void {
  pullRoute(app, ctx, pull);
  for (const rules of kinds) writeRoute(app, ctx, rules);
}

/** A phone whose token is refused can pull nothing, so the refusal itself tells it whether the server was restored. */
export async function tellEpoch(app: App, ctx: Context): Promise<void> {
  await ctx.write(ensureEpoch);
  app.addHook('onError', async (_request, reply, error) => {
    if (error instanceof RefusalError && error.status === 401)
      reply.header('x-server-epoch', (await readEpoch(ctx.db)).name);
  });
}
