import { observer } from 'mobx-react-lite'
// eslint-disable-next-line no-restricted-imports -- This screen has no FlashList.
import { useDeferredValue, useState } from 'react'
import { useAnimatedRef } from 'react-native-reanimated'

import { EmptyState } from '../components/core/EmptyState'
import { KeepAwake } from '../components/core/KeepAwake'
import { ScrollScreen } from '../components/core/Screen'
import { PinnedSection } from '../components/pins/PinnedSection'
import { OpenPlanButton } from '../components/plan/OpenPlanButton'
import { useStores } from '../context/StoreContext'
import { useOpenSearch } from '../hooks/useOpenSearch'

/** The sortable list is not virtualised, so rows are mounted a page at a time as the player scrolls. */
const PAGE_SIZE = 16

/** Returns the sections that hold the first `rowCount` recipes, each with its `totalCount`. */
function limitSections(sections, rowCount) {
  const mountedRecipes = new Set(sections.flatMap(section => section.recipes).slice(0, rowCount))
  return sections
    .map(({ station, recipes }) => ({
      station,
      recipes: recipes.filter(recipe => mountedRecipes.has(recipe)),
      totalCount: recipes.length,
    }))
    .filter(section => section.recipes.length > 0)
}

export const PinnedScreen = observer(function PinnedScreen() {
  const { sections } = useStores().pins
  const openSearch = useOpenSearch()
  const scrollRef = useAnimatedRef()
  const [paging, setPaging] = useState({ rowCount: PAGE_SIZE, contentHeight: 0 })
  // Each page mounts in a background render, so it blocks neither the tab change nor the scroll.
  const mountedRowCount = useDeferredValue(paging.rowCount, 0)

  function mountNextPage({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const isNearEnd = contentSize.height - contentOffset.y < 2 * layoutMeasurement.height
    const hasLastPageAppeared = contentSize.height !== paging.contentHeight
    if (isNearEnd && hasLastPageAppeared) {
      setPaging({ rowCount: paging.rowCount + PAGE_SIZE, contentHeight: contentSize.height })
    }
  }

  return (
    <ScrollScreen title='Pinned' headerActions={<OpenPlanButton />} scrollRef={scrollRef} onScroll={mountNextPage}>
      <KeepAwake />
      {limitSections(sections, mountedRowCount).map(section => (
        <PinnedSection key={section.station} scrollRef={scrollRef} {...section} />
      ))}
      {sections.length === 0 && (
        <EmptyState
          title='Nothing pinned yet'
          message='Pin recipes by swiping or tapping the pin.'
          action={{ label: 'Browse recipes', icon: 'magnify', onPress: openSearch }}
        />
      )}
    </ScrollScreen>
  )
})
