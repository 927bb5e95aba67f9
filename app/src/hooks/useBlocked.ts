import type { Person } from '@mens-social/core/checkins';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { blockedQuery } from '../queries/blocks';

export function useBlocked(): UseQueryResult<Person[]> {
  return useQuery(blockedQuery);
}
