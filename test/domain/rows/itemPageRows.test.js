import { buildIngredientRows } from '../../../app/domain/rows/ingredientRows'
import { buildItemPageSections, interleaveSections, ITEM_SECTION_IDS } from '../../../app/domain/rows/itemPageRows'
import { catalog } from '../../support/catalog'

function buildSections(itemId, options) {
  return buildItemPageSections(catalog, itemId, { pinnedRecipeIds: [], expandedSectionIds: [], ...options })
}

test('a long section shows three recipes and "Show all"', () => {
  const [madeByRows] = buildSections('chromatic-metal')

  expect(madeByRows.map(row => row.type)).toEqual(['heading', 'recipe', 'recipe', 'recipe', 'showAll'])
})

test('a pinned recipe precedes the default recipe', () => {
  const [madeByRows] = buildSections('chlorine', { pinnedRecipeIds: ['refiner-125'] })

  expect(madeByRows.slice(1, 3).map(row => row.recipe.id)).toEqual(['refiner-125', 'refiner-124'])
})

test('row keys are unique in the two-column layout, for every item', () => {
  for (const item of catalog.items) {
    const rows = interleaveSections(buildSections(item.id, { expandedSectionIds: ITEM_SECTION_IDS }))
    expect(new Set(rows.map(row => row.key)).size).toBe(rows.length)
  }
})

test('an expanded any-of input has a row for each of its 239 options', () => {
  const recipe = catalog.recipesById.get('cooking-913')
  const inputIndex = recipe.inputs.findIndex(input => input.options?.length === 239)

  const optionRows = buildIngredientRows(recipe, [inputIndex]).filter(row => row.type === 'option')

  expect(optionRows.map(row => row.itemId)).toEqual(recipe.inputs[inputIndex].options)
})
