import { observer } from 'mobx-react-lite'
import { useCallback, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen } from '../components/core/Screen'
import { ChapterCover } from '../components/guide/ChapterCover'
import { ChapterRow } from '../components/guide/ChapterRow'
import { RowList } from '../components/list/RowList'
import { useStores } from '../context/StoreContext'
import { buildChapterRows } from '../domain/guide/chapterRows'
import { getChapter, getNextChapter, listSections } from '../domain/guide/chapters'
import { SPACING } from '../style/tokens'

const LARGE_REFINER_SIZE = 3
/** A chapter can open at any section. This keeps the text still while the rows above it are first measured. */
const MAINTAIN_POSITION = { disabled: false }

export const GuideChapterScreen = observer(function GuideChapterScreen({ route, navigation }) {
  const { chapterId, sectionId } = route.params
  const { catalog, dataset, settings } = useStores()
  const { nameLang } = settings
  const listRef = useRef(null)
  const [refinerSize, setRefinerSize] = useState(LARGE_REFINER_SIZE)
  const [expandedRankingIds, setExpandedRankingIds] = useState([])

  const rows = useMemo(
    () =>
      buildChapterRows(catalog, listSections(dataset.guide, chapterId), { nameLang, refinerSize, expandedRankingIds }),
    [catalog, dataset, chapterId, nameLang, refinerSize, expandedRankingIds],
  )
  const [initialRowIndex] = useState(() => (sectionId ? rows.findIndex(row => row.key === sectionId) : undefined))

  const renderRow = useCallback(
    ({ item: row }) => (
      <ChapterRow
        row={row}
        onSelectRefinerSize={setRefinerSize}
        onExpandRanking={rankingId => setExpandedRankingIds(rankingIds => [...rankingIds, rankingId])}
      />
    ),
    [],
  )

  // `initialScrollIndex` estimates the heights of the rows above it, and can miss. `scrollToIndex` measures those
  // rows, after which the offset of the row is exact.
  async function alignInitialRow() {
    if (!initialRowIndex) return
    await listRef.current?.scrollToIndex({ index: initialRowIndex, animated: false })
    listRef.current?.scrollToOffset({ offset: listRef.current.getLayout(initialRowIndex).y, animated: false })
  }

  const nextChapter = getNextChapter(chapterId)
  const footer = nextChapter && (
    <View style={styles.footer}>
      <ChapterCover
        chapter={nextChapter}
        caption='Next chapter'
        onPress={() => navigation.replace('GuideChapter', { chapterId: nextChapter.id })}
      />
    </View>
  )

  return (
    <Screen title={getChapter(chapterId).title}>
      <RowList
        listRef={listRef}
        rows={rows}
        renderItem={renderRow}
        initialScrollIndex={initialRowIndex}
        onLoad={alignInitialRow}
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        ListFooterComponent={footer}
      />
    </Screen>
  )
})

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.section },
})
