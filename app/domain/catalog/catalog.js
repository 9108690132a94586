import { groupByKeys, indexById } from '../collections'
import { getOptionIds } from './ingredients'
import { sortConsumingRecipes, sortProducingRecipes } from './recipeOrder'

function indexProducingRecipes(recipes, itemsById) {
  const recipesByItemId = groupByKeys(recipes, recipe => [recipe.output.itemId])
  recipesByItemId.forEach((itemRecipes, itemId) => {
    if (itemRecipes.length > 1) recipesByItemId.set(itemId, sortProducingRecipes(itemRecipes, itemsById))
  })
  return recipesByItemId
}

/** Builds the lookup indexes of a dataset. They are Maps, so an id such as `__proto__` finds nothing. */
export function createCatalog({ items, groups, recipes, categories }) {
  const itemsById = indexById(items)
  return {
    items,
    groups,
    recipes,
    itemsById,
    groupsById: indexById(groups),
    recipesById: indexById(recipes),
    categoriesById: indexById(categories),
    producingRecipesByItemId: indexProducingRecipes(recipes, itemsById),
    consumingRecipesByItemId: groupByKeys(sortConsumingRecipes(recipes, itemsById), recipe =>
      recipe.inputs.flatMap(getOptionIds),
    ),
    // A cache that `getItemName` fills on the first use of each language.
    qualifiersByLang: {},
  }
}

/** Returns the recipes whose output is `itemId`, best first. */
export function getProducingRecipes(catalog, itemId) {
  return catalog.producingRecipesByItemId.get(itemId) ?? []
}

/** Returns the recipes that accept `itemId` as an input or as an any-of option, best first. */
export function getConsumingRecipes(catalog, itemId) {
  return catalog.consumingRecipesByItemId.get(itemId) ?? []
}

/** Returns the usual recipe for `itemId`, or undefined if the item is only gathered. */
export function getDefaultRecipe(catalog, itemId) {
  return catalog.recipesById.get(catalog.itemsById.get(itemId).defaultRecipeId)
}
