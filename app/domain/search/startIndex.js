import { groupByKeys } from '../collections'

/** Encodes each ordered pair among the first `maxEdits + 2` characters of `key` as a small integer. */
function listStartPairs(key, maxEdits) {
  const pairs = []
  for (let second = 1; second < Math.min(key.length, maxEdits + 2); second++) {
    for (let first = 0; first < second; first++) pairs.push(key.charCodeAt(first) * 0x2000 + key.charCodeAt(second))
  }
  return pairs
}

/**
 * Returns a function from a text to lists of the `entries` whose `key` can start like it. At most `maxEdits` edits
 * leave two of the first `maxEdits + 2` characters in order, so no such entry is missed. The lists may overlap.
 */
export function createStartIndex(entries, maxEdits) {
  const entriesByPair = groupByKeys(entries, entry => listStartPairs(entry.key, maxEdits))
  return text => listStartPairs(text, maxEdits).map(pair => entriesByPair.get(pair) ?? [])
}
