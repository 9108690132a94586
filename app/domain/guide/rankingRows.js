import { rankByProfit, rankDishesByValue, rankMultipliers, rankNaniteRoutes, rankRareFinds } from '../profit/rankings'
import { formatUnits } from '../text/format'

const COLLAPSED_ENTRY_COUNT = 5

/** The rankings that a guide block can name. `scoreLabel` follows the score, which is in units. */
export const RANKINGS = {
  refinerProfit: {
    listEntries: (catalog, refinerSize) => rankByProfit(catalog, { station: 'refiner', refinerSize }),
    scoreLabel: 'an hour',
    isHourly: true,
  },
  multipliers: { listEntries: catalog => rankMultipliers(catalog), scoreLabel: 'gained per batch' },
  rareFinds: { listEntries: catalog => rankRareFinds(catalog), scoreLabel: 'gained on each find' },
  commonNaniteRoutes: {
    listEntries: catalog => rankNaniteRoutes(catalog, { needsRareItem: false }),
    scoreLabel: 'given up per nanite',
  },
  rareNaniteRoutes: {
    listEntries: catalog => rankNaniteRoutes(catalog, { needsRareItem: true }),
    scoreLabel: 'given up per nanite',
  },
  craftingProfit: { listEntries: catalog => rankByProfit(catalog, { station: 'crafting' }), scoreLabel: 'gained' },
  cookingProfit: { listEntries: catalog => rankByProfit(catalog, { station: 'cooking' }), scoreLabel: 'gained' },
  commonDishes: { listEntries: catalog => rankDishesByValue(catalog, { needsRareItem: false }), scoreLabel: 'each' },
  rareDishes: { listEntries: catalog => rankDishesByValue(catalog, { needsRareItem: true }), scoreLabel: 'each' },
}

/**
 * Returns the rows of one ranking. An hourly ranking starts with its refiner size filter, and its entries also have a
 * `batchText`. `fraction` is an entry's score relative to the highest one shown.
 */
export function buildRankingRows(catalog, rankingId, { refinerSize, expandedRankingIds }) {
  const { listEntries, scoreLabel, isHourly } = RANKINGS[rankingId]
  const entries = listEntries(catalog, refinerSize)
  // "Show more" never replaces a single entry.
  const isCollapsed = !expandedRankingIds.includes(rankingId) && entries.length > COLLAPSED_ENTRY_COUNT + 1
  const visibleEntries = isCollapsed ? entries.slice(0, COLLAPSED_ENTRY_COUNT) : entries
  const maxScore = Math.max(...visibleEntries.map(entry => entry.score))

  return [
    ...(isHourly ? [{ type: 'refinerFilter', refinerSize }] : []),
    ...visibleEntries.map(({ recipe, score, margin }) => ({
      type: 'rankingEntry',
      recipe,
      fraction: score / maxScore,
      scoreText: formatUnits(score),
      scoreLabel,
      batchText: isHourly ? `${formatUnits(margin)} gained per batch` : null,
    })),
    ...(isCollapsed ? [{ type: 'showMore', rankingId, hiddenCount: entries.length - COLLAPSED_ENTRY_COUNT }] : []),
  ]
}
