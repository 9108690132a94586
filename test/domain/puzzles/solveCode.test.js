import * as fc from 'fast-check'

import { solveCode } from '../../../app/domain/puzzles/solveCode'

test.each([
  '5040,720,120,24',
  '5040, 720, 120, 24, ?',
  '5040 720 120 24 = ?',
  '5040 720 120 24 ###',
  '5040-720-120-24-',
  '5040 - 720 -120 - 24 - ***',
  '5040 – 720 — 120 − 24 – …',
  '5040.720.120.24',
  '5040. 720. 120. 24',
  '  5040\t720\n120   24?',
  '5040 → 720 → 120 → 24 → XXX',
  '[5040; 720; 120; 24; __]',
  '5,040, 720, 120, 24',
  '５０４０、７２０、１２０、２４、？',
])('%j gives the same result as the plain code', codeText => {
  expect(solveCode(codeText)).toEqual(solveCode('5040 720 120 24'))
})

test('keeps leading zeros', () => {
  expect(solveCode('1702 7021 0217').terms).toEqual(['1702', '7021', '0217'])
})

test('reads a comma before three digits as a separator when that solves the code', () => {
  expect(solveCode('1, 2, 6, 24,120').solutions[0].answer).toBe('720')
})

test('does not join thousands into a number of more than nine digits', () => {
  expect(solveCode('1,000,000,001 1,000,000,002 1,000,000,003').solutions).toEqual([])
})

test('solves the largest accepted numbers exactly', () => {
  expect(solveCode('1 31622 999950884').solutions[0].answer).toBe(String(31622n ** 3n))
})

test.each(['', ' ', '- , ?'])('%j has no terms and no error', codeText => {
  expect(solveCode(codeText)).toEqual({ error: null, terms: [], solutions: [] })
})

test.each([
  ['a word', '1 2 six', /^Type only numbers/],
  ['an emoji', '1 2 🚀', /^Type only numbers/],
  ['an exponent', '1e3 1e4 1e5', /^Type only numbers/],
  ['a property name', '__proto__', /^Type only numbers/],
  ['a placeholder before a number', '2 4 ? 16', /before the missing one/],
  ['a negative first number', '-2 -4 -6', /no negative numbers/],
  ['a negative number after a comma', '7, 3, -1', /no negative numbers/],
  ['a decimal', '1.5 3 4.5', /whole numbers/],
  ['a huge number', `1 2 ${'9'.repeat(50)}`, /up to 9 digits/],
  ['too many numbers', '1 '.repeat(21), /up to 20 numbers/],
  ['100,000 characters', '1'.repeat(100_000), /Shorten it to 200 characters/],
])('explains why it rejects %s', (description, codeText, expectedPattern) => {
  expect(solveCode(codeText)).toEqual({ error: expect.stringMatching(expectedPattern), terms: [], solutions: [] })
})

test('any text gives only terms of digits', () => {
  const unit = fc.oneof(fc.constantFrom(...'0123456789 ,.-?*'), fc.string({ unit: 'binary', maxLength: 1 }))
  fc.assert(
    fc.property(fc.string({ unit }), codeText => {
      expect(solveCode(codeText).terms.join('')).toMatch(/^\d*$/)
    }),
    { numRuns: 2000 },
  )
})

test('no explanation of small numbers contains a value that is not an integer', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(8), { minLength: 3, maxLength: 4 }), numbers => {
      expect(JSON.stringify(solveCode(numbers.join(' ')).solutions)).not.toMatch(/NaN|Infinity|\d\.\d/)
    }),
    { numRuns: 5000 },
  )
})
