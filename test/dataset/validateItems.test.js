import { dataset } from '../../app/dataset'
import { validateEdit } from './editDataset'

test.each([
  ['no English name', { names: { de: 'Salz' } }, 'names.en is undefined, expected a non-empty string'],
  ['an empty translation', { names: { en: 'Salt', de: '' } }, 'names.de is "", expected a non-empty string'],
  ['an unknown language', { names: { en: 'Salt', jp: '塩' } }, 'names has the unknown language code "jp"'],
  ['an unknown group', { group: 'spices' }, 'group is "spices", expected the id of a group'],
  ['a malformed colour', { color: '#fff' }, 'color is "#fff", expected lowercase #rrggbb'],
  [
    'an unknown icon',
    { iconKey: 'salt-cellar' },
    'iconKey is "salt-cellar", expected symbol, symbol-activated or a MaterialCommunityIcons name',
  ],
  [
    'a symbol icon and no symbol',
    { symbol: undefined },
    'symbol is undefined, expected a non-empty string, because iconKey is "symbol"',
  ],
  ['no description', { description: undefined }, 'description.en is undefined, expected a non-empty string'],
  [
    'a link to an unknown item',
    { description: { en: 'See [[zzqx]].' } },
    'description.en links to the unknown item "zzqx"',
  ],
  [
    'a plural suffix on a link',
    { description: { en: 'See [[warp-cell]]s.' } },
    'description.en appends "s" to the link to "warp-cell"',
  ],
  ['an unclosed link', { description: { en: 'See [[gold].' } }, 'description.en has a malformed link'],
  ['a link that is not an id', { description: { en: 'See [[Gold]].' } }, 'description.en has a malformed link'],
  ['a negative value', { baseValue: -1 }, 'baseValue is -1, expected null or a number of at least 0'],
  ['an unknown availability', { availability: 'often' }, 'availability is "often", expected one of common, rare, none'],
  [
    'a variant on a unique name',
    { variant: 'Coarse' },
    'variant is "Coarse", expected none, because names.en is unique',
  ],
])('rejects an item with %s', (_, changes, expectedError) => {
  expect(validateEdit('items', 'salt', changes)).toContain(`item "salt": ${expectedError}`)
})

test('accepts an item with only an English name', () => {
  expect(validateEdit('items', 'salt', { names: { en: 'Salt' } })).toEqual([])
})

test.each([
  ['no variant', undefined],
  ['the variant of another item', 'With Lithium'],
])('rejects a shared English name with %s', (_, variant) => {
  expect(validateEdit('items', 'reality-anchor', { variant })).toContain(
    `item "reality-anchor": variant is ${JSON.stringify(variant)}, expected a label that is unique among the items named "Reality Anchor"`,
  )
})

test('rejects a duplicate item id', () => {
  expect(validateEdit('items', 'salt', { id: 'gold' })).toContain('item "gold": duplicate id')
})

test('rejects an id that a link cannot contain', () => {
  expect(validateEdit('items', 'salt', { id: 'Sea Salt' })).toContain(
    'item "Sea Salt": id is "Sea Salt", expected a kebab-case string',
  )
})

test('names a record without an id by its index', () => {
  expect(validateEdit('items', dataset.items[3].id, { id: undefined })).toContain(
    'item at index 3: id is undefined, expected a kebab-case string',
  )
})
