import { placeOf, type ActivityPlace, type ActivitySource } from './kinds';

/** An item of Activity, its notification, or a reminder. */
export type Pointer = Pick<ActivitySource, 'groupId' | 'checkInId'> & { kind: string };

export const ACTIVITY_PATH = '/app/groups/activity';

/** The check-in reminder opens its group. The other reminders point at nothing, and so open Today. */
export const placeToOpen = (pointer: Pointer): ActivityPlace =>
  pointer.kind === 'check_in' ? 'group' : placeOf(pointer);

/** Where the browser app shows it, for a link that is followed from outside the app. */
export function pathToOpen(pointer: Pointer): string {
  const { groupId, checkInId } = pointer;
  const groups = '/app/groups';
  const group = groupId ? `${groups}/${groupId}` : groups;
  const paths: Record<ActivityPlace, string> = {
    thread: checkInId ? `${groups}/check-ins/${checkInId}` : groups,
    group,
    notice: groupId ? `${group}/notice` : groups,
    groupSettings: groupId ? `${group}/settings` : groups,
    groups,
    today: '/app/today',
    profile: '/app/profile',
    support: '/app/profile/support',
  };
  return paths[placeToOpen(pointer)];
}
