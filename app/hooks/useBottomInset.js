import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useLayout } from '../context/LayoutContext'
import { SPACING, TAB_BAR_HEIGHT } from '../style/tokens'

/** Returns the distance from the bottom of the window to the bottom of the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom + SPACING.tight, SPACING.screen)
}

/** Returns the height at the bottom of the window that the system bar and the floating tab bar cover. */
export function useBottomInset() {
  const tabBarOffset = useTabBarOffset()
  return useLayout().hasRail ? tabBarOffset : tabBarOffset + TAB_BAR_HEIGHT
}
