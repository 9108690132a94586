import * as fc from 'fast-check'

import { answerQuestion } from '../../../app/domain/ask/answers'
import { EXAMPLE_QUESTIONS } from '../../../app/domain/ask/exampleQuestions'
import { JUNK_FRAGMENTS, junkText } from '../../fixtures/junkText'
import { getSearchIndex } from '../../fixtures/searchIndexes'

const searchIndex = getSearchIndex('en')

test.each(EXAMPLE_QUESTIONS)('the example "$question" has the intent $intent', ({ question, intent }) => {
  expect(answerQuestion(searchIndex, question).intent).toBe(intent)
})

test('any text gets an answer', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.constantFrom(...JUNK_FRAGMENTS), junkText)), fragments => {
      expect(answerQuestion(searchIndex, fragments.join(' ')).text).not.toBe('')
    }),
    { numRuns: 500 },
  )
})
