import * as Haptics from 'expo-haptics';

/** A phone with no motor rejects, and nothing depends on the buzz. */
const felt = (effect: () => Promise<void>) => (): void => void effect().catch(() => undefined);

export const haptics = {
  tap: felt(async () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  medium: felt(async () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  heavy: felt(async () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)),
  tick: felt(async () => Haptics.selectionAsync()),
  success: felt(async () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: felt(async () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
