import { sortByKeys } from '../collections'
import {
  countMissingCharacters,
  filterByCharacterMask,
  getCharacterMask,
  getEditDistance,
  getPrefixEditDistance,
} from './editDistance'
import { memoize } from './memoize'
import { splitWords } from './normalization'

// The cost of each way in which a query can differ from a name. The lowest total ranks first.
const COSTS = { wordOrder: 1, prefix: 2, omittedWord: 3, infix: 5, edit: 10 }
// Omitting a word this short, such as "of" or "de", costs nothing.
const MAX_PARTICLE_LENGTH = 2
const MIN_MISSPELLED_PREFIX_LENGTH = 4
const ALL_CHARACTERS_MASK = -1
const HAN_PATTERN = /[\u3400-\u9fff]/

/** Returns `[{ item, key, words, mask, isAbbreviated }]` for the lines of `field`. Built on first use. */
export const getEntries = memoize(field => {
  const keys = field.keys.text.split('\n')
  const foldedLines = field.foldedText.split('\n')
  return field.items.map((item, index) => {
    // Players spell out what the game abbreviates ("Хром. металл"), so such a name admits any characters.
    const isAbbreviated = field.names[index].includes('.')
    const mask = isAbbreviated ? ALL_CHARACTERS_MASK : getCharacterMask(keys[index])
    return { item, key: keys[index], words: splitWords(foldedLines[index]), mask, isAbbreviated }
  })
})

function getMaxEdits(text) {
  if (text.length >= 7) return 2
  return text.length >= (HAN_PATTERN.test(text) ? 2 : 3) ? 1 : 0
}

function getTypoCost(text, target, maxEdits) {
  const prefixEditCount = getPrefixEditDistance(text, target, maxEdits)
  if (prefixEditCount === Infinity) return Infinity
  const wholeCost = getEditDistance(text, target, maxEdits) * COSTS.edit
  if (text.length < MIN_MISSPELLED_PREFIX_LENGTH) return wholeCost
  return Math.min(wholeCost, prefixEditCount * COSTS.edit + COSTS.prefix + COSTS.omittedWord)
}

/** Returns a function from a name word to the cost of matching it with `queryWord`. */
function createWordScorer(queryWord) {
  const maxEdits = getMaxEdits(queryWord)
  const canBeInfix = maxEdits > 0 || HAN_PATTERN.test(queryWord)
  return memoize(nameWord => {
    const offset = nameWord.indexOf(queryWord)
    if (offset === 0) return nameWord === queryWord ? 0 : COSTS.prefix
    return offset > 0 && canBeInfix ? COSTS.infix : getTypoCost(queryWord, nameWord, maxEdits)
  }, new Map())
}

/** Assigns each query word to its cheapest name word. A compound can take several query words that fit inside it. */
function getWordsCost({ words, wordScorers }, entry) {
  const unusedLengths = entry.words.map(nameWord => nameWord.length)
  let totalCost = 0
  let previousIndex = 0
  for (let queryIndex = 0; queryIndex < words.length; queryIndex++) {
    const queryWord = words[queryIndex]
    let bestCost = Infinity
    let bestIndex = -1
    for (let index = 0; index < entry.words.length; index++) {
      const nameWord = entry.words[index]
      const isUsed = unusedLengths[index] < nameWord.length
      if (isUsed && (unusedLengths[index] < queryWord.length || !nameWord.includes(queryWord))) continue
      const isSpelledOut = entry.isAbbreviated && queryWord !== nameWord && queryWord.startsWith(nameWord)
      const cost = (isSpelledOut ? COSTS.edit : wordScorers[queryIndex](nameWord)) + (isUsed ? COSTS.prefix : 0)
      if (cost < bestCost) {
        bestCost = cost
        bestIndex = index
      }
    }
    if (bestIndex === -1) return Infinity
    unusedLengths[bestIndex] -= queryWord.length
    totalCost += bestCost + (bestIndex < previousIndex ? COSTS.wordOrder : 0)
    previousIndex = bestIndex
  }
  const isOmitted = (word, index) => word.length > MAX_PARTICLE_LENGTH && unusedLengths[index] === word.length
  return totalCost + entry.words.filter(isOmitted).length * COSTS.omittedWord
}

/** Returns the items that match `queryWords` in any order, as word prefixes or with typos: best first, with duplicates. */
export function findClosestMatches({ nameFields }, queryWords) {
  const key = queryWords.join('')
  const mask = getCharacterMask(key)
  const maxEdits = getMaxEdits(key)
  const query = { words: queryWords, wordScorers: queryWords.map(createWordScorer) }
  const matches = []
  nameFields.forEach((field, fieldIndex) => {
    filterByCharacterMask(getEntries(field), mask, maxEdits).forEach(entry => {
      if (entry.key.length < key.length - maxEdits && !entry.isAbbreviated) return
      const cost = Math.min(getTypoCost(key, entry.key, maxEdits), getWordsCost(query, entry))
      if (cost === Infinity) return
      const missingCount = countMissingCharacters(mask, entry.mask)
      matches.push({ item: entry.item, sortKeys: [cost, missingCount, fieldIndex, entry.key.length] })
    })
  })
  return sortByKeys(matches, match => match.sortKeys).map(match => match.item)
}
