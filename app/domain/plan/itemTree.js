import { ItemCounter } from './ItemCounter'
import { countBatches } from './production'

/**
 * Returns one `{ itemId, qty, children }` tree for each of the `targets` of `plan`. A node also has `heldQty`, the
 * part of `qty` that is held, and the `recipeId` that makes it, or null. A later branch uses the surplus of an earlier
 * one, so the trees add up to the plan's totals.
 */
export function buildPlanTrees(plan, targets) {
  const { productions, gatheredInputs } = plan.graph
  const held = new ItemCounter(plan.held)
  const startingStock = new ItemCounter(plan.startingStock)
  const surplus = new ItemCounter(plan.startingStock)
  const createLeaf = (itemId, qty, heldQty = 0) => ({ itemId, qty, heldQty, recipeId: null, children: [] })

  function createNode(itemId, qty) {
    const production = productions.get(itemId)
    const heldQty = held.remove(itemId, qty)
    if (!production) return createLeaf(itemId, qty, heldQty)

    const missingQty = qty - heldQty
    const batchCount = countBatches(production, missingQty - surplus.get(itemId))
    surplus.add(itemId, batchCount * production.netYield - missingQty)
    const children = production.inputs.map(input => {
      if (input.itemId === itemId) return createLeaf(itemId, startingStock.remove(itemId, input.qty))
      if (batchCount === 0 || gatheredInputs.has(input)) return createLeaf(input.itemId, input.qty * batchCount)
      return createNode(input.itemId, input.qty * batchCount)
    })
    return { itemId, qty, heldQty, recipeId: production.recipe.id, children: children.filter(child => child.qty > 0) }
  }

  return targets.map(({ itemId, qty }) => createNode(itemId, qty))
}

/** Returns `{ key, node, parentId, depth, maxDepth }` for each node, in display order. `key` is the node's path. */
export function flattenTree(rootNode) {
  const entries = []
  let maxDepth = 0

  function visitNode(node, parentId, depth, key) {
    maxDepth = Math.max(maxDepth, depth)
    entries.push({ key, node, parentId, depth })
    node.children.forEach((child, index) => visitNode(child, node.itemId, depth + 1, `${key}/${index}`))
  }

  visitNode(rootNode, null, 0, rootNode.itemId)
  return entries.map(entry => ({ ...entry, maxDepth }))
}
