import { useScrollToTop } from '@react-navigation/native'
import { useMemo } from 'react'

import { SPACING } from '../style/tokens'
import { useBottomInset } from './useBottomInset'

/**
 * Returns the props of a screen's main ScrollView or FlashList: padding clear of the tab bar, and keyboard behaviour.
 * A press on the active tab scrolls `scrollRef` to the top.
 */
export function useScrollProps(scrollRef) {
  const bottomInset = useBottomInset()
  useScrollToTop(scrollRef)

  return useMemo(
    () => ({
      keyboardShouldPersistTaps: 'handled',
      keyboardDismissMode: 'on-drag',
      contentContainerStyle: { paddingHorizontal: SPACING.screen, paddingBottom: bottomInset + SPACING.screen },
    }),
    [bottomInset],
  )
}
