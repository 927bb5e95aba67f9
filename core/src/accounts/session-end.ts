import { z } from 'zod';

/**
 * The `reason` of a 401. After `deleted` a phone wipes everything, and after `revoked` all but unsent work and drafts.
 * After the others it wipes nothing, since it may hold the last copy; so anything unforeseen counts as `unknown`.
 */
export const sessionEndSchema = z.enum(['deleted', 'revoked', 'idle', 'unknown']).catch('unknown');
export type SessionEnd = z.infer<typeof sessionEndSchema>;

export const IDLE_DAYS = 90;

export const SIGNED_OUT_BECAUSE: Record<SessionEnd, string> = {
  deleted: 'Your account is deleted.',
  revoked: 'You were signed out, as happens when your password is changed or reset. Please sign in again.',
  idle: `You were signed out after ${IDLE_DAYS} days away. Please sign in again.`,
  unknown: 'The server does not recognise this sign-in. Please sign in again.',
};
