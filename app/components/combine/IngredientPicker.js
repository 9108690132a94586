import { observer } from 'mobx-react-lite'
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoreContext'
import { searchIngredients } from '../../domain/combine/suggestItems'
import { createItemRow, formatResultCounts } from '../../domain/rows/rows'
import { ANNOUNCEMENT_DELAY_MS, useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { EmptyState } from '../core/EmptyState'
import { SectionHeader } from '../core/SectionHeader'
import { ItemRow } from '../item/ItemRow'
import { RowList } from '../list/RowList'

const NO_MATCH_TITLE = 'No ingredients match'

const IngredientOption = observer(function IngredientOption({ combine, itemId }) {
  const isHeld = combine.isHeld(itemId)

  return (
    <View style={styles.row}>
      <ItemRow
        itemId={itemId}
        role='checkbox'
        aria-checked={isHeld}
        trailingIcon={isHeld ? 'check-circle' : 'plus'}
        onPress={() => combine.toggleItem(itemId)}
      />
    </View>
  )
})

/** The ingredients that match `query`. A press adds one to the held items of `combine`, or removes it. */
export const IngredientPicker = observer(function IngredientPicker({ combine, query }) {
  const { searchIndex } = useStores().search
  const listRef = useRef(null)
  const { items, isApproximate } = useMemo(() => searchIngredients(searchIndex, query), [searchIndex, query])
  const rows = useMemo(() => items.map(createItemRow), [items])
  const renderRow = useCallback(
    ({ item: row }) => <IngredientOption combine={combine} itemId={row.itemId} />,
    [combine],
  )

  useAnnouncement(formatResultCounts(rows) || NO_MATCH_TITLE, ANNOUNCEMENT_DELAY_MS)
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  const emptyState = (
    <EmptyState
      title={NO_MATCH_TITLE}
      message='Check the spelling, or try an item that goes into a recipe.'
      action={{ label: 'Cancel search', icon: 'close', onPress: () => combine.setQuery('') }}
    />
  )

  return (
    <RowList
      listRef={listRef}
      rows={rows}
      renderItem={renderRow}
      ListHeaderComponent={isApproximate ? <SectionHeader title='Closest matches' /> : null}
      ListEmptyComponent={emptyState}
    />
  )
})

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.gap },
})
