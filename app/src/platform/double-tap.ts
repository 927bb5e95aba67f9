import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from './double-tap-reach';

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/**
 * Whether a press counts. The second tap of a double tap does not, whatever the first put under the finger.
 * A press by keyboard or screen reader has no place, and always counts.
 */
export function admitTap(event?: GestureResponderEvent): boolean {
  if (!event?.nativeEvent.pageY) return true;
  const { timestamp, pageX, pageY } = event.nativeEvent;
  const near = Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.radius;
  if (near && timestamp - last.timestamp < DOUBLE_TAP.ms) return false;
  last = { timestamp, pageX, pageY };
  return true;
}
