import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { useItemName } from '../../hooks/useItemName'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { IconButton } from '../core/IconButton'
import { Stepper } from '../core/Stepper'
import { Touchable } from '../core/Touchable'
import { ItemName } from '../item/ItemName'
import { ItemTile, TILE_SIZES } from '../item/ItemTile'
import { useUndoableRemoval } from './useUndoableRemoval'

/** A target with its quantity. The controls wrap below a name that does not fit beside them. */
export const TargetRow = observer(function TargetRow({ itemId, qty, onEdit }) {
  const { plan } = useStores()
  const { isLargeText } = useLayout()
  const removeWithUndo = useUndoableRemoval()
  const { name } = useItemName(itemId)

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <Touchable
        aria-label={`Change target ${name}`}
        onPress={() => onEdit(itemId)}
        style={isLargeText ? styles.stackedTitle : styles.title}
      >
        <ItemTile itemId={itemId} size={TILE_SIZES.medium} />
        <ItemName itemId={itemId} variant='heading' style={styles.name} />
      </Touchable>
      <Stepper label={`${name} quantity`} value={qty} onChange={newQty => plan.setTargetQty(itemId, newQty)} />
      <IconButton
        icon='close'
        size={20}
        color='textSecondary'
        label={`Remove ${name}`}
        onPress={() => removeWithUndo(`Removed ${name}`, () => plan.removeTarget(itemId))}
        style={styles.removeButton}
      />
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { gap: SPACING.tight, paddingVertical: SPACING.tight },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    rowGap: 2,
    paddingRight: MIN_TOUCH_SIZE,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, flexGrow: 1, maxWidth: '100%' },
  stackedTitle: { gap: SPACING.tight, paddingTop: SPACING.tight },
  name: { flexShrink: 1 },
  removeButton: { position: 'absolute', top: SPACING.tight, right: 0 },
})
