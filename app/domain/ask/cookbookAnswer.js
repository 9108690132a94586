import { MAX_QUANTITY } from '../quantity'
import { createExclusionAnswer, createMultiplyAnswer } from './alternativeAnswers'
import { createCombineAnswer } from './combineAnswer'
import { createConversionAnswer } from './conversionAnswer'
import { createMakeAnswer, createProductListAnswer } from './makeAnswer'
import { createProfitAnswer } from './profitAnswer'
import { createUsesAnswer } from './usesAnswer'
import { createValueAnswer } from './valueAnswer'

export const UNKNOWN_ITEM_TEXT = "I couldn't find that item"

const MAX_CITATION_COUNT = 4
const MAX_CONTEXT_RECIPE_COUNT = 10

/**
 * Each returns `{ text, citations, planTarget, isFromRecipes }`, with every relevant recipe cited, best first.
 * `isFromRecipes` is false if the text depends on facts that the cited recipes do not contain.
 */
const ANSWER_CREATORS = {
  use: createUsesAnswer,
  combine: createCombineAnswer,
  value: createValueAnswer,
  profit: createProfitAnswer,
  unknown: () => ({ text: UNKNOWN_ITEM_TEXT, citations: [] }),
}

function selectAnswerCreator({ intent, itemIds, excludedItemIds = [], hasSeveralProducts, asksToMultiply }) {
  if (intent !== 'make') return ANSWER_CREATORS[intent]
  if (hasSeveralProducts) return createProductListAnswer
  if (itemIds.length > 1) return createConversionAnswer
  if (excludedItemIds.length > 0) return createExclusionAnswer
  return asksToMultiply ? createMultiplyAnswer : createMakeAnswer
}

/**
 * Answers the result of `parseQuestion` from the dataset alone.
 *
 * - `text`: one or two English sentences with `[[item-id]]` links.
 * - `citations`: the recipe cards, each `{ recipeId, batchCount }` with an optional `note`.
 * - `contextCitations`: the recipes for the on-device model. It is empty if they cannot answer the question.
 * - `planTarget`: `{ itemId, qty, recipeId }` for "Add to plan", or null.
 */
export function createCookbookAnswer(catalog, parsedQuestion) {
  const createAnswer = selectAnswerCreator(parsedQuestion)
  const { text, citations, planTarget, isFromRecipes = true } = createAnswer(catalog, parsedQuestion)
  return {
    text,
    citations: citations.slice(0, MAX_CITATION_COUNT),
    contextCitations: isFromRecipes ? citations.slice(0, MAX_CONTEXT_RECIPE_COUNT) : [],
    planTarget: planTarget?.qty <= MAX_QUANTITY ? planTarget : null,
  }
}
