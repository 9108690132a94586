import { getName } from '../language/localizedText'
import { formatCount, formatDuration, formatList, formatNumber } from '../text/format'
import { selectOptionId } from './ingredients'
import { getItemName } from './itemNames'
import { getEquipmentLabel } from './stations'

/** Names an ingredient in one phrase: "Salt", "Any Seafood" or "Salt or 3 others". */
export function getIngredientLabel(catalog, ingredient, nameLang, preferredItemIds = []) {
  if (ingredient.categoryId) return getName(catalog.categoriesById.get(ingredient.categoryId), nameLang)
  const name = getItemName(catalog, selectOptionId(ingredient, preferredItemIds), nameLang)
  return ingredient.kind === 'anyOf' ? `${name} or ${formatCount(ingredient.options.length - 1, 'other')}` : name
}

/** Returns the display text of `recipe`, scaled to `batchCount`. `duration` is null outside the refiner. */
export function summarizeRecipe(catalog, recipe, nameLang, { batchCount = 1, preferredItemIds } = {}) {
  return {
    outputName: getItemName(catalog, recipe.output.itemId, nameLang),
    outputQuantity: formatNumber(recipe.output.qty * batchCount),
    inputs: recipe.inputs.map(ingredient => ({
      itemId: ingredient.itemId,
      quantity: formatNumber(ingredient.qty * batchCount),
      label: getIngredientLabel(catalog, ingredient, nameLang, preferredItemIds),
    })),
    equipment: getEquipmentLabel(recipe),
    duration: recipe.timeSec === null ? null : formatDuration(recipe.timeSec * batchCount),
  }
}

/** Formats the result of `summarizeRecipe` as one sentence for the screen reader. */
export function formatRecipeSentence({ outputName, outputQuantity, inputs, equipment, duration }) {
  const inputList = formatList(inputs.map(input => `${input.quantity} ${input.label}`))
  return [`${outputQuantity} ${outputName} from ${inputList}`, equipment, duration].filter(Boolean).join(', ')
}
