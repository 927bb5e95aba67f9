import type { CheckIn } from '@mens-social/core/checkins/schemas';
import type { Group } from '@mens-social/core/groups/schemas';
import { queryOptions } from '@tanstack/react-query';
import { ApiError } from '@/api/errors';
import { fetchGroups, fetchSnapshot } from '@/api/groups';
import { today } from '@/sync/clock';
import { createSignal } from '@/utils/signal';
import { changeCached, keptLive, queryClient } from './client';
import { feedKeys, groupKeys, type HeldRanking, type Paged } from './keys';
import { forgetRoom, isCurrent, roomOf } from './revisions';

export { groupKeys };

/** He is no longer in this group, by his own doing or another's. */
export const groupLost = createSignal<[groupId: string]>();

export const listedGroups = (): Group[] => queryClient.getQueryData<Group[]>(groupKeys.list) ?? [];

export function cachedGroup(groupId: string): Group | undefined {
  return (
    queryClient.getQueryData<Group>(groupKeys.detail(groupId)) ??
    listedGroups().find(({ id, state }) => id === groupId && state === 'active')
  );
}

/** Shows this version of the group on its own screens and in the list. */
export function storeGroup(group: Group): void {
  queryClient.setQueryData(groupKeys.detail(group.id), group);
  changeCached<Group[]>(groupKeys.list, (groups) =>
    groups.some(({ id }) => id === group.id)
      ? groups.map((row) => (row.id === group.id ? group : row))
      : [group, ...groups],
  );
}

export function updateGroup(groupId: string, change: (group: Group) => Group): void {
  changeCached(groupKeys.detail(groupId), change);
  changeCached<Group[]>(groupKeys.list, (groups) => {
    const before = groups.find(({ id, state }) => id === groupId && state === 'active');
    const after = before && change(before);
    return after && after !== before ? groups.map((row) => (row === before ? after : row)) : groups;
  });
}

function dropGroup(groupId: string): void {
  forgetRoom(groupId);
  loading.delete(groupId);
  groupLost.emit(groupId);
  changeCached<Group[]>(groupKeys.list, (groups) => groups.filter(({ id }) => id !== groupId));
  queryClient.removeQueries({ queryKey: groupKeys.all(groupId) });
}

export function forgetGroup(groupId: string): void {
  dropGroup(groupId);
  // A list that was already on its way would bring the row back.
  void queryClient.invalidateQueries({ queryKey: groupKeys.list });
}

export function refreshStaleGroups(): void {
  void queryClient.refetchQueries({ queryKey: groupKeys.list, stale: true }, { cancelRefetch: false });
}

/** Refetches the list, and whatever a screen shows of this group. */
export async function refreshGroup(groupId: string): Promise<void> {
  const keys = [groupKeys.list, groupKeys.all(groupId)];
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** After a write of his own, whose event brings the rest of what it changed: unless the socket is down. */
export function refreshUnlessHeard(groupId: string): void {
  if (!roomOf(groupId)) void refreshGroup(groupId);
}

/** No event says that a day has ended or that a result is final, and none reaches a man who waits to join. */
const isGroupCurrent = (group: Group): boolean =>
  isCurrent(group.id, group.revision) && group.today.date === today() && group.rankingState !== 'provisional';

export const groupsQuery = queryOptions<Group[]>({
  queryKey: groupKeys.list,
  async queryFn({ signal }) {
    const known = listedGroups();
    const groups = await fetchGroups();
    if (signal.aborted) return groups;
    known.filter(({ id }) => !groups.some((group) => group.id === id)).forEach(({ id }) => dropGroup(id));
    for (const group of groups) {
      const key = groupKeys.detail(group.id);
      if (group.state === 'active' && queryClient.getQueryData(key)) queryClient.setQueryData(key, group);
    }
    return groups;
  },
  ...keptLive<Group[]>((groups) => groups.length > 0 && groups.every(isGroupCurrent)),
});

interface Loaded {
  group: Group;
  page: Paged<CheckIn>['pages'][number];
  ranking: HeldRanking;
}

/** The last request for each group. Queries that ask in the same instant share it. */
const loading = new Map<string, { answer: Promise<Loaded>; open: boolean }>();

async function askFor(groupId: string): Promise<Loaded> {
  const page = queryClient.getQueryData<Paged<CheckIn>>(feedKeys.feed(groupId))?.pages[0];
  const held = queryClient.getQueryData<HeldRanking>(groupKeys.ranking(groupId));
  const answer = await fetchSnapshot(groupId, page?.revision === held?.revision ? held?.revision : undefined);
  const { group, revision } = answer;
  const [feed, ranking] = [answer.feed ?? page, answer.ranking ?? held];
  if (!feed || !ranking) throw new Error('The server left out a feed that this phone does not hold.');
  return { group, page: { ...feed, revision }, ranking: { ...ranking, state: group.rankingState, revision } };
}

function store({ group, page, ranking }: Loaded): void {
  storeGroup(group);
  queryClient.setQueryData(groupKeys.ranking(group.id), ranking);
  // A feed that he has scrolled is left to refetch all its pages itself.
  queryClient.setQueryData<Paged<CheckIn>>(feedKeys.feed(group.id), (feed) =>
    feed && feed.pages.length > 1 ? undefined : { pages: [page], pageParams: [undefined] },
  );
}

/** Fetches a group, its ranking and the top of its feed in one request, and caches all three. */
export function loadGroup(groupId: string): Promise<Loaded> {
  const last = loading.get(groupId);
  if (last?.open) return last.answer;
  const isLast = (): boolean => loading.get(groupId) === request;
  const answer: Promise<Loaded> = askFor(groupId)
    .then(
      (loaded) => {
        if (isLast()) store(loaded);
        return loaded;
      },
      (error: unknown) => {
        if (error instanceof ApiError && error.status === 404 && cachedGroup(groupId)) forgetGroup(groupId);
        throw error;
      },
    )
    .finally(() => isLast() && loading.delete(groupId));
  const request = { answer, open: true };
  loading.set(groupId, request);
  setTimeout(() => (request.open = false));
  return answer;
}

export const groupQuery = (groupId: string): ReturnType<typeof queryOptions<Group>> =>
  queryOptions<Group>({
    queryKey: groupKeys.detail(groupId),
    queryFn: async () => (await loadGroup(groupId)).group,
    initialData: () => cachedGroup(groupId),
    initialDataUpdatedAt: () => queryClient.getQueryState(groupKeys.list)?.dataUpdatedAt,
    ...keptLive(isGroupCurrent),
  });

export const rankingQuery = (groupId: string): ReturnType<typeof queryOptions<HeldRanking>> =>
  queryOptions<HeldRanking>({
    queryKey: groupKeys.ranking(groupId),
    queryFn: async () => (await loadGroup(groupId)).ranking,
    ...keptLive<HeldRanking>(({ revision, state }) => isCurrent(groupId, revision) && state !== 'provisional'),
  });
