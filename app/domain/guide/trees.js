import { getProducingRecipes } from '../catalog/catalog'
import { getOptionIds } from '../catalog/ingredients'
import { isDefaultChoice } from '../plan/production'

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

/** Returns the plan choices, by item id, for the nodes below `node` that a default plan would not make as shown. */
export function collectInputChoices(catalog, node) {
  const choices = {}
  for (const child of node.children) {
    if (child.children.length === 0) continue
    const choice = {
      recipeId: findNodeRecipe(catalog, child).id,
      optionIds: child.children.map(({ itemId }) => itemId),
    }
    if (!isDefaultChoice(catalog, child.itemId, choice)) choices[child.itemId] = choice
    Object.assign(choices, collectInputChoices(catalog, child))
  }
  return choices
}
