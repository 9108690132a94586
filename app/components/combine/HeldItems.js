import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useItemName } from '../../hooks/useItemName'
import { createStylesHook } from '../../style/createStylesHook'
import { RADII, SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { Chip, ChipRow } from '../core/Chip'
import { Icon } from '../core/Icon'
import { SectionHeader } from '../core/SectionHeader'
import { StretchedTouchable } from '../core/StretchedTouchable'
import { ItemName } from '../item/ItemName'
import { ItemTile, TILE_SIZES } from '../item/ItemTile'

const HeldItem = observer(function HeldItem({ itemId, onRemove }) {
  const styles = useStyles()
  const { isLargeText } = useLayout()
  const { name, langCode } = useItemName(itemId)

  return (
    <StretchedTouchable
      aria-label={`${name}, remove`}
      accessibilityLanguage={langCode}
      onPress={() => onRemove(itemId)}
      style={styles.heldItem}
      surfaceStyle={styles.heldItemSurface}
      contentStyle={styles.heldItemContent}
    >
      {!isLargeText && <ItemTile itemId={itemId} size={TILE_SIZES.small} />}
      <ItemName itemId={itemId} variant='labelBold' style={styles.name} />
      <Icon name='close' size={16} />
    </StretchedTouchable>
  )
})

const SuggestedItem = observer(function SuggestedItem({ itemId, onAdd }) {
  const { name, langCode } = useItemName(itemId)
  return <Chip isOutlined icon='plus' label={name} langCode={langCode} onPress={() => onAdd(itemId)} />
})

/** The items in `combine`, each removed by a press, and suggestions for the next one. */
export const HeldItems = observer(function HeldItems({ combine }) {
  const styles = useStyles()
  const { isLargeText } = useLayout()
  const { heldItemIds, suggestedItemIds, toggleItem } = combine
  const clearButton = (
    <Button variant='plain' label='Clear all' onPress={() => combine.setHeldItemIds([])} style={styles.clearButton} />
  )

  return (
    <View style={styles.container}>
      {heldItemIds.length > 0 && (
        <>
          <SectionHeader title='You hold'>{!isLargeText && clearButton}</SectionHeader>
          <View style={styles.heldItems}>
            {heldItemIds.map(itemId => (
              <HeldItem key={itemId} itemId={itemId} onRemove={toggleItem} />
            ))}
          </View>
          {isLargeText && clearButton}
        </>
      )}
      {/* The key returns the row to its start when the suggestions change. */}
      <ChipRow key={heldItemIds.length}>
        {suggestedItemIds.map(itemId => (
          <SuggestedItem key={itemId} itemId={itemId} onAdd={toggleItem} />
        ))}
      </ChipRow>
    </View>
  )
})

const useStyles = createStylesHook(colors => ({
  container: { gap: SPACING.gap },
  clearButton: { alignSelf: 'flex-start', marginVertical: -SPACING.tight, marginHorizontal: -SPACING.screen },
  heldItems: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight },
  heldItem: { maxWidth: '100%' },
  heldItemSurface: { borderRadius: RADII.control, backgroundColor: colors.surface },
  heldItemContent: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8 },
  name: { flexShrink: 1, minWidth: 0 },
}))
