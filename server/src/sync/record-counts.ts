import type { SyncedRecord } from '@mens-social/core/records/kind';
import { RefusalError } from '../errors';
import type { RecordRules, WriteScope } from './rules';

interface RecordCounts<Item> {
  /** Counts a change, or refuses it. False for one that needs no row. */
  count(known: Item | undefined, item: Item): boolean;
  save(): Promise<unknown>;
}

/** Holds one man's records of one kind to their limits. */
export async function loadRecordCounts<Item extends SyncedRecord>(
  { trx, user }: WriteScope,
  { kind, limits }: RecordRules<Item>,
): Promise<RecordCounts<Item>> {
  if (!limits) return { count: () => true, save: async () => undefined };
  const key = { userId: user.id, kind: kind.name };
  const counts = (await trx
    .selectFrom('recordCounts')
    .select(['live', 'deleted'])
    .where((eb) => eb.and(key))
    .executeTakeFirst()) ?? { live: 0, deleted: 0 };
  const stateOf = (item: Item): keyof typeof counts => (kind.isLive?.(item) === false ? 'deleted' : 'live');
  return {
    count(known, item) {
      const [was, is] = [known && stateOf(known), stateOf(item)];
      if (!known && counts.live + counts.deleted >= limits.ever.most) {
        // Where no new id is taken, one that was deleted before it was sent needs no row to keep it away.
        if (is === 'deleted') return false;
        throw new RefusalError(409, limits.code, limits.ever.message);
      }
      if (is === 'live' && was !== 'live' && counts.live >= limits.live.most)
        throw new RefusalError(409, limits.code, limits.live.message);
      if (was) counts[was] -= 1;
      counts[is] += 1;
      return true;
    },
    save: () =>
      trx
        .insertInto('recordCounts')
        .values({ ...key, ...counts })
        .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet(counts))
        .execute(),
  };
}
