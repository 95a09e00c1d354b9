import * as Haptics from 'expo-haptics';

// A device without a motor rejects, and nothing is lost by that.
const ignore = (): void => undefined;

export const haptics = {
  tap: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
