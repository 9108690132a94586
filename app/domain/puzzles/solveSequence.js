import { findNumberRules } from './findNumberRules'
import { explainNextNumber, getNextNumber } from './numberRules'
import { CODE_LENGTH, explainRotation, findRotationRules, rotateTerm } from './rotationRules'

export const MIN_TERM_COUNT = 3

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
 * Returns `[{ answer, explanation, notation }]` for the term after `terms`, which are strings of digits. Each answer
 * appears once, most likely first.
 */
export function solveSequence(terms) {
  if (terms.length < MIN_TERM_COUNT) return []
  const solutions = listSolutions(terms)
  return solutions.filter(
    solution => solution === solutions.find(other => Number(other.answer) === Number(solution.answer)),
  )
}
