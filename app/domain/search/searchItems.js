import { removeDuplicates } from '../collections'
import { findClosestMatches } from './closestMatches'
import { findDirectMatches } from './directMatches'
import { foldWords, splitWords } from './normalization'

/** Longer than any item name. A longer query matches nothing. */
export const MAX_QUERY_LENGTH = 100

// A plus sign that is not part of a symbol, and the Latin consonants that a Japanese keyboard shows until the next vowel.
const IGNORED_INPUT_PATTERN = /(?<![a-z+])\++|(?<=[\u3099-\u30fa])[b-df-hj-np-tv-z]{1,2}$/g

/**
 * Returns `{ items, isApproximate }`, best first, among the items that satisfy `isItemAllowed`. `isApproximate` is
 * true if none matches directly and `items` holds the closest matches. A blank query lists the items A to Z.
 */
export function matchItems(searchIndex, query, isItemAllowed = () => true) {
  const selectItems = items => removeDuplicates(items.filter(item => isItemAllowed(item)))
  if (query.length > MAX_QUERY_LENGTH) return { items: [], isApproximate: false }
  if (query.trim() === '') return { items: selectItems(searchIndex.sortedItems), isApproximate: false }

  const queryWords = splitWords(foldWords(query).replace(IGNORED_INPUT_PATTERN, ' '))
  if (queryWords.length === 0) return { items: [], isApproximate: false }

  const directItems = selectItems(findDirectMatches(searchIndex, queryWords))
  if (directItems.length > 0) return { items: directItems, isApproximate: false }
  const closestItems = removeDuplicates(findClosestMatches(searchIndex, query, queryWords, isItemAllowed))
  return { items: closestItems, isApproximate: closestItems.length > 0 }
}

/** Returns the items that match `query`, best first, or the closest matches if none matches directly. */
export function searchItems(searchIndex, query) {
  return matchItems(searchIndex, query).items
}
