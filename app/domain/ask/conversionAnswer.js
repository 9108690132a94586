import { getDefaultRecipe, getProducingRecipes } from '../catalog/catalog'
import { sortByKeys } from '../collections'
import { formatItemLink, formatStack } from '../text/itemLinks'
import { countBatchesForInput, countBatchesForOutput, getInputQuantity } from './batches'
import { createCitation } from './citations'
import { narrowToEquipment } from './equipment'
import { createIndirectAnswer } from './indirectAnswer'
import { formatBatchSummary, formatInstruction, formatShortfall, joinSentences } from './phrases'
import { findRefiningChain, scaleChain } from './refiningChain'

/** Returns the recipes for `itemId` that take any of `ingredientIds`, those that take the most of them first. */
function listDirectRecipes(catalog, itemId, ingredientIds) {
  const countIngredients = recipe => ingredientIds.filter(id => getInputQuantity(recipe, id) > 0).length
  const recipes = getProducingRecipes(catalog, itemId).filter(recipe => countIngredients(recipe) > 0)
  return sortByKeys(recipes, recipe => [-countIngredients(recipe), recipe.inputs.length > countIngredients(recipe)])
}

function createDirectAnswer(catalog, recipes, { itemIds, quantity, secondItemQuantity }) {
  const [itemId, ...ingredientIds] = itemIds
  const countBatches = recipe =>
    quantity
      ? countBatchesForOutput(recipe, quantity)
      : countBatchesForInput(recipe, ingredientIds[0], secondItemQuantity)
  const [recipe] = recipes
  const batchCount = countBatches(recipe)
  return {
    text: joinSentences(
      formatInstruction(catalog, recipe, batchCount, ingredientIds),
      formatShortfall(recipe, batchCount, ingredientIds[0], secondItemQuantity) ??
        formatBatchSummary(recipe, batchCount, quantity),
    ),
    citations: recipes.map(cited => createCitation(cited, countBatches(cited))),
    planTarget: { itemId, qty: quantity ?? recipe.output.qty * batchCount, recipeId: recipe.id },
  }
}

function createChainAnswer(chain, { itemIds: [itemId, sourceId], quantity, secondItemQuantity }) {
  const batchCounts = scaleChain(chain, quantity, secondItemQuantity)
  const source = formatStack(sourceId, chain[0].inputs[0].qty * batchCounts[0])
  const output = formatStack(itemId, chain.at(-1).output.qty * batchCounts.at(-1))
  const intermediates = chain.slice(0, -1).map(recipe => formatItemLink(recipe.output.itemId))
  return {
    text: joinSentences(
      `Refine ${source} into ${[...intermediates, output].join(', then into ')}.`,
      formatShortfall(chain[0], batchCounts[0], sourceId, secondItemQuantity) ?? 'Any refiner can do each step.',
    ),
    citations: chain.map((recipe, index) => createCitation(recipe, batchCounts[index])),
  }
}

/** Answers "how do I make X from Y". `itemIds` is X, then the ingredients. */
export function createConversionAnswer(catalog, parsedQuestion) {
  const [itemId, ...ingredientIds] = parsedQuestion.itemIds
  const { recipes } = narrowToEquipment(listDirectRecipes(catalog, itemId, ingredientIds), parsedQuestion)
  const chain = ingredientIds.length === 1 ? findRefiningChain(catalog, ingredientIds[0], itemId) : []
  // A chain that ends in the default recipe needs nothing else, so it is better than a recipe with more ingredients.
  const prefersChain = recipes.length === 0 || chain.at(-1) === getDefaultRecipe(catalog, itemId)

  if (chain.length > 1 && prefersChain) return createChainAnswer(chain, parsedQuestion)
  if (recipes.length > 0) return createDirectAnswer(catalog, recipes, parsedQuestion)
  return createIndirectAnswer(catalog, parsedQuestion)
}
