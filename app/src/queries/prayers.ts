import { isSameRequest, type PrayerInput } from '@mens-social/core/checkins/prayer';
import type { CheckIn } from '@mens-social/core/checkins/schemas';
import type { Day } from '@mens-social/core/days';
import { groupStatus } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import { putPrayer } from '@/api/checkins';
import { showOwnCheckIn } from './feed-cache';

/** The server changes the request in every group that has it. Those other groups hear of it by their events. */
export async function setPrayer(checkInId: string, input: PrayerInput): Promise<void> {
  showOwnCheckIn(await putPrayer(checkInId, input));
}

/** The groups that will see his answer to a request. Undefined if it has left their lists, so that the phone cannot tell. */
export function groupsSeeingAnswer(request: CheckIn, groups: readonly Group[], today: Day): Group[] | undefined {
  const holders = groups.filter(({ prayers }) => prayers.some((listed) => isSameRequest(listed, request)));
  if (!holders.some(({ id }) => id === request.groupId)) return undefined;
  return holders.filter((group) => groupStatus(group, today) !== 'finished');
}
