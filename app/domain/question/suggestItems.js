import { removeDuplicates } from '../collections'
import { getName } from '../language/localizedText'
import { forEachMatchingLine } from '../search/lineTable'
import { getEntries } from '../search/nameEntries'
import { removeSpaces } from '../search/normalization'
import { MAX_QUERY_LENGTH, searchItems } from '../search/searchItems'
import { extractTerms } from './extractTerms'
import { hasRole, isNumber } from './terms'

const MAX_SUGGESTION_COUNT = 5
const NGRAM_LENGTHS = [1, 2, 3]

function listNgrams(key) {
  return removeDuplicates(
    NGRAM_LENGTHS.flatMap(length => [...key].map((character, index) => key.slice(index, index + length))),
  )
}

/** Scores every name of `field` by the character sequences that it shares with `key`, relative to both lengths. */
function scoreNames(field, key) {
  const sharedLengths = field.items.map(() => 0)
  listNgrams(key).forEach(ngram => {
    forEachMatchingLine(field.keys, ngram, lineIndex => {
      sharedLengths[lineIndex] += ngram.length
    })
  })
  return getEntries(field).map(({ item, key: nameKey }, index) => ({
    item,
    score: sharedLengths[index] / (key.length + nameKey.length),
  }))
}

/**
 * Returns up to 5 items with distinct names, nearest first, however distant. Question words are ignored, so a
 * question with no other word has no suggestions.
 */
export function suggestItems(searchIndex, question) {
  const query = extractTerms(searchIndex, question)
    .filter(term => !isNumber(term) && (!term.roles || hasRole(term, 'otherTopic')))
    .map(term => term.text)
    .join(' ')
    .slice(0, MAX_QUERY_LENGTH)
  if (query === '') return []

  let candidates = [
    ...searchItems(searchIndex, query).map(item => ({ item, score: Infinity })),
    ...searchIndex.nameFields.flatMap(field => scoreNames(field, removeSpaces(query))),
  ]
  const suggestions = []
  while (suggestions.length < MAX_SUGGESTION_COUNT && candidates.length > 0) {
    const { item } = candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best))
    const name = getName(item, searchIndex.nameLang)
    suggestions.push(item)
    candidates = candidates.filter(candidate => getName(candidate.item, searchIndex.nameLang) !== name)
  }
  return suggestions
}
