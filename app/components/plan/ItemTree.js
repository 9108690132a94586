import { observer } from 'mobx-react-lite'
import { useWindowDimensions, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { getItemName } from '../../domain/catalog/itemNames'
import { flattenTree } from '../../domain/plan/itemTree'
import { formatNumber } from '../../domain/text/format'
import { useItemName } from '../../hooks/useItemName'
import { useOpenPage } from '../../hooks/useOpenPage'
import { createStylesHook } from '../../style/createStylesHook'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { StretchedTouchable } from '../core/StretchedTouchable'
import { ItemTile, TILE_SIZES } from '../item/ItemTile'
import { useLinkStyles } from '../item/LinkedText'
import { StackLabel } from './StackLabel'

const MIN_LEVEL_INDENT = 3
const MAX_LEVEL_INDENT = 22
const MAX_TOTAL_INDENT = 88
/** The width of a long word of a name, at font scale 1. */
const MIN_NAME_WIDTH = 138
/** The padding of the screen and the card. */
const STACKED_RESERVED_WIDTH = 52
/** The padding, the tile and a trailing button. */
const INLINE_RESERVED_WIDTH = 126

/** Returns the indent of one level, which leaves the deepest row room for its name. It is 0 if there is no room. */
function useLevelIndent(maxDepth) {
  const { width, fontScale } = useWindowDimensions()
  const reservedWidth = useLayout().isLargeText ? STACKED_RESERVED_WIDTH : INLINE_RESERVED_WIDTH
  const totalIndent = Math.min(width - reservedWidth - MIN_NAME_WIDTH * fontScale, MAX_TOTAL_INDENT)
  const levelIndent = Math.min(totalIndent / maxDepth, MAX_LEVEL_INDENT)
  return levelIndent < MIN_LEVEL_INDENT ? 0 : levelIndent
}

/** One `entry` of `flattenTree`, which opens the Item Page. `caption` and the `trailing` control are optional. */
export const ItemTreeRow = observer(function ItemTreeRow({ entry, caption, trailing }) {
  const { node, parentId, depth, maxDepth } = entry
  const { itemId } = node
  const styles = useStyles()
  const linkStyles = useLinkStyles()
  const { catalog, settings } = useStores()
  const { isLargeText } = useLayout()
  const openPage = useOpenPage()
  const levelIndent = useLevelIndent(maxDepth)
  const { name, langCode } = useItemName(itemId)
  const quantity = formatNumber(node.qty)
  const parentText = parentId && `for ${getItemName(catalog, parentId, settings.nameLang)}`
  const isIndented = levelIndent > 0
  // At large text sizes the parent row is often off screen.
  const visibleCaption = [caption, (isLargeText || !isIndented) && parentText].filter(Boolean).join(' · ')

  return (
    <View style={styles.row}>
      {Array.from({ length: isIndented ? depth : 0 }, (_, level) => (
        <View key={level} style={[styles.guideLine, { width: levelIndent * 0.6, marginRight: levelIndent * 0.4 }]} />
      ))}
      <StretchedTouchable
        role='link'
        aria-label={[`${quantity} ${name}`, caption, parentText].filter(Boolean).join(', ')}
        accessibilityLanguage={langCode}
        onPress={() => openPage('Item', { itemId })}
        style={styles.fill}
        contentStyle={[styles.link, !isLargeText && styles.inlineLink]}
      >
        <ItemTile itemId={itemId} size={isLargeText ? TILE_SIZES.medium : TILE_SIZES.small} />
        <StackLabel
          stack={node}
          caption={visibleCaption || null}
          quantityProps={{ color: 'textSecondary' }}
          nameProps={{ style: linkStyles.link }}
        />
      </StretchedTouchable>
      {trailing}
    </View>
  )
})

/** An indented list of `node`, a `{ itemId, qty, children }` tree. It mounts every row. */
export function ItemTree({ node }) {
  const styles = useStyles()

  return (
    <Card style={styles.card}>
      {flattenTree(node).map(entry => (
        <ItemTreeRow key={entry.key} entry={entry} />
      ))}
    </Card>
  )
}

const useStyles = createStylesHook(colors => ({
  card: { paddingVertical: SPACING.tight / 2 },
  row: { flexDirection: 'row' },
  guideLine: { borderRightWidth: 1, borderRightColor: colors.divider },
  fill: { flex: 1 },
  link: { paddingVertical: 4 },
  inlineLink: { flexDirection: 'row', alignItems: 'center', gap: 8 },
}))
