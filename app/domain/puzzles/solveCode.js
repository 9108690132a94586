import { solveSequence } from './solveSequence'

export const MAX_TERM_COUNT = 20
const MAX_CODE_TEXT_LENGTH = 200
/** With this limit no rule's answer exceeds `Number.MAX_SAFE_INTEGER`. */
const MAX_DIGIT_COUNT = 9

// The game has no negative numbers, so a dash is a separator. So is a full stop, which every number pad has.
const SEPARATOR_PATTERN = /[\s,.;:/|=>→()[\]、。・ー−\p{Pd}]+/u
const PLACEHOLDER_PATTERN = /[?*#_x]+/giu
const THOUSANDS_SEPARATOR_PATTERN = /(\d),(?=\d{3}(?!\d))/g
/** A dash directly before a digit is a minus sign at the start of the text and after a comma. */
const MINUS_SIGN_PATTERN = /(^|,)\s*[-−]\d/
const DIGITS_PATTERN = /^\d+$/

/** Returns the tokens of `text`, with "?" for each placeholder and without the placeholders at the end. */
function splitTokens(text) {
  const tokens = text.replace(PLACEHOLDER_PATTERN, ' ? ').split(SEPARATOR_PATTERN).filter(Boolean)
  while (tokens.at(-1) === '?') tokens.pop()
  return tokens
}

/** A full stop between digits is a decimal point if something else separates the numbers. */
function hasDecimalPoint(text) {
  return /\d\.\d/.test(text) && /\d[^\d.]+\d/.test(text)
}

function findError(text, tokens) {
  if (tokens.some(token => token !== '?' && !DIGITS_PATTERN.test(token))) {
    return 'Type only numbers, with a space, comma or dash between them.'
  }
  if (tokens.includes('?')) return 'Type only the numbers that come before the missing one.'
  if (MINUS_SIGN_PATTERN.test(text)) return 'Leave out the minus sign. The game’s codes have no negative numbers.'
  if (hasDecimalPoint(text)) return 'Type whole numbers only. The game’s codes have no decimals.'
  if (tokens.some(token => token.length > MAX_DIGIT_COUNT)) {
    return `A number can have up to ${MAX_DIGIT_COUNT} digits. Put a space, comma or dash between numbers.`
  }
  if (tokens.length > MAX_TERM_COUNT) return `Type up to ${MAX_TERM_COUNT} numbers.`
  return null
}

function createErrorResult(error) {
  return { error, terms: [], solutions: [] }
}

/** Solves a code as the player typed it. Returns `{ error, terms, solutions }`; `error` is a message or null. */
export function solveCode(codeText) {
  if (codeText.length > MAX_CODE_TEXT_LENGTH) {
    return createErrorResult(`That’s too long for a code. Shorten it to ${MAX_CODE_TEXT_LENGTH} characters.`)
  }
  const text = codeText.normalize('NFKC')
  const tokens = splitTokens(text)
  const error = findError(text, tokens)
  if (error) return createErrorResult(error)

  // "5,040" is two numbers or one. It is read as one only if that solves the code and two does not.
  const readings = [tokens, splitTokens(text.replace(THOUSANDS_SEPARATOR_PATTERN, '$1'))]
  const results = readings
    .filter(terms => !findError(text, terms))
    .map(terms => ({ error: null, terms, solutions: solveSequence(terms) }))
  return results.find(result => result.solutions.length > 0) ?? results[0]
}
