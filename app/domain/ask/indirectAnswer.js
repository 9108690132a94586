import { buildPlan } from '../plan/buildPlan'
import { formatList } from '../text/format'
import { formatItemLink, formatStackList } from '../text/itemLinks'
import { countBatchesForOutput } from './batches'
import { createCitation } from './citations'
import { createMakeAnswer } from './makeAnswer'
import { formatCitation, lowerFirstLetter } from './phrases'
import { findSingleInputRecipe } from './refiningChain'

/** Returns `[{ itemId, qty }]`, the totals of those `itemIds` that the plan of `planTarget` needs. */
function listDemand(catalog, planTarget, itemIds) {
  if (!planTarget) return []
  const { demand } = buildPlan(catalog, { targets: [planTarget] })
  return demand.filter(({ itemId }) => itemId !== planTarget.itemId && itemIds.includes(itemId))
}

/** Returns an output quantity that `secondItemQuantity` is enough for, or null. */
function findReachableQuantity(catalog, parsedQuestion) {
  const { itemIds, secondItemQuantity } = parsedQuestion
  const { planTarget } = createMakeAnswer(catalog, parsedQuestion)
  const [stack] = listDemand(catalog, planTarget, [itemIds[1]])
  return stack && secondItemQuantity >= stack.qty ? Math.floor(secondItemQuantity / stack.qty) * planTarget.qty : null
}

/** Returns the fields that explain how `ingredientIds` contribute to `makeAnswer`. */
function explainIngredients(catalog, makeAnswer, [itemId, ...ingredientIds]) {
  const [citation] = makeAnswer.citations
  const stacks = listDemand(catalog, makeAnswer.planTarget, ingredientIds)
  if (stacks.length > 0) {
    const stackList = formatStackList(stacks)
    return { text: `${formatCitation(catalog, citation)} Making those ingredients takes ${stackList} in all.` }
  }

  const refinerRecipe = findSingleInputRecipe(catalog, ingredientIds[0])
  const [refinedStack] = listDemand(catalog, makeAnswer.planTarget, [refinerRecipe?.output.itemId])
  if (refinedStack) {
    const firstStep = createCitation(refinerRecipe, countBatchesForOutput(refinerRecipe, refinedStack.qty))
    const firstInstruction = lowerFirstLetter(formatCitation(catalog, firstStep, ingredientIds))
    return {
      text: `${formatCitation(catalog, citation)} To start, ${firstInstruction}`,
      citations: [citation, firstStep],
    }
  }

  const ingredientList = formatList(ingredientIds.map(formatItemLink), 'or')
  return { text: `No recipe makes ${formatItemLink(itemId)} directly from ${ingredientList}. ${makeAnswer.summary}` }
}

/** Answers "how much Y for X" where no recipe for X takes Y, although an earlier step of its plan may. */
export function createIndirectAnswer(catalog, parsedQuestion) {
  const quantity = parsedQuestion.quantity ?? findReachableQuantity(catalog, parsedQuestion)
  const makeAnswer = createMakeAnswer(catalog, { ...parsedQuestion, quantity })
  return { ...makeAnswer, ...explainIngredients(catalog, makeAnswer, parsedQuestion.itemIds), isFromRecipes: false }
}
