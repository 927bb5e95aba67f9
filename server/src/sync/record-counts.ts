import type { SyncedRecord } from '@mens-social/core/records/kind';
import { RefusalError } from '../errors';
import type { RecordRules, WriteScope } from './rules';

interface RecordCounts<Item> {
  /** Counts a change, or throws if it passes a limit. Returns false if the record need not be stored. */
  count(known: Item | undefined, item: Item): boolean;
  save(): Promise<unknown>;
}

/** Enforces the limits on how many records of one kind a user has. */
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
        // At this limit every new id is refused, so a deleted record needs no row to stop it from coming back.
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
