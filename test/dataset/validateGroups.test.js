import { validateEdit } from './editDataset'

test.each([
  ['a missing station', { stations: [] }, 'group "gases": stations is [], expected ["refiner"]'],
  [
    'a station that produces none of its items',
    { stations: ['refiner', 'cooking'] },
    'group "gases": stations is ["refiner","cooking"], expected ["refiner"]',
  ],
  ['no English name', { names: {} }, 'group "gases": names.en is undefined, expected a non-empty string'],
  ['no items', { id: 'vapours' }, 'group "vapours": has no items'],
  ['a duplicate id', { id: 'fuel' }, 'group "fuel": duplicate id'],
])('rejects a group with %s', (_, changes, expectedError) => {
  expect(validateEdit('groups', 'gases', changes)).toContain(expectedError)
})
