import { useMemo, useState, type ReactElement } from 'react';
import { CheckInSheet } from '@/components/checkins/CheckInSheet';
import type { ScreenProps } from '@/routes/types';

export function CheckInScreen({ route, navigation }: ScreenProps<'CheckIn'>): ReactElement {
  const { groupId, date, tick: habitId } = route.params ?? {};
  const [opened] = useState({ groupId, date });
  // The reader comes back naming one group. A sheet that was opened for all of them stays so.
  const sheetGroupId = opened.groupId && groupId;
  const tick = useMemo(() => {
    // The sheet takes its old address again, or a browser would read the return from the reader as Back, and close it.
    const onTicked = (): void => navigation.setParams({ groupId: sheetGroupId, date: opened.date, tick: undefined });
    return groupId && habitId ? { groupId, habitId, onTicked } : undefined;
  }, [groupId, habitId, sheetGroupId, opened, navigation]);
  return (
    <CheckInSheet key={sheetGroupId} groupId={sheetGroupId} date={date} tick={tick} onClosed={navigation.goBack} />
  );
}
