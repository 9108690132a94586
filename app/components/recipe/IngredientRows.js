import { observer } from 'mobx-react-lite'
import { memo } from 'react'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { getIngredientLabel } from '../../domain/catalog/recipeSummary'
import { formatCount } from '../../domain/text/format'
import { useItemName } from '../../hooks/useItemName'
import { useMotion } from '../../hooks/useMotion'
import { useOpenPage } from '../../hooks/useOpenPage'
import { createStylesHook } from '../../style/createStylesHook'
import { RADII, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { StretchedTouchable } from '../core/StretchedTouchable'
import { Text } from '../core/Text'
import { ItemName } from '../item/ItemName'
import { AnyOfTile, ItemTile, TILE_SIZES } from '../item/ItemTile'

function PanelLine({ tile, quantity, trailingIcon, children, ...touchableProps }) {
  const styles = useStyles()
  const { isLargeText } = useLayout()

  return (
    <StretchedTouchable contentStyle={styles.line} {...touchableProps}>
      <View style={styles.lineContent}>
        {tile}
        {quantity && (
          <Text variant='bodyBold' style={isLargeText && styles.shrink}>
            {quantity}
          </Text>
        )}
        <View style={styles.fill}>{!isLargeText && children}</View>
        <Icon name={trailingIcon} />
      </View>
      {isLargeText && children}
    </StretchedTouchable>
  )
}

const ItemLine = observer(function ItemLine({ itemId, quantity, tileSize }) {
  const openPage = useOpenPage()
  const { name, langCode } = useItemName(itemId)

  return (
    <PanelLine
      role='link'
      aria-label={quantity ? `${quantity} ${name}` : name}
      accessibilityLanguage={langCode}
      tile={<ItemTile itemId={itemId} size={tileSize} />}
      quantity={quantity}
      trailingIcon='chevron-right'
      onPress={() => openPage('Item', { itemId })}
    >
      <ItemName itemId={itemId} />
    </PanelLine>
  )
})

export function ItemIngredientRow({ itemId, quantity }) {
  const styles = useStyles()

  return (
    <View style={styles.panel}>
      <ItemLine itemId={itemId} quantity={quantity} tileSize={TILE_SIZES.medium} />
    </View>
  )
}

export const AnyOfIngredientRow = observer(function AnyOfIngredientRow({ ingredient, quantity, isExpanded, onPress }) {
  const styles = useStyles()
  const { catalog, settings } = useStores()
  const title = `Any of: ${formatCount(ingredient.options.length, 'option')}`
  const label = getIngredientLabel(catalog, ingredient, settings.nameLang)

  return (
    <View style={styles.panel}>
      <PanelLine
        aria-label={`${quantity} ${title}, ${label}`}
        aria-expanded={isExpanded}
        tile={<AnyOfTile size={TILE_SIZES.medium} />}
        quantity={quantity}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={onPress}
      >
        <Text variant='bodyBold'>{title}</Text>
        <Text variant='caption' color='textSecondary' langCode={settings.nameLang}>
          {label}
        </Text>
      </PanelLine>
    </View>
  )
})

export const OptionRow = memo(function OptionRow({ itemId, isFirst, isLast }) {
  const styles = useStyles()
  const { entering } = useMotion()

  return (
    <View style={styles.panel}>
      <View style={[styles.option, isFirst && styles.firstOption, isLast && styles.lastOption]}>
        <Animated.View entering={entering}>
          <ItemLine itemId={itemId} tileSize={TILE_SIZES.small} />
        </Animated.View>
      </View>
    </View>
  )
})

/** The rounded `top` or `bottom` end of the panel that the rows form. */
export function PanelEdge({ side }) {
  const styles = useStyles()
  return <View style={[styles.edge, side === 'top' ? styles.topEdge : styles.bottomEdge]} />
}

const useStyles = createStylesHook(colors => ({
  panel: { paddingHorizontal: SPACING.card, backgroundColor: colors.surface },
  edge: { height: RADII.card, backgroundColor: colors.surface },
  topEdge: { marginBottom: -SPACING.tight, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  bottomEdge: { marginTop: -SPACING.tight, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  line: { justifyContent: 'center', paddingVertical: 8 },
  lineContent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  option: { paddingHorizontal: SPACING.gap, backgroundColor: colors.background },
  firstOption: { borderTopLeftRadius: RADII.control, borderTopRightRadius: RADII.control },
  lastOption: {
    marginBottom: SPACING.tight,
    borderBottomLeftRadius: RADII.control,
    borderBottomRightRadius: RADII.control,
  },
}))
