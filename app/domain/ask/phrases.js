import { selectOptionId } from '../catalog/ingredients'
import { REFINER_LABELS } from '../catalog/stations'
import { groupByKeys } from '../collections'
import { formatCount, formatDuration, formatList, formatNumber } from '../text/format'
import { formatItemLink, formatStack } from '../text/itemLinks'
import { getInputQuantity } from './batches'

// A name can be in any language, so no phrase gives it an article or a plural suffix.

const MAX_LISTED_ITEM_COUNT = 4
const SENTENCE_BOUNDARY_PATTERN = /(?<=\.) /

/** Links the first items and counts the rest: "A, B, C, D and 7 other items". */
export function formatItemList(itemIds) {
  const otherCount = itemIds.length - MAX_LISTED_ITEM_COUNT
  if (otherCount <= 1) return formatList(itemIds.map(formatItemLink))
  const links = itemIds.slice(0, MAX_LISTED_ITEM_COUNT).map(formatItemLink)
  return formatList([...links, formatCount(otherCount, 'other item')])
}

/** Joins `sentences`, skipping the falsy ones. */
export function joinSentences(...sentences) {
  return sentences.filter(Boolean).join(' ')
}

export function lowerFirstLetter(sentence) {
  return sentence[0].toLowerCase() + sentence.slice(1)
}

/** Joins `sentences` into one, with semicolons. */
export function joinAsClauses([firstSentence, ...otherSentences]) {
  const clauses = [firstSentence, ...otherSentences.map(lowerFirstLetter)].map(sentence => sentence.slice(0, -1))
  return `${clauses.join('; ')}.`
}

/** The item's name, then its description, which has one or two sentences. */
export function formatDefinition(item) {
  return `${formatItemLink(item.id)} – ${lowerFirstLetter(item.description.en)}`
}

/** Like `formatDefinition`, for an answer that has another sentence. */
export function formatOneSentenceDefinition(item) {
  return joinAsClauses(formatDefinition(item).split(SENTENCE_BOUNDARY_PATTERN))
}

/** Names `ingredient`, to follow a quantity. */
function formatIngredient(catalog, ingredient, preferredItemIds) {
  const itemId = selectOptionId(ingredient, preferredItemIds)
  if (ingredient.kind === 'item' || preferredItemIds.includes(itemId)) return formatItemLink(itemId)
  if (ingredient.categoryId) return `of ${catalog.categoriesById.get(ingredient.categoryId).names.en.toLowerCase()}`
  const substitute = ingredient.options.length === 2 ? formatItemLink(ingredient.options[1]) : 'a substitute'
  return `${formatItemLink(itemId)} (or ${substitute})`
}

function formatInputs(catalog, recipe, batchCount, preferredItemIds) {
  // Each preferred item fills one input before any of them fills a second.
  let unusedItemIds = preferredItemIds.filter(itemId => !recipe.inputs.some(input => input.itemId === itemId))
  const slots = recipe.inputs.map(ingredient => {
    const candidateIds = [...unusedItemIds, ...preferredItemIds]
    unusedItemIds = unusedItemIds.filter(itemId => itemId !== selectOptionId(ingredient, candidateIds))
    return { label: formatIngredient(catalog, ingredient, candidateIds), qty: ingredient.qty * batchCount }
  })
  const phrases = [...groupByKeys(slots, slot => [slot.label])].map(([label, matchingSlots]) => {
    const stack = `${formatNumber(matchingSlots.reduce((total, slot) => total + slot.qty, 0))} ${label}`
    return matchingSlots.length === 1 ? stack : `${stack} (split between ${matchingSlots.length} slots)`
  })
  return formatList(phrases)
}

/** One imperative sentence for `batchCount` batches of `recipe`. An any-of names one of `preferredItemIds` if it can. */
export function formatInstruction(catalog, recipe, batchCount = 1, preferredItemIds = []) {
  const inputs = formatInputs(catalog, recipe, batchCount, preferredItemIds)
  const output = formatStack(recipe.output.itemId, recipe.output.qty * batchCount)
  if (recipe.station === 'crafting') return `Craft ${output} from ${inputs}.`
  if (recipe.station === 'cooking') return `Put ${inputs} in the Nutrient Processor to make ${output}.`
  return `Refine ${inputs} into ${output} in a ${REFINER_LABELS[recipe.refinerSize]}.`
}

export function formatCitation(catalog, { recipeId, batchCount }, preferredItemIds) {
  return formatInstruction(catalog, catalog.recipesById.get(recipeId), batchCount, preferredItemIds)
}

/** Returns a sentence if `heldQuantity` of `itemId` cannot supply `batchCount` batches, otherwise null. */
export function formatShortfall(recipe, batchCount, itemId, heldQuantity) {
  const missingQuantity = getInputQuantity(recipe, itemId) * batchCount - heldQuantity
  return heldQuantity && missingQuantity > 0 ? `You are ${formatStack(itemId, missingQuantity)} short.` : null
}

/** Returns a sentence with the refiner time and any output beyond `quantity`, or null if there is neither. */
export function formatBatchSummary(recipe, batchCount, quantity) {
  const leftoverQuantity = quantity ? recipe.output.qty * batchCount - quantity : 0
  const hasDuration = recipe.timeSec !== null && batchCount > 1
  if (!hasDuration && leftoverQuantity === 0) return null

  const duration = hasDuration ? ` and takes ${formatDuration(recipe.timeSec * batchCount)}` : ''
  const leftover = leftoverQuantity > 0 ? `, with ${formatNumber(leftoverQuantity)} left over` : ''
  return `That is ${formatCount(batchCount, 'batch', 'batches')}${duration}${leftover}.`
}
