import type { Person } from '@mens-social/core/checkins';
import { queryOptions } from '@tanstack/react-query';
import { deleteBlock, fetchBlocked, putBlock } from '../api/moderation';
import { queryClient, refetchSharedData } from './client';

export const blockedQuery = queryOptions({ queryKey: ['blocked'], queryFn: fetchBlocked });

export async function blockMember(userId: string): Promise<void> {
  await putBlock(userId);
  refetchSharedData();
}

export async function unblockMember(userId: string): Promise<void> {
  await deleteBlock(userId);
  queryClient.setQueryData<Person[]>(blockedQuery.queryKey, (people) => people?.filter(({ id }) => id !== userId));
  refetchSharedData();
}
