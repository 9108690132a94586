import * as fc from 'fast-check'

import { LANG_CODES } from '../../../app/domain/language/languages'
import { MAX_QUESTION_LENGTH, parseQuestion } from '../../../app/domain/question/parseQuestion'
import { suggestItems } from '../../../app/domain/question/suggestItems'
import { junkText } from '../../fixtures/junkText'
import { getSearchIndex } from '../../fixtures/searchIndexes'
import { catalog } from '../../support/catalog'

const MIN_ITEM_COUNTS = { unknown: 0, profit: 0, make: 1, use: 1, value: 1, combine: 2 }

function checkJunkQuestions(checkQuestion) {
  const property = fc.property(fc.constantFrom(...LANG_CODES), junkText, (nameLang, question) => {
    checkQuestion(getSearchIndex(nameLang), question)
  })
  fc.assert(property, { numRuns: 400 })
}

test('any text gives an intent with enough catalog items', () => {
  checkJunkQuestions((searchIndex, question) => {
    const { intent, itemIds } = parseQuestion(searchIndex, question)
    expect(itemIds.filter(itemId => catalog.itemsById.has(itemId)).length).toBeGreaterThanOrEqual(
      MIN_ITEM_COUNTS[intent],
    )
  })
})

test('any text gives a quantity that is null or a positive integer', () => {
  checkJunkQuestions((searchIndex, question) => {
    expect(String(parseQuestion(searchIndex, `${question} gold`).quantity)).toMatch(/^(null|[1-9]\d*)$/)
  })
})

test('any text gives at most 5 suggestions', () => {
  checkJunkQuestions((searchIndex, question) => {
    expect(suggestItems(searchIndex, question).length).toBeLessThanOrEqual(5)
  })
})

test.each(['__proto__', 'constructor', 'hasOwnProperty'])('the property name %s is unknown', question => {
  expect(parseQuestion(getSearchIndex('en'), question)).toMatchObject({ intent: 'unknown', itemIds: [] })
})

test('text beyond MAX_QUESTION_LENGTH is ignored', () => {
  const question = 'gold'.padEnd(MAX_QUESTION_LENGTH).padEnd(100_000, 'silver ')
  expect(parseQuestion(getSearchIndex('en'), question).itemIds).toEqual(['gold'])
})
