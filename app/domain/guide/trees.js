import { getProducingRecipes } from '../catalog/catalog'
import { getOptionIds } from '../catalog/ingredients'

/** Returns the best recipe that makes the node's item from its `children`, which are in input order. */
export function findNodeRecipe(catalog, { itemId, children }) {
  return getProducingRecipes(catalog, itemId).find(
    ({ inputs }) =>
      inputs.length === children.length &&
      inputs.every((ingredient, index) => getOptionIds(ingredient).includes(children[index].itemId)),
  )
}

/** Returns the guide tree `node` with a `qty` on every node: the amount that `qty` of the root needs, in whole batches. */
export function addTreeQuantities(catalog, node, qty = 1) {
  if (node.children.length === 0) return { itemId: node.itemId, qty, children: [] }
  const { inputs, output } = findNodeRecipe(catalog, node)
  const batchCount = Math.ceil(qty / output.qty)
  const children = node.children.map((child, index) =>
    addTreeQuantities(catalog, child, inputs[index].qty * batchCount),
  )
  return { itemId: node.itemId, qty, children }
}
