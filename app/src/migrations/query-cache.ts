import type { CheckIn } from '@mens-social/core/checkins/schemas';
import { localDay } from '@mens-social/core/days';
import type { Group } from '@mens-social/core/groups/schemas';
import { presenceOn } from '@mens-social/core/groups/presence';
import { z } from 'zod';
import type { AccountDisks } from '@/sync/account-parts';
import { CACHE_KEY } from '@/queries/keys';

const OLD_KEY = 'queries';
/** No event follows it, so whatever holds it is fetched again. */
const revision = 0;

const cacheSchema = z.object({
  queries: z.array(
    z.looseObject({
      queryKey: z.array(z.unknown()),
      state: z.looseObject({ data: z.unknown(), dataUpdatedAt: z.number() }),
    }),
  ),
});

const unsaid = { askPrayer: false, latestComment: null } satisfies Partial<CheckIn>;
const card = z.looseObject({}).transform((old) => ({ ...unsaid, ...old }));
const feed = z.looseObject({ pages: z.array(z.looseObject({ items: z.array(card) })) });

const groupFetchedAt = (time: number) =>
  z.looseObject({ startDate: z.string(), winner: z.unknown(), todayCheckIn: card.nullable() }).transform((old) => {
    const today = presenceOn(localDay(time), [], []);
    const added = { revision, today, joinedOn: old.startDate, standing: null, yesterdayCheckIn: null };
    return { ...(added satisfies Partial<Group>), leader: old.winner, ...old };
  });

function upgraded(
  [kind, , part]: unknown[],
  { data, dataUpdatedAt }: { data?: unknown; dataUpdatedAt: number },
): unknown {
  if (kind === 'groups') return z.array(groupFetchedAt(dataUpdatedAt)).safeParse(data).data;
  if (kind === 'check-in') return card.transform((old) => ({ revision, ...old })).safeParse(data).data;
  if (part === 'detail') return groupFetchedAt(dataUpdatedAt).safeParse(data).data;
  if (part === 'feed') return feed.safeParse(data).data;
  return part === 'ranking' ? Object.assign({ revision }, data) : data;
}

/** Gives the groups and feeds that format 1 cached the fields that they lack, so that they still open offline. */
export async function upgradeQueryCache({ disk }: AccountDisks): Promise<void> {
  const old = await disk.get(OLD_KEY, cacheSchema);
  if (!old) return;
  const queries = old.queries.map((query) => ({
    ...query,
    state: { ...query.state, data: upgraded(query.queryKey, query.state) },
  }));
  const client = { buster: '', timestamp: Date.now(), clientState: { mutations: [], queries } };
  await disk.setMany([[CACHE_KEY, JSON.stringify(client)]]);
  await disk.removeMany([OLD_KEY]);
}
