import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from './double-tap-reach';

/** In a browser an unseen patch takes the second tap, which also keeps it from a field or link that has come beneath. */
export function admitTap(event?: GestureResponderEvent): boolean {
  if (!event?.nativeEvent.pageY) return true;
  const { pageX, pageY } = event.nativeEvent;
  const { ms, radius } = DOUBLE_TAP;
  const patch = document.body.appendChild(document.createElement('div'));
  patch.style.cssText = `position: fixed; z-index: 99999; left: ${pageX - radius}px; top: ${pageY - radius}px; padding: ${radius}px`;
  patch.onmousedown = (press) => press.preventDefault();
  setTimeout(() => patch.remove(), ms);
  return true;
}
