import { filterByCharacterMask, getCharacterMask } from './editDistance'
import { getTypoCost } from './matchCosts'
import { memoize } from './memoize'
import { createStartIndex } from './startIndex'

const getStartIndex = memoize(entries => createStartIndex(entries, 1))

/** Returns `[{ entry, cost }]` for the `entries` whose `key`, or its beginning, is within `maxEdits` of `text`. */
export function findTypoMatches(entries, text, maxEdits) {
  const mask = getCharacterMask(text)
  const entryLists = maxEdits === 1 && text.length > 2 ? getStartIndex(entries)(text) : [entries]
  const matches = []
  new Set(entryLists.flatMap(entryList => filterByCharacterMask(entryList, mask, maxEdits))).forEach(entry => {
    const cost = getTypoCost(text, entry.key, maxEdits)
    if (cost !== Infinity) matches.push({ entry, cost })
  })
  return matches
}
