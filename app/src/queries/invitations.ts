// The invitations that "Go again" sends to the members of a finished group.
import type { Invitation } from '@mens-social/core/groups/schemas';
import { queryOptions } from '@tanstack/react-query';
import { deleteInvitation, fetchInvitations, postAcceptance } from '@/api/groups';
import { changeCached, queryClient } from './client';
import { refreshRecaps } from './group-actions';
import { refreshGroup } from './groups';

export const invitationsQuery = queryOptions({ queryKey: ['invitations'], queryFn: fetchInvitations });
const { queryKey } = invitationsQuery;

export const refreshInvitations = (): void => void queryClient.invalidateQueries({ queryKey });

/** Refetches whatever the outcome, since a refusal often means that the invitation has ended. */
async function answer(groupId: string, request: Promise<unknown>): Promise<void> {
  try {
    await request;
    changeCached<Invitation[]>(queryKey, (invitations) => invitations.filter((other) => other.groupId !== groupId));
  } finally {
    refreshInvitations();
    refreshRecaps();
  }
}

export const acceptInvitation = (groupId: string): Promise<void> =>
  answer(
    groupId,
    postAcceptance(groupId).then(() => refreshGroup(groupId)),
  );

export const declineInvitation = (groupId: string): Promise<void> => answer(groupId, deleteInvitation(groupId));
