import { sortByKeys } from '../collections'
import { rankByProfit } from './rankings'

const TOP_ENTRY_COUNT = 5

/** Returns the margin for each `itemId` that the entry's recipe consumes or, if it consumes none, produces. */
function getMarginPerItem({ recipe, optionIds, margin }, itemId) {
  const stack = recipe.inputs[optionIds.indexOf(itemId)] ?? recipe.output
  return margin / stack.qty
}

/**
 * Returns the refiner or the crafting ranking for `itemId`, whichever adds the most value per item. Cooking is the
 * fallback: a dish takes one of each input, so its margin per item would hide the bulk uses of a crop or a mineral.
 */
function selectRankingForItem(catalog, itemId) {
  const rankings = ['refiner', 'crafting']
    .map(station => rankByProfit(catalog, { station, itemId }))
    .filter(ranking => ranking.length > 0)
  const [bestRanking] = sortByKeys(rankings, ([bestEntry]) => [-getMarginPerItem(bestEntry, itemId)])
  return bestRanking ?? rankByProfit(catalog, { station: 'cooking', itemId })
}

/**
 * Returns up to 5 entries `{ recipe, optionIds, margin, marginPerHour }` from the top of one station's Guide ranking,
 * or none if no recipe makes a profit. Refiner entries rank by `marginPerHour`. Crafting and cooking have no time, so
 * their `marginPerHour` is null and they rank by `margin`, which is per batch.
 *
 * Every filter is optional. `itemId` is an input or the output; `refinerSize` is the largest refiner available. Without
 * `station`, the ranking is the refiner's, except that `itemId` alone selects the station that suits the item.
 */
export function listTopProfits(catalog, { itemId, station, refinerSize } = {}) {
  const ranking =
    itemId && !station && !refinerSize
      ? selectRankingForItem(catalog, itemId)
      : rankByProfit(catalog, { station: station ?? 'refiner', refinerSize, itemId })
  return ranking.slice(0, TOP_ENTRY_COUNT)
}
