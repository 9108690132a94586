import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { formatMatchCounts } from '../../domain/combine/combineRows'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { EmptyState } from '../core/EmptyState'
import { SectionHeader } from '../core/SectionHeader'
import { RowList } from '../list/RowList'
import { HeldItems } from './HeldItems'
import { MatchRow } from './MatchRow'

const EXAMPLE_ITEM_IDS = ['salt', 'oxygen']

function renderRow({ item: row }) {
  return (
    <View style={styles.row}>
      {row.type === 'heading' ? (
        <SectionHeader title={row.title} caption={row.caption} />
      ) : (
        <MatchRow recipe={row.recipe} missingInputs={row.missingInputs} margin={row.margin} />
      )}
    </View>
  )
}

/** The held items of `combine` and the recipes that take them. */
export const CombineResults = observer(function CombineResults({ combine }) {
  const listRef = useRef(null)
  const { hasRail, isSplit, isLargeText } = useLayout()
  const hasSpareHeight = isSplit || (!hasRail && !isLargeText)
  useAnnouncement(formatMatchCounts(combine.rows))

  const emptyState = (
    <View style={hasSpareHeight && styles.empty}>
      <EmptyState
        title='What are you holding?'
        message='Add items to see what they make together.'
        action={{
          label: 'Try an example',
          icon: 'set-center',
          onPress: () => combine.setHeldItemIds(EXAMPLE_ITEM_IDS),
        }}
      />
    </View>
  )

  return (
    <RowList
      listRef={listRef}
      rows={combine.rows}
      renderItem={renderRow}
      ListHeaderComponent={<HeldItems combine={combine} />}
      ListEmptyComponent={emptyState}
    />
  )
})

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.gap },
  empty: { paddingTop: 2 * SPACING.section },
})
