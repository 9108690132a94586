import { sortByKeys } from '../collections'
import { ItemCounter } from './ItemCounter'
import { countBatches } from './production'
import { buildProductionGraph } from './productionGraph'

function createStep({ recipe, inputs }, batchCount) {
  return {
    recipeId: recipe.id,
    batchCount,
    inputs: inputs.map(({ itemId, qty }) => ({ itemId, qty: qty * batchCount })),
    output: { itemId: recipe.output.itemId, qty: recipe.output.qty * batchCount },
  }
}

/** A recipe that consumes its own output takes one step per round, each limited by the stock of the previous round. */
function createSteps(production, batchCount, startingQty) {
  const { ownInputQty, netYield } = production
  const steps = []
  let completedCount = 0
  while (completedCount < batchCount) {
    const stockQty = startingQty + completedCount * netYield
    const maxCount = ownInputQty > 0 ? Math.floor(stockQty / ownInputQty) : batchCount
    const step = createStep(production, Math.min(maxCount, batchCount - completedCount))
    steps.push(step)
    completedCount += step.batchCount
  }
  return steps
}

/**
 * Plans `targets`, each `{ itemId, qty, recipeId }` with an optional `recipeId`. `choices[itemId]` is
 * `{ recipeId, optionIds }`, where a null `recipeId` gathers the item. `heldQuantities[itemId]` is the amount held.
 *
 * Returns `steps` in execution order, the production `graph`, and these lists of `{ itemId, qty }`: `materials`
 * (largest first), `leftovers`, `demand` (the total of every item), `held` (the held amounts that the plan uses) and
 * `startingStock` (the part of `materials` that starts a recipe that consumes its own output).
 */
export function buildPlan(catalog, { targets, choices = {}, heldQuantities = {} }) {
  const graph = buildProductionGraph(catalog, targets, choices)
  const heldStacks = Object.entries(heldQuantities).map(([itemId, qty]) => ({ itemId, qty }))
  const unusedHeld = new ItemCounter(heldStacks)
  const demand = new ItemCounter(targets)
  const cycleDemand = new ItemCounter()
  const materials = new ItemCounter()
  const startingStock = new ItemCounter()
  const leftovers = new ItemCounter()
  const stepGroups = []

  // Outputs come before their inputs, so the demand for an item is complete before it is rounded up to batches.
  for (const itemId of [...graph.sortedItemIds].reverse()) {
    const production = graph.productions.get(itemId)
    const heldQty = unusedHeld.remove(itemId, demand.get(itemId))
    const missingQty = demand.get(itemId) - heldQty
    if (!production) {
      materials.add(itemId, missingQty)
      continue
    }

    const startingQty = Math.min(Math.max(production.ownInputQty - heldQty, 0), missingQty)
    const batchCount = countBatches(production, missingQty - startingQty)
    materials.add(itemId, startingQty)
    startingStock.add(itemId, startingQty)
    leftovers.add(itemId, startingQty + batchCount * production.netYield - missingQty)
    stepGroups.push(createSteps(production, batchCount, heldQty + startingQty))
    for (const input of production.inputs) {
      if (graph.gatheredInputs.has(input)) cycleDemand.add(input.itemId, input.qty * batchCount)
      else if (input.itemId !== itemId) demand.add(input.itemId, input.qty * batchCount)
    }
  }

  for (const { itemId, qty } of cycleDemand.listStacks()) {
    demand.add(itemId, qty)
    materials.add(itemId, qty - unusedHeld.remove(itemId, qty))
  }

  return {
    materials: sortByKeys(materials.listStacks(), material => [-material.qty, material.itemId]),
    steps: stepGroups.reverse().flat(),
    leftovers: leftovers.listStacks(),
    demand: demand.listStacks(),
    held: heldStacks
      .map(({ itemId, qty }) => ({ itemId, qty: qty - unusedHeld.get(itemId) }))
      .filter(stack => stack.qty > 0),
    startingStock: startingStock.listStacks(),
    graph,
  }
}
