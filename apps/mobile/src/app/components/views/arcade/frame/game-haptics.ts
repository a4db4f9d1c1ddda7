import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  soft: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(name: keyof typeof HAPTIC_PLAYERS): void {
  // A phone without a vibration motor rejects; the game continues without haptics.
  HAPTIC_PLAYERS[name]().catch(() => {});
}
