import type { Day } from '@mens-social/core/days';
import { z } from 'zod';
import { joinParts } from '../sync/session';
import type { CheckInPhoto } from './checkins';
import { createAccountStore } from '../sync/account-store';

/** What the check-in sheet holds before it is sent. */
export interface CheckInDraft {
  date: Day;
  habitIds: string[];
  note: string;
  photo: CheckInPhoto | null;
}

export interface CommentDraft {
  /** Stays the same while the text does, so sending again after a lost answer adds no second comment. */
  id: string;
  text: string;
}

interface Drafts {
  byGroup: Record<string, CheckInDraft | undefined>;
  byCheckIn: Record<string, CommentDraft | undefined>;
}

export const useFeedDrafts = createAccountStore('feed-drafts', z.custom<Drafts>(), { byGroup: {}, byCheckIn: {} });

// With storage full a draft still lives in memory, and sending it reports the problem.
async function keep(patch: Partial<Drafts>): Promise<void> {
  await Promise.allSettled([useFeedDrafts.save(patch)]);
}

export function setCheckInDraft(groupId: string, draft: CheckInDraft | undefined): Promise<void> {
  return keep({ byGroup: { ...useFeedDrafts.getState().byGroup, [groupId]: draft } });
}

export function setCommentDraft(checkInId: string, draft: CommentDraft | undefined): Promise<void> {
  return keep({ byCheckIn: { ...useFeedDrafts.getState().byCheckIn, [checkInId]: draft } });
}

/** A draft from an earlier day keeps his words and unsent photo, but ticks belong to the day they were made on. */
export function draftForDay(draft: CheckInDraft, fresh: CheckInDraft): CheckInDraft {
  if (draft.date === fresh.date) return draft;
  const unsent = draft.photo?.kind === 'kept' ? draft.photo : null;
  return { ...fresh, note: fresh.note || draft.note, photo: fresh.photo ?? unsent };
}

export const feedDraftsPart = joinParts(useFeedDrafts);
