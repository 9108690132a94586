import { NavigationProvider, useIsFocused } from '@react-navigation/native'
import { useMemo } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { PaneContext, SINGLE_PANE } from '../context/PaneContext'
import { createStylesHook } from '../style/createStylesHook'
import { RAIL_WIDTH } from '../style/tokens'

const LIST_PANE_MAX_WIDTH = 400

function ListPane({ state, descriptors, width, RootScreen }) {
  const styles = useStyles()
  const [rootRoute, selectedRoute] = state.routes
  const isTabFocused = useIsFocused()
  const pane = useMemo(() => ({ role: 'list', selectedRoute, isTabFocused }), [selectedRoute, isTabFocused])

  return (
    <View style={[styles.listPane, { width }]}>
      <NavigationProvider route={rootRoute} navigation={descriptors[rootRoute.key].navigation}>
        <PaneContext value={pane}>
          <RootScreen key={rootRoute.key} />
        </PaneContext>
      </NavigationProvider>
    </View>
  )
}

/** The `layout` of a tab's stack. `children` is the stack itself, which is the detail pane if `isSplit`. */
export function PaneLayout({ isSplit, children, ...listPaneProps }) {
  const styles = useStyles()
  const contentWidth = useWindowDimensions().width - RAIL_WIDTH
  const listWidth = Math.min(contentWidth / 2, LIST_PANE_MAX_WIDTH)
  const detailWidth = contentWidth - listWidth
  const pane = useMemo(() => (isSplit ? { role: 'detail', width: detailWidth } : SINGLE_PANE), [isSplit, detailWidth])

  return (
    <View style={styles.panes}>
      {isSplit && <ListPane width={listWidth} {...listPaneProps} />}
      <View style={styles.stackPane}>
        <PaneContext value={pane}>{children}</PaneContext>
      </View>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { borderRightWidth: 1, borderRightColor: colors.divider },
  stackPane: { flex: 1, overflow: 'hidden' },
}))
