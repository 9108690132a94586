import { groupByKeys, sortByKeys } from '../collections'
import { getDefaultOptionId, requiresOwnOutput } from './ingredients'
import { STATIONS } from './stations'

const DEFAULT_RECIPE_RANK = 0
const RANK_BY_AVAILABILITY = { common: 1, none: 2, rare: 3 }
const OWN_OUTPUT_RANK = 4

function getRecipeRank(recipe, itemsById) {
  if (itemsById.get(recipe.output.itemId).defaultRecipeId === recipe.id) return DEFAULT_RECIPE_RANK
  if (requiresOwnOutput(recipe)) return OWN_OUTPUT_RANK
  const inputItems = recipe.inputs.map(ingredient => itemsById.get(getDefaultOptionId(ingredient)))
  return Math.max(...inputItems.map(item => RANK_BY_AVAILABILITY[item.availability]))
}

function getYield(recipe) {
  return recipe.output.qty / recipe.inputs.reduce((total, ingredient) => total + ingredient.qty, 0)
}

/**
 * Orders the recipes of one output: the default recipe; recipes with common, then producible, then rare inputs, each
 * by descending yield; recipes that require their own output.
 */
export function sortProducingRecipes(recipes, itemsById) {
  return sortByKeys(recipes, recipe => [getRecipeRank(recipe, itemsById), -getYield(recipe)])
}

/** Orders recipes for "Used in": by the same ranks, then by station and input count. */
export function sortConsumingRecipes(recipes, itemsById) {
  const getSortKey = recipe =>
    `${getRecipeRank(recipe, itemsById)}${STATIONS.indexOf(recipe.station)}${recipe.inputs.length}`
  // There are few distinct keys, so grouping sorts the whole dataset in linear time.
  const recipesBySortKey = groupByKeys(recipes, recipe => [getSortKey(recipe)])
  return [...recipesBySortKey.keys()].sort().flatMap(sortKey => recipesBySortKey.get(sortKey))
}

/** Moves the recipes in `pinnedRecipeIds` to the front, in pin order. The others keep their order. */
export function sortPinnedFirst(recipes, pinnedRecipeIds) {
  if (pinnedRecipeIds.length === 0) return recipes
  const pinIndexes = new Map(pinnedRecipeIds.map((recipeId, index) => [recipeId, index]))
  const pinnedRecipes = recipes.filter(recipe => pinIndexes.has(recipe.id))
  return [
    ...sortByKeys(pinnedRecipes, recipe => [pinIndexes.get(recipe.id)]),
    ...recipes.filter(recipe => !pinIndexes.has(recipe.id)),
  ]
}
