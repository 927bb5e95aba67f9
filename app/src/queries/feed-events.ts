import type { CheckIn } from '@mens-social/core/checkins';
import type { GroupEvent } from '@mens-social/core/group-events';
import type { Ranking } from '@mens-social/core/ranking';
import { onSocket } from '../api/socket';
import { useAccount } from '../store/account';
import { checkInStored } from '../store/checkins';
import { today } from '../sync/clock';
import type { AccountPart } from '../sync/session';
import {
  dropComment,
  dropFromFeed,
  feedKeys,
  forgetThread,
  forgetThreadsOf,
  patchCheckIn,
  putCheckIn,
  putComment,
  type CheckInRef,
} from './feed-cache';
import { standingsWith } from './feed-posts';
import { groupKeys, groupLost, refreshGroup, updateGroup } from './groups';
import { queryClient } from './client';

const isMe = (userId: string): boolean => userId === useAccount.getState().user?.id;

/** His own check-in, as the server has just answered it, takes the waiting write's place everywhere at once. */
export function showOwnCheckIn(checkIn: CheckIn): void {
  const { groupId, date } = checkIn;
  putCheckIn(checkIn);
  queryClient.setQueryData<Ranking>(
    groupKeys.ranking(groupId),
    (ranking) => ranking && { ...ranking, items: standingsWith(ranking.items, checkIn) },
  );
  if (date === today()) updateGroup(groupId, (group) => ({ ...group, todayCheckIn: checkIn, lastCheckInDate: date }));
  void refreshGroup(groupId);
}

export function showCheckInGone(gone: CheckInRef): void {
  dropFromFeed(gone);
  forgetThread(gone.checkInId);
  updateGroup(gone.groupId, (group) =>
    group.todayCheckIn?.id === gone.checkInId ? { ...group, todayCheckIn: null } : group,
  );
  void refreshGroup(gone.groupId);
}

function on<Name extends GroupEvent['name']>(
  name: Name,
  handler: (event: GroupEvent & { name: Name }) => void,
): () => void {
  return onSocket(name, handler);
}

/** Cached feeds, threads and rankings follow the outbox and the socket, whichever screen is open. */
export const feedEventsPart: AccountPart = {
  run: () => [
    checkInStored.on(({ deleted, ...checkIn }) =>
      deleted ? showCheckInGone({ groupId: checkIn.groupId, checkInId: checkIn.id }) : showOwnCheckIn(checkIn),
    ),
    groupLost.on(forgetThreadsOf),

    ...(['checkin:new', 'checkin:updated'] as const).map((name) =>
      on(name, (checkIn) => {
        putCheckIn(checkIn);
        void refreshGroup(checkIn.groupId);
      }),
    ),
    on('checkin:deleted', showCheckInGone),
    on('sharpen:changed', ({ userId, sharpened, sharpenCount, ...ref }) => {
      patchCheckIn(ref, isMe(userId) ? { sharpenCount, sharpened } : { sharpenCount });
      // The event does not name him, and an open thread lists the sharpeners.
      if (!isMe(userId)) void queryClient.invalidateQueries({ queryKey: feedKeys.checkIn(ref.checkInId) });
    }),
    on('comment:new', ({ groupId, commentCount, ...comment }) => {
      putComment(comment);
      patchCheckIn({ groupId, checkInId: comment.checkInId }, { commentCount });
    }),
    on('comment:deleted', ({ commentId, commentCount, ...ref }) => {
      dropComment(ref.checkInId, commentId);
      patchCheckIn(ref, { commentCount });
    }),
  ],
};
