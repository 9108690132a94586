import { STATIONS } from '../catalog/stations'
import { extractTerms } from './extractTerms'
import { classifyIntent } from './intent'
import { resolvePartialNames } from './partialNames'
import { assignQuantities, mergeNumbers } from './quantities'
import { hasRole, includesRole } from './terms'
import { truncateQuestion } from './tokenize'

export { MAX_QUESTION_LENGTH } from './tokenize'

const REFINER_SIZE_ROLES = ['small', 'medium', 'large']
// Japanese and Korean put a number after its noun.
const KANA_OR_HANGUL_PATTERN = /[\u1100-\u11ff\u3041-\u30fa\uac00-\ud7a3]/

function findStation(terms) {
  const stations = STATIONS.filter(station => includesRole(terms, station))
  // Players say "craft" for any station: "what food should I craft".
  return stations.find(station => station !== 'crafting') ?? stations[0] ?? null
}

function findRefinerSize(terms) {
  const sizeTerms = terms.filter((term, index) =>
    [terms[index - 1], term, terms[index + 1]].some(other => hasRole(other, 'refiner')),
  )
  const sizeIndex = REFINER_SIZE_ROLES.findIndex(role => includesRole(sizeTerms, role))
  return sizeIndex === -1 ? null : sizeIndex + 1
}

/**
 * Reads a question in English or the name language of `searchIndex`.
 *
 * - `intent`: `make`, `use`, `combine`, `value`, `profit` or `unknown`.
 * - `itemIds`: the subject, then the other items in typed order.
 * - `excludedItemIds`: the ingredients to avoid, as in "glass without frost crystals".
 * - `hasSeveralProducts`: true if `make` applies to each of `itemIds`.
 * - `asksToMultiply`: true for "dupe chlorine".
 * - `quantity`, `secondItemQuantity`: the number given for `itemIds[0]` and for `itemIds[1]`, or null.
 * - `station`, `refinerSize`: null unless the question names them.
 */
export function parseQuestion(searchIndex, question) {
  const text = truncateQuestion(question)
  const terms = resolvePartialNames(searchIndex, mergeNumbers(extractTerms(searchIndex, text)))
  const { intent, items, excludedItems = [], hasSeveralProducts = false } = classifyIntent(searchIndex.catalog, terms)
  const quantitiesByItem = assignQuantities(terms, items[0], KANA_OR_HANGUL_PATTERN.test(text))
  return {
    intent,
    itemIds: items.map(item => item.id),
    excludedItemIds: excludedItems.map(item => item.id),
    hasSeveralProducts,
    asksToMultiply: includesRole(terms, 'multiply'),
    quantity: quantitiesByItem.get(items[0]) ?? null,
    secondItemQuantity: quantitiesByItem.get(items[1]) ?? null,
    station: findStation(terms),
    refinerSize: findRefinerSize(terms),
  }
}
