import { createCookbookAnswer } from '../../../app/domain/ask/cookbookAnswer'
import { LANG_CODES } from '../../../app/domain/language/languages'
import { parseDeepLink } from '../../../app/domain/links/deepLinks'
import { createSearchEntry } from '../../../app/domain/system/searchEntries'
import { formatPlainText } from '../../../app/domain/text/itemLinks'
import { catalog } from '../../support/catalog'

function createEntry(itemId, nameLang = 'en') {
  return createSearchEntry(catalog, catalog.itemsById.get(itemId), nameLang)
}

test('the URL opens the page of the item', () => {
  expect(parseDeepLink(createEntry('chlorine').url)).toEqual({ type: 'item', id: 'chlorine' })
})

test('the spoken summary is the cookbook answer in plain text', () => {
  const { text } = createCookbookAnswer(catalog, { intent: 'make', itemIds: ['chlorine'], quantity: null })
  expect(createEntry('chlorine', 'de').spokenSummary).toBe(formatPlainText(text, catalog, 'de'))
})

test('the spoken summary gives every input with its quantity', () => {
  expect(createEntry('stasis-device').spokenSummary).toContain(
    '1 Quantum Processor, 1 Cryogenic Chamber and 1 Iridesite',
  )
})

test('a translated item also has its English name', () => {
  expect(createEntry('chlorine', 'de')).toMatchObject({ title: 'Chlor', names: ['Chlor', 'Chlorine'] })
})

test.each([
  ['chlorine', true],
  ['abyssal-crab', false],
])('hasRecipe of %s is %s', (itemId, hasRecipe) => {
  expect(createEntry(itemId).hasRecipe).toBe(hasRecipe)
})

test.each(LANG_CODES)('every spoken summary in %s is a sentence without markup', nameLang => {
  const summaries = catalog.items.map(item => createEntry(item.id, nameLang).spokenSummary)
  expect(summaries.filter(summary => !summary.includes('.') || /\[\[|undefined|NaN/.test(summary))).toEqual([])
})
