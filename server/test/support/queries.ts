import type { KyselyPlugin } from 'kysely';
import type { Context } from '../../src/context';

/** Counts the queries that a server in this process makes from now on. Returns a function that counts those of `work`. */
export function queryCounter(ctx: Context) {
  let count = 0;
  const plugin: KyselyPlugin = {
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => ((count += 1), result),
  };
  const { transact } = ctx.database;
  ctx.db = ctx.db.withPlugin(plugin);
  ctx.database.transact = (work, sharing) => transact((db) => work(db.withPlugin(plugin)), sharing);
  return async (work: () => Promise<unknown>) => {
    await ctx.jobs.settled();
    const before = count;
    await work();
    await ctx.jobs.settled();
    return count - before;
  };
}
