import { listMissingItemIds, matchHeldItems, matchRecipesTakingAll } from '../combine/matchRecipes'
import { removeDuplicates } from '../collections'
import { formatItemLink } from '../text/itemLinks'
import { countBatchesForInput } from './batches'
import { createCitation } from './citations'
import { formatInstruction, formatItemList, joinSentences, lowerFirstLetter } from './phrases'

/** The scarcest item that has a quantity limits the batches. */
function countBatches(recipe, { itemIds, quantity, secondItemQuantity }, optionIds) {
  const batchCounts = [quantity, secondItemQuantity].flatMap((heldQuantity, index) =>
    heldQuantity && optionIds.includes(itemIds[index])
      ? countBatchesForInput(recipe, itemIds[index], heldQuantity)
      : [],
  )
  return batchCounts.length > 0 ? Math.min(...batchCounts) : 1
}

function formatOtherResults([bestMatch, ...matches]) {
  const otherMatches = matches.filter(match => match.recipe.output.itemId !== bestMatch.recipe.output.itemId)
  const exactMatches = otherMatches.filter(match => match.missingInputs.length === 0)
  if (exactMatches.length > 0) {
    const productIds = removeDuplicates(exactMatches.map(match => match.recipe.output.itemId))
    return `They also make ${formatItemList(productIds)}.`
  }
  const [match] = otherMatches
  if (!match) return null
  return `With ${formatItemList(listMissingItemIds(match))} as well, they make ${formatItemLink(match.recipe.output.itemId)}.`
}

/** Answers "what do X and Y make". If no recipe takes all the items, it cites those that need only some of them. */
export function createCombineAnswer(catalog, parsedQuestion) {
  const { itemIds } = parsedQuestion
  const itemList = formatItemList(itemIds)
  const fullMatches = matchRecipesTakingAll(catalog, itemIds)
  const matches =
    fullMatches.length > 0
      ? fullMatches
      : matchHeldItems(catalog, itemIds).completeMatches.filter(match => new Set(match.optionIds).size > 1)
  if (matches.length === 0) return { text: `No recipe takes ${itemList} together.`, citations: [] }

  const [bestMatch] = matches
  const citations = matches.map(({ recipe, optionIds }) =>
    createCitation(recipe, countBatches(recipe, parsedQuestion, optionIds)),
  )
  const instruction = formatInstruction(catalog, bestMatch.recipe, citations[0].batchCount, itemIds)
  if (fullMatches.length === 0) {
    return { text: `No recipe takes all of those together, but you can ${lowerFirstLetter(instruction)}`, citations }
  }
  if (bestMatch.missingInputs.length > 0) {
    return { text: joinSentences(`${itemList} need a third ingredient.`, instruction), citations }
  }
  return { text: joinSentences(instruction, formatOtherResults(matches)), citations }
}
