import { View } from 'react-native'

import { createStylesHook } from '../../style/createStylesHook'
import { RADII, SPACING } from '../../style/tokens'

/** The background of one list row in a run of rows that looks like one card. */
export function PanelRow({ isFirst, isLast, children }) {
  const styles = useStyles()
  return <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>{children}</View>
}

const useStyles = createStylesHook(colors => ({
  row: { paddingLeft: SPACING.card, paddingRight: 2, backgroundColor: colors.surface },
  first: {
    marginTop: SPACING.gap,
    paddingTop: SPACING.tight,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: { paddingBottom: SPACING.tight, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}))
