import path from 'node:path'

import { LANG_CODES } from '../../../app/domain/language/languages'
import { parseQuestion } from '../../../app/domain/question/parseQuestion'
import { foldWords } from '../../../app/domain/search/normalization'
import { evaluateLabelledQuestions } from '../../fixtures/labelledQuestions'
import { getSearchIndex } from '../../fixtures/searchIndexes'
import { catalog } from '../../support/catalog'

const evaluateFile = fileName => evaluateLabelledQuestions(path.join(__dirname, '../../fixtures/questions', fileName))

test('parses every example question as labelled', () => {
  expect(evaluateFile('examples.txt').filter(result => !result.isCorrect)).toEqual([])
})

describe.each(['set1.txt', 'set2.txt', 'set3.txt', 'set4.txt'])('%s', fileName => {
  test.each([
    ['isSubjectCorrect', 0.95],
    ['isCorrect', 0.9],
  ])('%s holds for a share of at least %d', (field, minShare) => {
    const results = evaluateFile(fileName)
    expect(results.filter(result => result[field]).length / results.length).toBeGreaterThanOrEqual(minShare)
  })
})

test.each(LANG_CODES)('reads every %s name as a request to make that item', nameLang => {
  const getFoldedName = itemId => foldWords(catalog.itemsById.get(itemId).names[nameLang])
  const isMisread = item => {
    const { intent, itemIds, quantity } = parseQuestion(getSearchIndex(nameLang), item.names[nameLang])
    return intent !== 'make' || quantity !== null || itemIds.map(getFoldedName).join() !== getFoldedName(item.id)
  }
  expect(catalog.items.filter(isMisread).map(item => item.id)).toEqual([])
})
