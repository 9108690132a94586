import { reaction } from 'mobx'
import { memo, useEffect } from 'react'
import Animated, { ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated'

import { useStores } from '../../context/StoreContext'
import { MOTION_DURATION_MS } from '../../style/tokens'
import { RecipeRow } from '../recipe/RecipeRow'

const FADE_TIMING = { duration: MOTION_DURATION_MS, reduceMotion: ReduceMotion.Never }

/**
 * A `RecipeRow` that fades in when it moves into or out of the pinned rows. Reanimated disables React Native's
 * LayoutAnimation, and its own layout transitions would also run when FlashList recycles a cell.
 */
export const ListRecipeRow = memo(function ListRecipeRow({ recipe, ...rowProps }) {
  const { listOrder } = useStores()
  const opacity = useSharedValue(1)

  useEffect(() => {
    function startFade() {
      opacity.set(0)
      opacity.set(withTiming(1, FADE_TIMING))
    }
    return reaction(() => listOrder.pinnedRecipeIds.includes(recipe.id), startFade)
  }, [listOrder, opacity, recipe.id])

  return (
    <Animated.View style={{ opacity }}>
      <RecipeRow recipe={recipe} {...rowProps} />
    </Animated.View>
  )
})
