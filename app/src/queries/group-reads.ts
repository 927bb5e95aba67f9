import type { Group, Member, Suggestion } from '@mens-social/core/groups/schemas';
import type { Ranking } from '@mens-social/core/groups/ranking';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { fetchMembers, fetchSuggestions } from '@/api/groups';
import { checkInWrites } from '@/store/checkins/writes';
import { standingsWithQueued, writesOf } from './feed-posts';
import { groupKeys, groupQuery, groupsQuery, rankingQuery } from './groups';

/** His groups and his waiting requests. */
export function useGroups(): UseQueryResult<Group[]> {
  return useQuery(groupsQuery);
}

/** Opens at once from the list's cache. */
export function useGroup(groupId: string): UseQueryResult<Group> {
  return useQuery(groupQuery(groupId));
}

/** With his waiting check-ins counted. */
export function useRanking(groupId: string): UseQueryResult<Ranking> {
  const waiting = checkInWrites.useWaiting();
  const group = useGroup(groupId).data;
  const select = useCallback(
    (ranking: Ranking) => ({
      ...ranking,
      items: standingsWithQueued(ranking.items, writesOf(waiting, groupId), group),
    }),
    [waiting, groupId, group],
  );
  return useQuery({ ...rankingQuery(groupId), select });
}

export function useGroupMembers(groupId: string): UseQueryResult<Member[]> {
  return useQuery({ queryKey: groupKeys.members(groupId), queryFn: () => fetchMembers(groupId) });
}

export function useSuggestions(groupId: string): UseQueryResult<Suggestion[]> {
  return useQuery({ queryKey: groupKeys.suggestions(groupId), queryFn: () => fetchSuggestions(groupId) });
}
