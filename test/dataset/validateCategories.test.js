import { validateEdit } from './editDataset'

test.each([
  ['no English name', { names: {} }, 'names.en is undefined, expected a non-empty string'],
  ['1 member', { itemIds: ['whitebait'] }, 'itemIds.length is 1, expected at least 2'],
  ['an unknown member', { itemIds: ['whitebait', 'cod'] }, 'itemIds[1] is "cod", expected the id of an item'],
])('rejects a category with %s', (_, changes, expectedError) => {
  expect(validateEdit('categories', 'any-seafood', changes)).toContain(`category "any-seafood": ${expectedError}`)
})

test('rejects a duplicate category id', () => {
  expect(validateEdit('categories', 'any-raw-seafood', { id: 'any-seafood' })).toContain(
    'category "any-seafood": duplicate id',
  )
})
