import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useStores } from '../../context/StoreContext'
import { getSpokenTerm, splitTerm } from '../../domain/puzzles/terms'
import { playHaptic } from '../../haptics'
import { createStylesHook } from '../../style/createStylesHook'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Icon } from '../core/Icon'
import { CORRECT, INCORRECT } from './outcomes'
import { TermSymbol } from './TermSymbol'

function Option({ term, notation, outcome, disabled, onPress }) {
  const styles = useStyles()
  const { isLargeText } = useLayout()
  const spokenTerm = getSpokenTerm(term, notation)

  return (
    <Card
      aria-label={outcome ? `${spokenTerm}, ${outcome.optionLabel}` : spokenTerm}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.option,
        notation === 'number' ? styles.numberOption : styles.codeOption,
        isLargeText && styles.largeOption,
        outcome && styles[outcome.color],
      ]}
    >
      {splitTerm(term, notation).map(symbol => (
        <TermSymbol
          key={symbol}
          symbol={symbol}
          notation={notation}
          color={outcome?.color ?? (disabled ? 'textSecondary' : 'text')}
        />
      ))}
      {outcome && (
        <View style={styles.badge}>
          <Icon name={outcome.icon} color={outcome.color} />
        </View>
      )}
    </Card>
  )
}

export const PuzzleOptions = observer(function PuzzleOptions() {
  const styles = useStyles()
  const { puzzle, chosenIndex, isAnswered, chooseOption } = useStores().puzzles

  function getOutcome(optionIndex) {
    if (isAnswered && optionIndex === puzzle.answerIndex) return CORRECT
    return optionIndex === chosenIndex ? INCORRECT : null
  }

  function submitAnswer(optionIndex) {
    chooseOption(optionIndex)
    playHaptic()
  }

  return (
    <View role='group' aria-label='Answers' style={styles.options}>
      {puzzle.options.map((term, index) => (
        <Option
          key={index}
          term={term}
          notation={puzzle.notation}
          outcome={getOutcome(index)}
          disabled={isAnswered}
          onPress={() => submitAnswer(index)}
        />
      ))}
    </View>
  )
})

const useStyles = createStylesHook(colors => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
    minHeight: 56,
    paddingHorizontal: 2,
  },
  numberOption: { flexBasis: '40%' },
  // The codes of a puzzle have the same symbols and so the same width. They form one column when two do not fit.
  codeOption: { minWidth: '40%' },
  largeOption: { gap: SPACING.screen, maxWidth: '100%', paddingHorizontal: SPACING.card },
  success: { borderColor: colors.success },
  error: { borderColor: colors.error },
  badge: { position: 'absolute', top: -9, right: -7, borderRadius: 16, backgroundColor: colors.background },
}))
