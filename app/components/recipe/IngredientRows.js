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

/** A name moves below a quantity that leaves it less width than this. */
const NAME_MIN_WIDTH = 135

function PanelLine({ tile, quantity, trailingIcon, children, ...touchableProps }) {
  const styles = useStyles()
  const { isLargeText } = useLayout()

  return (
    <StretchedTouchable contentStyle={styles.line} {...touchableProps}>
      <View style={styles.lineContent}>
        {tile}
        <View style={styles.lineText}>
          {quantity && (
            <Text variant='bodyBold' style={styles.quantity}>
              {quantity}
            </Text>
          )}
          {!isLargeText && <View style={styles.name}>{children}</View>}
        </View>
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
  return <ItemLine itemId={itemId} quantity={quantity} tileSize={TILE_SIZES.medium} />
}

export const AnyOfIngredientRow = observer(function AnyOfIngredientRow({ ingredient, quantity, isExpanded, onPress }) {
  const { catalog, settings } = useStores()
  const title = `Any of: ${formatCount(ingredient.options.length, 'option')}`
  const label = getIngredientLabel(catalog, ingredient, settings.nameLang)

  return (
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
  )
})

export const OptionRow = memo(function OptionRow({ itemId, isFirst, isLast }) {
  const styles = useStyles()
  const { entering } = useMotion()
  const { isLargeText } = useLayout()

  return (
    <View
      style={[
        styles.option,
        isLargeText && styles.wideOption,
        isFirst && styles.firstOption,
        isLast && styles.lastOption,
      ]}
    >
      <Animated.View entering={entering}>
        <ItemLine itemId={itemId} tileSize={TILE_SIZES.small} />
      </Animated.View>
    </View>
  )
})

const useStyles = createStylesHook(colors => ({
  line: { justifyContent: 'center', paddingVertical: 8 },
  lineContent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  lineText: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.gap },
  quantity: { flexShrink: 1 },
  name: { flexGrow: 1, flexBasis: NAME_MIN_WIDTH },
  option: { paddingHorizontal: SPACING.gap, backgroundColor: colors.background },
  wideOption: { marginHorizontal: -SPACING.tight, paddingHorizontal: SPACING.tight },
  firstOption: { borderTopLeftRadius: RADII.control, borderTopRightRadius: RADII.control },
  lastOption: {
    marginBottom: SPACING.tight,
    borderBottomLeftRadius: RADII.control,
    borderBottomRightRadius: RADII.control,
  },
}))
