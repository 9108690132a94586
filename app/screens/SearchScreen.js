import { observer } from 'mobx-react-lite'
import { useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { EmptyState } from '../components/core/EmptyState'
import { Mark } from '../components/core/Mark'
import { Screen } from '../components/core/Screen'
import { RowList } from '../components/list/RowList'
import { OpenPlanButton } from '../components/plan/OpenPlanButton'
import { SearchField } from '../components/search/SearchField'
import { SearchFilters } from '../components/search/SearchFilters'
import { useLayout } from '../context/LayoutContext'
import { useStores } from '../context/StoreContext'
import { formatResultCounts } from '../domain/rows/rows'
import { ANNOUNCEMENT_DELAY_MS, useAnnouncement } from '../hooks/useAnnouncement'
import { useLinkedQuery } from '../hooks/useLinkedQuery'
import { useNextFrameValue } from '../hooks/useNextFrameValue'
import { SPACING } from '../style/tokens'

const NO_MATCH_TITLE = 'No items match'

const NoMatches = observer(function NoMatches() {
  const { search } = useStores()
  const hasFilter = Boolean(search.station || search.groupId)

  return (
    <EmptyState
      title={NO_MATCH_TITLE}
      message={
        hasFilter
          ? 'Check the spelling, or search without the filters.'
          : 'Check the spelling, or type less of the name.'
      }
      action={{ label: 'Clear filters', icon: 'filter-remove-outline', onPress: search.clearFilters }}
    />
  )
})

const QueryField = observer(function QueryField() {
  const { search } = useStores()
  const { isLargeText } = useLayout()
  const shouldFocusField = useLinkedQuery(search.resetSearch)

  return (
    <View style={styles.field}>
      <SearchField
        label='Search items'
        placeholder={isLargeText ? 'Search' : 'Search items'}
        value={search.query}
        onChangeText={search.setQuery}
        autoFocus={shouldFocusField}
      />
    </View>
  )
})

const LIST_HEADER = <SearchFilters />
const EMPTY_STATE = <NoMatches />

const SearchResults = observer(function SearchResults() {
  const { search } = useStores()
  const listRef = useRef(null)
  // The field or chip is drawn first. The list follows in the next frame.
  const rows = useNextFrameValue(search.rows)
  const criteriaText = useNextFrameValue([search.query, search.station, search.groupId].join(''))

  useAnnouncement(criteriaText ? formatResultCounts(rows) || NO_MATCH_TITLE : null, ANNOUNCEMENT_DELAY_MS)
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [criteriaText])

  return (
    <RowList
      listRef={listRef}
      rows={rows}
      onShowAll={search.expandItemList}
      ListHeaderComponent={LIST_HEADER}
      ListEmptyComponent={EMPTY_STATE}
    />
  )
})

export function SearchScreen() {
  // On a tablet the rail shows the mark.
  const headerMark = !useLayout().hasRail && <Mark width={42} />

  return (
    <Screen title='Starladle' headerLeading={headerMark} headerActions={<OpenPlanButton />}>
      <QueryField />
      <SearchResults />
    </Screen>
  )
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap },
})
