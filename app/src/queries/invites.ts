import type { InvitePreview } from '@mens-social/core/groups/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchInvitePreview } from '@/api/groups';
import { servedPreview } from '@/platform/served-invitation';

export function useInvitePreview(code: string): UseQueryResult<InvitePreview> {
  return useQuery({
    queryKey: ['invite', code],
    queryFn: () => fetchInvitePreview(code),
    placeholderData: () => servedPreview(code),
    // Wrong codes are counted against his whole network.
    retry: false,
    retryOnMount: false,
    gcTime: 0,
    meta: { persist: false },
  });
}
