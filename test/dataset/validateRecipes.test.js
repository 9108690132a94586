import { dataset } from '../../app/dataset'
import { validateDataset } from '../../scripts/dataset/validateDataset'
import { validateEdit } from './editDataset'

const SALT = { kind: 'item', itemId: 'salt', qty: 1 }

function createAnyOf(options, categoryId) {
  return { kind: 'anyOf', options, categoryId, qty: 1 }
}

test.each([
  ['an unknown station', { station: 'forge' }, 'station is "forge", expected one of refiner, crafting, cooking'],
  ['no inputs', { inputs: [] }, 'inputs.length is 0, expected 1 to 3'],
  ['a missing inputs field', { inputs: undefined }, 'inputs.length is 0, expected 1 to 3'],
  ['4 inputs', { inputs: [SALT, SALT, SALT, SALT] }, 'inputs.length is 4, expected 1 to 3'],
  [
    'an unknown input kind',
    { inputs: [{ ...SALT, kind: 'all' }] },
    'inputs[0].kind is "all", expected one of item, anyOf',
  ],
  [
    'an unknown input item',
    { inputs: [{ ...SALT, itemId: 'slat' }] },
    'inputs[0].itemId is "slat", expected the id of an item',
  ],
  [
    'an input quantity of 0',
    { inputs: [{ ...SALT, qty: 0 }] },
    'inputs[0].qty is 0, expected an integer of at least 1',
  ],
  [
    'a fractional input quantity',
    { inputs: [{ ...SALT, qty: 1.5 }] },
    'inputs[0].qty is 1.5, expected an integer of at least 1',
  ],
  [
    'an any-of with 1 option',
    { inputs: [createAnyOf(['salt'])] },
    'inputs[0].options.length is 1, expected at least 2',
  ],
  [
    'an unknown option',
    { inputs: [createAnyOf(['salt', 'slat'])] },
    'inputs[0].options[1] is "slat", expected the id of an item',
  ],
  ['a repeated option', { inputs: [createAnyOf(['salt', 'salt'])] }, 'inputs[0].options repeats "salt"'],
  [
    'an unknown category',
    { inputs: [createAnyOf(['salt', 'gold'], 'any-rock')] },
    'inputs[0].categoryId is "any-rock", expected the id of a category',
  ],
  [
    'an option outside its category',
    { inputs: [createAnyOf(['salt', 'whitebait'], 'any-seafood')] },
    'inputs[0].options and category "any-seafood" differ in "salt"',
  ],
  [
    'a category member missing from the options',
    { inputs: [createAnyOf(['fish-fry', 'whitebait'], 'any-seafood')] },
    'inputs[0].options and category "any-seafood" differ in "mud-crab"',
  ],
  [
    'an unknown output item',
    { output: { itemId: 'slat', qty: 1 } },
    'output.itemId is "slat", expected the id of an item',
  ],
  ['a missing output field', { output: undefined }, 'output.itemId is undefined, expected the id of an item'],
  [
    'an output quantity of 0',
    { output: { itemId: 'chlorine', qty: 0 } },
    'output.qty is 0, expected an integer of at least 1',
  ],
  ['no time', { timeSec: null }, 'timeSec is null, expected a number above 0'],
  ['the wrong refiner size', { refinerSize: 2 }, 'refinerSize is 2, expected 1, the input count'],
])('rejects a refiner recipe with %s', (_, changes, expectedError) => {
  expect(validateEdit('recipes', 'refiner-46', changes)).toContain(`recipe "refiner-46": ${expectedError}`)
})

test.each(['timeSec', 'refinerSize'])('rejects %s on a crafting recipe', fieldName => {
  expect(validateEdit('recipes', 'crafting-glass', { [fieldName]: 1 })).toEqual([
    `recipe "crafting-glass": ${fieldName} is 1, expected null outside the refiner`,
  ])
})

test('rejects a duplicate recipe id', () => {
  expect(validateEdit('recipes', 'refiner-46', { id: 'refiner-1' })).toContain('recipe "refiner-1": duplicate id')
})

test.each([
  [823, dataset.recipes.slice(1)],
  [825, [...dataset.recipes, { ...dataset.recipes[0], id: 'refiner-9999' }]],
])('rejects a recipe count of %i', (recipeCount, recipes) => {
  expect(validateDataset({ ...dataset, recipes })).toContain(`recipes.length is ${recipeCount}, expected 824`)
})
