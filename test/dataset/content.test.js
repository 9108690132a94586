import { dataset } from '../../app/dataset'
import { LANG_CODES } from '../../app/domain/language/languages'
import { parseItemLinks } from '../../app/domain/text/itemLinks'
import { catalog } from '../support/catalog'

function findItemIds(predicate) {
  return dataset.items.filter(predicate).map(item => item.id)
}

function getUnlinkedDescription(item) {
  return parseItemLinks(item.description.en)
    .map(segment => segment.text ?? '')
    .join('')
}

test('has 965 items', () => {
  expect(dataset.items).toHaveLength(965)
})

test.each(['items', 'groups', 'categories'])('all %s have a name in every language', fileName => {
  expect(dataset[fileName].filter(record => LANG_CODES.some(langCode => !record.names[langCode]))).toEqual([])
})

test('lists the most used groups first', () => {
  expect(dataset.groups.slice(0, 5).map(group => group.names.en)).toEqual([
    'Fuel',
    'Metals',
    'Trade Goods',
    'Technology Parts',
    'Food',
  ])
})

test.each([
  ['fish', 'any-raw-seafood'],
  ['fossils', 'any-edible-bone'],
])('the group %s holds the members of the category %s', (groupId, categoryId) => {
  expect(new Set(findItemIds(item => item.group === groupId))).toEqual(
    new Set(catalog.categoriesById.get(categoryId).itemIds),
  )
})

test('only the activated metals have the corner mark', () => {
  expect(findItemIds(item => item.iconKey === 'symbol-activated')).toEqual([
    'activated-cadmium',
    'activated-copper',
    'activated-emeril',
    'activated-indium',
    'activated-quartzite',
  ])
})

test('no item has a placeholder symbol', () => {
  expect(findItemIds(item => ['?', '∞', 'Jn', 'Un'].includes(item.symbol))).toEqual([])
})

test('no tile has the grey that looks disabled', () => {
  expect(findItemIds(item => item.color === '#cccccc')).toEqual([])
})

test('no description names another item outside a link', () => {
  const hasUnlinkedName = item => {
    const description = getUnlinkedDescription(item)
    return dataset.items.some(otherItem => otherItem !== item && description.includes(otherItem.names.en))
  }
  expect(findItemIds(hasUnlinkedName)).toEqual([])
})

test('no description contains a figure', () => {
  expect(findItemIds(item => /\d/.test(getUnlinkedDescription(item)))).toEqual([])
})

test('every description has one or two sentences', () => {
  expect(findItemIds(item => !/^([^.]+\.){1,2}$/.test(item.description.en))).toEqual([])
})

test('every fish description states size, rarity, biome, time and weather', () => {
  const patterns = [
    /small|medium|large|huge/,
    /common|rare|legendary/,
    /planet|waterworld|gas giant/,
    /day|night/,
    /storm|weather/,
  ]
  const isComplete = item => patterns.every(pattern => pattern.test(getUnlinkedDescription(item)))
  expect(findItemIds(item => item.group === 'fish' && !isComplete(item))).toEqual([])
})
