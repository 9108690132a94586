import { FlashList } from '@shopify/flash-list'
import { memo, useCallback } from 'react'
import { StyleSheet, View } from 'react-native'

import { hasAnyOfInput } from '../../domain/catalog/ingredients'
import { formatNumber } from '../../domain/text/format'
import { useScrollProps } from '../../hooks/useScrollProps'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { SectionHeader } from '../core/SectionHeader'
import { Text } from '../core/Text'
import { ItemRow } from '../item/ItemRow'
import { STATION_ICONS } from '../recipe/stationIcons'
import { ListCell } from './ListCell'
import { ListRecipeRow } from './ListRecipeRow'

/** The props of every FlashList. */
export const LIST_PROPS = {
  CellRendererComponent: ListCell,
  drawDistance: 200,
  // By default FlashList scrolls to follow a row that moves, such as a recipe that was just pinned.
  maintainVisibleContentPosition: { disabled: true },
}

/** FlashList props for rows that have a `type` and a `key`. */
export const ROW_LIST_PROPS = { ...LIST_PROPS, keyExtractor: row => row.key, getItemType: row => row.type }

/** The array is new after each keystroke. A row without an any-of input omits it, and so does not render again. */
function selectPreferredItemIds({ recipe, preferredItemIds }) {
  return hasAnyOfInput(recipe) ? preferredItemIds : undefined
}

function renderRowContent(row, onShowAll) {
  switch (row.type) {
    case 'heading':
      return <SectionHeader icon={STATION_ICONS[row.station]} title={row.title} caption={row.caption} />
    case 'item':
      return <ItemRow itemId={row.itemId} />
    case 'recipe':
      return <ListRecipeRow recipe={row.recipe} preferredItemIds={selectPreferredItemIds(row)} />
    case 'note':
      return <Text color='textSecondary'>{row.text}</Text>
    case 'showAll':
      return (
        <Button
          variant='plain'
          icon='chevron-down'
          label={`Show all ${formatNumber(row.totalCount)}`}
          onPress={() => onShowAll(row.sectionId)}
          style={styles.showAll}
        />
      )
  }
}

/**
 * A screen's virtualised list of the rows in `domain/rows`. With `hasTwoColumns`, rows alternate between two
 * independent columns. `onShowAll(sectionId)` must keep its identity between renders.
 */
export const RowList = memo(function RowList({ listRef, rows, onShowAll, hasTwoColumns = false, ...listProps }) {
  const scrollProps = useScrollProps(listRef)

  const renderRow = useCallback(
    ({ item: row, index }) => {
      if (row.type === 'spacer') return <View style={styles.spacer} />
      const columnStyle = index % 2 === 0 ? styles.leftColumn : styles.rightColumn
      return <View style={[styles.row, hasTwoColumns && columnStyle]}>{renderRowContent(row, onShowAll)}</View>
    },
    [hasTwoColumns, onShowAll],
  )

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      masonry={hasTwoColumns}
      numColumns={hasTwoColumns ? 2 : 1}
      optimizeItemArrangement={false}
      {...ROW_LIST_PROPS}
      {...scrollProps}
      {...listProps}
    />
  )
})

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.gap },
  leftColumn: { paddingRight: SPACING.screen / 2 },
  rightColumn: { paddingLeft: SPACING.screen / 2 },
  spacer: { height: 1 },
  showAll: { marginVertical: -SPACING.tight },
})
