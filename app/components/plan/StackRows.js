import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { formatNumber } from '../../domain/text/format'
import { playHaptic } from '../../haptics'
import { useItemName } from '../../hooks/useItemName'
import { useOpenPage } from '../../hooks/useOpenPage'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { StretchedTouchable } from '../core/StretchedTouchable'
import { ItemTile, TILE_SIZES } from '../item/ItemTile'
import { EditItemButton } from './EditItemButton'
import { StackLabel } from './StackLabel'

/** A quantity of an item. It opens the Item Page unless `touchableProps` has its own `role` and `onPress`. */
export const StackRow = observer(function StackRow({ stack, caption, leading, isChecked, onEdit, ...touchableProps }) {
  const { itemId } = stack
  const { isLargeText } = useLayout()
  const openPage = useOpenPage()
  const { name, langCode } = useItemName(itemId)
  const quantity = formatNumber(stack.qty)
  const color = isChecked ? 'textSecondary' : 'text'

  return (
    <View style={styles.row}>
      <StretchedTouchable
        role='link'
        aria-label={[`${quantity} ${name}`, caption].filter(Boolean).join(', ')}
        accessibilityLanguage={langCode}
        onPress={() => openPage('Item', { itemId })}
        style={styles.fill}
        contentStyle={[styles.content, !isLargeText && styles.line]}
        {...touchableProps}
      >
        <View style={styles.line}>
          {leading}
          <ItemTile itemId={itemId} size={TILE_SIZES.medium} />
        </View>
        <StackLabel
          stack={stack}
          caption={caption}
          quantityProps={{ variant: 'bodyBold', color }}
          nameProps={{ color, style: isChecked && styles.strikethrough }}
        />
      </StretchedTouchable>
      <EditItemButton itemId={itemId} onEdit={onEdit} />
    </View>
  )
})

/** A `StackRow` that is a checkbox. */
export const MaterialRow = observer(function MaterialRow({ stack, caption, onEdit }) {
  const { plan } = useStores()
  const isChecked = plan.isChecked(stack)

  function toggleChecked() {
    playHaptic()
    plan.toggleChecked(stack)
  }

  return (
    <StackRow
      role='checkbox'
      aria-checked={isChecked}
      stack={stack}
      caption={caption}
      isChecked={isChecked}
      leading={
        <Icon
          name={isChecked ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isChecked ? 'primary' : 'textSecondary'}
        />
      }
      onPress={toggleChecked}
      onEdit={onEdit}
    />
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  content: { paddingVertical: SPACING.tight },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  strikethrough: { textDecorationLine: 'line-through' },
})
