import { getName } from '../language/localizedText'
import { formatUnits } from '../text/format'
import { getDefaultOptionId } from './ingredients'

/** The only currency among the items. */
export const NANITE_ITEM_ID = 'nanite-cluster'

/** A currency has no value in units. */
export function isCurrency(catalog, itemId) {
  return catalog.itemsById.get(itemId).baseValue === null
}

/** Returns the value of `qty` of an item in units. A currency counts as 0. */
export function getStackValue(catalog, { itemId, qty }) {
  return (catalog.itemsById.get(itemId).baseValue ?? 0) * qty
}

/** Returns the value of one batch's inputs. `optionIds[index]` is the item used for `recipe.inputs[index]`. */
export function getInputValue(catalog, recipe, optionIds = recipe.inputs.map(getDefaultOptionId)) {
  return recipe.inputs.reduce(
    (total, { qty }, index) => total + getStackValue(catalog, { itemId: optionIds[index], qty }),
    0,
  )
}

/** Returns the value that one batch adds, in units. */
export function getMargin(catalog, recipe, optionIds) {
  return getStackValue(catalog, recipe.output) - getInputValue(catalog, recipe, optionIds)
}

/** Returns the two parts of the line under an item's name: `["Minerals", "205 units"]`. */
export function listGroupAndValue(catalog, item, nameLang) {
  const groupName = getName(catalog.groupsById.get(item.group), nameLang)
  return [groupName, isCurrency(catalog, item.id) ? 'Currency' : formatUnits(item.baseValue)]
}
