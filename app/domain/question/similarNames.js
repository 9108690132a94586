import { groupByKeys } from '../collections'
import { filterByCharacterMask, getCharacterMask, getEditDistance } from '../search/editDistance'
import { memoize } from '../search/memoize'
import { getEntries } from '../search/nameEntries'

export const MAX_EDITS = 2
const MIN_NAME_LENGTH = 5
// Two edits would leave too little of a shorter text to recognise.
const MIN_LENGTH_FOR_TWO_EDITS = 5

const getEntriesByKeyLength = memoize(field =>
  groupByKeys(
    getEntries(field).filter(entry => entry.name.length >= MIN_NAME_LENGTH),
    entry => [entry.key.length],
  ),
)

/** Returns `[{ entry, distance }]` for the names of `field`, of 5 or more characters, within 2 edits of `key`. */
export function findSimilarNames(field, key) {
  const entriesByKeyLength = getEntriesByKeyLength(field)
  const maxEdits = key.length >= MIN_LENGTH_FOR_TWO_EDITS ? MAX_EDITS : 1
  const mask = getCharacterMask(key)
  const matches = []
  for (let length = key.length - maxEdits; length <= key.length + maxEdits; length++) {
    filterByCharacterMask(entriesByKeyLength.get(length) ?? [], mask, maxEdits).forEach(entry => {
      const distance = getEditDistance(key, entry.key, maxEdits)
      if (distance <= maxEdits) matches.push({ entry, distance })
    })
  }
  return matches
}
