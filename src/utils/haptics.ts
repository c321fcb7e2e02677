import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playCommitHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
