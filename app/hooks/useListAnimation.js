import { useCallback } from 'react'
import { LayoutAnimation } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { MOTION_DURATION_MS } from '../style/tokens'

const FADE = { type: 'easeInEaseOut', property: 'opacity' }
const FADE_ANIMATION = { duration: MOTION_DURATION_MS, create: FADE, delete: FADE }
const MOVE_ANIMATION = { ...FADE_ANIMATION, update: { type: 'easeInEaseOut' } }

/** Returns a function that animates the next change to the rows of a FlashList. Under reduced motion rows only fade. */
export function useListAnimation(listRef) {
  const isMotionReduced = useReducedMotion()

  return useCallback(() => {
    listRef.current?.prepareForLayoutAnimationRender()
    LayoutAnimation.configureNext(isMotionReduced ? FADE_ANIMATION : MOVE_ANIMATION)
  }, [isMotionReduced, listRef])
}
