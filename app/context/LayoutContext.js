import { createContext, useContext, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'

import { TABLET_MIN_WIDTH } from '../style/tokens'

/** From this font scale, the first accessibility size, side-by-side content is stacked. */
const LARGE_TEXT_MIN_SCALE = 1.6
/** A narrow window stacks content sooner: when its width divided by the font scale is below this. */
const MIN_SCALED_WIDTH = 250
/** A landscape window of at least this width has room for the rail, and too little height for the floating tab bar. */
const LANDSCAPE_RAIL_MIN_WIDTH = 560
/** Excludes a phone in landscape, whose side insets leave too little width for two panes. */
const SPLIT_MIN_HEIGHT = 500

const LayoutContext = createContext(null)

export function LayoutProvider({ children }) {
  const { width, height, fontScale } = useWindowDimensions()
  const hasRail = width >= (width > height ? LANDSCAPE_RAIL_MIN_WIDTH : TABLET_MIN_WIDTH)
  const isLargeText = fontScale >= LARGE_TEXT_MIN_SCALE || width / fontScale < MIN_SCALED_WIDTH
  const isSplit = width >= TABLET_MIN_WIDTH && height >= SPLIT_MIN_HEIGHT && !isLargeText
  const layout = useMemo(() => ({ hasRail, isSplit, isLargeText }), [hasRail, isSplit, isLargeText])

  return <LayoutContext value={layout}>{children}</LayoutContext>
}

/**
 * Returns `{ hasRail, isSplit, isLargeText }`. `hasRail` is true on a tablet and on a phone in landscape. `isSplit` adds
 * the list pane.
 */
export function useLayout() {
  return useContext(LayoutContext)
}
