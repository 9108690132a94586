import * as fc from 'fast-check'

import { getConsumingRecipes, getProducingRecipes } from '../../../app/domain/catalog/catalog'
import { listRecipesOfItems } from '../../../app/domain/catalog/recipeTables'
import { removeDuplicates } from '../../../app/domain/collections'
import { catalog } from '../../support/catalog'

function listExpectedRecipeIds(items) {
  const recipes = [
    ...items.flatMap(item => getProducingRecipes(catalog, item.id)),
    ...items.flatMap(item => getConsumingRecipes(catalog, item.id)),
  ]
  return removeDuplicates(recipes.map(recipe => recipe.id))
}

const listRecipeIds = items => listRecipesOfItems(catalog, items).map(recipe => recipe.id)

test('lists the recipes that make the items, then the others that use them', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...catalog.items)), items => {
      expect(listRecipeIds(items)).toEqual(listExpectedRecipeIds(items))
    }),
  )
})

test('lists every recipe once for all items', () => {
  expect(listRecipeIds(catalog.items).sort()).toEqual([...catalog.recipesById.keys()].sort())
})
