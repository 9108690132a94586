import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

/** The app's one haptic, for a pin, a reorder, a change to the plan and a puzzle answer. */
export function playHaptic() {
  impactAsync(ImpactFeedbackStyle.Light)
}
