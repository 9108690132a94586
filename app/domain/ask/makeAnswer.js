import { getDefaultRecipe, getProducingRecipes } from '../catalog/catalog'
import { requiresOwnOutput } from '../catalog/ingredients'
import { getStackValue } from '../catalog/values'
import { buildPlan } from '../plan/buildPlan'
import { formatCount, formatUnits } from '../text/format'
import { formatItemLink, formatStack, formatStackList } from '../text/itemLinks'
import { countBatchesForOutput } from './batches'
import { citeForOutput } from './citations'
import { narrowToEquipment } from './equipment'
import {
  formatBatchSummary,
  formatDefinition,
  formatInstruction,
  formatOneSentenceDefinition,
  joinAsClauses,
  joinSentences,
  lowerFirstLetter,
} from './phrases'
import { findSingleInputRecipe } from './refiningChain'
import { createUsesAnswer } from './usesAnswer'

const MAX_LISTED_MATERIAL_COUNT = 5

function createGatherAnswer(catalog, item, quantity) {
  const recipes = getProducingRecipes(catalog, item.id)
  const recipe = recipes.find(candidate => !requiresOwnOutput(candidate))
  const instruction = recipe && formatInstruction(catalog, recipe, countBatchesForOutput(recipe, quantity))
  const summary = formatOneSentenceDefinition(item)
  return {
    text: instruction
      ? joinSentences(summary, `You can also ${lowerFirstLetter(instruction)}`)
      : formatDefinition(item),
    summary,
    citations: citeForOutput(recipes, quantity),
    isFromRecipes: false,
  }
}

/** Returns a sentence with the materials of a plan that has several steps, or null if there are too many to list. */
function formatMaterials(catalog, planTarget) {
  const { materials, steps } = buildPlan(catalog, { targets: [planTarget] })
  if (steps.length < 2 || materials.length > MAX_LISTED_MATERIAL_COUNT) return null
  return `From scratch, that takes ${formatStackList(materials)}.`
}

function formatClosingSentence(catalog, recipes, output) {
  // For a gathered item, "refine carbon" can mean either direction.
  const onwardRecipe = !getDefaultRecipe(catalog, output.itemId) && findSingleInputRecipe(catalog, output.itemId)
  if (onwardRecipe) {
    return `Refining ${formatItemLink(output.itemId)} itself gives ${formatItemLink(onwardRecipe.output.itemId)}.`
  }
  if (recipes.length === 2) return 'There is one other recipe for it.'
  if (recipes.length > 2) return `There are ${formatCount(recipes.length - 1, 'other recipe')} for it.`
  return `That is worth ${formatUnits(getStackValue(catalog, output))}.`
}

/**
 * Answers "how do I make X" where the question names no ingredient. The result also has a `summary`: the answer in one
 * sentence, for a caller that adds a sentence of its own.
 */
export function createMakeAnswer(catalog, parsedQuestion) {
  const { itemIds, quantity, station } = parsedQuestion
  const item = catalog.itemsById.get(itemIds[0])
  const allRecipes = getProducingRecipes(catalog, item.id)
  const { recipes, unsuitableMachine } = narrowToEquipment(allRecipes, parsedQuestion)
  const [recipe] = recipes
  const asksForStation = Boolean(station) && recipe?.station === station
  if (!item.defaultRecipeId && !asksForStation) return createGatherAnswer(catalog, item, quantity)
  // Only Copper makes Copper, so "refine 500 copper" asks what it turns into.
  if (requiresOwnOutput(recipe)) return createUsesAnswer(catalog, parsedQuestion)

  const batchCount = countBatchesForOutput(recipe, quantity)
  const output = { itemId: item.id, qty: recipe.output.qty * batchCount }
  const instruction = formatInstruction(catalog, recipe, batchCount)
  const planTarget = { itemId: item.id, qty: quantity ?? output.qty, recipeId: recipe.id }
  const detail =
    formatBatchSummary(recipe, batchCount, quantity) ??
    (quantity && formatMaterials(catalog, planTarget)) ??
    formatClosingSentence(catalog, allRecipes, output)
  return {
    text: unsuitableMachine
      ? joinSentences(`You can’t make ${formatItemLink(item.id)} in ${unsuitableMachine}.`, instruction)
      : joinSentences(instruction, detail),
    summary: instruction,
    citations: citeForOutput(recipes, quantity),
    planTarget,
  }
}

/** More than two products share one sentence, which has no room for the description of a gathered item. */
function formatProductList(itemIds, quantities, answers) {
  if (answers.length <= 2) return joinSentences(...answers.map(answer => answer.summary))
  const formatProduct = index =>
    quantities[index] ? formatStack(itemIds[index], quantities[index]) : formatItemLink(itemIds[index])
  return joinAsClauses(
    answers.map(({ summary, planTarget }, index) => (planTarget ? summary : `Gather ${formatProduct(index)}.`)),
  )
}

/** Answers "how do I make X and Y" with the first recipe of each. */
export function createProductListAnswer(catalog, { itemIds, quantity, secondItemQuantity }) {
  const quantities = [quantity, secondItemQuantity]
  const answers = itemIds.map((itemId, index) =>
    createMakeAnswer(catalog, { itemIds: [itemId], quantity: quantities[index] }),
  )
  return {
    text: formatProductList(itemIds, quantities, answers),
    citations: answers.flatMap(answer => answer.citations.slice(0, 1)),
    isFromRecipes: answers.every(answer => answer.planTarget),
  }
}
