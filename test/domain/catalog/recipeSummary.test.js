import { listRecipeFigures } from '../../../app/domain/catalog/recipeFigures'
import { formatRecipeLabel, formatRecipeSentence, summarizeRecipe } from '../../../app/domain/catalog/recipeSummary'
import { catalog } from '../../support/catalog'

function formatRecipe(recipeId, options) {
  return formatRecipeSentence(summarizeRecipe(catalog, catalog.recipesById.get(recipeId), 'en', options))
}

function getFigures(recipeId, batchCount) {
  const figures = listRecipeFigures(catalog, catalog.recipesById.get(recipeId), batchCount)
  return Object.fromEntries(figures.map(({ label, text }) => [label, text]))
}

describe('summarizeRecipe', () => {
  test('scales quantities and time by batchCount', () => {
    expect(formatRecipe('refiner-124', { batchCount: 500 })).toBe(
      '2,500 Chlorine from 1,000 Salt and 1,000 Oxygen, Medium Refiner, 3 min',
    )
  })

  test('names the default option of an any-of input and counts the others', () => {
    expect(formatRecipe('refiner-141')).toContain('1 Oxygen or 3 others')
  })

  test('names a preferred option in place of the default one', () => {
    expect(formatRecipe('refiner-141', { preferredItemIds: ['gold', 'pugneum'] })).toContain('1 Pugneum or 3 others')
  })

  test('names a category input by its category', () => {
    expect(formatRecipe('cooking-1297')).toContain('1 Any Seafood')
  })
})

test('formatRecipeLabel starts with the title of the recipe card', () => {
  const summary = summarizeRecipe(catalog, catalog.recipesById.get('refiner-124'), 'en')

  expect(formatRecipeLabel(summary)).toBe('Chlorine ×5 from 2 Salt and 2 Oxygen, Medium Refiner, 0.36 s')
})

describe('listRecipeFigures', () => {
  test('scales time and values by batchCount', () => {
    expect(getFigures('refiner-125', 10)).toEqual({
      Time: '3.6 s',
      'Ingredients worth': '2,730 units',
      'Output worth': '12,300 units',
      Margin: '9,570 units',
    })
  })

  test('gives a currency output no value or margin', () => {
    expect(Object.keys(getFigures('refiner-52', 1))).toEqual(['Time', 'Ingredients worth'])
  })

  test('labels a negative margin as a loss', () => {
    const lossTexts = catalog.recipes.map(recipe => getFigures(recipe.id, 1).Loss).filter(Boolean)

    expect(lossTexts[0]).toMatch(/^[\d,]+ units?$/)
  })
})
