import { removeDuplicates } from '../collections'
import { memoize } from '../memoize'
import { createLineTable, forEachMatchingLine } from './lineTable'
import { containsHan, COSTS, getMaxEdits } from './matchCosts'
import { getWordEntries } from './nameEntries'
import { foldWords, splitWords } from './normalization'
import { findTypoMatches } from './typoMatches'

// Omitting a word this short, such as "of" or "de", costs nothing.
const MAX_PARTICLE_LENGTH = 2

/** Returns the word entries that the game abbreviates and players spell out, as in "Хром. металл". */
const getAbbreviations = memoize(field => {
  const words = field.names.filter(name => name.includes('.')).flatMap(splitWords)
  const foldedWords = splitWords(foldWords(words.filter(word => word.endsWith('.')).join(' ')))
  return getWordEntries(field).filter(({ key }) => key.length > MAX_PARTICLE_LENGTH && foldedWords.includes(key))
})

const getWordTable = memoize(wordEntries => createLineTable(wordEntries.map(entry => entry.key).join('\n')))

/** Returns a Map from each word of `field` that matches `queryWord` to `{ cost, entries }`. */
function matchWord(field, queryWord, editLimit) {
  const wordEntries = getWordEntries(field)
  const maxEdits = Math.min(editLimit, getMaxEdits(queryWord))
  const canBeInfix = maxEdits > 0 || containsHan(queryWord)
  const matchesByWord = new Map()
  // Each kind of match below is cheaper than the one before, which it replaces.
  const setCost = ({ key, entries }, cost) => matchesByWord.set(key, { cost, entries })

  for (const entry of getAbbreviations(field)) {
    if (queryWord.startsWith(entry.key)) setCost(entry, COSTS.abbreviation)
  }
  findTypoMatches(wordEntries, queryWord, maxEdits).forEach(({ entry, cost }) => setCost(entry, cost))
  forEachMatchingLine(getWordTable(wordEntries), queryWord, (lineIndex, isPrefix, isWholeLine) => {
    if (isPrefix) setCost(wordEntries[lineIndex], isWholeLine ? 0 : COSTS.prefix)
    else if (canBeInfix) setCost(wordEntries[lineIndex], COSTS.infix)
  })
  return matchesByWord
}

/** Assigns each query word to its cheapest name word. A compound can take several query words that fit inside it. */
function getAssignmentCost(queryWords, matchMaps, nameWords) {
  const unusedLengths = nameWords.map(nameWord => nameWord.length)
  let totalCost = 0
  let previousIndex = 0
  for (let queryIndex = 0; queryIndex < queryWords.length; queryIndex++) {
    const queryWord = queryWords[queryIndex]
    const costs = nameWords.map((nameWord, index) => {
      const cost = matchMaps[queryIndex].get(nameWord)?.cost ?? Infinity
      if (unusedLengths[index] === nameWord.length) return cost
      return unusedLengths[index] >= queryWord.length && cost <= COSTS.infix ? cost + COSTS.prefix : Infinity
    })
    const bestCost = Math.min(...costs)
    if (bestCost === Infinity) return Infinity
    const bestIndex = costs.indexOf(bestCost)
    unusedLengths[bestIndex] -= queryWord.length
    totalCost += bestCost + (bestIndex < previousIndex ? COSTS.wordOrder : 0)
    previousIndex = bestIndex
  }
  const isOmitted = (word, index) => word.length > MAX_PARTICLE_LENGTH && unusedLengths[index] === word.length
  return totalCost + nameWords.filter(isOmitted).length * COSTS.omittedWord
}

/** Returns `[{ entry, cost }]` for the names of `field` that match every one of `queryWords`, in any order. */
export function findWordMatches(field, queryWords, editLimit) {
  const matchMaps = []
  for (const queryWord of queryWords) {
    const matchesByWord = matchWord(field, queryWord, editLimit)
    if (matchesByWord.size === 0) return []
    matchMaps.push(matchesByWord)
  }
  const smallestMap = matchMaps.reduce((smallest, map) => (map.size < smallest.size ? map : smallest))
  return removeDuplicates([...smallestMap.values()].flatMap(match => match.entries))
    .map(entry => ({ entry, cost: getAssignmentCost(queryWords, matchMaps, entry.words) }))
    .filter(match => match.cost !== Infinity)
}
