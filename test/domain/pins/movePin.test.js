import * as fc from 'fast-check'

import { mergePins } from '../../../app/domain/pins/mergePins'
import { movePin } from '../../../app/domain/pins/movePin'
import { listVisiblePins } from '../../../app/domain/pins/pin'
import { catalog } from '../../support/catalog'
import { createTestPin, NOW_MS } from '../../support/pins'

const RECIPE_IDS = ['refiner-1', 'refiner-2', 'refiner-3', 'refiner-4']
const LATER_MS = NOW_MS + 60_000

const createPins = orders => orders.map((order, index) => createTestPin(RECIPE_IDS[index], { order }))
const getRecipeIds = pins => pins.map(pin => pin.recipeId)

test('a move rewrites only the moved pin', () => {
  expect(getRecipeIds(movePin(createPins([1, 2, 3]), 'refiner-3', 1, LATER_MS))).toEqual(['refiner-3'])
})

test.each([-1, 0, 3])('a move of the first of three pins to index %d changes nothing', toIndex => {
  expect(movePin(createPins([1, 2, 3]), 'refiner-1', toIndex, LATER_MS)).toEqual([])
})

test('a move between equal orders does not restore a pin that another device removed earlier', () => {
  const tombstone = createTestPin('refiner-1', { deleted: true, updatedAtMs: NOW_MS + 1 })

  const changedPins = movePin(createPins([5, 5, 6]), 'refiner-3', 1, LATER_MS)

  expect(mergePins(changedPins, [tombstone], LATER_MS)).toContainEqual(tombstone)
})

test('any series of moves gives the order of the same moves in an array', () => {
  const arbitraryIndex = fc.nat(RECIPE_IDS.length - 1)
  const arbitraryOrders = fc.array(fc.integer({ min: NOW_MS, max: NOW_MS + 2 }), { minLength: 4, maxLength: 4 })
  // Repeating one move exhausts the precision between two orders.
  const arbitraryMoves = fc.oneof(
    fc.array(fc.tuple(arbitraryIndex, arbitraryIndex)),
    fc.constant(Array(80).fill([2, 1])),
  )

  fc.assert(
    fc.property(arbitraryOrders, arbitraryMoves, (orders, moves) => {
      let pins = listVisiblePins(createPins(orders), catalog)
      const expectedIds = getRecipeIds(pins)
      for (const [fromIndex, toIndex] of moves) {
        pins = listVisiblePins(mergePins(pins, movePin(pins, expectedIds[fromIndex], toIndex, NOW_MS), NOW_MS), catalog)
        expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1))
        expect(getRecipeIds(pins)).toEqual(expectedIds)
      }
    }),
  )
})
