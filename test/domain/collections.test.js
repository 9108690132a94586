import * as fc from 'fast-check'

import { selectHighest, sortByKeys } from '../../app/domain/collections'

test('equals the start of a stable descending sort', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5)), fc.nat(8), (scores, count) => {
      const indexes = [...scores.keys()]
      const expectedIndexes = sortByKeys(indexes, index => [-scores[index]]).slice(0, count)
      expect(selectHighest(indexes, count, index => scores[index])).toEqual(expectedIndexes)
    }),
  )
})
