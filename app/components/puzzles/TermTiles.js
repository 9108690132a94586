import { View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { CODE_LENGTH } from '../../domain/puzzles/rotationRules'
import { fillUnknownTerm, getSpokenTerms, splitTerm, UNKNOWN_TERM } from '../../domain/puzzles/terms'
import { createStylesHook } from '../../style/createStylesHook'
import { SPACING } from '../../style/tokens'
import { TermSymbol } from './TermSymbol'

const SYMBOL_COLORS = { given: 'text', unknown: 'primary', revealed: 'success' }
const UNKNOWN_CODE_SYMBOLS = Array(CODE_LENGTH).fill(UNKNOWN_TERM)

function Term({ term, notation, state }) {
  const styles = useStyles()
  const { isLargeText } = useLayout()
  const numberTileStyle = [styles.numberTile, isLargeText && styles.largeNumberTile]
  const renderTile = (symbol, index) => (
    <View key={index} style={[styles.tile, notation === 'number' ? numberTileStyle : styles.codeTile, styles[state]]}>
      <TermSymbol symbol={symbol} notation={notation} color={SYMBOL_COLORS[state]} />
    </View>
  )

  if (notation === 'number') return renderTile(term)
  const symbols = state === 'unknown' ? UNKNOWN_CODE_SYMBOLS : splitTerm(term, notation)
  return <View style={styles.code}>{symbols.map(renderTile)}</View>
}

/** Draws numbers side by side, and codes one above another. `answer`, if given, replaces the unknown term. */
export function TermTiles({ terms, notation, answer }) {
  const styles = useStyles()
  const { isLargeText } = useLayout()
  const visibleTerms = fillUnknownTerm(terms, answer ?? UNKNOWN_TERM)
  const unknownState = answer ? 'revealed' : 'unknown'

  return (
    <View
      accessible
      role='img'
      aria-label={`Code: ${getSpokenTerms(visibleTerms, notation)}`}
      style={[styles.terms, notation === 'number' ? styles.numbers : styles.codes, isLargeText && styles.largeTerms]}
    >
      {visibleTerms.map((term, index) => (
        <Term
          key={index}
          term={term}
          notation={notation}
          state={terms[index] === UNKNOWN_TERM ? unknownState : 'given'}
        />
      ))}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  terms: { alignSelf: 'center', width: '100%', gap: SPACING.tight },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', maxWidth: 440 },
  codes: { maxWidth: 264 },
  largeTerms: { maxWidth: 560 },
  code: { flexDirection: 'row', gap: 2 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.background,
    borderRadius: 8,
    backgroundColor: colors.background,
  },
  // Five tiles fill a line. Fewer take only part of the free space, so a wrapped tile does not stretch across the card.
  numberTile: { flexGrow: 1 / 5, minWidth: 36, maxWidth: '100%', minHeight: 58, paddingHorizontal: 3 },
  largeNumberTile: { paddingHorizontal: SPACING.gap },
  codeTile: { flex: 1, minHeight: 38 },
  unknown: { borderStyle: 'dashed', borderColor: colors.primary, backgroundColor: colors.surface },
  revealed: { borderColor: colors.success },
}))
