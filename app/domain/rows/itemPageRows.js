import { getConsumingRecipes, getProducingRecipes } from '../catalog/catalog'
import { sortPinnedFirst } from '../catalog/recipeOrder'
import { formatCount } from '../text/format'
import { createHeadingRow, createNoteRow, createRecipeRow, createShowAllRow } from './rows'

const COLLAPSED_RECIPE_COUNT = 3

const SECTIONS = [
  {
    id: 'madeBy',
    title: 'Made by',
    emptyText: 'No recipe makes this item, so you have to find it in the game.',
    getRecipes: getProducingRecipes,
  },
  {
    id: 'usedIn',
    title: 'Used in',
    emptyText: 'No refiner, crafting or cooking recipe takes this item.',
    getRecipes: getConsumingRecipes,
  },
]

function buildSectionRows(section, recipes, itemId, isExpanded) {
  if (recipes.length === 0) return [createHeadingRow(section.title), createNoteRow(section.emptyText)]

  // "Show all" is as tall as a row, so it never replaces a single one.
  const isCollapsed = !isExpanded && recipes.length > COLLAPSED_RECIPE_COUNT + 1
  const visibleRecipes = isCollapsed ? recipes.slice(0, COLLAPSED_RECIPE_COUNT) : recipes
  const preferredItemIds = [itemId]
  return [
    createHeadingRow(section.title, formatCount(recipes.length, 'recipe')),
    // A recipe that consumes its own output is in both sections.
    ...visibleRecipes.map(recipe => ({
      ...createRecipeRow(recipe, preferredItemIds),
      key: `${section.id}:${recipe.id}`,
    })),
    ...(isCollapsed ? [createShowAllRow(section.id, recipes.length)] : []),
  ]
}

export const ITEM_SECTION_IDS = SECTIONS.map(section => section.id)

/** Returns the rows of "Made by" and the rows of "Used in". */
export function buildItemPageSections(catalog, itemId, { pinnedRecipeIds, expandedSectionIds }) {
  return SECTIONS.map(section => {
    const recipes = sortPinnedFirst(section.getRecipes(catalog, itemId), pinnedRecipeIds)
    return buildSectionRows(section, recipes, itemId, expandedSectionIds.includes(section.id))
  })
}

/** Alternates the rows of two sections for a two-column list. Spacer rows pad the shorter section. */
export function interleaveSections(sections) {
  const rowCount = Math.max(...sections.map(rows => rows.length))
  return Array.from({ length: rowCount }).flatMap((_, index) =>
    sections.map(rows => rows[index] ?? { type: 'spacer', key: `spacer:${index}` }),
  )
}
