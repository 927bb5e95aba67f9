import type { NewTicket, Ticket } from '@mens-social/core/support/schemas';
import { infiniteQueryOptions, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onSocket } from '@/api/socket';
import { supportApi } from '@/api/support';
import { appVersion } from '@/platform/device';
import { queryClient } from './client';

const ticketsQuery = infiniteQueryOptions({
  queryKey: ['tickets'],
  queryFn: ({ pageParam }) => supportApi.list(pageParam || undefined),
  initialPageParam: '',
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap((page) => page.items),
  staleTime: 0,
});

const refreshTickets = (): void => void queryClient.invalidateQueries({ queryKey: ticketsQuery.queryKey });

export function useTickets(): UseInfiniteQueryResult<Ticket[]> {
  useEffect(() => onSocket('support:changed', refreshTickets), []);
  return useInfiniteQuery(ticketsQuery);
}

function showTicket(ticket: Ticket): void {
  queryClient.setQueryData(ticketsQuery.queryKey, (cached) => {
    const [first = { items: [], nextCursor: null }, ...older] = cached?.pages ?? [];
    const items = [ticket, ...first.items.filter(({ id }) => id !== ticket.id)];
    return { pages: [{ ...first, items }, ...older], pageParams: cached?.pageParams ?? [''] };
  });
  refreshTickets();
}

export async function sendTicket(message: NewTicket): Promise<void> {
  showTicket(await supportApi.send({ ...message, appVersion: appVersion() }));
}
