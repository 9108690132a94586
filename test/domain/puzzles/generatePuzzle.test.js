import iconCodePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json'
import { validate as isUuid } from 'uuid'

import { removeDuplicates } from '../../../app/domain/collections'
import { findNumberRules } from '../../../app/domain/puzzles/findNumberRules'
import { generatePuzzle, PUZZLE_KINDS } from '../../../app/domain/puzzles/generatePuzzle'
import { GLYPH_ICONS } from '../../../app/domain/puzzles/patternPuzzles'
import { findRotationRules } from '../../../app/domain/puzzles/rotationRules'
import { solveCode } from '../../../app/domain/puzzles/solveCode'
import { fillUnknownTerm } from '../../../app/domain/puzzles/terms'

const SEED_COUNT = 10_000
const MAX_SHARE_DEVIATION = 0.03

const puzzles = Array.from({ length: SEED_COUNT }, (_, seed) => generatePuzzle(seed))
const numberPuzzles = puzzles.filter(puzzle => puzzle.notation === 'number')
const digitPuzzles = puzzles.filter(puzzle => puzzle.notation === 'digit')

const getAnswer = puzzle => puzzle.options[puzzle.answerIndex]
const getAnswerRank = puzzle => puzzle.options.filter(option => Number(option) < Number(getAnswer(puzzle))).length

function fitsRule({ prompt, notation }, option) {
  const terms = fillUnknownTerm(prompt, option)
  const rules = notation === 'number' ? findNumberRules(terms.map(Number)) : findRotationRules(terms, notation)
  return rules.length > 0
}

test('the same seed gives the same puzzle', () => {
  expect(puzzles.map(puzzle => generatePuzzle(puzzle.seed))).toEqual(puzzles)
})

test('requesting the kind that a seed selects gives the same puzzle', () => {
  const sample = puzzles.slice(0, 100)
  expect(sample.map(puzzle => generatePuzzle(puzzle.seed, puzzle.kind))).toEqual(sample)
})

test.each(PUZZLE_KINDS)('generates the requested kind %s', kind => {
  expect(removeDuplicates(puzzles.slice(0, 100).map(({ seed }) => generatePuzzle(seed, kind).kind))).toEqual([kind])
})

test('every seed gives its own UUID', () => {
  expect(removeDuplicates(puzzles.map(puzzle => puzzle.id).filter(isUuid))).toHaveLength(SEED_COUNT)
})

test('every prompt has one unknown term', () => {
  expect(puzzles.filter(puzzle => puzzle.prompt.filter(term => term === '?').length !== 1)).toEqual([])
})

test('the unknown term is the last, except in a missing-term puzzle', () => {
  expect(puzzles.filter(puzzle => (puzzle.prompt.at(-1) === '?') === (puzzle.kind === 'missing'))).toEqual([])
})

test('every puzzle has four unique options', () => {
  expect(puzzles.filter(({ options }) => options.length !== 4 || new Set(options).size !== 4)).toEqual([])
})

test('the answer is the only option that fits a rule', () => {
  const listFittingOptions = puzzle => puzzle.options.filter(option => fitsRule(puzzle, option))
  expect(puzzles.filter(puzzle => listFittingOptions(puzzle).join() !== getAnswer(puzzle))).toEqual([])
})

test('the solver gives the answer and explanation of every sequence and digit pattern first', () => {
  const solvablePuzzles = [...puzzles.filter(puzzle => puzzle.kind === 'sequence'), ...digitPuzzles]
  expect(solvablePuzzles.map(puzzle => solveCode(puzzle.prompt.join(' ')).solutions[0])).toMatchObject(
    solvablePuzzles.map(puzzle => ({ answer: getAnswer(puzzle), explanation: puzzle.explanation })),
  )
})

test('every explanation contains the answer', () => {
  expect(puzzles.filter(puzzle => !puzzle.explanation.includes(getAnswer(puzzle)))).toEqual([])
})

test('every term and option of a number puzzle is between 1 and 9999', () => {
  const texts = numberPuzzles.flatMap(puzzle => [...puzzle.prompt, ...puzzle.options])
  expect(removeDuplicates(texts.filter(text => !/^[1-9]\d{0,3}$/.test(text)))).toEqual(['?'])
})

test('a distractor differs from the answer by at most 7 or 30%', () => {
  const isDistant = (option, answer) => Math.abs(option - answer) > Math.max(7, 0.3 * answer)
  expect(numberPuzzles.filter(puzzle => puzzle.options.some(option => isDistant(option, getAnswer(puzzle))))).toEqual(
    [],
  )
})

test.each([
  ['kind', 3, puzzles.map(puzzle => puzzle.kind)],
  ['pair of kinds of consecutive seeds', 9, puzzles.slice(1).map(({ kind, seed }) => kind + puzzles[seed - 1].kind)],
  ['notation of a pattern', 3, puzzles.filter(puzzle => puzzle.kind === 'pattern').map(puzzle => puzzle.notation)],
  ['answer index', 4, puzzles.map(puzzle => puzzle.answerIndex)],
  ['rank of a number answer', 4, numberPuzzles.map(getAnswerRank)],
  ['rank of a digit code answer', 4, digitPuzzles.map(getAnswerRank)],
])('the %s is spread evenly over %i values', (description, valueCount, values) => {
  const shares = removeDuplicates(values).map(value => values.filter(other => other === value).length / values.length)
  expect(shares.filter(share => Math.abs(share - 1 / valueCount) < MAX_SHARE_DEVIATION)).toHaveLength(valueCount)
})

test('the 50 smallest seeds give 50 different prompts', () => {
  expect(removeDuplicates(puzzles.slice(0, 50).map(puzzle => puzzle.prompt.join()))).toHaveLength(50)
})

test('the icon font has every glyph', () => {
  expect(Object.values(GLYPH_ICONS).filter(iconName => !(iconName in iconCodePoints))).toEqual([])
})

test.each([-1, 2 ** 32, Number.MAX_SAFE_INTEGER])('accepts the seed %d', seed => {
  expect(generatePuzzle(seed).seed).toBe(seed)
})

test('rejects a seed that is not an integer', () => {
  expect(() => generatePuzzle(0.5)).toThrow('seed is 0.5, expected an integer')
})

test('rejects an unknown kind', () => {
  expect(() => generatePuzzle(1, 'riddle')).toThrow('kind is "riddle"')
})
