import * as fc from 'fast-check'

import { MAX_QUANTITY, MIN_QUANTITY, parseQuantity } from '../../app/domain/quantity'
import { formatNumber } from '../../app/domain/text/format'

test.each([' 1200 ', '1,200', '1.200', '1 200', '01200', '１２００'])('parses "%s" as 1200', text => {
  expect(parseQuantity(text)).toBe(1200)
})

test.each(['', '0', '-5', '1.5', '10000', '1e3', 'ten'])('rejects "%s"', text => {
  expect(parseQuantity(text)).toBeNull()
})

test('parses every quantity as the app formats it', () => {
  fc.assert(
    fc.property(fc.integer({ min: MIN_QUANTITY, max: MAX_QUANTITY }), quantity => {
      expect(parseQuantity(formatNumber(quantity))).toBe(quantity)
    }),
  )
})
