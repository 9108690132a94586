import { memoize } from '../memoize'
import { getConsumingRecipes, getProducingRecipes } from './catalog'

// A one-letter query matches most of the dataset. These tables list the recipes of many items from contiguous integers,
// because a lookup by id, and a Set, cost more per element the larger the dataset is.

function mapToIndexes(values) {
  const indexesByValue = new Map()
  values.forEach((value, index) => indexesByValue.set(value, index))
  return indexesByValue
}

/** The recipes of `catalog.items[n]` are `recipeIndexes[offsets[n]]` up to, but not including, `offsets[n + 1]`. */
function createTable(catalog, indexesByRecipe, getRecipes) {
  const offsets = [0]
  const recipeIndexes = []
  const addRecipe = recipe => recipeIndexes.push(indexesByRecipe.get(recipe))
  catalog.items.forEach(item => {
    getRecipes(catalog, item.id).forEach(addRecipe)
    offsets.push(recipeIndexes.length)
  })
  return { offsets: new Uint32Array(offsets), recipeIndexes: new Uint32Array(recipeIndexes) }
}

export const getRecipeTables = memoize(catalog => {
  const indexesByRecipe = mapToIndexes(catalog.recipes)
  return {
    indexesByItem: mapToIndexes(catalog.items),
    tables: [getProducingRecipes, getConsumingRecipes].map(getRecipes =>
      createTable(catalog, indexesByRecipe, getRecipes),
    ),
  }
})

/** Returns the recipes that make one of `items`, then the other recipes that use one. Both follow the order of `items`. */
export function listRecipesOfItems(catalog, items) {
  const { indexesByItem, tables } = getRecipeTables(catalog)
  const itemIndexes = items.map(item => indexesByItem.get(item))
  const isListed = new Uint8Array(catalog.recipes.length)
  const recipes = []
  for (const { offsets, recipeIndexes } of tables) {
    itemIndexes.forEach(itemIndex => {
      for (let offset = offsets[itemIndex]; offset < offsets[itemIndex + 1]; offset++) {
        const recipeIndex = recipeIndexes[offset]
        if (isListed[recipeIndex]) continue
        isListed[recipeIndex] = 1
        recipes.push(catalog.recipes[recipeIndex])
      }
    })
  }
  return recipes
}
