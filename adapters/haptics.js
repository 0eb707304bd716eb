import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export const haptics = {
  signalSelection: () => selectionAsync(),
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
