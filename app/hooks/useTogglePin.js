import { useCallback } from 'react'
import { AccessibilityInfo } from 'react-native'

import { useStores } from '../context/StoreContext'
import { playHaptic } from '../haptics'

/** Returns a function that pins or unpins `recipeId`, with a haptic, an announcement and an Undo for a removal. */
export function useTogglePin(recipeId) {
  const { pins, toast } = useStores()

  return useCallback(() => {
    playHaptic()
    if (pins.isPinned(recipeId)) {
      pins.unpinRecipe(recipeId)
      toast.show('Unpinned', { label: 'Undo', onPress: () => pins.restorePin(recipeId) })
    } else {
      pins.pinRecipe(recipeId)
      toast.dismiss()
      AccessibilityInfo.announceForAccessibility('Pinned')
    }
  }, [pins, toast, recipeId])
}
