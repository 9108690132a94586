import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { Text } from '../core/Text'

/**
 * A read-only row of a `MenuList`, with an optional `value` beside its title and `description` below it. It is
 * focusable so that a hardware keyboard can scroll a page that has no controls.
 */
export function FactRow({ title, value, description }) {
  return (
    <View accessible tabIndex={0} style={styles.row}>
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
  text: { maxWidth: '100%' },
  description: { width: '100%' },
})
