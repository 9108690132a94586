import { getConsumingRecipes } from '../catalog/catalog'

const MAX_CHAIN_LENGTH = 4

/** Returns the recipe that a refiner runs on `itemId` alone, or undefined. */
export function findSingleInputRecipe(catalog, itemId) {
  return getConsumingRecipes(catalog, itemId).find(recipe => recipe.refinerSize === 1)
}

/** Returns the recipes that reach `targetId` by refining `sourceId` and each result alone, or [] if they do not. */
export function findRefiningChain(catalog, sourceId, targetId) {
  const chain = []
  let itemId = sourceId
  while (itemId !== targetId) {
    const recipe = findSingleInputRecipe(catalog, itemId)
    if (!recipe || chain.length === MAX_CHAIN_LENGTH) return []
    chain.push(recipe)
    itemId = recipe.output.itemId
  }
  return chain
}
