import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { useColors } from '../../context/ThemeContext'
import { getForegroundColor } from '../../domain/contrast'
import { getItemIcon } from '../../domain/itemIcon'
import { FONTS, TILE_EDGE_COLOR } from '../../style/tokens'

export const TILE_SIZES = { inline: 22, small: 28, medium: 36, row: 46, page: 84 }

// Fractions of the tile size.
const RADIUS_RATIO = 0.24
const GLYPH_RATIO = 0.62
const CORNER_MARK_RATIO = 0.32
const SYMBOL_RATIO_BY_LENGTH = { 1: 0.58, 2: 0.5, 3: 0.39, 4: 0.34, 5: 0.3 }

function getTileStyle(size) {
  return { width: size, height: size, borderRadius: size * RADIUS_RATIO }
}

/** An item's icon. It is hidden from the screen reader, because the item's name is always beside it. */
export const ItemTile = memo(function ItemTile({ itemId, size }) {
  const item = useStores().catalog.itemsById.get(itemId)
  const foregroundColor = getForegroundColor(item.color)
  const { symbol, glyphName, cornerGlyphName } = getItemIcon(item)

  return (
    <View aria-hidden style={[styles.tile, styles.edge, getTileStyle(size), { backgroundColor: item.color }]}>
      {symbol ? (
        <Text
          allowFontScaling={false}
          style={[styles.symbol, { color: foregroundColor, fontSize: size * SYMBOL_RATIO_BY_LENGTH[symbol.length] }]}
        >
          {symbol}
        </Text>
      ) : (
        <MaterialCommunityIcons name={glyphName} size={Math.round(size * GLYPH_RATIO)} color={foregroundColor} />
      )}
      {cornerGlyphName && (
        <MaterialCommunityIcons
          name={cornerGlyphName}
          size={size * CORNER_MARK_RATIO}
          color={foregroundColor}
          style={styles.cornerMark}
        />
      )}
    </View>
  )
})

/** The icon of an any-of ingredient. */
export function AnyOfTile({ size }) {
  const { textSecondary } = useColors()

  return (
    <View aria-hidden style={[styles.tile, styles.outline, getTileStyle(size), { borderColor: textSecondary }]}>
      <MaterialCommunityIcons name='dots-horizontal' size={Math.round(size * GLYPH_RATIO)} color={textSecondary} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  edge: { borderWidth: StyleSheet.hairlineWidth, borderColor: TILE_EDGE_COLOR },
  outline: { borderWidth: 1, borderStyle: 'dashed' },
  symbol: { fontFamily: FONTS.serifBold, fontVariant: ['lining-nums'], includeFontPadding: false },
  cornerMark: { position: 'absolute', top: '4%', right: '4%' },
})
