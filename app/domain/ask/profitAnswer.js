import { getDefaultRecipe } from '../catalog/catalog'
import { getMargin, getStackValue, isCurrency } from '../catalog/values'
import { listTopProfits } from '../profit/topProfits'
import { formatMargin, formatUnits } from '../text/format'
import { formatStack } from '../text/itemLinks'
import { countBatchesForInput, countBatchesForOutput } from './batches'
import { createCitation } from './citations'
import { getMachineName } from './equipment'
import { createMakeAnswer } from './makeAnswer'
import { formatInstruction, joinAsClauses, joinSentences, lowerFirstLetter } from './phrases'

/** A question that says "craft" falls back to every station. */
function listEntries(catalog, { itemIds: [itemId], station, refinerSize }) {
  const entries = listTopProfits(catalog, { itemId, station, refinerSize })
  return entries.length === 0 && station === 'crafting' ? listTopProfits(catalog, { itemId }) : entries
}

/** A rare find cannot keep a refiner running for an hour. */
function removeUnreachableRate(catalog, entry) {
  const hasCommonInputs = entry.optionIds.every(itemId => catalog.itemsById.get(itemId).availability === 'common')
  return hasCommonInputs ? entry : { ...entry, marginPerHour: null }
}

function createProfitCitation({ recipe, optionIds, margin, marginPerHour }, itemId, quantity) {
  const batchCount = optionIds.includes(itemId)
    ? countBatchesForInput(recipe, itemId, quantity)
    : countBatchesForOutput(recipe, quantity)
  const note = marginPerHour ? `+${formatUnits(marginPerHour)} an hour` : `+${formatUnits(margin * batchCount)}`
  return { ...createCitation(recipe, batchCount), note }
}

/** "Profit on X" also asks what making X earns. Returns null for an item that is only gathered. */
function formatOwnMargin(catalog, itemId, quantity) {
  const recipe = getDefaultRecipe(catalog, itemId)
  if (!recipe) return null
  const batchCount = countBatchesForOutput(recipe, quantity)
  const outcome = lowerFirstLetter(formatMargin(getMargin(catalog, recipe) * batchCount))
  return `Making ${formatStack(itemId, recipe.output.qty * batchCount)} ${outcome} on its ingredients.`
}

function formatNoProfit(catalog, parsedQuestion) {
  const [itemId] = parsedQuestion.itemIds
  const qty = parsedQuestion.quantity ?? 1
  const machineName = getMachineName(parsedQuestion)
  const sale = `Sell ${formatStack(itemId, qty)} as it is, for about ${formatUnits(getStackValue(catalog, { itemId, qty }))}`
  return `${sale}: no recipe with everyday ingredients adds to that${machineName ? ` in ${machineName}` : ''}.`
}

/** Returns two sentences: the instruction and its margin. */
function describeBestEntry(catalog, { recipe, margin, marginPerHour }, batchCount, itemIds) {
  const instruction = lowerFirstLetter(formatInstruction(catalog, recipe, batchCount, itemIds))
  const rate = marginPerHour ? `, or ${formatUnits(marginPerHour)} an hour if you keep the refiner supplied` : ''
  return [`For the best return, ${instruction}`, `That gains ${formatUnits(margin * batchCount)}${rate}.`]
}

/** Answers "how do I make money" with the top of the Guide's ranking. */
export function createProfitAnswer(catalog, parsedQuestion) {
  const { itemIds, quantity } = parsedQuestion
  const [itemId] = itemIds
  // A currency has no margin in units, so the player is asking how to get more of it.
  if (itemId && isCurrency(catalog, itemId)) return createMakeAnswer(catalog, parsedQuestion)

  const entries = listEntries(catalog, parsedQuestion).map(entry => removeUnreachableRate(catalog, entry))
  const citations = entries.map(entry => createProfitCitation(entry, itemId, quantity))
  const [bestEntry] = entries
  const ownMarginText =
    itemId && bestEntry?.recipe.output.itemId !== itemId && formatOwnMargin(catalog, itemId, quantity)
  const adviceSentences = bestEntry
    ? describeBestEntry(catalog, bestEntry, citations[0].batchCount, itemIds)
    : [formatNoProfit(catalog, parsedQuestion)]
  return {
    text: ownMarginText
      ? joinSentences(ownMarginText, joinAsClauses(adviceSentences))
      : joinSentences(...adviceSentences),
    citations,
  }
}
