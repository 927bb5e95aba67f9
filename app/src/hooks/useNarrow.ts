import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 360;

/** Whether this is one of the smallest phones, where type that must fit one line is set smaller. */
export function useNarrow(): boolean {
  return useWindowDimensions().width < NARROW_BELOW;
}
