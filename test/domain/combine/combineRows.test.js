import { buildCombineRows, formatMissingInputs } from '../../../app/domain/combine/combineRows'
import { formatMargin } from '../../../app/domain/text/format'
import { matchHeldItems } from '../../../app/domain/combine/matchRecipes'
import { isIngredient } from '../../../app/domain/combine/suggestItems'
import { catalog } from '../../support/catalog'

const buildRows = (...heldItemIds) => buildCombineRows(catalog, matchHeldItems(catalog, heldItemIds))
const listHeadings = rows => rows.filter(row => row.type === 'heading').map(row => row.title)
const findRow = (rows, recipeId) => rows.find(row => row.key === recipeId)

test('recipes to make now precede those that lack one item', () => {
  expect(listHeadings(buildRows('salt', 'oxygen'))).toEqual(['Make now', 'One item short'])
})

test('recipes that lack two items appear if none lacks just one', () => {
  expect(listHeadings(buildRows('quantum-processor'))).toEqual(['Two items short'])
})

test('every ingredient alone has a row', () => {
  const ingredientIds = catalog.items.map(item => item.id).filter(itemId => isIngredient(catalog, itemId))
  expect(ingredientIds.filter(itemId => buildRows(itemId).length === 0)).toEqual([])
})

test('a row names the held option of an any-of', () => {
  expect(findRow(buildRows('pugneum'), 'refiner-141').recipe.inputs[1]).toEqual({
    kind: 'item',
    itemId: 'pugneum',
    qty: 1,
  })
})

test('a recipe for nanites has no margin', () => {
  expect(findRow(buildRows('runaway-mould'), 'refiner-52').margin).toBeNull()
})

test.each([
  ['salt', 'refiner-124', 'Needs Oxygen'],
  ['kelp-sac', 'refiner-141', 'Needs Oxygen or 3 others'],
  ['pie-case', 'cooking-1297', 'Needs Any Seafood'],
])('with %s held, %s reads "%s"', (itemId, recipeId, expectedText) => {
  expect(formatMissingInputs(catalog, findRow(buildRows(itemId), recipeId).missingInputs, 'en')).toBe(expectedText)
})

test.each([
  [1200, 'Gains 1,200 units'],
  [-1, 'Loses 1 unit'],
  [0, 'Breaks even'],
])('a margin of %d reads "%s"', (margin, expectedText) => {
  expect(formatMargin(margin)).toBe(expectedText)
})
