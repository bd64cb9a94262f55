import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(effect: HapticEffect): void {
  // The call rejects on a device without a vibration motor.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
