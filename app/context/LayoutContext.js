import { createContext, useContext, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'

import { TABLET_MIN_WIDTH } from '../style/tokens'

/** From this font scale, the first accessibility size, side-by-side content is stacked. */
const LARGE_TEXT_MIN_SCALE = 1.6

const LayoutContext = createContext(null)

export function LayoutProvider({ children }) {
  const { width, fontScale } = useWindowDimensions()
  const isTablet = width >= TABLET_MIN_WIDTH
  const isLargeText = fontScale >= LARGE_TEXT_MIN_SCALE
  const layout = useMemo(() => ({ isTablet, isLargeText }), [isTablet, isLargeText])

  return <LayoutContext value={layout}>{children}</LayoutContext>
}

/** Returns `{ isTablet, isLargeText }`. */
export function useLayout() {
  return useContext(LayoutContext)
}
