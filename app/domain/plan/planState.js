import { MAX_QUANTITY } from '../quantity'
import { isDefaultChoice } from './production'

/** The input of `buildPlan`, and `checkedQuantities`: the quantity at which each material was checked. */
export const EMPTY_PLAN_STATE = { targets: [], choices: {}, heldQuantities: {}, checkedQuantities: {} }

function filterByItemId(valuesByItemId, isItemKept) {
  return Object.fromEntries(Object.entries(valuesByItemId).filter(([itemId]) => isItemKept(itemId)))
}

function omitItem(valuesByItemId, itemId) {
  return filterByItemId(valuesByItemId, otherId => otherId !== itemId)
}

export function findTarget(state, itemId) {
  return state.targets.find(target => target.itemId === itemId)
}

/** Removes every reference to the items for which `isItemKept(itemId)` is false. */
export function filterItems(state, isItemKept) {
  return {
    targets: state.targets.filter(target => isItemKept(target.itemId)),
    choices: filterByItemId(state.choices, isItemKept),
    heldQuantities: filterByItemId(state.heldQuantities, isItemKept),
    checkedQuantities: filterByItemId(state.checkedQuantities, isItemKept),
  }
}

export function removeTarget(state, itemId) {
  return { ...state, targets: state.targets.filter(target => target.itemId !== itemId) }
}

/**
 * Adds `qty` to a target, up to `MAX_QUANTITY`, and moves it to the front. A `recipeId` replaces its recipe.
 * `inputChoices`, by item id, apply to the items that have no choice yet.
 */
export function addTarget(state, { itemId, qty, recipeId }, inputChoices = {}) {
  const previousTarget = findTarget(state, itemId)
  const target = {
    itemId,
    qty: Math.min((previousTarget?.qty ?? 0) + qty, MAX_QUANTITY),
    recipeId: recipeId ?? previousTarget?.recipeId,
  }
  const replacesChoice = recipeId && state.choices[itemId]?.recipeId !== recipeId
  return {
    ...state,
    targets: [target, ...removeTarget(state, itemId).targets],
    choices: { ...inputChoices, ...(replacesChoice ? omitItem(state.choices, itemId) : state.choices) },
  }
}

export function setTargetQty(state, itemId, qty) {
  return { ...state, targets: state.targets.map(target => (target.itemId === itemId ? { ...target, qty } : target)) }
}

/** Stores `choice` only if it differs from the item's default. */
export function setChoice(catalog, state, itemId, choice) {
  const isDefault = isDefaultChoice(catalog, itemId, choice, findTarget(state, itemId))
  return { ...state, choices: isDefault ? omitItem(state.choices, itemId) : { ...state.choices, [itemId]: choice } }
}

export function setHeldQty(state, itemId, qty) {
  const { heldQuantities } = state
  return { ...state, heldQuantities: qty > 0 ? { ...heldQuantities, [itemId]: qty } : omitItem(heldQuantities, itemId) }
}

/** A material is checked for as long as the plan needs no more of it than when it was checked. */
export function isChecked(state, material) {
  return material.qty <= (state.checkedQuantities[material.itemId] ?? 0)
}

export function toggleChecked(state, material) {
  const checkedQuantities = omitItem(state.checkedQuantities, material.itemId)
  if (!isChecked(state, material)) checkedQuantities[material.itemId] = material.qty
  return { ...state, checkedQuantities }
}

/** Removes the choices, held amounts and checked quantities that `plan` does not use, so no later target gets them. */
export function removeUnused(state, plan) {
  const checkedMaterials = plan.materials.filter(material => isChecked(state, material))
  return {
    ...filterItems(state, itemId => plan.graph.productions.has(itemId)),
    checkedQuantities: Object.fromEntries(checkedMaterials.map(({ itemId, qty }) => [itemId, qty])),
  }
}

/** Restores what `state` lacks of `previousState`, and keeps the edits that were made since. */
export function restoreRemoved(state, previousState) {
  return {
    targets: [
      ...state.targets.filter(target => !findTarget(previousState, target.itemId)),
      ...previousState.targets.map(target => findTarget(state, target.itemId) ?? target),
    ],
    choices: { ...previousState.choices, ...state.choices },
    heldQuantities: { ...previousState.heldQuantities, ...state.heldQuantities },
    checkedQuantities: { ...state.checkedQuantities, ...previousState.checkedQuantities },
  }
}
