import * as fc from 'fast-check'

import { solveSequence } from '../../../app/domain/puzzles/solveSequence'
import gameCodes from '../../fixtures/puzzles.json'

const listAnswers = text => solveSequence(text.split(' ')).map(solution => solution.answer)

test.each(gameCodes)('the game code $terms has the single answer $expectedAnswer', ({ terms, expectedAnswer }) => {
  expect(listAnswers(terms.join(' '))).toEqual([expectedAnswer])
})

test.each([
  ['4 11 18', 'Each number is 7 more than the one before it.\n18 + 7 = 25'],
  ['30 21 12', 'Each number is 9 less than the one before it.\n12 − 9 = 3'],
  ['0 0 0', 'Every number is the same.\n0 + 0 = 0'],
  ['3 6 12 24', 'Each number is twice the one before it.\n24 × 2 = 48'],
  ['4 12 36 108', 'Each number is 3 times the one before it.\n108 × 3 = 324'],
  ['512 128 32', 'Each number is the one before it divided by 4.\n32 ÷ 4 = 8'],
  ['1 2 6 24 120', 'The step changes by 1 each time: ×2, ×3, ×4 and so on.\n120 × 6 = 720'],
  ['5040 720 120 24', 'The step changes by 1 each time: ÷7, ÷6, ÷5 and so on.\n24 ÷ 4 = 6'],
  ['99 92 86 81', 'The step changes by 1 each time: −7, −6, −5 and so on.\n81 − 4 = 77'],
  ['1 4 9 16', 'The step changes by 2 each time: +3, +5, +7 and so on.\n16 + 9 = 25'],
  ['23 45 89 177', 'Each time, multiply by 2, then subtract 1.\n177 × 2 − 1 = 353'],
  ['2 7 22 67', 'Each time, multiply by 3, then add 1.\n67 × 3 + 1 = 202'],
  ['1 5 3 7 5 9', 'Two steps take turns: add 4, then subtract 2.\n9 − 2 = 7'],
  ['3 5 8 13 21', 'Each number is the sum of the two before it.\n21 + 13 = 34'],
  ['9780 7809 8097', 'Each time, the first digit moves to the end.\n8097 becomes 0978.'],
  ['6543 3654 4365', 'Each time, the last digit moves to the front.\n4365 becomes 5436.'],
])('explains %s with its own numbers', (text, expectedExplanation) => {
  expect(solveSequence(text.split(' '))[0].explanation).toBe(expectedExplanation)
})

test('lists every answer, with the simplest rule first', () => {
  expect(listAnswers('1 2 4')).toEqual(['8', '7'])
})

test('lists an answer once when several rules give it', () => {
  expect(listAnswers('1111 1111 1111 1111')).toEqual(['1111'])
})

test('continues below zero', () => {
  expect(listAnswers('9 6 3 0')).toEqual(['-3'])
})

test('restores the leading zero of a rotated code', () => {
  expect(listAnswers('1092 921 9210')).toEqual(['2109'])
})

test.each([
  ['0012 0120 1200', ['2001', '12000']],
  ['12 120 1200', ['12000', '2001']],
])('ranks a rotation first only if its leading zeros were typed: %s', (text, expectedAnswers) => {
  expect(listAnswers(text)).toEqual(expectedAnswers)
})

test.each([
  ['two numbers', '2 4'],
  ['three numbers that confirm no rule', '23 45 89'],
  ['numbers that follow no rule', '4 9 1 77 12'],
  ['a rule that fails at the last number', '2 4 8 16 33'],
  ['a fractional answer', '8 4 2 1'],
  ['a division by zero', '24 6 2 1 1'],
])('has no solution for %s', (description, text) => {
  expect(listAnswers(text)).toEqual([])
})

test('continues any sequence whose step changes by a constant', () => {
  const coefficient = fc.integer({ min: -99, max: 99 })
  fc.assert(
    fc.property(coefficient, coefficient, coefficient, (quadratic, linear, constant) => {
      const getTerm = index => String(quadratic * index ** 2 + linear * index + constant)
      expect(listAnswers([0, 1, 2, 3, 4].map(getTerm).join(' '))).toEqual([getTerm(5)])
    }),
  )
})
