/** Stations in display order. */
export const STATIONS = ['refiner', 'crafting', 'cooking']

export const STATION_LABELS = { refiner: 'Refiner', crafting: 'Crafting', cooking: 'Cooking' }

/** Keyed by `refinerSize`, the number of input slots. */
export const REFINER_LABELS = { 1: 'Portable Refiner', 2: 'Medium Refiner', 3: 'Large Refiner' }

export const MAX_REFINER_SIZE = 3

/** Returns the smallest refiner that runs `recipe`, or the station label for crafting and cooking. */
export function getEquipmentLabel(recipe) {
  return recipe.station === 'refiner' ? REFINER_LABELS[recipe.refinerSize] : STATION_LABELS[recipe.station]
}

/** Returns `[{ station, recipes }]` in display order, without empty stations. Recipes keep their order. */
export function groupByStation(recipes) {
  return STATIONS.map(station => ({ station, recipes: recipes.filter(recipe => recipe.station === station) })).filter(
    section => section.recipes.length > 0,
  )
}
