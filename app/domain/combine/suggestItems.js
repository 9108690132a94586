import { getConsumingRecipes } from '../catalog/catalog'
import { groupByKeys, selectHighest } from '../collections'
import { matchItems } from '../search/searchItems'
import { listMissingItemIds } from './matchRecipes'

const SUGGESTION_COUNT = 8

/** True if some recipe takes `itemId`. */
export function isIngredient(catalog, itemId) {
  return getConsumingRecipes(catalog, itemId).length > 0
}

/** Returns the ids of the common items that the most recipes take. */
export function suggestFirstItemIds(catalog) {
  const commonIds = catalog.items.filter(item => item.availability === 'common').map(item => item.id)
  return selectHighest(commonIds, SUGGESTION_COUNT, itemId => getConsumingRecipes(catalog, itemId).length)
}

/** Returns the ids of the items that the most `oneMissingMatches` lack or, without any, the most `twoMissingMatches`. */
export function suggestNextItemIds({ oneMissingMatches, twoMissingMatches }) {
  const matchesByItemId = groupByKeys(
    oneMissingMatches.length > 0 ? oneMissingMatches : twoMissingMatches,
    listMissingItemIds,
  )
  return selectHighest(matchesByItemId.keys(), SUGGESTION_COUNT, itemId => matchesByItemId.get(itemId).length)
}

/** Returns the result of `matchItems` among the items that some recipe takes. */
export function searchIngredients(searchIndex, query) {
  return matchItems(searchIndex, query, item => isIngredient(searchIndex.catalog, item.id))
}
