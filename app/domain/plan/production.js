import { getDefaultRecipe } from '../catalog/catalog'
import { getDefaultOptionId, selectOptionId } from '../catalog/ingredients'

/** Returns the recipe `recipeId` if it exists and its output is `itemId`. */
function findRecipe(catalog, itemId, recipeId) {
  const recipe = catalog.recipesById.get(recipeId)
  return recipe?.output.itemId === itemId ? recipe : undefined
}

/** Returns the recipe that makes `itemId`, or undefined if it is gathered. `target` and `choice` are optional. */
export function selectRecipe(catalog, itemId, target, choice) {
  if (choice?.recipeId === null) return undefined
  const chosenRecipe = findRecipe(catalog, itemId, choice?.recipeId) ?? findRecipe(catalog, itemId, target?.recipeId)
  if (chosenRecipe) return chosenRecipe
  const isGathered = !target && catalog.itemsById.get(itemId).availability === 'common'
  return isGathered ? undefined : getDefaultRecipe(catalog, itemId)
}

/**
 * Returns one batch of `recipe`, with `optionIds[index]` as the item of `recipe.inputs[index]` where it is valid.
 * `ownInputQty` is the amount of its own output that the batch consumes, and `netYield` is the amount that it adds.
 */
export function createProduction(recipe, optionIds = []) {
  const inputs = recipe.inputs.map((ingredient, index) => ({
    itemId: optionIds[index] ? selectOptionId(ingredient, [optionIds[index]]) : getDefaultOptionId(ingredient),
    qty: ingredient.qty,
  }))
  const ownInputQty = inputs
    .filter(input => input.itemId === recipe.output.itemId)
    .reduce((total, input) => total + input.qty, 0)
  return { recipe, inputs, ownInputQty, netYield: recipe.output.qty - ownInputQty }
}

/** Returns the number of batches of `production` that add at least `missingQty`. */
export function countBatches(production, missingQty) {
  return Math.ceil(Math.max(missingQty, 0) / production.netYield)
}

/** Returns the recipe of `production` with each any-of replaced by the selected item, for display. */
export function getResolvedRecipe({ recipe, inputs }) {
  return { ...recipe, inputs: inputs.map(input => ({ kind: 'item', ...input })) }
}

/** Returns the choice that selects `production`. Without a production, the choice gathers the item. */
export function createChoice(production) {
  return { recipeId: production?.recipe.id ?? null, optionIds: production?.inputs.map(input => input.itemId) ?? [] }
}

/** True if `choice` selects what a plan does for `itemId` without a choice. `target` is optional. */
export function isDefaultChoice(catalog, itemId, choice, target) {
  const defaultRecipe = selectRecipe(catalog, itemId, target)
  const { recipeId, optionIds } = createChoice(defaultRecipe && createProduction(defaultRecipe))
  return choice.recipeId === recipeId && choice.optionIds.every((optionId, index) => optionId === optionIds[index])
}
