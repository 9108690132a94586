import { createAlternatingRule, createConstantRule, explainNextNumber, getNextNumber } from './numberRules'
import { ADD, DIVIDE, MULTIPLY } from './operations'
import { UNKNOWN_TERM } from './terms'

const TERM_COUNT = 5
/** Each of the two steps must appear twice. */
const ALTERNATING_TERM_COUNT = 6
const ALTERNATING_STEPS = [-7, -6, -5, -4, -3, -2, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]
/** The options are four of these multiples of the spacing, shifted so that one of them is the answer. */
const OPTION_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7]
/** A smaller answer could have a distractor below 1. */
const MIN_ANSWER = OPTION_OFFSETS.length
const MAX_GEOMETRIC_TERM = 2600
/** A spacing is at most this fraction of the answer, which keeps the distractors near it. */
const MAX_RELATIVE_SPACING = 1 / 25

function pickArithmeticSequence(random) {
  const step = random.pickInteger(3, 17)
  const smallest = random.pickInteger(MIN_ANSWER, 60)
  return random.pickValue([
    { rule: createConstantRule(ADD, step), first: smallest },
    { rule: createConstantRule(ADD, -step), first: smallest + step * (TERM_COUNT - 1) },
  ])
}

function pickGeometricSequence(random) {
  const ratio = random.pickValue([2, 2, 3, 3, 4])
  const growth = ratio ** (TERM_COUNT - 1)
  const smallest = random.pickInteger(
    Math.ceil(MIN_ANSWER / ratio),
    Math.min(45, Math.floor(MAX_GEOMETRIC_TERM / growth)),
  )
  const ascending = { rule: createConstantRule(MULTIPLY, ratio), first: smallest }
  const descending = { rule: createConstantRule(DIVIDE, ratio), first: smallest * growth }
  return smallest < MIN_ANSWER ? ascending : random.pickValue([ascending, descending])
}

function pickAlternatingSequence(random) {
  const firstStep = random.pickValue(ALTERNATING_STEPS)
  const secondStep = random.pickValue(ALTERNATING_STEPS.filter(step => Math.abs(step) !== Math.abs(firstStep)))
  // The bounds keep every term between MIN_ANSWER and 99: six longer terms do not fit on one line of a small phone.
  const steps = [firstStep, secondStep, firstStep, secondStep, firstStep]
  const sumSteps = clampStep => steps.reduce((sum, step) => sum + clampStep(step, 0), 0)
  return {
    rule: createAlternatingRule(firstStep, secondStep),
    first: random.pickInteger(MIN_ANSWER - sumSteps(Math.min), 99 - sumSteps(Math.max)),
    termCount: ALTERNATING_TERM_COUNT,
  }
}

/** The answer takes a random one of the sampled offsets, so its rank and its distance from the others reveal nothing. */
function pickDistractors(random, numbers, answer) {
  // Among even numbers an odd distractor would be excluded at a glance.
  const isUsable = spacing =>
    spacing <= answer * MAX_RELATIVE_SPACING && numbers.slice(1).every(number => number % spacing === 0)
  const spacing = [10, 5, 2].find(isUsable) ?? 1
  const [answerOffset, ...otherOffsets] = random.sampleValues(OPTION_OFFSETS, 4)
  return otherOffsets.map(offset => answer + (offset - answerOffset) * spacing)
}

/** Returns a puzzle draft. The unknown term is the last for the kind `sequence`, and an inner one for `missing`. */
export function draftNumberPuzzle(random, kind) {
  const pickSequence = random.pickValue([pickArithmeticSequence, pickGeometricSequence, pickAlternatingSequence])
  const { rule, first, termCount = TERM_COUNT } = pickSequence(random)
  const numbers = [first]
  while (numbers.length < termCount) numbers.push(getNextNumber(rule, numbers))
  const unknownIndex = kind === 'sequence' ? termCount - 1 : random.pickInteger(1, termCount - 2)

  return {
    notation: 'number',
    prompt: numbers.map((number, index) => (index === unknownIndex ? UNKNOWN_TERM : String(number))),
    answer: String(numbers[unknownIndex]),
    distractors: pickDistractors(random, numbers, numbers[unknownIndex]).map(String),
    explanation: explainNextNumber(rule, numbers.slice(0, unknownIndex)),
  }
}
