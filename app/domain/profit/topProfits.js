import { STATIONS } from '../catalog/stations'
import { sortByKeys } from '../collections'
import { rankByProfit } from './rankings'

const TOP_ENTRY_COUNT = 5

/** Returns the margin for each `itemId` that the entry's recipe consumes or, if it consumes none, produces. */
function getMarginPerItem({ recipe, optionIds, margin }, itemId) {
  const stack = recipe.inputs[optionIds.indexOf(itemId)] ?? recipe.output
  return margin / stack.qty
}

/**
 * Returns up to 5 entries `{ recipe, optionIds, margin, marginPerHour }` from the top of one station's Guide ranking,
 * or none if no recipe makes a profit. Refiner entries rank by `marginPerHour`. Crafting and cooking have no time, so
 * their `marginPerHour` is null and they rank by `margin`, which is per batch.
 *
 * Every filter is optional. `itemId` is an input or the output; `refinerSize` is the largest refiner available. Without
 * `station`, the ranking is the refiner's, except that `itemId` alone selects the station whose best recipe adds the
 * most value per item.
 */
export function listTopProfits(catalog, { itemId, station, refinerSize } = {}) {
  if (station || refinerSize || !itemId) {
    return rankByProfit(catalog, { station: station ?? 'refiner', refinerSize, itemId }).slice(0, TOP_ENTRY_COUNT)
  }
  const rankings = STATIONS.map(candidate => rankByProfit(catalog, { station: candidate, itemId }))
  const [bestRanking = []] = sortByKeys(
    rankings.filter(ranking => ranking.length > 0),
    ([bestEntry]) => [-getMarginPerItem(bestEntry, itemId)],
  )
  return bestRanking.slice(0, TOP_ENTRY_COUNT)
}
