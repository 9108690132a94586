import { validateEdit } from './editDataset'

test('requires a default recipe for an item that cannot be gathered', () => {
  expect(validateEdit('items', 'bread', { defaultRecipeId: null })).toContain(
    'item "bread": defaultRecipeId is null, expected a recipe id, because availability is "none"',
  )
})

test.each([
  ['is missing', undefined],
  ['is unknown', 'refiner-9999'],
  ['produces another item', 'refiner-35'],
])('rejects a default recipe that %s', (_, defaultRecipeId) => {
  expect(validateEdit('items', 'salt', { defaultRecipeId })).toContain(
    `item "salt": defaultRecipeId is ${JSON.stringify(defaultRecipeId)}, expected null or a recipe that produces the item`,
  )
})

test('rejects a default recipe that consumes its own output', () => {
  expect(validateEdit('items', 'chlorine', { defaultRecipeId: 'refiner-125' })).toContain(
    'item "chlorine": default recipe "refiner-125" requires the item itself (chlorine > chlorine)',
  )
})

test('rejects an expansion that gathers its own target', () => {
  expect(validateEdit('items', 'pure-ferrite', { defaultRecipeId: 'refiner-31' })).toContain(
    'item "pure-ferrite": default recipe "refiner-31" requires the item itself (pure-ferrite > magnetised-ferrite > pure-ferrite)',
  )
})

test('reports only the items on a cycle when expansions do not terminate', () => {
  expect(validateEdit('items', 'pure-ferrite', { availability: 'none', defaultRecipeId: 'refiner-31' })).toEqual([
    expect.stringContaining('(magnetised-ferrite > pure-ferrite > magnetised-ferrite)'),
    expect.stringContaining('(pure-ferrite > magnetised-ferrite > pure-ferrite)'),
  ])
})

test('follows the first option of an any-of', () => {
  const inputs = [{ kind: 'anyOf', options: ['wild-yeast', 'faecium'], qty: 1 }]
  expect(validateEdit('recipes', 'cooking-1', { inputs })).toContain(
    'item "wild-yeast": default recipe "cooking-1" requires the item itself (wild-yeast > wild-yeast)',
  )
})

test('accepts two common items whose default recipes consume each other', () => {
  expect(validateEdit('items', 'salt', { defaultRecipeId: 'refiner-47' })).toEqual([])
})
