import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { Text } from '../core/Text'

/** When the window's width divided by the font scale is below this, full padding would split the longest words. */
const MIN_PADDED_SCALED_WIDTH = 110

/**
 * A read-only row of a `MenuList`, with an optional `value` beside its title and `description` below it. It is
 * focusable so that a hardware keyboard can scroll a page that has no controls.
 */
export function FactRow({ title, value, description }) {
  const { width, fontScale } = useWindowDimensions()
  const isNarrow = width / fontScale < MIN_PADDED_SCALED_WIDTH

  return (
    <View accessible tabIndex={0} style={[styles.row, isNarrow && styles.narrowRow]}>
      <Text style={styles.text}>{title}</Text>
      {value && (
        <Text color='textSecondary' style={styles.text}>
          {value}
        </Text>
      )}
      {description && (
        <Text variant='caption' color='textSecondary' style={styles.description}>
          {description}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.card,
  },
  narrowRow: { paddingHorizontal: SPACING.tight },
  text: { maxWidth: '100%' },
  description: { width: '100%' },
})
