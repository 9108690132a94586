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

/** Returns, for each of `inputs`, its cheapest option in the Set `heldIds`, or undefined. */
function selectHeldOptionIds(catalog, inputs, heldIds) {
  const getValue = itemId => getStackValue(catalog, { itemId, qty: 1 })
  const selectCheaperId = (bestId, itemId) => (getValue(itemId) < getValue(bestId) ? itemId : bestId)
  return inputs.map(ingredient => {
    const optionIds = getOptionIds(ingredient).filter(itemId => heldIds.has(itemId))
    return optionIds.length > 0 ? optionIds.reduce(selectCheaperId) : undefined
  })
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
  const distinctIds = removeDuplicates(itemIds)
  const matches = getConsumingRecipes(catalog, distinctIds[0]).flatMap(recipe => {
    const assignedIds = assignItemsToInputs(recipe.inputs, distinctIds)
    if (!assignedIds) return []
    // A recipe can repeat an ingredient, so an item may also fill an unassigned input.
    const repeatedIds = selectHeldOptionIds(catalog, recipe.inputs, new Set(itemIds))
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
 * `completeMatches` need only held items, `oneMissingMatches` lack one item, which all their `missingInputs` name, and
 * `twoMissingMatches` lack two. An any-of is priced by its cheapest held option.
 */
export function matchHeldItems(catalog, heldItemIds) {
  const heldIds = new Set(heldItemIds)
  const recipes = removeDuplicates(heldItemIds.flatMap(itemId => getConsumingRecipes(catalog, itemId)))
  const matches = recipes.map(recipe => {
    const heldOptionIds = selectHeldOptionIds(catalog, recipe.inputs, heldIds)
    const missingIngredients = recipe.inputs.filter((_, index) => !heldOptionIds[index])
    return createMatch(catalog, recipe, heldOptionIds, findSharedOptionId(missingIngredients))
  })
  const sortedMatches = sortByKeys(matches, match => [-match.margin])
  const matchesByMissingCount = groupByKeys(sortedMatches, match => [listMissingItemIds(match).length])
  return {
    completeMatches: matchesByMissingCount.get(0) ?? [],
    oneMissingMatches: matchesByMissingCount.get(1) ?? [],
    twoMissingMatches: matchesByMissingCount.get(2) ?? [],
  }
}
