import type { View } from 'react-native';

/** A ref for a view that is replaced while it is held. A phone sends the lifting finger nowhere else. */
export function swallowLift(_view: View | null): void {}
