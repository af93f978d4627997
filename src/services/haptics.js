import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

// On Android only performAndroidHapticsAsync respects the system's touch feedback setting.
async function playFeedback(androidType, playOnIos) {
  try {
    await (Platform.OS === 'ios' ? playOnIos() : Haptics.performAndroidHapticsAsync(androidType));
  } catch {
    // The device lacks this effect. Every haptic accompanies a visible change, so nothing is lost.
  }
}

export const haptics = {
  playSelection: () => playFeedback(AndroidHaptics.Clock_Tick, Haptics.selectionAsync),
  playImpact: () =>
    playFeedback(AndroidHaptics.Long_Press, () => Haptics.impactAsync(ImpactFeedbackStyle.Medium)),
  playSuccess: () =>
    playFeedback(AndroidHaptics.Confirm, () =>
      Haptics.notificationAsync(NotificationFeedbackType.Success),
    ),
  playError: () =>
    playFeedback(AndroidHaptics.Reject, () =>
      Haptics.notificationAsync(NotificationFeedbackType.Error),
    ),
};
