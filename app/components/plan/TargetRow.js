import { observer } from 'mobx-react-lite'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { useItemName } from '../../hooks/useItemName'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { IconButton } from '../core/IconButton'
import { Stepper } from '../core/Stepper'
import { StretchedTouchable } from '../core/StretchedTouchable'
import { ItemName } from '../item/ItemName'
import { ItemTile, TILE_SIZES } from '../item/ItemTile'
import { useUndoableRemoval } from './useUndoableRemoval'

/** Of the name's font, at font scale 1. */
const AVERAGE_CHARACTER_WIDTH = 9
const MIN_LINE_LENGTH = 10
/** The tile is inside the card's padding, so a wrapped stepper aligns with the name. */
const NAME_OFFSET = TILE_SIZES.medium + SPACING.gap

/** Returns the width at which the tile and `name` fit without a line break inside a word. */
function estimateTitleWidth(name, fontScale) {
  const maxWordLength = Math.max(MIN_LINE_LENGTH, ...name.split(' ').map(word => word.length))
  return NAME_OFFSET + maxWordLength * AVERAGE_CHARACTER_WIDTH * fontScale
}

/** A target with its quantity. The stepper wraps below a name that does not fit beside it. */
export const TargetRow = observer(function TargetRow({ itemId, onEdit }) {
  const { plan } = useStores()
  const { isLargeText } = useLayout()
  const { fontScale } = useWindowDimensions()
  const removeWithUndo = useUndoableRemoval()
  const { name, langCode } = useItemName(itemId)
  const target = plan.findTarget(itemId)

  // The list's rows are one frame late, so the row of a removed target renders once more.
  if (!target) return null
  return (
    <Card style={[styles.card, isLargeText ? styles.stacked : styles.row]}>
      <StretchedTouchable
        aria-label={`${name}, change target`}
        accessibilityLanguage={langCode}
        onPress={() => onEdit(itemId)}
        style={!isLargeText && [styles.title, { flexBasis: estimateTitleWidth(name, fontScale) }]}
        contentStyle={isLargeText ? styles.stackedTitleContent : styles.titleContent}
      >
        <ItemTile itemId={itemId} size={TILE_SIZES.medium} />
        <ItemName itemId={itemId} variant='bodyBold' style={styles.name} />
      </StretchedTouchable>
      <Stepper label={`${name} quantity`} value={target.qty} onChange={qty => plan.setTargetQty(itemId, qty)} />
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
  stacked: { paddingBottom: SPACING.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    paddingLeft: SPACING.gap + NAME_OFFSET,
    paddingRight: MIN_TOUCH_SIZE,
  },
  title: { flexGrow: 1, flexShrink: 1, marginLeft: -NAME_OFFSET },
  titleContent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingRight: SPACING.tight },
  stackedTitleContent: { gap: SPACING.tight, paddingTop: SPACING.tight },
  name: { flexShrink: 1 },
  removeButton: { position: 'absolute', top: SPACING.tight, right: 0 },
})
