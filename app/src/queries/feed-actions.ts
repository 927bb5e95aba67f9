import type { CheckIn, CheckInRetraction, Comment, CommentInput } from '@mens-social/core/checkins';
import { deleteCheckIn, deleteComment, postComment, retractFromCheckIn } from '../api/checkins';
import { useAccount } from '../store/account';
import { checkInRecord, checkInWrites } from '../store/checkins';
import { dropComment, feedKeys, putComment } from './feed-cache';
import { showCheckInGone, showOwnCheckIn } from './feed-events';
import { queryClient } from './client';

export async function removeCheckIn(checkIn: CheckIn): Promise<void> {
  await deleteCheckIn(checkIn.id);
  showCheckInGone({ groupId: checkIn.groupId, checkInId: checkIn.id });
  if (checkIn.userId === useAccount.getState().user?.id) await checkInWrites.discard([checkInRecord(checkIn)]);
}

export async function retract(checkInId: string, parts: CheckInRetraction): Promise<void> {
  showOwnCheckIn(await retractFromCheckIn(checkInId, parts));
}

/** The answer carries no count, and the socket that does may be down. */
function recountComments(checkInId: string): void {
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
