import type { CheckIn, CheckInRetraction, Comment, CommentInput } from '@mens-social/core/checkins/schemas';
import { deleteCheckIn, deleteComment, postComment, retractFromCheckIn } from '@/api/checkins';
import { useAccount } from '@/store/accounts/account';
import { amendCopy } from '@/store/checkins/copies';
import { discardCheckIn } from '@/store/checkins/edits';
import { contentOf } from '@/store/checkins/shapes';
import { checkInRecord, checkInWrites } from '@/store/checkins/writes';
import { sweepPhotos } from '@/store/checkins/kept-photos';
import type { Post } from './feed-posts';
import { queryClient } from './client';
import { cachedCheckIn, dropComment, putComment, showCheckInGone, showOwnCheckIn } from './feed-cache';
import { refreshGroup } from './groups';
import { feedKeys } from './keys';
import { roomOf } from './revisions';

export async function removeCheckIn(checkIn: CheckIn): Promise<void> {
  await deleteCheckIn(checkIn.id);
  showCheckInGone({ groupId: checkIn.groupId, checkInId: checkIn.id });
  if (checkIn.userId !== useAccount.getState().user?.id) return;
  await checkInWrites.discard([checkInRecord(checkIn)]);
  await amendCopy(checkIn, null);
  sweepPhotos();
}

/** Drops his waiting write. If that takes back the check-in itself, its card goes at once. */
export async function discardPost({ write, stored }: Post): Promise<void> {
  const withdrawn = write && (await discardCheckIn(write));
  if (withdrawn && stored?.id === write.payload.id) showCheckInGone({ groupId: stored.groupId, checkInId: stored.id });
}

export async function retract(checkInId: string, parts: CheckInRetraction): Promise<void> {
  const checkIn = await retractFromCheckIn(checkInId, parts);
  showOwnCheckIn(checkIn);
  await amendCopy(checkIn, contentOf(checkIn));
  sweepPhotos();
}

/** The answer carries no count, and the socket that does may be down. */
function recountComments(checkInId: string): void {
  const groupId = cachedCheckIn(checkInId)?.groupId;
  if (!groupId || roomOf(groupId)) return;
  void refreshGroup(groupId);
  void queryClient.invalidateQueries({ queryKey: feedKeys.checkIn(checkInId) });
}

export async function addComment(checkInId: string, input: CommentInput): Promise<void> {
  const comment = await postComment(checkInId, input);
  if (!comment.deleted) putComment(comment);
  recountComments(checkInId);
}

export async function removeComment({ id, checkInId }: Comment): Promise<void> {
  await deleteComment(id);
  dropComment(checkInId, id);
  recountComments(checkInId);
}
