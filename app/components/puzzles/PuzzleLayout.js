import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'

/** Draws `children` below `card`, or beside it while `isSideBySide`. */
export function PuzzleLayout({ isSideBySide, card, children }) {
  if (!isSideBySide) {
    return (
      <>
        {card}
        {children}
      </>
    )
  }

  return (
    <View style={styles.row}>
      <View style={styles.column}>{card}</View>
      <View style={styles.column}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  column: { flex: 1, gap: SPACING.gap },
})
