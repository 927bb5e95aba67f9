import type { Person } from '@mens-social/core/checkins/schemas';
import { queryOptions } from '@tanstack/react-query';
import { deleteBlock, fetchBlocked, putBlock } from '@/api/moderation';
import { pullSection } from '@/sync/pull';
import { queryClient, refetchSharedData } from './client';

export const blockedQuery = queryOptions({ queryKey: ['blocked'], queryFn: fetchBlocked });

const blockedPeople = (): Person[] => queryClient.getQueryData(blockedQuery.queryKey) ?? [];
const allBut = (userId: string): Person[] => blockedPeople().filter(({ id }) => id !== userId);

export const isBlocked = (userId: string): boolean => blockedPeople().some(({ id }) => id === userId);

export const blockedPart = pullSection('blocked', {
  cursor: () => undefined,
  async apply({ people }) {
    if (JSON.stringify(people) !== JSON.stringify(blockedPeople()))
      queryClient.setQueryData(blockedQuery.queryKey, people);
  },
});

export async function blockMember({ id, displayName }: Omit<Person, 'photoKey'>): Promise<void> {
  await putBlock(id);
  queryClient.setQueryData(blockedQuery.queryKey, [{ id, displayName, photoKey: null }, ...allBut(id)]);
  refetchSharedData();
}

export async function unblockMember(userId: string): Promise<void> {
  await deleteBlock(userId);
  queryClient.setQueryData(blockedQuery.queryKey, allBut(userId));
  refetchSharedData();
}
