import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { Button } from '../components/core/Button'
import { Chip, ChipRow } from '../components/core/Chip'
import { ScrollScreen } from '../components/core/Screen'
import { PuzzleCard } from '../components/puzzles/PuzzleCard'
import { PuzzleFeedback } from '../components/puzzles/PuzzleFeedback'
import { PuzzleLayout } from '../components/puzzles/PuzzleLayout'
import { PuzzleOptions } from '../components/puzzles/PuzzleOptions'
import { Streak } from '../components/puzzles/Streak'
import { useLayout } from '../context/LayoutContext'
import { useStores } from '../context/StoreContext'
import { useOpenPage } from '../hooks/useOpenPage'
import { SPACING } from '../style/tokens'

const KIND_CHIPS = [
  { kind: null, label: 'Mixed' },
  { kind: 'sequence', label: 'Sequence' },
  { kind: 'pattern', label: 'Pattern' },
  { kind: 'missing', label: 'Missing term' },
]

export const PuzzlesScreen = observer(function PuzzlesScreen() {
  const { puzzle, selectedKind, streak, isAnswered, isCorrect, selectKind, startNewPuzzle } = useStores().puzzles
  const openPage = useOpenPage()
  const scrollRef = useRef(null)
  const animated = !useReducedMotion()
  const { isShort, isLargeText } = useLayout()
  // A phone in landscape has too little height for the options below the puzzle.
  const isSideBySide = isShort && !isLargeText

  // In one column, on a small screen or with large text, the feedback appears below the visible area.
  function scrollToFeedback(event) {
    if (isSideBySide) return
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y - SPACING.screen, animated })
  }

  function showNewPuzzle() {
    startNewPuzzle()
    scrollRef.current.scrollTo({ y: 0, animated })
  }

  return (
    <ScrollScreen title='Puzzles' headerActions={<Streak count={streak} />} scrollRef={scrollRef}>
      <ChipRow>
        {KIND_CHIPS.map(({ kind, label }) => (
          <Chip key={label} label={label} isSelected={kind === selectedKind} onPress={() => selectKind(kind)} />
        ))}
      </ChipRow>
      <PuzzleLayout isSideBySide={isSideBySide} card={<PuzzleCard puzzle={puzzle} isAnswered={isAnswered} />}>
        <PuzzleOptions />
        {isAnswered && (
          <PuzzleFeedback isCorrect={isCorrect} explanation={puzzle.explanation} onLayout={scrollToFeedback} />
        )}
        <Button
          variant={isAnswered ? 'primary' : 'secondary'}
          label='New puzzle'
          icon='refresh'
          onPress={showNewPuzzle}
        />
        <Button
          variant='secondary'
          label='Solve a code from your game'
          icon='key-variant'
          onPress={() => openPage('Solver')}
        />
      </PuzzleLayout>
    </ScrollScreen>
  )
})
