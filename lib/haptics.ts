import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A device that cannot vibrate never interrupts play. */
export function buzz(correct: boolean): void {
  notificationAsync(
    correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  ).catch(() => undefined);
}
