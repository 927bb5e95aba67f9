import { isWithinChallenge } from '@mens-social/core/groups/challenge';
import { isYesterdayOpen, takesCheckIn } from '@mens-social/core/groups/check-in-days';
import { addDays, type Day } from '@mens-social/core/days';
import { useState } from 'react';
import { useHour } from '@/hooks/useHour';
import { useCheckInDays } from '@/queries/check-in-days';
import { sheetGroup } from '@/store/checkins/plan';
import type { SheetScope } from '@/store/checkins/sheet';
import { checkInRecord, checkInWrites } from '@/store/checkins/writes';
import { useToday } from '@/sync/clock';

/** With no group, the sheet is for all his running groups. */
export interface SheetRequest {
  groupId?: string;
  date?: Day;
  /** A habit of that day to tick for him. `onTicked` must take it out of the request. */
  tick?: { groupId: string; habitId: string; onTicked: () => void };
}

interface SheetDay {
  loaded: boolean;
  date: Day;
  /** The days that he can choose between. */
  days: Day[];
  setDate(date: Day): void;
  scopeOn(date: Day): SheetScope;
}

/** The sheet keeps the day that he began it on, and that day's groups, through midnight and noon. */
export function useSheetDay({ groupId, date: asked }: SheetRequest): SheetDay {
  const today = useToday();
  const hour = useHour();
  const { groups, slotOf, isOpen, awaitsHim } = useCheckInDays(hour);
  const [openedOn] = useState(today);
  const yesterday = addDays(today, -1);
  const [date, setDate] = useState(() => {
    const isQueued = asked && groupId && checkInWrites.waiting().has(checkInRecord({ groupId, date: asked }));
    return asked && (isQueued || (asked === yesterday && isYesterdayOpen(hour))) ? asked : today;
  });
  const candidates = (groups ?? []).filter(({ id }) => !groupId || id === groupId);

  const scopeOn = (day: Day): SheetScope => ({
    date: day,
    groups: candidates.flatMap((group) => {
      const slot = slotOf(group, day);
      const open = takesCheckIn(group, day) && (day >= openedOn || isWithinChallenge(group, openedOn));
      return open || (groupId && slot.write) ? sheetGroup(group, slot) : [];
    }),
  });
  const canChoose = (day: Day): boolean =>
    candidates.some((group) => (groupId || day === today ? isOpen : awaitsHim)(group, day));
  const days = date < yesterday ? [date] : [yesterday, today].filter((day) => day === date || canChoose(day));
  return { loaded: groups !== undefined, date, days, setDate, scopeOn };
}
