import type { SyncedRecord } from '@mens-social/core/records/kind';
import { pullQuerySchema, pullSchema, recordsAnswerSchema } from '@mens-social/core/sync/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import { RefusalError } from '../errors';
import type { App } from '../http/app-type';
import { ensureEpoch, readEpoch } from './epoch';
import { cursorsAround } from './pull';
import type { RecordRules } from './rules';
import { createPull, type Section, type Sections } from './sections';
import { asHeld, writeAs, writeRecords } from './write';

const BATCH_BYTES = 512 * 1024;

export interface SyncParts {
  kinds: RecordRules<SyncedRecord>[];
  pull: Sections;
}

function pullRoute(app: App, ctx: Context, sections: Record<string, Section<unknown>>): void {
  const pull = createPull(ctx, sections);
  const answer: z.ZodType = pullSchema;
  app.get(
    '/sync/changes',
    {
      schema: {
        summary: 'What changed in his own data since each cursor',
        querystring: pullQuerySchema(Object.keys(sections)),
        response: { 200: answer },
      },
    },
    ({ user, query }) => pull(user, query),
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
        response: { 200: recordsAnswerSchema.extend({ records }) },
      },
    },
    ({ user, body }) =>
      writeAs(ctx, user, async (scope) => {
        const written = await writeRecords(scope, rules, body.records.map(asHeld));
        return {
          records: written.records,
          refusals: written.refusals.map(([id, { code, message }]) => ({ id, code, message })),
          ...(await cursorsAround(scope.trx, user.id, written.storedCount)),
        };
      }),
  );
}

export function syncRoutes(app: App, ctx: Context, { kinds, pull }: SyncParts): void {
  pullRoute(app, ctx, pull);
  for (const rules of kinds) writeRoute(app, ctx, rules);
}

/** Adds the epoch to every 401. A phone whose token is refused cannot pull, and has no other way to learn of a restore. */
export async function tellEpoch(app: App, ctx: Context): Promise<void> {
  await ctx.write(ensureEpoch);
  app.addHook('onError', async (_request, reply, error) => {
    if (error instanceof RefusalError && error.status === 401)
      reply.header('x-server-epoch', (await readEpoch(ctx.db)).name);
  });
}
