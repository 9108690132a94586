import { getProducingRecipes } from '../catalog/catalog'
import { getOptionIds, requiresOwnOutput } from '../catalog/ingredients'
import { sortByKeys } from '../collections'
import { formatList } from '../text/format'
import { formatItemLink } from '../text/itemLinks'
import { getInputQuantity } from './batches'
import { citeForOutput } from './citations'
import { narrowToEquipment } from './equipment'
import { createMakeAnswer } from './makeAnswer'
import { formatCitation, joinSentences } from './phrases'

/** Returns the other options of each input of `recipe` that lists one of `excludedItemIds`. */
function listSubstituteIds(recipe, excludedItemIds = []) {
  return recipe.inputs
    .map(getOptionIds)
    .filter(optionIds => optionIds.some(optionId => excludedItemIds.includes(optionId)))
    .flatMap(optionIds => optionIds.filter(optionId => !excludedItemIds.includes(optionId)))
}

/** Recommends the first of `allRecipes`. If there is none, `emptyText` precedes the usual answer. */
function recommendRecipes(catalog, parsedQuestion, allRecipes, emptyText) {
  if (allRecipes.length === 0) {
    const makeAnswer = createMakeAnswer(catalog, parsedQuestion)
    return { ...makeAnswer, text: joinSentences(emptyText, makeAnswer.summary), isFromRecipes: false }
  }
  const { recipes } = narrowToEquipment(allRecipes, parsedQuestion)
  const citations = citeForOutput(recipes, parsedQuestion.quantity)
  const substituteIds = listSubstituteIds(recipes[0], parsedQuestion.excludedItemIds)
  // The model's context names only the usual option of an any-of.
  return {
    text: formatCitation(catalog, citations[0], substituteIds),
    citations,
    isFromRecipes: substituteIds.length === 0,
  }
}

/** Answers "how do I make X without Y". */
export function createExclusionAnswer(catalog, parsedQuestion) {
  const { itemIds, excludedItemIds } = parsedQuestion
  const isAvailable = input => getOptionIds(input).some(optionId => !excludedItemIds.includes(optionId))
  const recipes = getProducingRecipes(catalog, itemIds[0]).filter(
    recipe => !requiresOwnOutput(recipe) && recipe.inputs.every(isAvailable),
  )
  const excludedList = formatList(excludedItemIds.map(formatItemLink), 'or')
  const emptyText = `No recipe makes ${formatItemLink(itemIds[0])} without ${excludedList}.`
  return recommendRecipes(catalog, parsedQuestion, recipes, emptyText)
}

/** Answers "how do I duplicate X" with the recipes that return more X than they take. */
export function createMultiplyAnswer(catalog, parsedQuestion) {
  const [itemId] = parsedQuestion.itemIds
  const getYieldRatio = recipe => recipe.output.qty / getInputQuantity(recipe, itemId)
  const recipes = getProducingRecipes(catalog, itemId).filter(
    recipe => requiresOwnOutput(recipe) && getYieldRatio(recipe) > 1,
  )
  const sortedRecipes = sortByKeys(recipes, recipe => [-getYieldRatio(recipe)])
  const emptyText = `No single recipe multiplies ${formatItemLink(itemId)}.`
  return recommendRecipes(catalog, parsedQuestion, sortedRecipes, emptyText)
}
