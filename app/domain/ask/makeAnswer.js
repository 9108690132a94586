import { getProducingRecipes } from '../catalog/catalog'
import { requiresOwnOutput } from '../catalog/ingredients'
import { getStackValue } from '../catalog/values'
import { formatCount, formatUnits } from '../text/format'
import { formatItemLink } from '../text/itemLinks'
import { countBatchesForOutput, createCitation, formatBatchSummary } from './batches'
import { narrowToEquipment } from './equipment'
import { formatDefinition, formatInstruction, joinSentences, lowerFirstLetter } from './phrases'

function createGatherAnswer(catalog, item, quantity) {
  const recipes = getProducingRecipes(catalog, item.id)
  const recipe = recipes.find(candidate => !requiresOwnOutput(candidate))
  const instruction = recipe && formatInstruction(catalog, recipe, countBatchesForOutput(recipe, quantity))
  return {
    text: joinSentences(formatDefinition(item), instruction && `You can also ${lowerFirstLetter(instruction)}`),
    citations: recipes.map(cited => createCitation(cited, countBatchesForOutput(cited, quantity))),
    isFromRecipes: false,
  }
}

function formatClosingSentence(catalog, recipes, output) {
  if (recipes.length === 2) return 'There is one other recipe for it.'
  if (recipes.length > 2) return `There are ${formatCount(recipes.length - 1, 'other recipe')} for it.`
  return `That is worth ${formatUnits(getStackValue(catalog, output))}.`
}

/** Answers "how do I make X" where the question names no ingredient. */
export function createMakeAnswer(catalog, parsedQuestion) {
  const { itemIds, quantity, station } = parsedQuestion
  const item = catalog.itemsById.get(itemIds[0])
  const allRecipes = getProducingRecipes(catalog, item.id)
  const { recipes, unsuitableMachine } = narrowToEquipment(allRecipes, parsedQuestion)
  const [recipe] = recipes
  const asksForStation = Boolean(station) && recipe?.station === station
  if (!item.defaultRecipeId && !asksForStation) return createGatherAnswer(catalog, item, quantity)

  const batchCount = countBatchesForOutput(recipe, quantity)
  const output = { itemId: item.id, qty: recipe.output.qty * batchCount }
  const instruction = formatInstruction(catalog, recipe, batchCount)
  const detail = formatBatchSummary(recipe, batchCount, quantity) ?? formatClosingSentence(catalog, allRecipes, output)
  return {
    text: unsuitableMachine
      ? joinSentences(`You can’t make ${formatItemLink(item.id)} in ${unsuitableMachine}.`, instruction)
      : joinSentences(instruction, detail),
    citations: recipes.map(cited => createCitation(cited, countBatchesForOutput(cited, quantity))),
    planTarget: { itemId: item.id, qty: quantity ?? output.qty, recipeId: recipe.id },
  }
}
