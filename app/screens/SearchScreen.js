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
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useLinkedQuery } from '../hooks/useLinkedQuery'
import { SPACING } from '../style/tokens'

/** Long enough that the screen reader does not interrupt typing. */
const ANNOUNCEMENT_DELAY_MS = 800
const NO_MATCH_TITLE = 'No items match'

function NoMatches() {
  const { search } = useStores()

  return (
    <EmptyState
      title={NO_MATCH_TITLE}
      message='Check the spelling, or try another station or group.'
      action={{ label: 'Clear filters', icon: 'filter-remove-outline', onPress: search.clearFilters }}
    />
  )
}

const QueryField = observer(function QueryField() {
  const { search } = useStores()
  const shouldFocusField = useLinkedQuery(search.resetSearch)

  return (
    <View style={styles.field}>
      <SearchField
        label='Search items'
        value={search.query}
        onChangeText={search.setQuery}
        autoFocus={shouldFocusField}
      />
    </View>
  )
})

const SearchResults = observer(function SearchResults() {
  const { rows, query, station, groupId, expandItemList } = useStores().search
  const listRef = useRef(null)
  const isFiltered = Boolean(query || station || groupId)

  useAnnouncement(isFiltered ? formatResultCounts(rows) || NO_MATCH_TITLE : null, ANNOUNCEMENT_DELAY_MS)
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, station, groupId])

  return (
    <RowList
      listRef={listRef}
      rows={rows}
      onShowAll={expandItemList}
      ListHeaderComponent={<SearchFilters />}
      ListEmptyComponent={NoMatches}
    />
  )
})

export function SearchScreen() {
  // On a tablet the rail shows the mark.
  const headerMark = !useLayout().isTablet && <Mark width={42} />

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
