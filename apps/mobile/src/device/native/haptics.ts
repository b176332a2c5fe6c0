import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticKind } from '../device';

/** Avoids performAndroidHapticsAsync, whose confirm and reject effects throw before Android 11. */
export function triggerHaptic(kind: HapticKind): void {
  if (kind === 'selection') {
    void selectionAsync();
    return;
  }
  void notificationAsync(kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
}
