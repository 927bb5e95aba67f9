import { addDays, type Day } from '@mens-social/core/days';
import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useHour } from '@/hooks/useHour';
import { onForeground } from '@/platform/device';
import { today as dayNow } from '@/sync/clock';

/** By this hour of the morning, a screen that is still open was left open. */
const LEFT_OPEN_HOUR = 4;

/** Yesterday, if its verse was before him at midnight and he has not left the tab or the app since. */
export function useLingeringDay(today: Day, revealed: boolean): Day | undefined {
  const [shown, setShown] = useState<Day>();
  // False unless it matters, so that a change of tab does not draw Today again.
  const left = useNavigationState(({ routes, index }) => !revealed && !!shown && routes[index]?.name !== 'Today');
  if (revealed && shown !== today) setShown(today);
  if (left && shown) setShown(undefined);
  useEffect(() => onForeground(() => setShown((day) => (day === dayNow() ? day : undefined))), []);
  return useHour() < LEFT_OPEN_HOUR && shown === addDays(today, -1) ? shown : undefined;
}
