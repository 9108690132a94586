import { getConsumingRecipes, getProducingRecipes } from '../catalog/catalog'
import { sortPinnedFirst } from '../catalog/recipeOrder'
import { listRecipesOfItems } from '../catalog/recipeTables'
import { groupByStation } from '../catalog/stations'
import { groupByKeys, sortByKeys } from '../collections'
import { memoize } from '../memoize'
import { groupItemsByInitial } from '../search/alphabeticalOrder'
import { matchItems } from '../search/searchItems'
import { createHeadingRow, createItemRow, createShowAllRow, createStationRows } from './rows'

const COLLAPSED_ITEM_COUNT = 3

function isItemInGroup(item, groupId) {
  return !groupId || item.group === groupId
}

/**
 * Returns one section per station for the `recipes` that pass both filters, pinned recipes first. The station with
 * the usual recipe for the first of `matchedItemIds` comes first.
 */
function buildStationSections(catalog, recipes, { station, groupId, pinnedRecipeIds }, matchedItemIds) {
  const allowedRecipes = recipes.filter(
    recipe =>
      (!station || recipe.station === station) &&
      (!groupId || catalog.itemsById.get(recipe.output.itemId).group === groupId),
  )
  const sections = groupByStation(sortPinnedFirst(allowedRecipes, pinnedRecipeIds))
  const [usualRecipe] = getProducingRecipes(catalog, matchedItemIds?.[0])
  const sortedSections = sortByKeys(sections, section => [section.station !== usualRecipe?.station])
  return sortedSections.flatMap(section => createStationRows(section, matchedItemIds))
}

function buildAllItemRows(searchIndex, criteria) {
  const { catalog } = searchIndex
  const pinnedRecipes = criteria.pinnedRecipeIds.map(recipeId => catalog.recipesById.get(recipeId))
  const items = searchIndex.sortedItems.filter(item => isItemInGroup(item, criteria.groupId))
  return [
    ...buildStationSections(catalog, pinnedRecipes, criteria),
    ...groupItemsByInitial(searchIndex, items).flatMap(group => [
      { ...createHeadingRow(group.initial ?? 'Items'), key: `initial:${group.items[0].id}` },
      ...group.items.map(createItemRow),
    ]),
  ]
}

/** Returns a Map from each station to its recipes, by output name. */
export const getSortedRecipesByStation = memoize(({ catalog, sortedItems }) => {
  const recipes = sortedItems.flatMap(item => getProducingRecipes(catalog, item.id))
  return groupByKeys(recipes, recipe => [recipe.station])
})

function buildAllRecipeRows(searchIndex, criteria) {
  const recipes = getSortedRecipesByStation(searchIndex).get(criteria.station) ?? []
  return buildStationSections(searchIndex.catalog, recipes, criteria)
}

function hasRecipeAtStation(catalog, item, station) {
  const isAtStation = recipe => recipe.station === station
  return (
    getProducingRecipes(catalog, item.id).some(isAtStation) || getConsumingRecipes(catalog, item.id).some(isAtStation)
  )
}

function buildMatchRows(searchIndex, criteria) {
  const { catalog } = searchIndex
  const { query, station, groupId, isItemListExpanded } = criteria
  const isItemAllowed = item => isItemInGroup(item, groupId) && (!station || hasRecipeAtStation(catalog, item, station))
  const { items, isApproximate } = matchItems(searchIndex, query, isItemAllowed)

  const itemIds = items.map(item => item.id)
  const visibleItems = isItemListExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)

  return [
    ...(isApproximate ? [createHeadingRow('Closest matches')] : []),
    ...visibleItems.map(createItemRow),
    ...(visibleItems.length < items.length ? [createShowAllRow('items', items.length)] : []),
    ...buildStationSections(catalog, listRecipesOfItems(catalog, items), criteria, itemIds),
  ]
}

/**
 * Returns the rows of the Search list. `criteria` is `{ query, station, groupId, pinnedRecipeIds,
 * isItemListExpanded }`; a null `station` or `groupId` allows all.
 */
export function buildSearchRows(searchIndex, criteria) {
  if (criteria.query.trim() !== '') return buildMatchRows(searchIndex, criteria)
  return criteria.station ? buildAllRecipeRows(searchIndex, criteria) : buildAllItemRows(searchIndex, criteria)
}
