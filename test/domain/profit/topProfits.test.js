import { listTopProfits } from '../../../app/domain/profit/topProfits'
import { catalog } from '../../support/catalog'

test.each([
  ['no filter', undefined, 'nitrogen-salt'],
  ['a refiner size', { refinerSize: 2 }, 'chlorine'],
  ['crafting', { station: 'crafting' }, 'stasis-device'],
  ['cooking', { station: 'cooking' }, 'cream-fingers'],
  ['an item that is best refined', { itemId: 'oxygen' }, 'chlorine'],
  ['a crop that is best crafted', { itemId: 'cactus-flesh' }, 'poly-fibre'],
  ['an item that is only cooked', { itemId: 'fresh-milk' }, 'enriched-biscuit'],
  ['an item that is only an output', { itemId: 'stasis-device' }, 'stasis-device'],
  ['a rare item', { itemId: 'living-pearl' }, 'gold'],
])('selects the best recipe for %s', (_, filters, expectedOutputId) => {
  expect(listTopProfits(catalog, filters)[0].recipe.output.itemId).toBe(expectedOutputId)
})

test('returns at most 5 entries', () => {
  expect(listTopProfits(catalog)).toHaveLength(5)
})

test('a crafting entry has no hourly margin', () => {
  expect(listTopProfits(catalog, { station: 'crafting' })[0].marginPerHour).toBeNull()
})

test('nanites never count as profit', () => {
  expect(listTopProfits(catalog, { itemId: 'nanite-cluster' })).toEqual([])
})
