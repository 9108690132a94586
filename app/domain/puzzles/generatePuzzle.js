import { v4 as createUuid } from 'uuid'

import { findNumberRules } from './findNumberRules'
import { draftNumberPuzzle } from './numberPuzzles'
import { draftPatternPuzzle } from './patternPuzzles'
import { createRandom } from './random'
import { fillUnknownTerm } from './terms'

export const PUZZLE_KINDS = ['sequence', 'pattern', 'missing']

const UUID_BYTE_COUNT = 16

/** A rotation has one continuation, but a number rule can fit a numeric distractor by coincidence. */
function isAmbiguous({ notation, prompt, distractors }) {
  if (notation === 'word' || notation === 'glyph') return false
  return distractors.some(distractor => findNumberRules(fillUnknownTerm(prompt, distractor).map(Number)).length > 0)
}

/** Returns `{ notation, prompt, answer, distractors, explanation }`, where only `answer` fits a rule of the solver. */
function draftPuzzle(random, kind) {
  const draft = kind === 'pattern' ? draftPatternPuzzle(random) : draftNumberPuzzle(random, kind)
  return isAmbiguous(draft) ? draftPuzzle(random, kind) : draft
}

/**
 * Returns `{ id, kind, seed, notation, prompt, options, answerIndex, explanation }`. One term of `prompt` is "?".
 * Without `requestedKind` the seed selects the kind. `generatePuzzle(puzzle.seed, puzzle.kind)` reproduces any puzzle.
 */
export function generatePuzzle(seed, requestedKind = null) {
  if (!Number.isInteger(seed)) throw new RangeError(`seed is ${seed}, expected an integer`)
  const random = createRandom(seed)
  // This is drawn even when it is unused, so that the later values do not depend on `requestedKind` being given.
  const randomKind = random.pickValue(PUZZLE_KINDS)
  const kind = requestedKind ?? randomKind
  if (!PUZZLE_KINDS.includes(kind))
    throw new RangeError(`kind is "${kind}", expected one of ${PUZZLE_KINDS.join(', ')}`)

  const { answer, distractors, ...fields } = draftPuzzle(random, kind)
  const answerIndex = random.pickInteger(0, distractors.length)
  const options = [...distractors.slice(0, answerIndex), answer, ...distractors.slice(answerIndex)]
  const idBytes = Uint8Array.from({ length: UUID_BYTE_COUNT }, () => random.pickInteger(0, 255))
  return { id: createUuid({ random: idBytes }), kind, seed, options, answerIndex, ...fields }
}
