import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useIsPageSelected } from '../../context/PaneContext'
import { useStores } from '../../context/StoreContext'
import { listGroupAndValue } from '../../domain/catalog/values'
import { useItemName } from '../../hooks/useItemName'
import { useOpenPage } from '../../hooks/useOpenPage'
import { SPACING } from '../../style/tokens'
import { StretchedCard } from '../core/Card'
import { FALLBACK_DESCRIPTION } from '../core/FallbackLabel'
import { Icon } from '../core/Icon'
import { ItemCaption } from './ItemCaption'
import { ItemName } from './ItemName'
import { ItemTile, TILE_SIZES } from './ItemTile'

/** A card with an item's name, group and value. It opens the Item Page unless `cardProps` has its own `onPress`. */
export const ItemRow = observer(function ItemRow({ itemId, trailingIcon = 'chevron-right', ...cardProps }) {
  const { catalog, settings } = useStores()
  const { isLargeText } = useLayout()
  const openPage = useOpenPage()
  const isSelected = useIsPageSelected('Item', { itemId })
  const { name, langCode, isFallback } = useItemName(itemId)
  const item = catalog.itemsById.get(itemId)
  const caption = listGroupAndValue(catalog, item, settings.nameLang).join(' · ')

  return (
    <StretchedCard
      aria-label={[name, isFallback && FALLBACK_DESCRIPTION, caption].filter(Boolean).join(', ')}
      accessibilityLanguage={langCode}
      isSelected={isSelected}
      onPress={() => openPage('Item', { itemId })}
      contentStyle={isLargeText ? styles.stacked : styles.row}
      {...cardProps}
    >
      <ItemTile itemId={itemId} size={TILE_SIZES.row} />
      <View style={!isLargeText && styles.text}>
        <ItemName itemId={itemId} variant='heading' />
        <ItemCaption item={item} variant='caption' />
      </View>
      <Icon
        name={trailingIcon}
        color={cardProps['aria-checked'] ? 'primary' : 'textSecondary'}
        style={isLargeText && styles.cornerIcon}
      />
    </StretchedCard>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  stacked: { gap: SPACING.tight },
  text: { flex: 1 },
  cornerIcon: { position: 'absolute', top: SPACING.card + SPACING.tight, right: SPACING.card },
})
