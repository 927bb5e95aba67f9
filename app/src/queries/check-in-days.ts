import { openDays } from '@mens-social/core/groups/check-in-days';
import type { Day } from '@mens-social/core/days';
import type { Group } from '@mens-social/core/groups/schemas';
import { asksForCheckIn } from '@mens-social/core/groups/scoring';
import { useMe } from '@/store/accounts/account';
import { ownCheckIn, type CheckInSlot } from '@/store/checkins/edits';
import { checkInRecord, checkInWrites, waitingDays } from '@/store/checkins/writes';
import { useToday } from '@/sync/clock';
import { useGroups } from './group-reads';

interface CheckInDays {
  /** The groups in which he is active, once they are known. */
  groups: Group[] | undefined;
  slotOf(group: Group, date: Day): CheckInSlot;
  isOpen(group: Group, date: Day): boolean;
  /** The day is open, the group does not rest on it, and he has not checked in for it. */
  awaitsHim(group: Group, date: Day): boolean;
}

/** Where he stands in each group at this hour, with his waiting writes counted. */
export function useCheckInDays(hour: number): CheckInDays {
  const { id: userId } = useMe();
  const today = useToday();
  const groups = useGroups().data?.filter(({ state }) => state === 'active');
  const waiting = checkInWrites.useWaiting();

  const slotOf = ({ id: groupId, name, todayCheckIn, yesterdayCheckIn }: Group, date: Day): CheckInSlot => ({
    userId,
    groupId,
    groupName: name,
    date,
    stored: [todayCheckIn, yesterdayCheckIn].find((checkIn) => checkIn?.date === date) ?? null,
    write: waiting.get(checkInRecord({ groupId, date })),
  });
  const isOpen = (group: Group, date: Day): boolean => openDays(group, today, hour).includes(date);
  return {
    groups,
    slotOf,
    isOpen,
    awaitsHim: (group, date) =>
      isOpen(group, date) && !ownCheckIn(slotOf(group, date)) && asksForCheckIn(group, date, waitingDays(group.id)),
  };
}
