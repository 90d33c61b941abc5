import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Device } from './types';

export const haptics: Device['haptics'] = {
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  warning: () => void notificationAsync(NotificationFeedbackType.Warning),
};
