import * as fc from 'fast-check'

import {
  filterByCharacterMask,
  getCharacterMask,
  getEditDistance,
  getPrefixEditDistance,
} from '../../../app/domain/search/editDistance'
import { createStartIndex } from '../../../app/domain/search/startIndex'

/** The textbook matrix. Its last row holds the distance from `source` to each prefix of `target`. */
function listReferenceDistances(source, target) {
  const rows = [Array.from({ length: target.length + 1 }, (value, column) => column)]
  for (let row = 1; row <= source.length; row++) {
    rows.push([row])
    for (let column = 1; column <= target.length; column++) {
      const isSwapped =
        row > 1 && column > 1 && source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1]
      rows[row][column] = Math.min(
        rows[row - 1][column] + 1,
        rows[row][column - 1] + 1,
        rows[row - 1][column - 1] + (source[row - 1] === target[column - 1] ? 0 : 1),
        isSwapped ? rows[row - 2][column - 2] + 1 : Infinity,
      )
    }
  }
  return rows[source.length]
}

const shortText = fc.string({ unit: fc.constantFrom(...'abcd'), minLength: 4, maxLength: 7 })
const limitTo = (distance, maxEdits) => (distance <= maxEdits ? distance : Infinity)

function checkTextPairs(checkPair) {
  fc.assert(fc.property(shortText, shortText, fc.nat(2), checkPair), { numRuns: 2000 })
}

test('getEditDistance equals the reference distance up to maxEdits', () => {
  checkTextPairs((source, target, maxEdits) => {
    expect(getEditDistance(source, target, maxEdits)).toBe(
      limitTo(listReferenceDistances(source, target).pop(), maxEdits),
    )
  })
})

test('getPrefixEditDistance equals the smallest reference distance to a prefix', () => {
  checkTextPairs((source, target, maxEdits) => {
    const expectedDistance = limitTo(Math.min(...listReferenceDistances(source, target)), maxEdits)
    expect(getPrefixEditDistance(source, target, maxEdits)).toBe(expectedDistance)
  })
})

test.each([
  ['the character mask', (entries, text, maxEdits) => filterByCharacterMask(entries, getCharacterMask(text), maxEdits)],
  ['the start index', (entries, text, maxEdits) => createStartIndex(entries, maxEdits)(text).flat()],
])('%s keeps every key within maxEdits', (description, selectCandidates) => {
  checkTextPairs((text, key, maxEdits) => {
    fc.pre(getPrefixEditDistance(text, key, maxEdits) <= maxEdits)
    const entry = { key, mask: getCharacterMask(key) }
    expect(selectCandidates([entry], text, maxEdits)).toContain(entry)
  })
})
