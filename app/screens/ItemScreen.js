import { observer } from 'mobx-react-lite'
import { useCallback, useMemo, useRef, useState } from 'react'

import { Screen } from '../components/core/Screen'
import { ItemSummary } from '../components/item/ItemSummary'
import { RowList } from '../components/list/RowList'
import { usePane } from '../context/PaneContext'
import { useStores } from '../context/StoreContext'
import { buildItemPageSections, interleaveSections, ITEM_SECTION_IDS } from '../domain/rows/itemPageRows'
import { useNextFrameValue } from '../hooks/useNextFrameValue'
import { NotFoundScreen } from './NotFoundScreen'

const TWO_COLUMN_MIN_WIDTH = 640
const MAX_WIDTH = 960
const NO_ROWS = []

const ItemPage = observer(function ItemPage({ item }) {
  const { catalog, listOrder } = useStores()
  const { pinnedRecipeIds } = listOrder
  const hasTwoColumns = usePane().width >= TWO_COLUMN_MIN_WIDTH
  const listRef = useRef(null)
  const [expandedSectionIds, setExpandedSectionIds] = useState([])
  const expandSection = useCallback(sectionId => setExpandedSectionIds(ids => [...ids, sectionId]), [])

  const rows = useMemo(() => {
    const sections = buildItemPageSections(catalog, item.id, {
      pinnedRecipeIds,
      // Side by side, a long section does not push the other one down.
      expandedSectionIds: hasTwoColumns ? ITEM_SECTION_IDS : expandedSectionIds,
    })
    return hasTwoColumns ? interleaveSections(sections) : sections.flat()
  }, [catalog, item, pinnedRecipeIds, expandedSectionIds, hasTwoColumns])
  // The page opens with its summary, and the recipes follow in the next frame.
  const listedRows = useNextFrameValue(rows, NO_ROWS)

  return (
    <Screen title='Item' maxWidth={MAX_WIDTH}>
      <RowList
        key={hasTwoColumns}
        listRef={listRef}
        rows={listedRows}
        hasTwoColumns={hasTwoColumns}
        onShowAll={expandSection}
        ListHeaderComponent={<ItemSummary item={item} />}
      />
    </Screen>
  )
})

export function ItemScreen({ route }) {
  const item = useStores().catalog.itemsById.get(route.params.itemId)
  return item ? <ItemPage item={item} /> : <NotFoundScreen subject='Item' />
}
