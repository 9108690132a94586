import { getConsumingRecipes } from '../catalog/catalog'
import { countBatchesForOutput } from './batches'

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

/** Returns each step's batch count, for `targetQuantity` of the last output, or else from `sourceQuantity`. */
export function scaleChain(chain, targetQuantity, sourceQuantity) {
  const reachableQuantity = chain.reduce(
    (quantity, { inputs, output }) => Math.floor(quantity / inputs[0].qty) * output.qty,
    sourceQuantity ?? 0,
  )
  const batchCounts = []
  let requiredQuantity = targetQuantity ?? reachableQuantity
  for (const recipe of [...chain].reverse()) {
    batchCounts.unshift(countBatchesForOutput(recipe, requiredQuantity))
    requiredQuantity = recipe.inputs[0].qty * batchCounts[0]
  }
  return batchCounts
}
