import { z } from 'zod';
import { create } from 'zustand';
import { tolerate } from '@/api/errors';
import { push } from '@/platform/push';
import type { PushPermission } from '@/platform/push-channel';
import { createAccountStore } from '@/sync/account-store';

/** Undefined until it has first been read from the system. */
export const usePushPermission = create<{ permission?: PushPermission }>(() => ({}));

/** What he did with the offer of reminders that follows his first read. */
export const useInvitation = createAccountStore(
  'push-invitation',
  z.object({ answer: z.enum(['asked', 'declined']).nullable() }),
  {
    answer: null,
  },
);

/** He can change it in the system's settings at any time, so it is read afresh. */
export async function checkPermission(): Promise<PushPermission> {
  const reported = await push.permission();
  // After a first refusal Android reports just what it did before it had asked.
  const refusedOnce = reported === 'undecided' && push.needsPermission && useInvitation.getState().answer === 'asked';
  const permission = refusedOnce ? 'denied' : reported;
  if (permission !== usePushPermission.getState().permission) usePushPermission.setState({ permission });
  return permission;
}

export async function askPermission(): Promise<void> {
  await push.registerToken();
  await tolerate('keeping his answer', useInvitation.save({ answer: 'asked' }));
  await checkPermission();
}

export async function declineInvitation(): Promise<void> {
  await tolerate('keeping his answer', useInvitation.save({ answer: 'declined' }));
}

export const canNotify = (permission: PushPermission): boolean => permission === 'granted' || !push.needsPermission;
