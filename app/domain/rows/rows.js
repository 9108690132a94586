import { STATION_LABELS } from '../catalog/stations'
import { formatCount } from '../text/format'

// A row is plain data with a `type` and a `key` that is unique in its list. `RowList` renders each type.

export function createItemRow(item) {
  return { type: 'item', key: item.id, itemId: item.id }
}

/** `preferredItemIds` selects the option that an any-of input names. */
export function createRecipeRow(recipe, preferredItemIds) {
  return { type: 'recipe', key: recipe.id, recipe, preferredItemIds }
}

export function createHeadingRow(title, caption) {
  return { type: 'heading', key: `heading:${title}`, title, caption }
}

export function createShowAllRow(sectionId, totalCount) {
  return { type: 'showAll', key: `showAll:${sectionId}`, sectionId, totalCount }
}

export function createNoteRow(text) {
  return { type: 'note', key: `note:${text}`, text }
}

export function createStationRows({ station, recipes }, preferredItemIds) {
  return [
    { ...createHeadingRow(STATION_LABELS[station], formatCount(recipes.length, 'recipe')), station },
    ...recipes.map(recipe => createRecipeRow(recipe, preferredItemIds)),
  ]
}

/** Returns "5 items, 12 recipes" for the rows of the Search list, or an empty string for no rows. */
export function formatResultCounts(rows) {
  const countRows = type => rows.filter(row => row.type === type).length
  const itemCount = rows.find(row => row.type === 'showAll')?.totalCount ?? countRows('item')
  const recipeCount = countRows('recipe')
  return [itemCount && formatCount(itemCount, 'item'), recipeCount && formatCount(recipeCount, 'recipe')]
    .filter(Boolean)
    .join(', ')
}
