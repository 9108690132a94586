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

function formatSentence(outputText, { inputs, equipment, duration }) {
  const inputList = formatList(inputs.map(input => `${input.quantity} ${input.label}`))
  return [`${outputText} from ${inputList}`, equipment, duration].filter(Boolean).join(', ')
}

/** Formats the result of `summarizeRecipe` as prose: "5 Chlorine from 2 Salt and 2 Oxygen, …". */
export function formatRecipeSentence(summary) {
  return formatSentence(`${summary.outputQuantity} ${summary.outputName}`, summary)
}

/** Formats the same sentence as a card's accessible name, which starts with its title: "Chlorine ×5 from …". */
export function formatRecipeLabel(summary) {
  return formatSentence(`${summary.outputName} ×${summary.outputQuantity}`, summary)
}
