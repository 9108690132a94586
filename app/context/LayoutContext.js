import { createContext, useContext, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'

import { TABLET_MIN_WIDTH } from '../style/tokens'

/** From this font scale, the first accessibility size, side-by-side content is stacked. */
const LARGE_TEXT_MIN_SCALE = 1.6
/** A narrow window stacks content sooner: when its width divided by the font scale is below this. */
const MIN_SCALED_WIDTH = 250
/** A landscape window of at least this width has room for the rail, and too little height for the floating tab bar. */
const LANDSCAPE_RAIL_MIN_WIDTH = 560
/** A window below this height is a phone in landscape, whose side insets leave too little width for two panes. */
const SHORT_WINDOW_HEIGHT = 500

const LayoutContext = createContext(null)

export function LayoutProvider({ children }) {
  const { width, height, fontScale } = useWindowDimensions()
  const hasRail = width >= (width > height ? LANDSCAPE_RAIL_MIN_WIDTH : TABLET_MIN_WIDTH)
  const isLargeText = fontScale >= LARGE_TEXT_MIN_SCALE || width / fontScale < MIN_SCALED_WIDTH
  const isShort = height < SHORT_WINDOW_HEIGHT
  const isSplit = width >= TABLET_MIN_WIDTH && !isShort && !isLargeText
  const layout = useMemo(() => ({ hasRail, isShort, isSplit, isLargeText }), [hasRail, isShort, isSplit, isLargeText])

  return <LayoutContext value={layout}>{children}</LayoutContext>
}

/**
 * Returns `{ hasRail, isShort, isSplit, isLargeText }`. `hasRail` is true on a tablet and on a phone in landscape,
 * and `isShort` only on the latter. `isSplit` adds the list pane.
 */
export function useLayout() {
  return useContext(LayoutContext)
}
