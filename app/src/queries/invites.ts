import type { InvitePreview } from '@mens-social/core/groups/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchInvitePreview } from '@/api/groups';

export function useInvitePreview(code: string): UseQueryResult<InvitePreview> {
  return useQuery({
    queryKey: ['invite', code],
    queryFn: () => fetchInvitePreview(code),
    // Wrong codes are counted against his whole network.
    retry: false,
    retryOnMount: false,
    gcTime: 0,
    meta: { persist: false },
  });
}
