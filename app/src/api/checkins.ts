import type { PrayerInput } from '@mens-social/core/checkins/prayer';
import type {
  CheckIn,
  CheckInDetail,
  CheckInInput,
  CheckInRetraction,
  Comment,
  CommentInput,
  SavedCheckIn,
  SharpenResult,
  Withdrawal,
} from '@mens-social/core/checkins/schemas';
import type { Page } from '@mens-social/core/wire';
import { http, remove } from './client';
import { ApiError } from './errors';

export async function fetchFeedPage(groupId: string, cursor?: string): Promise<Page<CheckIn>> {
  return (await http.get<Page<CheckIn>>(`/groups/${groupId}/checkins`, { params: { cursor } })).data;
}

export async function postCheckIn(groupId: string, input: CheckInInput, signal: AbortSignal): Promise<SavedCheckIn> {
  return (await http.post<SavedCheckIn>(`/groups/${groupId}/checkins`, input, { signal })).data;
}

/** A group that is no longer his has nothing that he could take back. */
export async function withdrawCheckIn({ groupId, ...withdrawal }: Withdrawal & { groupId: string }): Promise<void> {
  await http.post(`/groups/${groupId}/checkins/withdraw`, withdrawal).catch((error: unknown) => {
    if (!(error instanceof ApiError) || error.status !== 404) throw error;
  });
}

export async function fetchCheckIn(checkInId: string): Promise<CheckInDetail> {
  return (await http.get<CheckInDetail>(`/checkins/${checkInId}`)).data;
}

export async function retractFromCheckIn(checkInId: string, parts: CheckInRetraction): Promise<CheckIn> {
  return (await http.patch<CheckIn>(`/checkins/${checkInId}`, parts)).data;
}

export async function deleteCheckIn(checkInId: string): Promise<void> {
  await remove(`/checkins/${checkInId}`);
}

export async function putSharpen(checkInId: string, sharpened: boolean): Promise<SharpenResult> {
  return (await http.put<SharpenResult>(`/checkins/${checkInId}/sharpen`, { sharpened })).data;
}

export async function putPrayer(checkInId: string, input: PrayerInput): Promise<CheckIn> {
  return (await http.put<CheckIn>(`/checkins/${checkInId}/prayer`, input)).data;
}

export async function fetchCommentPage(checkInId: string, cursor?: string): Promise<Page<Comment>> {
  return (await http.get<Page<Comment>>(`/checkins/${checkInId}/comments`, { params: { cursor } })).data;
}

export async function postComment(checkInId: string, input: CommentInput): Promise<Comment> {
  return (await http.post<Comment>(`/checkins/${checkInId}/comments`, input)).data;
}

export async function deleteComment(commentId: string): Promise<void> {
  await remove(`/comments/${commentId}`);
}
