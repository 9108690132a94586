const { indexById } = require('../../app/domain/collections')
const { checkField, toArray } = require('./checks')

/** Returns the items that the default recipe of `item` consumes, taking the first option of each any-of. */
function getDefaultInputItems(item, { itemsById, recipesById }) {
  return toArray(recipesById.get(item.defaultRecipeId)?.inputs)
    .map(ingredient => itemsById.get(ingredient?.itemId ?? ingredient?.options?.[0]))
    .filter(inputItem => inputItem !== undefined)
}

/**
 * Expands `targetItem` as a default plan does: inputs are expanded too, unless they are `common`. Returns the item ids
 * on a path back to `targetItem`, or null. If no item has such a path, every expansion terminates.
 */
function findCycle(targetItem, indexes) {
  const visitedItems = new Set()

  function visitItem(item, pathIds) {
    for (const inputItem of getDefaultInputItems(item, indexes)) {
      const inputPathIds = [...pathIds, inputItem.id]
      if (inputItem.id === targetItem.id) return inputPathIds
      if (inputItem.availability === 'common' || visitedItems.has(inputItem)) continue
      visitedItems.add(inputItem)
      const cycleIds = visitItem(inputItem, inputPathIds)
      if (cycleIds) return cycleIds
    }
    return null
  }

  return visitItem(targetItem, [targetItem.id])
}

function checkDefaultRecipe(item, indexes) {
  const { id, availability, defaultRecipeId } = item
  if (defaultRecipeId === null) {
    return checkField('defaultRecipeId', null, availability !== 'none', 'a recipe id, because availability is "none"')
  }
  if (indexes.recipesById.get(defaultRecipeId)?.output?.itemId !== id) {
    return [`defaultRecipeId is ${JSON.stringify(defaultRecipeId)}, expected null or a recipe that produces the item`]
  }
  const cycleIds = findCycle(item, indexes)
  return cycleIds ? [`default recipe "${defaultRecipeId}" requires the item itself (${cycleIds.join(' > ')})`] : []
}

function validateDefaultRecipes({ items, recipes }) {
  const indexes = { itemsById: indexById(items), recipesById: indexById(recipes) }
  return items.flatMap(item => checkDefaultRecipe(item, indexes).map(error => `item "${item.id}": ${error}`))
}

module.exports = { validateDefaultRecipes }
