import { useEffect, useMemo, useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useStores } from '../../context/StoreContext'
import { MOTION_DURATION_MS, RADII } from '../../style/tokens'
import { ACTION_WIDTH, PinSwipeAction } from './PinSwipeAction'

const ACTIVATION_DISTANCE = 12
const FULL_SWIPE_DISTANCE = 2 * ACTION_WIDTH

/** A short swipe to the left reveals Pin or Unpin behind `children`. A long swipe calls `onToggle` directly. */
export function PinSwipeable({ recipeId, isPinned, onToggle, children }) {
  const { setIsRowTouched } = useStores().listOrder
  // The list recycles this component for other recipes, so the state names the recipe that it applies to.
  const [swipedRecipeId, setSwipedRecipeId] = useState(null)
  const isActionVisible = swipedRecipeId === recipeId
  const offset = useSharedValue(0)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  if (swipedRecipeId !== null && !isActionVisible) setSwipedRecipeId(null)
  useEffect(() => offset.set(0), [offset, recipeId])

  const { gesture, closeRow } = useMemo(() => {
    function closeRow() {
      'worklet'
      offset.set(
        withTiming(0, { duration: MOTION_DURATION_MS }, isFinished => {
          if (isFinished) scheduleOnRN(setSwipedRecipeId, null)
        }),
      )
    }

    const gesture = Gesture.Pan()
      .withTestId(`swipe:${recipeId}`)
      // A closed row ignores a swipe to the right, which is the system's Back gesture.
      .activeOffsetX(isActionVisible ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : -ACTIVATION_DISTANCE)
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onBegin(() => scheduleOnRN(setIsRowTouched, true))
      .onStart(() => scheduleOnRN(setSwipedRecipeId, recipeId))
      .onChange(event => offset.set(Math.min(offset.get() + event.changeX, 0)))
      .onEnd((event, isCompleted) => {
        const distance = isCompleted ? -offset.get() : 0
        const isFullSwipe = distance >= FULL_SWIPE_DISTANCE
        if (isFullSwipe) scheduleOnRN(onToggle)
        if (isFullSwipe || distance < ACTION_WIDTH / 2) closeRow()
        else offset.set(withTiming(-ACTION_WIDTH, { duration: MOTION_DURATION_MS }))
      })
      .onFinalize(() => scheduleOnRN(setIsRowTouched, false))

    return { gesture, closeRow }
  }, [isActionVisible, offset, onToggle, recipeId, setIsRowTouched])

  function pressAction() {
    closeRow()
    onToggle()
  }

  return (
    <View style={styles.container}>
      {isActionVisible && <PinSwipeAction isPinned={isPinned} onPress={pressAction} />}
      <GestureDetector gesture={gesture} touchAction='pan-y'>
        <Animated.View style={slideStyle}>
          {children}
          {isActionVisible && (
            <Pressable
              role='button'
              aria-label='Hide the pin action'
              onPress={() => closeRow()}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', borderRadius: RADII.card },
})
