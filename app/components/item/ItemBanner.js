import { observer } from 'mobx-react-lite'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { usePane } from '../../context/PaneContext'
import { useItemName } from '../../hooks/useItemName'
import { SPACING } from '../../style/tokens'
import { getScaledFontSize, Text } from '../core/Text'
import { ItemName } from './ItemName'
import { ItemTile, TILE_SIZES } from './ItemTile'

/** The mean width of a letter in a word of wide letters, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.58
const DISPLAY_MAX_NAME_LENGTH = 24

/** Returns the largest text variant in which the longest word of `name` fits in `width`, or undefined. */
function findTitleVariant(name, width, fontScale) {
  const longestWordLength = Math.max(...name.split(/[ -]/).map(word => word.length))
  const variants = name.length <= DISPLAY_MAX_NAME_LENGTH ? ['display', 'title', 'heading'] : ['title', 'heading']
  return variants.find(
    variant => longestWordLength * LETTER_WIDTH_RATIO * getScaledFontSize(variant, fontScale) <= width,
  )
}

/** Returns `{ isStacked, variant }`. A name that does not fit beside the tile goes below it. */
function useTitleLayout(name) {
  const { isLargeText } = useLayout()
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const contentWidth = (usePane().width ?? windowWidth) - 2 * SPACING.screen
  const rowVariant = findTitleVariant(name, contentWidth - TILE_SIZES.page - SPACING.screen, fontScale)

  if (rowVariant && !isLargeText) return { isStacked: false, variant: rowVariant }
  return { isStacked: true, variant: findTitleVariant(name, contentWidth, fontScale) ?? 'heading' }
}

/** The top of the Item Page and the Recipe Page: tile, name, optional `quantity` text, and `children` below the name. */
export const ItemBanner = observer(function ItemBanner({ itemId, quantity, children }) {
  const { isStacked, variant } = useTitleLayout(useItemName(itemId).name)

  return (
    <View style={isStacked ? styles.stacked : styles.row}>
      <ItemTile itemId={itemId} size={TILE_SIZES.page} />
      <View style={!isStacked && styles.text}>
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
