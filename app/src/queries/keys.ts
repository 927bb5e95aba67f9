import type { Ranking } from '@mens-social/core/groups/ranking';
import type { Page } from '@mens-social/core/wire';
import type { InfiniteData } from '@tanstack/react-query';

/** The cache's entry in the phone's storage. */
export const CACHE_KEY = 'shared';

export const activityKey = ['activity'];

export const groupKeys = {
  list: ['groups'],
  /** The prefix of everything cached about one group, all of which goes when he loses the group. */
  all: (groupId: string) => ['group', groupId] as const,
  detail: (groupId: string) => ['group', groupId, 'detail'] as const,
  ranking: (groupId: string) => ['group', groupId, 'ranking'] as const,
  members: (groupId: string) => ['group', groupId, 'members'] as const,
  suggestions: (groupId: string) => ['group', groupId, 'suggestions'] as const,
} as const;

export const feedKeys = {
  feed: (groupId: string) => ['group', groupId, 'feed'] as const,
  checkIns: ['check-in'],
  checkIn: (checkInId: string) => ['check-in', checkInId] as const,
  comments: (checkInId: string) => ['comments', checkInId] as const,
} as const;

/** A feed's first page carries the revision up to which the whole feed is current. */
export type Paged<Item> = InfiniteData<Page<Item> & { revision?: number }, string | undefined>;

export type HeldRanking = Ranking & { revision: number };
