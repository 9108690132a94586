import { getConsumingRecipes } from '../catalog/catalog'
import { getDefaultOptionId, getOptionIds } from '../catalog/ingredients'
import { getMargin, getStackValue } from '../catalog/values'
import { groupByKeys, removeDuplicates, sortByKeys } from '../collections'

// A match is `{ recipe, optionIds, missingInputs, margin }`:
// - `optionIds[index]` is the item used for `recipe.inputs[index]`.
// - `missingInputs` is `[{ ingredient, itemId }]`: each input that no given item satisfies, with the item to get.
// - `margin` is the value in units that one batch adds, priced by `optionIds`.

function acceptsItem(ingredient, itemId) {
  return getOptionIds(ingredient).includes(itemId)
}

/** `heldOptionIds[index]` is undefined for a missing input, which uses `missingItemId` or its default option. */
function createMatch(catalog, recipe, heldOptionIds, missingItemId) {
  const optionIds = recipe.inputs.map(
    (ingredient, index) => heldOptionIds[index] ?? missingItemId ?? getDefaultOptionId(ingredient),
  )
  const missingInputs = recipe.inputs
    .map((ingredient, index) => ({ ingredient, itemId: optionIds[index] }))
    .filter((_, index) => !heldOptionIds[index])
  return { recipe, optionIds, missingInputs, margin: getMargin(catalog, recipe, optionIds) }
}

function sortCheapestFirst(catalog, itemIds) {
  return sortByKeys(removeDuplicates(itemIds), itemId => [getStackValue(catalog, { itemId, qty: 1 })])
}

/** Returns, for each of `inputs`, the first of `itemIds` that it accepts, or undefined. */
function selectHeldOptionIds(inputs, itemIds) {
  return inputs.map(ingredient => itemIds.find(itemId => acceptsItem(ingredient, itemId)))
}

/**
 * Gives each of `itemIds` an input of its own. Returns the item id for each input (undefined for an unassigned one), or
 * null if there is no such assignment. A recipe has at most 3 inputs, so at most 6 assignments are tried.
 */
function assignItemsToInputs(inputs, itemIds, assignedIds = inputs.map(() => undefined)) {
  if (itemIds.length === 0) return assignedIds
  const [itemId, ...remainingIds] = itemIds
  for (const [inputIndex, ingredient] of inputs.entries()) {
    if (assignedIds[inputIndex] || !acceptsItem(ingredient, itemId)) continue
    const nextAssignedIds = assignedIds.map((assignedId, index) => (index === inputIndex ? itemId : assignedId))
    const assignment = assignItemsToInputs(inputs, remainingIds, nextAssignedIds)
    if (assignment) return assignment
  }
  return null
}

/**
 * Returns a match for each recipe that takes all of `itemIds` together, each in an input of its own. Exact fits (no
 * `missingInputs`) come first, then those that lack one input, and so on; within each, the best margin is first.
 */
export function matchRecipesTakingAll(catalog, itemIds) {
  const sortedIds = sortCheapestFirst(catalog, itemIds)
  const matches = getConsumingRecipes(catalog, sortedIds[0]).flatMap(recipe => {
    const assignedIds = assignItemsToInputs(recipe.inputs, sortedIds)
    if (!assignedIds) return []
    // A recipe can repeat an ingredient, so an item may also fill an unassigned input.
    const repeatedIds = selectHeldOptionIds(recipe.inputs, sortedIds)
    const heldOptionIds = assignedIds.map((itemId, index) => itemId ?? repeatedIds[index])
    return [createMatch(catalog, recipe, heldOptionIds)]
  })
  return sortByKeys(matches, match => [match.missingInputs.length, -match.margin])
}

/** Returns the first item that satisfies every one of `ingredients`, or undefined. */
function findSharedOptionId(ingredients) {
  if (ingredients.length === 0) return undefined
  return getOptionIds(ingredients[0]).find(itemId => ingredients.every(ingredient => acceptsItem(ingredient, itemId)))
}

/** Returns the distinct items that `match` lacks. */
export function listMissingItemIds(match) {
  return removeDuplicates(match.missingInputs.map(missingInput => missingInput.itemId))
}

/**
 * Matches every recipe that takes one of `heldItemIds`. Returns three lists, each with the best margin first:
 * `completeMatches` need only held items, `partialMatches` lack one item, which all their `missingInputs` name, and
 * `distantMatches` lack two. An any-of is priced by its cheapest held option.
 */
export function matchHeldItems(catalog, heldItemIds) {
  const sortedIds = sortCheapestFirst(catalog, heldItemIds)
  const recipes = removeDuplicates(sortedIds.flatMap(itemId => getConsumingRecipes(catalog, itemId)))
  const matches = recipes.map(recipe => {
    const heldOptionIds = selectHeldOptionIds(recipe.inputs, sortedIds)
    const missingIngredients = recipe.inputs.filter((_, index) => !heldOptionIds[index])
    return createMatch(catalog, recipe, heldOptionIds, findSharedOptionId(missingIngredients))
  })
  const sortedMatches = sortByKeys(matches, match => [-match.margin])
  const matchesByMissingCount = groupByKeys(sortedMatches, match => [listMissingItemIds(match).length])
  return {
    completeMatches: matchesByMissingCount.get(0) ?? [],
    partialMatches: matchesByMissingCount.get(1) ?? [],
    distantMatches: matchesByMissingCount.get(2) ?? [],
  }
}
