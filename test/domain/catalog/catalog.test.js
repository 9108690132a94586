import { getConsumingRecipes, getProducingRecipes } from '../../../app/domain/catalog/catalog'
import { getDefaultOptionId, getOptionIds, requiresOwnOutput } from '../../../app/domain/catalog/ingredients'
import { sortPinnedFirst } from '../../../app/domain/catalog/recipeOrder'
import { catalog } from '../../support/catalog'

const getIds = records => records.map(record => record.id)

describe('getProducingRecipes', () => {
  test.each([
    ['chromatic-metal', ['copper']],
    ['chlorine', ['salt', 'oxygen']],
    ['nanite-cluster', ['runaway-mould']],
    ['glass', ['frost-crystal']],
  ])('lists the usual recipe of %s first', (itemId, expectedInputIds) => {
    expect(getProducingRecipes(catalog, itemId)[0].inputs.map(getDefaultOptionId)).toEqual(expectedInputIds)
  })

  test('orders recipes with common inputs by yield', () => {
    expect(getIds(getProducingRecipes(catalog, 'chlorine')).slice(1, 3)).toEqual(['refiner-141', 'refiner-46'])
  })

  test('lists a high-yield recipe with a rare input after one with a common input', () => {
    const firstInputIds = getProducingRecipes(catalog, 'nanite-cluster').map(recipe => recipe.inputs[0].itemId)

    expect(firstInputIds.indexOf('hadal-core')).toBeGreaterThan(firstInputIds.indexOf('platinum'))
  })

  test('lists recipes that require their own output last, for every item', () => {
    for (const item of catalog.items) {
      const flags = getProducingRecipes(catalog, item.id).map(requiresOwnOutput)
      expect(flags).toEqual([...flags].sort())
    }
  })
})

describe('getConsumingRecipes', () => {
  test('lists each recipe that accepts an item exactly once, for every item', () => {
    for (const item of catalog.items) {
      const expectedRecipes = catalog.recipes.filter(recipe =>
        recipe.inputs.some(input => getOptionIds(input).includes(item.id)),
      )
      expect(getIds(getConsumingRecipes(catalog, item.id)).sort()).toEqual(getIds(expectedRecipes).sort())
    }
  })

  test('finds nothing for an id that is an Object property', () => {
    expect(getConsumingRecipes(catalog, '__proto__')).toEqual([])
  })
})

test('sortPinnedFirst puts pinned recipes in pin order before the others', () => {
  const recipes = ['a', 'b', 'c', 'd'].map(id => ({ id }))

  expect(getIds(sortPinnedFirst(recipes, ['d', 'absent', 'b']))).toEqual(['d', 'b', 'a', 'c'])
})
