import { addDays, type Day } from '@mens-social/core/days';
import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useHour } from '../../hooks/useHour';
import { onForeground } from '../../platform/device';
import { useReading } from '../../store/reading';
import { today as dayNow } from '../../sync/clock';

/** By this hour of the morning, a screen that is still open was left open. */
const LEFT_OPEN_HOUR = 4;

/** Yesterday, if its verse was before him at midnight and he has not left the tab or the app since. */
export function useLingeringDay(today: Day): Day | undefined {
  const [arrivedOn, setArrivedOn] = useState(today);
  const here = useNavigationState(({ routes, index }) => routes[index]?.name === 'Today');
  const leftOpen = useHour() >= LEFT_OPEN_HOUR;
  if (!here && arrivedOn !== today) setArrivedOn(today);
  useEffect(() => onForeground(() => setArrivedOn(dayNow())), []);

  const reads = useReading((reading) => reading.reads);
  return !leftOpen && arrivedOn === addDays(today, -1) && arrivedOn in reads ? arrivedOn : undefined;
}
