import { groupByKeys, removeDuplicates, sortByKeys } from '../collections'
import { getName } from '../language/localizedText'
import { forEachMatchingLine } from '../search/lineTable'
import { getEntries } from '../search/nameEntries'
import { removeSpaces } from '../search/normalization'
import { MAX_QUERY_LENGTH, searchItems } from '../search/searchItems'
import { extractTerms } from './extractTerms'
import { hasRole, isNumber } from './terms'
import { truncateQuestion } from './tokenize'

const MAX_SUGGESTION_COUNT = 5
const NGRAM_LENGTHS = [1, 2, 3]

function takeDistinct(values, getKey) {
  const groups = [...groupByKeys(values, value => [getKey(value)]).values()]
  return groups.slice(0, MAX_SUGGESTION_COUNT).map(group => group[0])
}

function listNgrams(key) {
  return removeDuplicates(
    NGRAM_LENGTHS.flatMap(length => [...key].map((character, index) => key.slice(index, index + length))),
  )
}

/** Scores each line of `field` by the character sequences that it shares with `key`, relative to both lengths. */
function scoreNames(field, key) {
  const sharedLengths = new Array(field.items.length).fill(0)
  listNgrams(key).forEach(ngram => {
    forEachMatchingLine(field.keys, ngram, lineIndex => {
      sharedLengths[lineIndex] += ngram.length
    })
  })
  return getEntries(field).map((entry, index) => sharedLengths[index] / (key.length + entry.key.length))
}

/** Returns the highest-scoring items of `nameFields`, best first, one per name. */
function findNearestItems({ nameFields, nameLang }, key) {
  let nearest = []
  let minScore = -1
  for (const field of nameFields) {
    scoreNames(field, key).forEach((score, index) => {
      if (score <= minScore) return
      const ranked = sortByKeys([...nearest, { item: field.items[index], score }], candidate => [-candidate.score])
      nearest = takeDistinct(ranked, candidate => getName(candidate.item, nameLang))
      minScore = nearest[MAX_SUGGESTION_COUNT - 1]?.score ?? minScore
    })
  }
  return nearest.map(candidate => candidate.item)
}

/**
 * Returns up to 5 items with distinct names, nearest first, however distant. Question words are ignored, so a
 * question with no other word has no suggestions.
 */
export function suggestItems(searchIndex, question) {
  const query = extractTerms(searchIndex, truncateQuestion(question))
    .filter(term => !isNumber(term) && (!term.roles || hasRole(term, 'otherTopic')))
    .map(term => term.text)
    .join(' ')
    .slice(0, MAX_QUERY_LENGTH)
  if (query === '') return []

  const items = [...searchItems(searchIndex, query), ...findNearestItems(searchIndex, removeSpaces(query))]
  return takeDistinct(items, item => getName(item, searchIndex.nameLang))
}
