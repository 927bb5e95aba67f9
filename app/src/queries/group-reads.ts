import type { Group, Member, Suggestion } from '@mens-social/core/groups';
import type { Ranking } from '@mens-social/core/ranking';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchMembers, fetchRanking, fetchSuggestions } from '../api/groups';
import { groupKeys, groupQuery, groupsQuery } from './groups';

/** His groups and his waiting requests. */
export function useGroups(): UseQueryResult<Group[]> {
  return useQuery(groupsQuery);
}

/** Opens at once from the list's cache. */
export function useGroup(groupId: string): UseQueryResult<Group> {
  return useQuery(groupQuery(groupId));
}

export function useRanking(groupId: string): UseQueryResult<Ranking> {
  return useQuery({ queryKey: groupKeys.ranking(groupId), queryFn: () => fetchRanking(groupId) });
}

export function useGroupMembers(groupId: string): UseQueryResult<Member[]> {
  return useQuery({ queryKey: groupKeys.members(groupId), queryFn: () => fetchMembers(groupId) });
}

export function useSuggestions(groupId: string): UseQueryResult<Suggestion[]> {
  return useQuery({ queryKey: groupKeys.suggestions(groupId), queryFn: () => fetchSuggestions(groupId) });
}
