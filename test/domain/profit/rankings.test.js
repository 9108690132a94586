import { STATIONS } from '../../../app/domain/catalog/stations'
import {
  rankByProfit,
  rankDishesByValue,
  rankMultipliers,
  rankNaniteRoutes,
  rankRareFinds,
} from '../../../app/domain/profit/rankings'
import { catalog } from '../../support/catalog'

const listOutputIds = entries => entries.map(entry => entry.recipe.output.itemId)
const findEntry = (entries, recipeId) => entries.find(entry => entry.recipe.id === recipeId)
const refinerRanking = rankByProfit(catalog, { station: 'refiner' })

test('1 Chlorine and 2 Oxygen have a margin of 957 units', () => {
  expect(findEntry(refinerRanking, 'refiner-125')).toMatchObject({ margin: 957, marginPerHour: 9_570_000 })
})

test('refiner recipes rank by margin per hour', () => {
  expect(listOutputIds(refinerRanking).slice(0, 3)).toEqual(['nitrogen-salt', 'chlorine', 'ionised-cobalt'])
})

test('a ranking is computed once for equal options', () => {
  expect(rankByProfit(catalog, { station: 'refiner' })).toBe(refinerRanking)
})

test('the refiner ranking uses common inputs only', () => {
  const inputIds = refinerRanking.flatMap(entry => entry.optionIds)
  expect(new Set(inputIds.map(itemId => catalog.itemsById.get(itemId).availability))).toEqual(new Set(['common']))
})

test.each(STATIONS)('the %s ranking has one entry per output', station => {
  const outputIds = listOutputIds(rankByProfit(catalog, { station }))
  expect(outputIds).toEqual([...new Set(outputIds)])
})

test.each(STATIONS)('the %s ranking has only profitable recipes', station => {
  expect(rankByProfit(catalog, { station }).at(-1).margin).toBeGreaterThan(0)
})

test.each([
  [1, [1]],
  [2, [1, 2]],
  [3, [1, 2, 3]],
])('a refiner of size %d runs recipes of sizes %j', (refinerSize, expectedSizes) => {
  const ranking = rankByProfit(catalog, { station: 'refiner', refinerSize })
  expect(new Set(ranking.map(entry => entry.recipe.refinerSize))).toEqual(new Set(expectedSizes))
})

test('a small refiner gets the best recipe that it can run for an output', () => {
  expect(findEntry(rankByProfit(catalog, { station: 'refiner', refinerSize: 1 }), 'refiner-46').margin).toBe(3)
})

test('an any-of is priced by its first option', () => {
  expect(findEntry(refinerRanking, 'refiner-100')).toMatchObject({
    optionIds: ['condensed-carbon', 'sodium'],
    margin: 99,
  })
})

test('the cooking ranking omits a dish with a rare find deeper in its tree', () => {
  expect(listOutputIds(rankByProfit(catalog, { station: 'cooking' }))).not.toContain('ambrosial-curse')
})

test('Chlorine and Ionised Cobalt are the best multipliers', () => {
  expect(
    rankMultipliers(catalog)
      .slice(0, 2)
      .map(entry => entry.recipe.id),
  ).toEqual(['refiner-125', 'refiner-127'])
})

test('Living Pearl is the best rare find, by margin per item', () => {
  expect(rankRareFinds(catalog)[0]).toMatchObject({ rareItemId: 'living-pearl', score: 30_503 })
})

test('Runaway Mould is the cheapest common route to nanites', () => {
  expect(rankNaniteRoutes(catalog, { needsRareItem: false })[0]).toMatchObject({
    optionIds: ['runaway-mould'],
    score: 100,
  })
})

test('the cost of a nanite route is divided by its yield', () => {
  expect(findEntry(rankNaniteRoutes(catalog, { needsRareItem: true }), 'refiner-6').score).toBe(69_875 / 50)
})

test('dishes rank by value', () => {
  expect(rankDishesByValue(catalog, { needsRareItem: true })[0]).toMatchObject({
    recipe: { id: 'cooking-358' },
    score: 200_000,
  })
})
