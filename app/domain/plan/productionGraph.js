import { sortByKeys } from '../collections'
import { createProduction, selectRecipe } from './production'

const AVAILABILITY_ORDER = ['common', 'rare', 'none']

/** Returns a Map from each item that the targets depend on to its production, or to null if it is gathered. */
function resolveProductions(catalog, targetsByItemId, choicesByItemId) {
  const productions = new Map()

  function visitItem(itemId) {
    if (productions.has(itemId)) return
    const choice = choicesByItemId.get(itemId)
    const recipe = selectRecipe(catalog, itemId, targetsByItemId.get(itemId), choice)
    const production = recipe && createProduction(recipe, choice?.optionIds)
    const isMade = production?.netYield > 0
    productions.set(itemId, isMade ? production : null)
    if (isMade) production.inputs.forEach(input => visitItem(input.itemId))
  }

  for (const itemId of targetsByItemId.keys()) visitItem(itemId)
  return productions
}

/**
 * Returns `{ sortedItemIds }` with inputs before outputs, or `{ cycleInputs }` with the inputs that form a cycle.
 * It does not follow `gatheredInputs`, or an input that is its recipe's output.
 */
function sortTopologically(productions, gatheredInputs) {
  const sortedItemIds = new Set()
  const path = []

  function findCycle(input) {
    const { itemId } = input
    if (sortedItemIds.has(itemId)) return null
    const pathIndex = path.findIndex(ancestor => ancestor.itemId === itemId)
    if (pathIndex >= 0) return [...path.slice(pathIndex + 1), input]

    path.push(input)
    for (const nextInput of productions.get(itemId)?.inputs ?? []) {
      if (nextInput.itemId === itemId || gatheredInputs.has(nextInput)) continue
      const cycleInputs = findCycle(nextInput)
      if (cycleInputs) return cycleInputs
    }
    path.pop()
    sortedItemIds.add(itemId)
    return null
  }

  for (const itemId of productions.keys()) {
    const cycleInputs = findCycle({ itemId })
    if (cycleInputs) return { cycleInputs }
  }
  return { sortedItemIds: [...sortedItemIds] }
}

/**
 * Returns the acyclic graph of a plan: `{ productions, sortedItemIds, gatheredInputs }`. `gatheredInputs` has one
 * input of each cycle, which is gathered although its item has a production.
 */
export function buildProductionGraph(catalog, targets, choices) {
  const targetsByItemId = new Map(targets.map(target => [target.itemId, target]))
  const choicesByItemId = new Map(Object.entries(choices))
  const productions = resolveProductions(catalog, targetsByItemId, choicesByItemId)
  const gatheredInputs = new Set()

  // Prefers an item that the player did not ask to make, then the item that is easiest to gather.
  function getGatheringRank({ itemId }) {
    const { availability, defaultRecipeId } = catalog.itemsById.get(itemId)
    return [
      targetsByItemId.has(itemId),
      choicesByItemId.has(itemId),
      AVAILABILITY_ORDER.indexOf(availability),
      defaultRecipeId !== null,
    ]
  }

  let result = sortTopologically(productions, gatheredInputs)
  while (result.cycleInputs) {
    gatheredInputs.add(sortByKeys(result.cycleInputs, getGatheringRank)[0])
    result = sortTopologically(productions, gatheredInputs)
  }
  return { productions, sortedItemIds: result.sortedItemIds, gatheredInputs }
}
