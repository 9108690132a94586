import { getDefaultRecipe, getProducingRecipes } from '../catalog/catalog'
import { getDefaultOptionId, getOptionIds, requiresOwnOutput, selectOptionId } from '../catalog/ingredients'
import { getInputValue, getMargin } from '../catalog/values'
import { groupByKeys, sortByKeys } from '../collections'

// A ranking is a list of entries, best first. An entry is `{ recipe, optionIds, margin, marginPerHour, score }`:
// - `optionIds[index]` is the item that prices `recipe.inputs[index]`.
// - `margin` is the value in units that one batch adds. `marginPerHour` is null outside the refiner.
// - `score` is the figure that orders the ranking.

const SECONDS_PER_HOUR = 3600
const NANITE_ITEM_ID = 'nanite-cluster'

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

/** True if `itemId` is common, or its default recipes lead down to common items only. */
function isMadeFromCommonItems(catalog, itemId) {
  if (getAvailability(catalog, itemId) === 'common') return true
  const inputs = getDefaultRecipe(catalog, itemId)?.inputs
  return inputs?.every(ingredient => isMadeFromCommonItems(catalog, getDefaultOptionId(ingredient))) ?? false
}

/** An hourly rate needs inputs in bulk, so the refiner takes common items only. Other stations also take made items. */
function isInputObtainable(catalog, itemId, station) {
  return station === 'refiner' ? getAvailability(catalog, itemId) === 'common' : isMadeFromCommonItems(catalog, itemId)
}

function involvesItem(recipe, itemId) {
  return recipe.output.itemId === itemId || recipe.inputs.some(ingredient => getOptionIds(ingredient).includes(itemId))
}

/** Orders `entries` by descending `score`, and keeps the best positive one for each `getKey(entry)`. */
function selectBestEntries(entries, getKey = entry => entry.recipe.output.itemId) {
  const positiveEntries = entries.filter(entry => entry.score > 0)
  const sortedEntries = sortByKeys(positiveEntries, entry => [-entry.score])
  return [...groupByKeys(sortedEntries, entry => [getKey(entry)]).values()].map(([bestEntry]) => bestEntry)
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
export function rankByProfit(catalog, { station, refinerSize, itemId }) {
  const recipes = catalog.recipes.filter(
    recipe =>
      recipe.station === station &&
      (!refinerSize || station !== 'refiner' || recipe.refinerSize <= refinerSize) &&
      (!itemId || involvesItem(recipe, itemId)),
  )
  const entries = priceObtainableRecipes(catalog, recipes, itemId ? [itemId] : [])
  return selectBestEntries(entries.map(entry => ({ ...entry, score: entry.marginPerHour ?? entry.margin })))
}

/** Ranks the profitable refiner recipes that multiply one of their own common inputs, by `margin`. */
export function rankMultipliers(catalog) {
  const recipes = catalog.recipes.filter(recipe => recipe.station === 'refiner' && requiresOwnOutput(recipe))
  return selectBestEntries(priceObtainableRecipes(catalog, recipes).map(entry => ({ ...entry, score: entry.margin })))
}

function findRareInputIndex(catalog, entry) {
  return entry.optionIds.findIndex(itemId => getAvailability(catalog, itemId) === 'rare')
}

/** Ranks the rare items that gain value in a refiner, by margin per rare item. Each entry has its `rareItemId`. */
export function rankRareFinds(catalog) {
  const entries = catalog.recipes
    .filter(recipe => recipe.station === 'refiner')
    .flatMap(recipe => {
      const entry = priceRecipe(catalog, recipe)
      const index = findRareInputIndex(catalog, entry)
      if (index === -1) return []
      return [{ ...entry, rareItemId: entry.optionIds[index], score: entry.margin / recipe.inputs[index].qty }]
    })
  return selectBestEntries(entries, entry => entry.rareItemId)
}

/** Ranks the recipes for nanites by units given up per nanite, cheapest first. Each entry has `needsRareItem`. */
export function rankNaniteRoutes(catalog) {
  const entries = getProducingRecipes(catalog, NANITE_ITEM_ID).map(recipe => {
    const entry = priceRecipe(catalog, recipe)
    const needsRareItem = findRareInputIndex(catalog, entry) !== -1
    return { ...entry, needsRareItem, score: getInputValue(catalog, recipe) / recipe.output.qty }
  })
  return sortByKeys(entries, entry => [entry.score])
}

/** Ranks the default recipes of dishes by the value of one dish. Each entry has `needsRareItem`, at any depth. */
export function rankDishesByValue(catalog) {
  const entries = catalog.items.flatMap(item => {
    const recipe = getDefaultRecipe(catalog, item.id)
    if (recipe?.station !== 'cooking') return []
    const needsRareItem = !isMadeFromCommonItems(catalog, item.id)
    return [{ ...priceRecipe(catalog, recipe), needsRareItem, score: item.baseValue }]
  })
  return selectBestEntries(entries)
}
