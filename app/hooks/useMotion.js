import { FadeIn, FadeInDown, FadeOut, LinearTransition, ReduceMotion, useReducedMotion } from 'react-native-reanimated'

import { MOTION_DURATION_MS } from '../style/tokens'

// Reanimated skips every animation under reduced motion unless it is marked `Never`.
const fadeIn = FadeIn.duration(MOTION_DURATION_MS).reduceMotion(ReduceMotion.Never)
const fadeOut = FadeOut.duration(MOTION_DURATION_MS).reduceMotion(ReduceMotion.Never)

const FULL_MOTION = {
  entering: FadeInDown.duration(MOTION_DURATION_MS),
  exiting: fadeOut,
  layout: LinearTransition.duration(MOTION_DURATION_MS),
}
const REDUCED_MOTION = { entering: fadeIn, exiting: fadeOut, layout: undefined }

/** Returns the `entering`, `exiting` and `layout` animations for an `Animated.View`: fades only under reduced motion. */
export function useMotion() {
  return useReducedMotion() ? REDUCED_MOTION : FULL_MOTION
}
