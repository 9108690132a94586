import { getOptionIds } from '../catalog/ingredients'

/** Returns how many of `itemId` one batch takes. It fills an any-of only if no input requires it. */
export function getInputQuantity(recipe, itemId) {
  const requiredInputs = recipe.inputs.filter(input => input.itemId === itemId)
  const inputs =
    requiredInputs.length > 0 ? requiredInputs : recipe.inputs.filter(input => getOptionIds(input).includes(itemId))
  return inputs.reduce((total, input) => total + input.qty, 0)
}

/** Returns the fewest batches that yield `quantity`, or 1 if `quantity` is null. */
export function countBatchesForOutput(recipe, quantity) {
  return quantity ? Math.ceil(quantity / recipe.output.qty) : 1
}

/** Returns the most batches that `quantity` of `itemId` supplies, and at least 1. */
export function countBatchesForInput(recipe, itemId, quantity) {
  const inputQuantity = getInputQuantity(recipe, itemId)
  return quantity && inputQuantity ? Math.max(1, Math.floor(quantity / inputQuantity)) : 1
}
