import { CODE_LENGTH, explainRotation, rotateTerm, ROTATION_RULES } from './rotationRules'
import { joinSymbols, splitTerm, UNKNOWN_TERM } from './terms'

/** The MaterialCommunityIcons name of each glyph, by its spoken name. */
export const GLYPH_ICONS = {
  star: 'star-four-points',
  moon: 'moon-waning-crescent',
  sun: 'white-balance-sunny',
  triangle: 'triangle-outline',
  hexagon: 'hexagon-outline',
  drop: 'water',
  bolt: 'lightning-bolt',
  fish: 'fish',
  tree: 'pine-tree',
  rocket: 'rocket',
}

const SYMBOLS_BY_NOTATION = {
  digit: [...'0123456789'],
  word: ['arc', 'fog', 'gas', 'hub', 'ice', 'ion', 'jet', 'ore', 'pod', 'ray', 'sky', 'sun'],
  glyph: Object.keys(GLYPH_ICONS),
}

const VISIBLE_TERM_COUNT = 3

function swapSymbols(symbols, symbolA, symbolB) {
  const replacements = { [symbolA]: symbolB, [symbolB]: symbolA }
  return symbols.map(symbol => replacements[symbol] ?? symbol)
}

/** Swaps one pair, the other pair, and both. Every option then resembles the other three as much as the answer does. */
function pickDistractors(random, answerSymbols) {
  const [symbolA, symbolB, symbolC, symbolD] = random.sampleValues(answerSymbols, CODE_LENGTH)
  const firstPairSwapped = swapSymbols(answerSymbols, symbolA, symbolB)
  return [
    firstPairSwapped,
    swapSymbols(answerSymbols, symbolC, symbolD),
    swapSymbols(firstPairSwapped, symbolC, symbolD),
  ]
}

/** Returns the draft of a puzzle whose code of four different symbols rotates by one position per term. */
export function draftPatternPuzzle(random) {
  const notation = random.pickValue(Object.keys(SYMBOLS_BY_NOTATION))
  const rule = random.pickValue(ROTATION_RULES)
  const terms = [joinSymbols(random.sampleValues(SYMBOLS_BY_NOTATION[notation], CODE_LENGTH), notation)]
  while (terms.length < VISIBLE_TERM_COUNT) terms.push(rotateTerm(rule, terms.at(-1), notation))
  const answer = rotateTerm(rule, terms.at(-1), notation)

  return {
    notation,
    prompt: [...terms, UNKNOWN_TERM],
    answer,
    distractors: pickDistractors(random, splitTerm(answer, notation)).map(symbols => joinSymbols(symbols, notation)),
    explanation: explainRotation(rule, terms.at(-1), notation),
  }
}
