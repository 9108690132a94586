import { useIsFocused } from '@react-navigation/native'

import { usePane } from '../context/PaneContext'

/** Like `useIsFocused`, but also true for a list pane beside an open page. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused()
  const pane = usePane()
  return pane.role === 'list' ? pane.isTabFocused : isFocused
}
