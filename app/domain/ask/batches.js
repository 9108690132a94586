import { getOptionIds } from '../catalog/ingredients'
import { formatCount, formatDuration, formatNumber } from '../text/format'
import { formatStack } from '../text/itemLinks'
import {} from './phrases'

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

/** Returns a sentence if `heldQuantity` of `itemId` cannot supply `batchCount` batches, otherwise null. */
export function formatShortfall(recipe, batchCount, itemId, heldQuantity) {
  const missingQuantity = getInputQuantity(recipe, itemId) * batchCount - heldQuantity
  return heldQuantity && missingQuantity > 0 ? `You are ${formatStack(itemId, missingQuantity)} short.` : null
}

/** Returns a sentence with the refiner time and any output beyond `quantity`, or null if there is neither. */
export function formatBatchSummary(recipe, batchCount, quantity) {
  const leftoverQuantity = quantity ? recipe.output.qty * batchCount - quantity : 0
  const hasDuration = recipe.timeSec !== null && batchCount > 1
  if (!hasDuration && leftoverQuantity === 0) return null

  const duration = hasDuration ? ` and takes ${formatDuration(recipe.timeSec * batchCount)}` : ''
  const leftover = leftoverQuantity > 0 ? `, with ${formatNumber(leftoverQuantity)} left over` : ''
  return `That is ${formatCount(batchCount, 'batch', 'batches')}${duration}${leftover}.`
}

export function createCitation(recipe, batchCount = 1) {
  return { recipeId: recipe.id, batchCount }
}

/** Cites each of `recipes` with the batches that yield `quantity`. */
export function citeForOutput(recipes, quantity) {
  return recipes.map(recipe => createCitation(recipe, countBatchesForOutput(recipe, quantity)))
}
