import * as fc from 'fast-check'

import { answerQuestion } from '../../../app/domain/ask/answers'
import { EXAMPLE_QUESTIONS } from '../../../app/domain/ask/exampleQuestions'
import { getSearchIndex } from '../../fixtures/searchIndexes'

const searchIndex = getSearchIndex('en')

test.each(EXAMPLE_QUESTIONS)('the example "$question" has the intent $intent', ({ question, intent }) => {
  expect(answerQuestion(searchIndex, question).intent).toBe(intent)
})

test('any text gets an answer', () => {
  const words = [
    '__proto__',
    '(.*',
    '[[',
    '🚀',
    '+',
    '0',
    '2k',
    'from',
    'profit',
    'cook',
    'portable refiner',
    'salt',
    'nanites',
  ]
  const fragment = fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'binary' }))
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      expect(answerQuestion(searchIndex, fragments.join(' ')).text).not.toBe('')
    }),
    { numRuns: 500 },
  )
})
