import { observer } from 'mobx-react-lite'
import { useCallback, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen } from '../components/core/Screen'
import { ChapterCover } from '../components/guide/ChapterCover'
import { ChapterRow } from '../components/guide/ChapterRow'
import { RowList } from '../components/list/RowList'
import { useStores } from '../context/StoreContext'
import { MAX_REFINER_SIZE } from '../domain/catalog/stations'
import { buildChapterRows } from '../domain/guide/chapterRows'
import { getChapter, getNextChapter, listSections } from '../domain/guide/chapters'
import { useNextFrameValue } from '../hooks/useNextFrameValue'
import { SPACING } from '../style/tokens'

/** A chapter can open at any section. This keeps the text still while the rows above it are first measured. */
const MAINTAIN_POSITION = { disabled: false }

export const GuideChapterScreen = observer(function GuideChapterScreen({ route, navigation }) {
  const { chapterId, sectionId } = route.params
  const { catalog, dataset, settings } = useStores()
  const { nameLang } = settings
  const listRef = useRef(null)
  const [selectedRefinerSize, selectRefinerSize] = useState(MAX_REFINER_SIZE)
  const refinerSize = useNextFrameValue(selectedRefinerSize)
  const [expandedRankingIds, setExpandedRankingIds] = useState([])

  const rows = useMemo(
    () =>
      buildChapterRows(catalog, listSections(dataset.guide, chapterId), { nameLang, refinerSize, expandedRankingIds }),
    [catalog, dataset, chapterId, nameLang, refinerSize, expandedRankingIds],
  )
  const sectionRowIndex = rows.findIndex(row => row.key === sectionId)
  const [isScrollPending, setIsScrollPending] = useState(sectionRowIndex > 0)

  const renderRow = useCallback(
    ({ item: row }) => (
      <ChapterRow
        row={row}
        onSelectRefinerSize={selectRefinerSize}
        onExpandRanking={rankingId => setExpandedRankingIds(rankingIds => [...rankingIds, rankingId])}
      />
    ),
    [],
  )

  // In FlashList 2.0, `initialScrollIndex` leaves the rows after the index at stale offsets, where they can overlap it.
  // `scrollToIndex` measures the rows above the section, after which its offset is exact.
  async function scrollToSection() {
    if (!isScrollPending) return
    await listRef.current?.scrollToIndex({ index: sectionRowIndex, animated: false })
    listRef.current?.scrollToOffset({ offset: listRef.current.getLayout(sectionRowIndex).y, animated: false })
    setIsScrollPending(false)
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
      <View style={[styles.list, isScrollPending && styles.hidden]}>
        <RowList
          listRef={listRef}
          rows={rows}
          renderItem={renderRow}
          onLoad={scrollToSection}
          maintainVisibleContentPosition={MAINTAIN_POSITION}
          ListFooterComponent={footer}
        />
      </View>
    </Screen>
  )
})

const styles = StyleSheet.create({
  list: { flex: 1 },
  hidden: { opacity: 0 },
  footer: { paddingTop: SPACING.section },
})
