import type { View } from 'react-native';

/** A browser turns the lifting finger into a click on whatever now lies beneath it. The listener outlives the view. */
export function swallowLift(view: View | null): void {
  if (view instanceof HTMLElement)
    view.addEventListener('touchend', (event) => event.cancelable && event.preventDefault());
}
