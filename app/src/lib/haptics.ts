import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const confirmByTouch = (): void =>
  void notificationAsync(NotificationFeedbackType.Success).catch(() => {});
