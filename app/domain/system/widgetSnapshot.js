import { formatRecipeSentence, summarizeRecipe } from '../catalog/recipeSummary'
import { getForegroundColor } from '../contrast'
import { createRecipeUrl } from '../links/deepLinks'

/** The largest widget shows this many pins. */
const MAX_WIDGET_PIN_COUNT = 4

function createWidgetPin(catalog, recipe, nameLang) {
  const summary = summarizeRecipe(catalog, recipe, nameLang)
  const { outputName, outputQuantity, inputs } = summary
  const { color, iconKey, symbol = null } = catalog.itemsById.get(recipe.output.itemId)
  return {
    recipeId: recipe.id,
    url: createRecipeUrl(recipe.id),
    outputName,
    outputQuantity,
    inputs: inputs.map(input => `${input.quantity} ${input.label}`),
    accessibilityLabel: formatRecipeSentence(summary),
    tile: { color, foregroundColor: getForegroundColor(color), iconKey, symbol },
  }
}

/** Returns what the widget displays. `pinnedRecipes` is in the order of the Pinned tab. */
export function createWidgetSnapshot(catalog, pinnedRecipes, nameLang) {
  const recipes = pinnedRecipes.slice(0, MAX_WIDGET_PIN_COUNT)
  return { pins: recipes.map(recipe => createWidgetPin(catalog, recipe, nameLang)) }
}
