import { StyleSheet } from 'react-native'

import { GLYPH_ICONS } from '../../domain/puzzles/patternPuzzles'
import { UNKNOWN_TERM } from '../../domain/puzzles/terms'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

/** The four symbols of a code must stay on one line, because their positions are the puzzle. */
const TEXT_PROPS_BY_NOTATION = {
  number: { variant: 'title' },
  digit: { variant: 'title' },
  word: { variant: 'bodyBold', maxFontSizeMultiplier: 2 },
  glyph: { variant: 'title', maxFontSizeMultiplier: 1.4 },
}

/** One number, digit, word or glyph. */
export function TermSymbol({ symbol, notation, color }) {
  if (notation === 'glyph' && symbol !== UNKNOWN_TERM)
    return <Icon name={GLYPH_ICONS[symbol]} size={22} color={color} />
  return (
    <Text color={color} style={styles.text} {...TEXT_PROPS_BY_NOTATION[notation]}>
      {symbol}
    </Text>
  )
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%', textAlign: 'center' },
})
