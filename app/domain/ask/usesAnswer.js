import { getConsumingRecipes } from '../catalog/catalog'
import { requiresOwnOutput } from '../catalog/ingredients'
import { NANITE_ITEM_ID } from '../catalog/values'
import { groupByKeys, sortByKeys } from '../collections'
import { formatItemLink } from '../text/itemLinks'
import { countBatchesForInput } from './batches'
import { createCitation } from './citations'
import { narrowToEquipment } from './equipment'
import {
  formatInstruction,
  formatItemList,
  formatOneSentenceDefinition,
  formatShortfall,
  joinSentences,
} from './phrases'
import { findRefiningChain } from './refiningChain'

const MISSION_GROUP_ID = 'mission-items'
/** An item with more products than this gets a list of them before any one recipe. */
const MAX_PRODUCT_COUNT_FOR_INSTRUCTION = 4

/**
 * Returns the best recipe for each product: single-input recipes, led by one that gives nanites, then multipliers,
 * then the rest. Mission items are last.
 */
function selectRecipePerProduct(catalog, recipes, itemId) {
  // One recipe turns Wild Yeast into Wild Yeast.
  const usefulRecipes = recipes.filter(recipe => recipe.inputs.length > 1 || recipe.output.itemId !== itemId)
  const sortedRecipes = sortByKeys(usefulRecipes, recipe => [
    catalog.itemsById.get(recipe.output.itemId).group === MISSION_GROUP_ID,
    recipe.station === 'crafting' || recipe.inputs.length > 1,
    !requiresOwnOutput(recipe),
    recipe.inputs.length > 1 || recipe.output.itemId !== NANITE_ITEM_ID,
  ])
  return [...groupByKeys(sortedRecipes, recipe => [recipe.output.itemId]).values()].map(([recipe]) => recipe)
}

function listProductIds(recipes, itemId) {
  return recipes.map(recipe => recipe.output.itemId).filter(productId => productId !== itemId)
}

function formatOtherUses(catalog, itemId, [firstRecipe, ...otherRecipes]) {
  const [firstStep, ...laterSteps] = findRefiningChain(catalog, itemId, NANITE_ITEM_ID)
  if (firstStep === firstRecipe && laterSteps.length > 0) {
    return `Keep refining to get ${listProductIds(laterSteps).map(formatItemLink).join(', then ')}.`
  }
  const productIds = listProductIds(otherRecipes, itemId)
  return productIds.length > 0 && `You can also use ${formatItemLink(itemId)} for ${formatItemList(productIds)}.`
}

/** Returns `{ summary, detail }`, one sentence each. `detail` is optional. */
function describeUses(catalog, itemId, quantity, recipes) {
  const [recipe] = recipes
  if (!quantity && recipe.inputs.length > 1 && recipes.length > MAX_PRODUCT_COUNT_FOR_INSTRUCTION) {
    return { summary: `Use ${formatItemLink(itemId)} to make ${formatItemList(listProductIds(recipes, itemId))}.` }
  }
  const batchCount = countBatchesForInput(recipe, itemId, quantity)
  return {
    summary: formatInstruction(catalog, recipe, batchCount, [itemId]),
    detail: formatShortfall(recipe, batchCount, itemId, quantity) ?? formatOtherUses(catalog, itemId, recipes),
  }
}

/** Answers "what is X for". */
export function createUsesAnswer(catalog, parsedQuestion) {
  const { itemIds, quantity } = parsedQuestion
  const [itemId] = itemIds
  const allRecipes = getConsumingRecipes(catalog, itemId)
  if (allRecipes.length === 0) {
    const definition = formatOneSentenceDefinition(catalog.itemsById.get(itemId))
    return { text: joinSentences(definition, 'No refiner, crafting or cooking recipe takes it.'), citations: [] }
  }

  const { recipes: matchingRecipes, unsuitableMachine } = narrowToEquipment(allRecipes, parsedQuestion)
  const recipes = selectRecipePerProduct(catalog, matchingRecipes, itemId)
  const { summary, detail } = describeUses(catalog, itemId, quantity, recipes)
  return {
    text: unsuitableMachine
      ? joinSentences(`No recipe takes ${formatItemLink(itemId)} in ${unsuitableMachine}.`, summary)
      : joinSentences(summary, detail),
    summary,
    citations: recipes.map(recipe => createCitation(recipe, countBatchesForInput(recipe, itemId, quantity))),
  }
}
