import * as Haptics from 'expo-haptics';

export const haptics = {
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playWarning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};
