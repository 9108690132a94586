import { memoize } from '../memoize'
import { extractInitialConsonants, isConsonantAbbreviation } from './hangul'
import { createLineTable, forEachMatchingLine } from './lineTable'
import { removeSpaces } from './normalization'
import { stemWords } from './stemming'

// Shorter queries are unfinished words, not inflected ones.
const MIN_INFLECTED_LENGTH = 4

const getConsonantKeys = memoize(field => createLineTable(extractInitialConsonants(field.keys.text)))

/**
 * Returns the items with a name that contains `queryWords`, with duplicates. The order is: exact, exact but for
 * inflection, prefix, substring, inflected words. Ties go by field, then alphabetically.
 */
export function findDirectMatches({ nameFields, symbolField }, queryWords) {
  const queryKey = queryWords.join('')
  const [exact, inflectedName, prefix, substring, inflectedWords] = [[], [], [], [], []]

  for (const field of [...nameFields, symbolField]) {
    const keys = isConsonantAbbreviation(queryKey) ? getConsonantKeys(field) : field.keys
    forEachMatchingLine(keys, queryKey, (lineIndex, isPrefix, isWholeLine) => {
      const matches = isWholeLine ? exact : isPrefix ? prefix : substring
      matches.push(field.items[lineIndex])
    })
  }

  for (const field of queryKey.length >= MIN_INFLECTED_LENGTH ? nameFields : []) {
    const queryStems = stemWords(queryWords.join(' '), field.langCode)
    forEachMatchingLine(field.stemKeys, removeSpaces(queryStems), (lineIndex, isPrefix, isWholeLine) => {
      const item = field.items[lineIndex]
      if (isWholeLine) inflectedName.push(item)
      else if (` ${field.stemmedLines[lineIndex]} `.includes(` ${queryStems} `)) inflectedWords.push(item)
    })
  }

  return exact.concat(inflectedName, prefix, substring, inflectedWords)
}
