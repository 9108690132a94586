import { getEditDistance, getPrefixEditDistance } from './editDistance'

/** The cost of each way in which a query can differ from a name. The lowest total ranks first. */
export const COSTS = { wordOrder: 1, prefix: 2, omittedWord: 3, infix: 5, edit: 10, syllableEdit: 14, abbreviation: 14 }

const MIN_MISSPELLED_PREFIX_LENGTH = 4
const HAN_PATTERN = /[\u3400-\u9fff]/

/** One Han character says as much as a short word. */
export function containsHan(text) {
  return HAN_PATTERN.test(text)
}

/** Returns the number of edits, 0 to 2, that leave `text` recognisable. */
export function getMaxEdits(text) {
  if (text.length >= 7) return 2
  return text.length >= (containsHan(text) ? 2 : 3) ? 1 : 0
}

/** Returns the cost of reading `text` as a misspelling of `target` or of its beginning, or Infinity. */
export function getTypoCost(text, target, maxEdits) {
  const prefixEditCount = getPrefixEditDistance(text, target, maxEdits)
  if (prefixEditCount === Infinity) return Infinity
  const wholeCost = getEditDistance(text, target, maxEdits) * COSTS.edit
  if (text.length < MIN_MISSPELLED_PREFIX_LENGTH) return wholeCost
  return Math.min(wholeCost, prefixEditCount * COSTS.edit + COSTS.prefix + COSTS.omittedWord)
}
