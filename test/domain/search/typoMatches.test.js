import * as fc from 'fast-check'

import { getCharacterMask } from '../../../app/domain/search/editDistance'
import { getMaxEdits, getTypoCost } from '../../../app/domain/search/matchCosts'
import { findTypoMatches } from '../../../app/domain/search/typoMatches'

// A small alphabet makes near matches frequent. A Han character allows an edit in a text of two characters.
const keyArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', 'c', '铜'), minLength: 1, maxLength: 10 })
const entriesArbitrary = fc
  .uniqueArray(keyArbitrary, { minLength: 30 })
  .map(keys => keys.map(key => ({ key, mask: getCharacterMask(key) })))

test('finds the same entries as a comparison with every entry', () => {
  fc.assert(
    fc.property(entriesArbitrary, keyArbitrary, (entries, text) => {
      const maxEdits = getMaxEdits(text)
      fc.pre(maxEdits > 0)
      const expectedEntries = entries.filter(entry => getTypoCost(text, entry.key, maxEdits) !== Infinity)

      const foundEntries = findTypoMatches(entries, text, maxEdits).map(match => match.entry)

      expect(new Set(foundEntries)).toEqual(new Set(expectedEntries))
    }),
  )
})
