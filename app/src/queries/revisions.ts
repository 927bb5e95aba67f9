import type { GroupEvent } from '@mens-social/core/groups/events';

/** Enough to bring up to date an answer that was slow to come. One that is further behind is fetched again. */
const EVENTS_KEPT = 50;

/** A group whose events the phone is hearing. */
interface Room {
  latest: number;
  /** The revision up to which events have been applied to the lists that hold none of their own. */
  listsAt: number;
  /** What `latest` was when each query was last fetched for lagging. */
  askedAt: Map<string, number>;
}

let rooms = new Map<string, Room>();
/** Each group's recent events, by the revision that they follow. */
const heard = new Map<string, Map<number, GroupEvent>>();

export const roomOf = (groupId: string): Room | undefined => rooms.get(groupId);

export const joinedGroupIds = (): string[] => [...rooms.keys()];

export const recentEvents = (groupId: string): GroupEvent[] => [...(heard.get(groupId)?.values() ?? [])];

export function noteEvent(event: GroupEvent): void {
  const { groupId, previous, revision } = event;
  const events = (heard.get(groupId) ?? new Map<number, GroupEvent>()).set(previous, event);
  if (events.size > EVENTS_KEPT) events.delete(Math.min(...events.keys()));
  heard.set(groupId, events);
  const room = rooms.get(groupId);
  if (room) room.latest = Math.max(room.latest, revision);
}

/** The socket is in the rooms of these groups, which the server found at these revisions, and of no others. */
export function noteRooms(revisions: Record<string, number>): void {
  rooms = new Map(
    Object.entries(revisions).map(([groupId, revision]) => {
      const latest = Math.max(revision, ...recentEvents(groupId).map((event) => event.revision));
      return [groupId, { latest, listsAt: rooms.get(groupId)?.listsAt ?? revision, askedAt: new Map() }];
    }),
  );
}

export function forgetRoom(groupId: string): void {
  rooms.delete(groupId);
  heard.delete(groupId);
}

export function forgetRooms(): void {
  rooms.clear();
  heard.clear();
}

export const isCurrent = (groupId: string, revision: number | undefined): boolean =>
  revision !== undefined && revision === rooms.get(groupId)?.latest;

/** The events that follow a revision, in order, up to a gap or a change that no event describes. */
export function eventsAfter(groupId: string, revision: number): GroupEvent[] {
  const next = heard.get(groupId)?.get(revision);
  return next && next.name !== 'group:changed' ? [next, ...eventsAfter(groupId, next.revision)] : [];
}
