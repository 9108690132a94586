import { LANG_CODES } from '../../../app/domain/language/languages'
import { parseQuestion } from '../../../app/domain/question/parseQuestion'
import { VOCABULARIES } from '../../../app/domain/question/vocabulary'
import { getBaseLanguage } from '../../../app/domain/search/stemming'
import { getSearchIndex } from '../../fixtures/searchIndexes'

describe.each(LANG_CODES)('%s', nameLang => {
  const { phrases, numbers, shortNames } = VOCABULARIES[getBaseLanguage(nameLang)]
  const parse = question => parseQuestion(getSearchIndex(nameLang), question)

  test('has phrases for every intent that is not the default, and for the stations', () => {
    expect(Object.keys(phrases)).toEqual(
      expect.arrayContaining(['use', 'combine', 'value', 'profit', 'refiner', 'cooking']),
    )
  })

  test('resolves every short name to its item', () => {
    const pairs = Object.entries(shortNames).flatMap(([itemId, list]) => list.split(', ').map(name => [name, itemId]))
    expect(pairs.map(([name]) => [name, parse(name).itemIds.join()])).toEqual(pairs)
  })

  test('reads every number word as its value', () => {
    const pairs = numbers.split(/,\s*/).map(definition => definition.split('='))
    expect(pairs.map(([word]) => [word, String(parse(`${word} antimatter`).quantity)])).toEqual(pairs)
  })
})
