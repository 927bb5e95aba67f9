import { z } from 'zod';
import { CACHE_KEY } from '@/queries/keys';
import type { AccountDisks } from '@/sync/account-parts';

/** The fields that format 3 adds to each cached shape, by a field that only that shape has. */
const ADDED_FIELDS: Record<string, object> = {
  // A group. No event follows revision 0, so it is fetched again.
  inviteCode: { notice: null, prayers: [], revision: 0 },
  // A check-in.
  sharpenCount: { prayer: null },
  // A recap.
  totals: { dueDays: 0, honoured: [] },
  // An item of Activity.
  titleParts: { commentId: null },
};

function withAddedFields(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const isBoardDay = 'checkInId' in value && 'points' in value;
  const added = Object.entries(ADDED_FIELDS).find(([field]) => field in value)?.[1];
  return Object.assign(value, isBoardDay ? { habitIds: [] } : added);
}

/** Gives the groups, feeds and recaps that format 2 cached the fields that they lack, so that they still open offline. */
export async function upgradeCachedGroups({ disk }: AccountDisks): Promise<void> {
  const cache = await disk.get(CACHE_KEY, z.string());
  if (cache) await disk.setMany([[CACHE_KEY, JSON.stringify(JSON.parse(cache, withAddedFields))]]);
}
