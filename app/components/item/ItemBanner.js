import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useItemName } from '../../hooks/useItemName'
import { SPACING } from '../../style/tokens'
import { Text } from '../core/Text'
import { ItemName } from './ItemName'
import { ItemTile, TILE_SIZES } from './ItemTile'

/** Returns the largest text variant in which the longest word of `name` fits beside the tile on a small phone. */
function selectTitleVariant(name) {
  const longestWordLength = Math.max(...name.split(/[ -]/).map(word => word.length))
  if (longestWordLength <= 11 && name.length <= 24) return 'display'
  return longestWordLength <= 16 ? 'title' : 'heading'
}

/** The top of the Item Page and the Recipe Page: tile, name, optional `quantity` text, and `children` below the name. */
export const ItemBanner = observer(function ItemBanner({ itemId, quantity, children }) {
  const { isLargeText } = useLayout()
  const variant = selectTitleVariant(useItemName(itemId).name)

  return (
    <View style={isLargeText ? styles.stacked : styles.row}>
      <ItemTile itemId={itemId} size={TILE_SIZES.page} />
      <View style={!isLargeText && styles.text}>
        <ItemName itemId={itemId} role='heading' variant={variant}>
          {quantity && <Text variant={variant} color='primary'>{` ×${quantity}`}</Text>}
        </ItemName>
        {children}
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.screen },
  stacked: { gap: SPACING.gap },
  text: { flex: 1 },
})
