import { FadeIn, FadeInDown, FadeOut, ReduceMotion, useReducedMotion } from 'react-native-reanimated'

import { MOTION_DURATION_MS } from '../style/tokens'

// Reanimated skips every animation under reduced motion unless it is marked `Never`.
const fadeIn = FadeIn.duration(MOTION_DURATION_MS).reduceMotion(ReduceMotion.Never)
const fadeOut = FadeOut.duration(MOTION_DURATION_MS).reduceMotion(ReduceMotion.Never)

const FULL_MOTION = { entering: FadeInDown.duration(MOTION_DURATION_MS), exiting: fadeOut }
const REDUCED_MOTION = { entering: fadeIn, exiting: fadeOut }

/** Returns the `entering` and `exiting` animations for an `Animated.View`: fades only under reduced motion. */
export function useMotion() {
  return useReducedMotion() ? REDUCED_MOTION : FULL_MOTION
}
