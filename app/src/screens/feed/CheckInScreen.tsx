import { useMemo, useState, type ReactElement } from 'react';
import { CheckInSheet } from '@/components/checkins/CheckInSheet';
import type { ScreenProps } from '@/routes/types';

export function CheckInScreen({ route, navigation }: ScreenProps<'CheckIn'>): ReactElement {
  const { groupId, date, tick: habitId } = route.params ?? {};
  // The reader comes back naming one group. A sheet that was opened for all of them stays so.
  const [forAllGroups] = useState(!groupId);
  const sheetGroupId = forAllGroups ? undefined : groupId;
  const tick = useMemo(() => {
    const onTicked = (): void => navigation.setParams({ groupId: sheetGroupId, tick: undefined });
    return groupId && habitId ? { groupId, habitId, onTicked } : undefined;
  }, [groupId, habitId, sheetGroupId, navigation]);
  return (
    <CheckInSheet key={sheetGroupId} groupId={sheetGroupId} date={date} tick={tick} onClosed={navigation.goBack} />
  );
}
