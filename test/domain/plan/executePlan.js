import { catalog } from '../../support/catalog'

/**
 * Executes `plan` against an inventory of its materials and the held amounts, with the quantities of the dataset's
 * recipes. Returns the errors: an invalid or missing input, or a final quantity that the plan does not account for.
 */
export function listExecutionErrors(plan, { targets, heldQuantities = {} }) {
  const errors = []
  const inventory = new Map(Object.entries(heldQuantities))
  const addItem = (itemId, qty) => inventory.set(itemId, (inventory.get(itemId) ?? 0) + qty)

  function removeItem(itemId, qty, consumer) {
    addItem(itemId, -qty)
    if (inventory.get(itemId) < 0) errors.push(`${consumer}: lacks ${-inventory.get(itemId)} of "${itemId}"`)
  }

  for (const { itemId, qty } of plan.materials) addItem(itemId, qty)
  for (const { recipeId, batchCount, inputs } of plan.steps) {
    const recipe = catalog.recipesById.get(recipeId)
    recipe.inputs.forEach((ingredient, index) => {
      const { itemId, qty } = inputs[index]
      const isValid =
        (ingredient.options ?? [ingredient.itemId]).includes(itemId) && qty === ingredient.qty * batchCount
      if (!isValid) errors.push(`${recipeId}: inputs[${index}] is ${qty} of "${itemId}"`)
      removeItem(itemId, qty, recipeId)
    })
    addItem(recipe.output.itemId, recipe.output.qty * batchCount)
  }
  for (const { itemId, qty } of targets) removeItem(itemId, qty, 'targets')
  for (const { itemId, qty } of plan.leftovers) removeItem(itemId, qty, 'leftovers')
  for (const [itemId, qty] of inventory) {
    const unusedHeldQty = (heldQuantities[itemId] ?? 0) - (plan.held.find(stack => stack.itemId === itemId)?.qty ?? 0)
    if (qty !== unusedHeldQty) errors.push(`inventory: "${itemId}" is ${qty}, expected ${unusedHeldQty}`)
  }
  return errors
}
