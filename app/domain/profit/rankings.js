import { getDefaultRecipe, getProducingRecipes } from '../catalog/catalog'
import { getDefaultOptionId, requiresOwnOutput, selectOptionId } from '../catalog/ingredients'
import { listRecipesOfItems } from '../catalog/recipeTables'
import { getInputValue, getMargin, NANITE_ITEM_ID } from '../catalog/values'
import { selectHighest, sortByKeys } from '../collections'
import { memoize } from '../memoize'

// A ranking is a list of entries, best first, that callers must not modify.
// An entry is `{ recipe, optionIds, margin, marginPerHour, score }`:
// - `optionIds[index]` is the item that prices `recipe.inputs[index]`.
// - `margin` is the value in units that one batch adds. `marginPerHour` is null outside the refiner.
// - `score` is the figure that orders the ranking.

const MAX_ENTRY_COUNT = 20
const SECONDS_PER_HOUR = 3600

/** Computes `rank(catalog, options)` once for equal `options`, since a Guide chapter rebuilds its rows on every tap. */
function cacheRanking(rank) {
  const getCachedRank = memoize(catalog => memoize(optionsJson => rank(catalog, JSON.parse(optionsJson)), new Map()))
  return (catalog, options = {}) => getCachedRank(catalog)(JSON.stringify(options))
}

export function getBatchesPerHour(recipe) {
  return SECONDS_PER_HOUR / recipe.timeSec
}

/** An any-of is priced by the first of `preferredItemIds` that it accepts, otherwise by its first option. */
function priceRecipe(catalog, recipe, preferredItemIds = []) {
  const optionIds = recipe.inputs.map(ingredient => selectOptionId(ingredient, preferredItemIds))
  const margin = getMargin(catalog, recipe, optionIds)
  const marginPerHour = recipe.timeSec === null ? null : Math.round(margin * getBatchesPerHour(recipe))
  return { recipe, optionIds, margin, marginPerHour }
}

function getAvailability(catalog, itemId) {
  return catalog.itemsById.get(itemId).availability
}

const getCommonOriginPredicate = memoize(catalog =>
  memoize(itemId => {
    if (getAvailability(catalog, itemId) === 'common') return true
    const inputs = getDefaultRecipe(catalog, itemId)?.inputs
    return inputs?.every(ingredient => isMadeFromCommonItems(catalog, getDefaultOptionId(ingredient))) ?? false
  }, new Map()),
)

/** True if `itemId` is common, or its default recipes lead down to common items only. */
function isMadeFromCommonItems(catalog, itemId) {
  return getCommonOriginPredicate(catalog)(itemId)
}

/** An hourly rate needs inputs in bulk, so the refiner takes common items only. Other stations also take made items. */
function isInputObtainable(catalog, itemId, station) {
  return station === 'refiner' ? getAvailability(catalog, itemId) === 'common' : isMadeFromCommonItems(catalog, itemId)
}

/** Returns up to `MAX_ENTRY_COUNT` entries by descending positive `score`, only the best for each `getKey(entry)`. */
function selectBestEntries(entries, getKey = entry => entry.recipe.output.itemId) {
  const bestEntriesByKey = new Map()
  for (const entry of entries) {
    const key = getKey(entry)
    if (entry.score > (bestEntriesByKey.get(key)?.score ?? 0)) bestEntriesByKey.set(key, entry)
  }
  return selectHighest(bestEntriesByKey.values(), MAX_ENTRY_COUNT, entry => entry.score)
}

function priceObtainableRecipes(catalog, recipes, heldItemIds = []) {
  return recipes
    .map(recipe => priceRecipe(catalog, recipe, heldItemIds))
    .filter(({ recipe, optionIds }) =>
      optionIds.every(itemId => heldItemIds.includes(itemId) || isInputObtainable(catalog, itemId, recipe.station)),
    )
}

/**
 * Ranks the profitable recipes of `station` with obtainable inputs, one for each output: refiner recipes by
 * `marginPerHour`, others by `margin`. `refinerSize` keeps the recipes that a refiner of that size can run. `itemId`
 * keeps those with that item as an input or the output; it counts as obtainable and prices any-of inputs that accept it.
 */
export const rankByProfit = cacheRanking((catalog, { station, refinerSize, itemId }) => {
  const candidates = itemId ? listRecipesOfItems(catalog, [catalog.itemsById.get(itemId)]) : catalog.recipes
  const recipes = candidates.filter(
    recipe =>
      recipe.station === station && (!refinerSize || station !== 'refiner' || recipe.refinerSize <= refinerSize),
  )
  const entries = priceObtainableRecipes(catalog, recipes, itemId ? [itemId] : [])
  return selectBestEntries(entries.map(entry => ({ ...entry, score: entry.marginPerHour ?? entry.margin })))
})

/** Ranks the profitable refiner recipes that multiply one of their own common inputs, by `margin`. */
export const rankMultipliers = cacheRanking(catalog => {
  const recipes = catalog.recipes.filter(recipe => recipe.station === 'refiner' && requiresOwnOutput(recipe))
  return selectBestEntries(priceObtainableRecipes(catalog, recipes).map(entry => ({ ...entry, score: entry.margin })))
})

function isRare(catalog, itemId) {
  return getAvailability(catalog, itemId) === 'rare'
}

/** Ranks the rare items that gain value in a refiner, by margin per rare item. Each entry has its `rareItemId`. */
export const rankRareFinds = cacheRanking(catalog => {
  const entries = catalog.recipes
    .filter(recipe => recipe.station === 'refiner')
    .flatMap(recipe => {
      const entry = priceRecipe(catalog, recipe)
      const index = entry.optionIds.findIndex(itemId => isRare(catalog, itemId))
      if (index === -1) return []
      return [{ ...entry, rareItemId: entry.optionIds[index], score: entry.margin / recipe.inputs[index].qty }]
    })
  return selectBestEntries(entries, entry => entry.rareItemId)
})

/** Ranks the recipes for nanites with a rare input, or with none, by units given up per nanite, cheapest first. */
export const rankNaniteRoutes = cacheRanking((catalog, { needsRareItem }) => {
  const entries = getProducingRecipes(catalog, NANITE_ITEM_ID)
    .map(recipe => ({ ...priceRecipe(catalog, recipe), score: getInputValue(catalog, recipe) / recipe.output.qty }))
    .filter(entry => entry.optionIds.some(itemId => isRare(catalog, itemId)) === needsRareItem)
  return sortByKeys(entries, entry => [entry.score])
})

/** Ranks the default recipes of the dishes that need a rare item at some depth, or that need none, by dish value. */
export const rankDishesByValue = cacheRanking((catalog, { needsRareItem }) => {
  const entries = catalog.items
    .filter(item => catalog.recipesById.get(item.defaultRecipeId)?.station === 'cooking')
    .filter(item => isMadeFromCommonItems(catalog, item.id) !== needsRareItem)
    .map(item => ({ ...priceRecipe(catalog, getDefaultRecipe(catalog, item.id)), score: item.baseValue }))
  return selectBestEntries(entries)
})
