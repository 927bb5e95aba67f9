import { GROUP_EVENTS, type GroupEvent } from '@mens-social/core/groups/events';
import type { Query } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { isSocketOpen, joinGroupRooms, onSocket, socketConnected, socketLost } from '@/api/socket';
import { onForeground } from '@/platform/device';
import { markCopyDeleted } from '@/store/checkins/copies';
import { checkInStored } from '@/store/checkins/writes';
import { onNewDay } from '@/sync/clock';
import { reconnected } from '@/sync/pull';
import type { AccountPart } from '@/sync/account-parts';
import { backoffMs } from '@/utils/backoff';
import { applyEvents, fetchWhatLags } from './catch-up';
import { queryClient, refetchSharedData } from './client';
import { forgetThread, showCheckInGone, showOwnCheckIn, threadsOf } from './feed-cache';
import { forgetGroup, groupLost, listedGroups } from './groups';
import { groupKeys } from './keys';
import { forgetRooms, joinedGroupIds, noteEvent, noteRooms, roomOf } from './revisions';

/** Events from several server processes can overtake one another, so a gap is given this long to close. */
const GAP_MS = 300;
/** How long the socket gets to answer, after a pause, before the phone asks without it. */
const SOCKET_WAIT_MS = 2000;

const isLive = ({ meta }: Query): boolean => meta?.live === true;
const unlessFetching = { cancelRefetch: false };

/** What the rooms' revisions do not vouch for: a failed fetch, and groups that he has gained, lost or waits to join. */
function isInDoubt(query: Query): boolean {
  const [kind, groupId] = query.queryKey;
  if (!isLive(query)) return false;
  if (query.state.status === 'error') return true;
  if (kind === 'group') return !roomOf(String(groupId));
  const listed = listedGroups().map(({ id }) => id);
  return kind === groupKeys.list[0] && String(listed.sort()) !== String(joinedGroupIds().sort());
}

function followGroups(): (() => void)[] {
  let stopped = false;
  let joining = 0;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const touched = new Set<string>();

  const closeGaps = debounce(
    () => {
      touched.forEach(fetchWhatLags);
      touched.clear();
    },
    GAP_MS,
    { maxWait: GAP_MS },
  );

  function catchUp(groupId: string): void {
    applyEvents(groupId);
    touched.add(groupId);
    closeGaps();
  }

  const askWithoutSocket = (): void => void queryClient.invalidateQueries({ predicate: isLive }, unlessFetching);

  /** The answer gives each group's revision, so a phone that has missed nothing makes no request. */
  async function joinRooms(): Promise<void> {
    if (!isSocketOpen()) return;
    clearTimeout(timer);
    joining += 1;
    const revisions = await joinGroupRooms();
    joining -= 1;
    if (stopped) return;
    clearTimeout(timer);
    if (!revisions) {
      forgetRooms();
      if (++failures === 1) askWithoutSocket();
      return void (timer = setTimeout(joinRooms, backoffMs(failures)));
    }
    failures = 0;
    noteRooms(revisions);
    joinedGroupIds().forEach(catchUp);
    void queryClient.invalidateQueries({ predicate: isInDoubt }, unlessFetching);
  }

  const comeBack = debounce(() => {
    void queryClient.invalidateQueries({ predicate: (query) => !query.meta?.immutable && !isLive(query) });
    if (joining > 0) return;
    clearTimeout(timer);
    void joinRooms();
    timer = setTimeout(askWithoutSocket, SOCKET_WAIT_MS);
  }, 50);

  function hear(event: GroupEvent): void {
    noteEvent(event);
    if (event.name === 'checkin:deleted') void markCopyDeleted(event.checkInId);
    if (roomOf(event.groupId)) return catchUp(event.groupId);
    if (event.name !== 'group:changed') return;
    // He has just joined it, or been let in.
    void queryClient.invalidateQueries({ queryKey: groupKeys.list });
    void joinRooms();
  }

  return [
    () => {
      stopped = true;
      clearTimeout(timer);
      closeGaps.cancel();
      comeBack.cancel();
    },
    ...GROUP_EVENTS.map((name) => onSocket<GroupEvent>(name, (event) => hear(Object.assign(event, { name })))),
    socketConnected.on(joinRooms),
    socketLost.on(forgetRooms),
    reconnected.on(comeBack),
    onForeground(comeBack),
    queryClient.getQueryCache().subscribe((event) => {
      const fetched = event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      if (fetched && isLive(event.query)) joinedGroupIds().forEach(catchUp);
    }),
  ];
}

/** Cached groups, feeds, threads and rankings follow the outbox and the socket, whichever screen is open. */
export const feedEventsPart: AccountPart = {
  run: () => [
    ...followGroups(),
    onNewDay(refetchSharedData),
    onSocket<{ groupId: string }>('group:gone', ({ groupId }) => forgetGroup(groupId)),
    groupLost.on((groupId) => threadsOf(groupId).forEach(({ id }) => forgetThread(id))),
    checkInStored.on((saved) =>
      saved.deleted ? showCheckInGone({ groupId: saved.groupId, checkInId: saved.id }) : showOwnCheckIn(saved),
    ),
  ],
  close: forgetRooms,
};
