import type { Group } from '@mens-social/core/groups';
import { queryOptions } from '@tanstack/react-query';
import { ApiError } from '../api/errors';
import { fetchGroup, fetchGroups } from '../api/groups';
import { onSocket } from '../api/socket';
import type { AccountPart } from '../sync/session';
import { createSignal } from '../utils/signal';
import { queryClient } from './client';

export const groupKeys = {
  list: ['groups'],
  /** The prefix of everything cached about one group, all of which goes when he loses the group. */
  all: (groupId: string) => ['group', groupId] as const,
  detail: (groupId: string) => ['group', groupId, 'detail'] as const,
  ranking: (groupId: string) => ['group', groupId, 'ranking'] as const,
  members: (groupId: string) => ['group', groupId, 'members'] as const,
  suggestions: (groupId: string) => ['group', groupId, 'suggestions'] as const,
} as const;

/** He is no longer in this group, by his own doing or another's. */
export const groupLost = createSignal<[groupId: string]>();

const listedGroups = (): Group[] => queryClient.getQueryData<Group[]>(groupKeys.list) ?? [];

/** Changes rows in place. The list keeps its age, since its other rows are no fresher. */
function changeList(change: (groups: Group[]) => Group[]): void {
  const list = queryClient.getQueryState<Group[]>(groupKeys.list);
  if (list?.data) queryClient.setQueryData(groupKeys.list, change(list.data), { updatedAt: list.dataUpdatedAt });
}

function storeRow(group: Group): void {
  changeList((groups) =>
    groups.some(({ id }) => id === group.id)
      ? groups.map((row) => (row.id === group.id ? group : row))
      : [group, ...groups],
  );
}

export function cachedGroup(groupId: string): Group | undefined {
  return (
    queryClient.getQueryData<Group>(groupKeys.detail(groupId)) ??
    listedGroups().find(({ id, state }) => id === groupId && state === 'active')
  );
}

/** Shows this version of the group on its own screens and in the list. */
export function storeGroup(group: Group): void {
  queryClient.setQueryData(groupKeys.detail(group.id), group);
  storeRow(group);
}

export function updateGroup(groupId: string, change: (group: Group) => Group): void {
  const group = cachedGroup(groupId);
  if (group) storeGroup(change(group));
}

function dropGroup(groupId: string): void {
  groupLost.emit(groupId);
  changeList((groups) => groups.filter(({ id }) => id !== groupId));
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

/** Refetches the list, and the group's details, ranking, members and suggestions where a screen shows them. */
export async function refreshGroup(groupId: string): Promise<void> {
  const { list, detail, ranking, members, suggestions } = groupKeys;
  const keys = [list, detail(groupId), ranking(groupId), members(groupId), suggestions(groupId)];
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export const groupsQuery = queryOptions({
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
});

export const groupQuery = (groupId: string): ReturnType<typeof queryOptions<Group>> =>
  queryOptions<Group>({
    queryKey: groupKeys.detail(groupId),
    async queryFn({ signal }) {
      const group = await fetchGroup(groupId).catch((error: unknown) => {
        if (error instanceof ApiError && error.status === 404 && cachedGroup(groupId)) forgetGroup(groupId);
        throw error;
      });
      if (!signal.aborted) storeRow(group);
      return group;
    },
    initialData: () => cachedGroup(groupId),
    initialDataUpdatedAt: () => queryClient.getQueryState(groupKeys.list)?.dataUpdatedAt,
  });

export const groupsPart: AccountPart = {
  run: () => [
    onSocket<{ groupId: string }>('group:changed', ({ groupId }) => void refreshGroup(groupId)),
    onSocket<{ groupId: string }>('group:gone', ({ groupId }) => forgetGroup(groupId)),
  ],
};
