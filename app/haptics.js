import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

/** The app's one haptic, for a pin, a reorder and a puzzle answer. */
export function playHaptic() {
  impactAsync(ImpactFeedbackStyle.Light)
}
