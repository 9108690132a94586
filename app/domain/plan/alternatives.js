import { getProducingRecipes } from '../catalog/catalog'
import { getOptionIds } from '../catalog/ingredients'
import { createProduction, selectRecipe } from './production'

/** Returns the ids of the items in `graph` that are made from `itemId`, directly or indirectly. */
function findDependentIds({ productions, sortedItemIds, gatheredInputs }, itemId) {
  const dependentIds = new Set()
  const isDependency = input =>
    !gatheredInputs.has(input) && (input.itemId === itemId || dependentIds.has(input.itemId))
  for (const otherId of sortedItemIds) {
    if (otherId !== itemId && productions.get(otherId)?.inputs.some(isDependency)) dependentIds.add(otherId)
  }
  return dependentIds
}

/**
 * Returns the ways to make `itemId` that add no cycle to `graph`, and the `excludedCount` of recipes that would.
 * An alternative is `{ recipe, optionIdsByInput, production }`. The current production and the one that applies
 * without a choice are always included. `target` is the item's target, if it has one.
 */
export function listAlternatives(catalog, graph, itemId, target) {
  const dependentIds = findDependentIds(graph, itemId)
  const currentProduction = graph.productions.get(itemId)
  const initialRecipe = selectRecipe(catalog, itemId, target)
  const recipes = getProducingRecipes(catalog, itemId)

  const alternatives = recipes.flatMap(recipe => {
    const isCurrent = recipe === currentProduction?.recipe
    const optionIdsByInput = recipe.inputs.map((ingredient, inputIndex) =>
      getOptionIds(ingredient).filter((optionId, optionIndex) => {
        if (isCurrent && currentProduction.inputs[inputIndex].itemId === optionId) return true
        if (recipe === initialRecipe && optionIndex === 0) return true
        return optionId === itemId ? recipe.output.qty > ingredient.qty : !dependentIds.has(optionId)
      }),
    )
    if (optionIdsByInput.some(optionIds => optionIds.length === 0)) return []
    const firstOptionIds = optionIdsByInput.map(optionIds => optionIds[0])
    const production = isCurrent ? currentProduction : createProduction(recipe, firstOptionIds)
    return [{ recipe, optionIdsByInput, production }]
  })
  return { alternatives, excludedCount: recipes.length - alternatives.length }
}
