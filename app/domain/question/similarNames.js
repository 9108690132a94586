import { memoize } from '../memoize'
import {
  countMissingCharacters,
  getCharacterMask,
  getEditDistance,
  getPrefixEditDistance,
} from '../search/editDistance'
import { createStartIndex } from '../search/startIndex'
import { compactSyllables } from './tokenize'

export const MAX_EDITS = 2
const MIN_NAME_LENGTH = 5
// Two edits would leave too little of a shorter text to recognise.
const MIN_LENGTH_FOR_TWO_EDITS = 5

export const getNameStartIndex = memoize(field => {
  const entries = compactSyllables(field.keys.text)
    .split('\n')
    .map((key, index) => ({ item: field.items[index], name: field.names[index], key, mask: getCharacterMask(key) }))
    .filter(entry => entry.name.length >= MIN_NAME_LENGTH)
  return createStartIndex(entries, MAX_EDITS)
})

/**
 * Returns `[{ item, name, key }]` for the names of `field`, of 5 or more characters, that are within 2 edits of a
 * prefix of `compactText`.
 */
export function findNamesAtStart(field, compactText) {
  const prefixMasks = []
  const candidates = new Set()
  for (const entries of getNameStartIndex(field)(compactText)) {
    entries.forEach(entry => {
      const prefixLength = entry.key.length + MAX_EDITS
      prefixMasks[prefixLength] ??= getCharacterMask(compactText.slice(0, prefixLength))
      if (countMissingCharacters(entry.mask, prefixMasks[prefixLength]) <= MAX_EDITS) candidates.add(entry)
    })
  }
  return [...candidates].filter(entry => getPrefixEditDistance(entry.key, compactText, MAX_EDITS) <= MAX_EDITS)
}

/** Returns the edit distance from `compactKey` to the name of `entry`, or Infinity if it is too large for a typo. */
export function countTypos(compactKey, entry) {
  return getEditDistance(compactKey, entry.key, compactKey.length >= MIN_LENGTH_FOR_TWO_EDITS ? MAX_EDITS : 1)
}
