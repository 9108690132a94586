import { formatPlainText, parseItemLinks } from '../../../app/domain/text/itemLinks'
import { catalog } from '../../support/catalog'

test('parseItemLinks splits text and links in order', () => {
  expect(parseItemLinks('[[salt]] and [[oxygen]].')).toEqual([
    { itemId: 'salt' },
    { text: ' and ' },
    { itemId: 'oxygen' },
    { text: '.' },
  ])
})

test('formatPlainText replaces links with names in the name language', () => {
  expect(formatPlainText('Add [[oxygen]].', catalog, 'de')).toBe('Add Sauerstoff.')
})

test('formatPlainText keeps the id of an item that the catalog lacks', () => {
  expect(formatPlainText('Add [[removed-item]].', catalog, 'en')).toBe('Add removed-item.')
})
