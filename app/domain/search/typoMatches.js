import { memoize } from '../memoize'
import { filterByCharacterMask, getCharacterMask } from './editDistance'
import { getTypoCost } from './matchCosts'
import { createStartIndex } from './startIndex'

// A text this short has no character pair left after an edit. It can only be a misspelling of a whole, short key.
const SHORT_TEXT_LENGTH = 2

const getShortEntries = memoize(entries => entries.filter(entry => entry.key.length <= SHORT_TEXT_LENGTH + 1))
const getStartIndexes = memoize(entries => memoize(maxEdits => createStartIndex(entries, maxEdits), new Map()))

export function getStartIndex(entries, maxEdits) {
  return getStartIndexes(entries)(maxEdits)
}

/** Returns lists, which may overlap, of the `entries` that can be within `maxEdits` of `text`. */
function listCandidates(entries, text, maxEdits) {
  if (text.length <= SHORT_TEXT_LENGTH) return [getShortEntries(entries)]
  return getStartIndex(entries, maxEdits)(text)
}

/** Returns `[{ entry, cost }]` for the `entries` whose `key`, or its beginning, is within `maxEdits` of `text`. */
export function findTypoMatches(entries, text, maxEdits) {
  if (maxEdits === 0) return []
  const mask = getCharacterMask(text)
  const entryLists = listCandidates(entries, text, maxEdits)
  const matches = []
  new Set(entryLists.flatMap(entryList => filterByCharacterMask(entryList, mask, maxEdits))).forEach(entry => {
    const cost = getTypoCost(text, entry.key, maxEdits)
    if (cost !== Infinity) matches.push({ entry, cost })
  })
  return matches
}
