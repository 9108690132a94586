import { findNumberRules } from './findNumberRules'
import { explainNextNumber, getNextNumber } from './numberRules'
import { CODE_LENGTH, explainRotation, findRotationRules, rotateTerm } from './rotationRules'
import { UNKNOWN_TERM } from './terms'

export const MIN_TERM_COUNT = 3
export const MAX_TERM_COUNT = 20

/** Every integer of up to 15 digits is exact in a double. */
const INTEGER_PATTERN = /^-?\d{1,15}$/
const DIGIT_CODE_PATTERN = /^\d{3,}$/

function solveNumbers(terms) {
  const numbers = terms.map(Number)
  return findNumberRules(numbers)
    .filter(rule => Number.isSafeInteger(getNextNumber(rule, numbers)))
    .map(rule => ({
      answer: String(getNextNumber(rule, numbers)),
      explanation: explainNextNumber(rule, numbers),
      notation: 'number',
    }))
}

function solveRotation(terms) {
  if (!terms.every(term => DIGIT_CODE_PATTERN.test(term))) return []
  return findRotationRules(terms, 'digit').map(rule => ({
    answer: rotateTerm(rule, terms.at(-1), 'digit'),
    explanation: explainRotation(rule, terms.at(-1), 'digit'),
    notation: 'digit',
  }))
}

function listSolutions(terms) {
  const termLengths = terms.map(term => term.length)
  const mayOmitLeadingZeros = Math.max(...termLengths) === CODE_LENGTH && Math.min(...termLengths) < CODE_LENGTH
  if (!mayOmitLeadingZeros) return [...solveRotation(terms), ...solveNumbers(terms)]
  // The player may have typed 0921 as 921. That is less likely than a rule that fits the numbers as typed.
  return [...solveNumbers(terms), ...solveRotation(terms.map(term => term.padStart(CODE_LENGTH, '0')))]
}

/**
 * Returns `[{ answer, explanation, notation }]` for the term after `sequenceTerms`: each answer once, most likely
 * first. Terms are integer strings, optionally followed by "?". Any other input has no solutions.
 */
export function solveSequence(sequenceTerms) {
  const terms = sequenceTerms.at(-1) === UNKNOWN_TERM ? sequenceTerms.slice(0, -1) : sequenceTerms
  if (terms.length < MIN_TERM_COUNT || terms.length > MAX_TERM_COUNT) return []
  if (!terms.every(term => INTEGER_PATTERN.test(term))) return []

  const solutions = listSolutions(terms)
  return solutions.filter(
    solution => solution === solutions.find(other => Number(other.answer) === Number(solution.answer)),
  )
}
