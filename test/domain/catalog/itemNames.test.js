import { getItemName } from '../../../app/domain/catalog/itemNames'
import { LANG_CODES } from '../../../app/domain/language/languages'
import { catalog } from '../../support/catalog'

test('a unique name has no qualifier', () => {
  expect(getItemName(catalog, 'oxygen', 'de')).toBe('Sauerstoff')
})

test('a name shared in one language is qualified by the English name', () => {
  expect(getItemName(catalog, 'dough', 'pl')).toBe('Ciasto (Dough)')
})

test.each(LANG_CODES)('every display name is unique in %s', nameLang => {
  const names = catalog.items.map(item => getItemName(catalog, item.id, nameLang))

  expect(new Set(names).size).toBe(catalog.items.length)
})
