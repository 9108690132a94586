import { createContext, useContext } from 'react'

export const SINGLE_PANE = { role: 'single' }

/**
 * Describes the pane that contains a screen. `role` is `single`, or `list` or `detail` in a tablet's split layout.
 * The list pane also has `selectedRoute`, the page that it opened, and `isTabFocused`. The detail pane has its `width`.
 */
export const PaneContext = createContext(SINGLE_PANE)

export function usePane() {
  return useContext(PaneContext)
}

/** True in a list pane whose open page is `screenName` with `params`. */
export function useIsPageSelected(screenName, params = {}) {
  const { selectedRoute } = usePane()
  if (selectedRoute?.name !== screenName) return false
  return Object.entries(params).every(([name, value]) => selectedRoute.params[name] === value)
}
