import { memo } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { STATION_LABELS } from '../../domain/catalog/stations'
import { formatCount } from '../../domain/text/format'
import { playHaptic } from '../../haptics'
import { useBottomInset } from '../../hooks/useBottomInset'
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { SectionHeader } from '../core/SectionHeader'
import { RecipeRow } from '../recipe/RecipeRow'
import { STATION_ICONS } from '../recipe/stationIcons'

const AUTO_SCROLL_MARGIN = 60
const HANDLE_HEIGHT = MIN_TOUCH_SIZE + SPACING.screen
/** The handle extends this far beyond each side of the space that the card reserves for it. */
const HANDLE_OVERFLOW = SPACING.gap

const SortableRow = memo(function SortableRow({ recipe }) {
  const { pins } = useStores()
  const { isLargeText } = useLayout()

  function moveBy(indexOffset) {
    const { recipes } = pins.sections.find(section => section.station === recipe.station)
    const toIndex = Math.min(Math.max(recipes.indexOf(recipe) + indexOffset, 0), recipes.length - 1)
    pins.moveRecipe(recipe.id, toIndex)
    AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${recipes.length}`)
  }

  const actions = [
    { name: 'moveUp', label: 'Move up', onAction: () => moveBy(-1) },
    { name: 'moveDown', label: 'Move down', onAction: () => moveBy(1) },
  ]
  const dragHandle = (
    <Sortable.Handle style={[styles.dragHandle, isLargeText ? styles.topHandle : styles.centeredHandle]}>
      <Icon name='drag-horizontal-variant' size={22} testID='drag-handle' />
    </Sortable.Handle>
  )

  // Every row here is pinned, so none carries the "Pinned" label.
  return (
    <RecipeRow
      recipe={recipe}
      isPinned={false}
      actions={actions}
      trailing={<View style={styles.handleSpacer} />}
      overlay={dragHandle}
    />
  )
})

function renderSortableRow({ item }) {
  return <SortableRow recipe={item} />
}

/** A station's only pin cannot move, so it has no drag handle. */
function renderFixedRow({ item }) {
  return <RecipeRow recipe={item} isPinned={false} />
}

/** One station's pins, reordered by dragging. `recipes` holds the mounted rows, and `totalCount` counts all. */
export function PinnedSection({ station, recipes, totalCount, scrollRef }) {
  const { pins } = useStores()
  const bottomInset = useBottomInset()
  const isMotionReduced = useReducedMotion()

  return (
    <>
      <SectionHeader
        icon={STATION_ICONS[station]}
        title={STATION_LABELS[station]}
        caption={formatCount(totalCount, 'recipe')}
      />
      <Sortable.Grid
        customHandle
        data={recipes}
        renderItem={totalCount > 1 ? renderSortableRow : renderFixedRow}
        rowGap={SPACING.gap}
        overDrag='vertical'
        dragActivationDelay={0}
        activeItemScale={isMotionReduced ? 1 : 1.03}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        dropAnimationDuration={MOTION_DURATION_MS}
        scrollableRef={scrollRef}
        autoScrollActivationOffset={[AUTO_SCROLL_MARGIN, AUTO_SCROLL_MARGIN + bottomInset]}
        onDragStart={playHaptic}
        onOrderChange={playHaptic}
        onDragEnd={({ key, toIndex }) => pins.moveRecipe(key, toIndex)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  handleSpacer: { width: MIN_TOUCH_SIZE - 2 * HANDLE_OVERFLOW, height: HANDLE_HEIGHT },
  dragHandle: {
    position: 'absolute',
    right: SPACING.card - HANDLE_OVERFLOW,
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: HANDLE_HEIGHT,
  },
  topHandle: { top: SPACING.card },
  centeredHandle: { top: '50%', marginTop: -HANDLE_HEIGHT / 2 },
})
