import { StyleSheet } from 'react-native'

import { ScrollScreen } from '../components/core/Screen'
import { Text } from '../components/core/Text'
import { ChapterContents } from '../components/guide/ChapterContents'
import { useStores } from '../context/StoreContext'
import { CHAPTERS } from '../domain/guide/chapters'

export function GuideScreen() {
  const { gameVersion } = useStores().dataset.manifest

  return (
    <ScrollScreen title='Guide'>
      {CHAPTERS.map((chapter, index) => (
        <ChapterContents key={chapter.id} chapter={chapter} number={index + 1} />
      ))}
      <Text variant='caption' color='textSecondary' style={styles.footnote}>
        Prices are base values in game version {gameVersion}. Refiner times are for Normal mode.
      </Text>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  footnote: { textAlign: 'center' },
})
