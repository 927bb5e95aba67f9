import type { About } from '@mens-social/core/accounts/about';
import { HOUR_MS } from '@mens-social/core/days';
import { useQuery } from '@tanstack/react-query';
import { fetchAbout } from '@/api/about';

/** What the operator has set. It needs no account. */
export const useAbout = (): About | undefined =>
  useQuery({ queryKey: ['about'], queryFn: fetchAbout, staleTime: HOUR_MS }).data;
