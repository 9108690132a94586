import { View } from 'react-native'

import { createStylesHook } from '../../style/createStylesHook'
import { RADII, SPACING } from '../../style/tokens'

/** The background of one list row in a run of rows that looks like one card. */
export function PanelRow({ isFirst, isLast, style, children }) {
  const styles = useStyles()
  return <View style={[styles.row, isFirst && styles.first, isLast && styles.last, style]}>{children}</View>
}

const useStyles = createStylesHook(colors => ({
  row: { paddingHorizontal: SPACING.card, backgroundColor: colors.surface },
  first: { paddingTop: SPACING.tight, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { paddingBottom: SPACING.tight, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}))
