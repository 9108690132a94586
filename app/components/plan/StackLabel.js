import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { formatNumber } from '../../domain/text/format'
import { SPACING } from '../../style/tokens'
import { Text } from '../core/Text'
import { ItemName } from '../item/ItemName'

/** The text of a row: "100 Frost Crystal" above an optional `caption`. The other props style its two parts. */
export function StackLabel({ stack, caption, quantityProps, nameProps }) {
  return (
    <View style={useLayout().isLargeText ? styles.stacked : styles.inline}>
      <Text>
        <Text {...quantityProps}>{formatNumber(stack.qty)}</Text> <ItemName itemId={stack.itemId} {...nameProps} />
      </Text>
      {caption && (
        <Text variant='caption' color='textSecondary'>
          {caption}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  inline: { flex: 1 },
  stacked: { paddingRight: SPACING.tight, paddingBottom: SPACING.gap },
})
