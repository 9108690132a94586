import { sortByKeys } from '../collections'
import { countMissingCharacters, filterByCharacterMask, getCharacterMask, getEditDistance } from './editDistance'
import { COSTS, getMaxEdits } from './matchCosts'
import { getEntries, getSyllableEntries, getSyllableKey } from './nameEntries'
import { findTypoMatches } from './typoMatches'
import { findWordMatches } from './wordMatches'

/** A mistyped Hangul syllable or voiced kana is one error to the player, but several edits of the folded key. */
function findSyllableMatches(field, query) {
  const entries = getSyllableEntries(field)
  const key = entries.length > 0 ? getSyllableKey(query) : ''
  if (key.length < 2) return []
  return filterByCharacterMask(entries, getCharacterMask(key), 1)
    .filter(entry => getEditDistance(key, entry.key, 1) === 1)
    .map(entry => ({ entry, cost: COSTS.syllableEdit }))
}

/**
 * Returns the items that satisfy `isItemAllowed` and match `query` in any word order, as word prefixes or with typos:
 * best first, with duplicates. `queryWords` are the folded words of `query`.
 */
export function findClosestMatches({ nameFields }, query, queryWords, isItemAllowed) {
  const key = queryWords.join('')
  const findMatches = maxEdits =>
    nameFields
      .flatMap(field => [
        // Whole keys are compared, so a missing or extra space costs nothing.
        ...findTypoMatches(getEntries(field), key, maxEdits),
        ...findWordMatches(field, queryWords, maxEdits),
        ...(maxEdits === 1 ? findSyllableMatches(field, query) : []),
      ])
      .filter(match => isItemAllowed(match.entry.item))

  // A second edit is slower to check and admits unrelated names, so it is the last resort.
  const maxEdits = getMaxEdits(key)
  let matches = findMatches(Math.min(maxEdits, 1))
  if (matches.length === 0 && maxEdits > 1) matches = findMatches(maxEdits)

  // At equal cost, an omitted or swapped letter is likelier than one particular wrong letter.
  const mask = getCharacterMask(key)
  const getSortKeys = ({ entry, cost }) => [cost, countMissingCharacters(mask, entry.mask), entry.key.length]
  return sortByKeys(matches, getSortKeys).map(match => match.entry.item)
}
