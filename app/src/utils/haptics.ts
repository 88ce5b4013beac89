import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** Feedback is a nicety: a device that cannot give it must not fail the action. */
function play(effect: () => Promise<void>): void {
  if (Platform.OS !== 'web') effect().catch(() => undefined);
}

export const haptics = {
  tap: () => play(() => Haptics.selectionAsync()),
  lift: () => play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: () => play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
