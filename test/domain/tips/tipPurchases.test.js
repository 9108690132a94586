import {
  addPurchase,
  MAX_PURCHASE_COUNT,
  PENDING_EXPIRY_MS,
  removeExpiredPurchases,
} from '../../../app/domain/tips/tipPurchases'

const PURCHASE_TIME_MS = Date.UTC(2027, 0, 8)

function createPurchase(productId, state) {
  return { productId, state, at: new Date(PURCHASE_TIME_MS).toISOString() }
}

test('a purchase replaces only the pending purchase of its own product', () => {
  const purchases = [createPurchase('small', 'pending'), createPurchase('large', 'pending')]
  const completedPurchase = createPurchase('small', 'purchased')

  expect(addPurchase(purchases, completedPurchase)).toEqual([purchases[1], completedPurchase])
})

test('a full list drops its oldest purchase', () => {
  const purchases = Array.from({ length: MAX_PURCHASE_COUNT + 1 }, (_, index) =>
    createPurchase(`${index}`, 'purchased'),
  )

  expect(addPurchase(purchases.slice(0, -1), purchases.at(-1))).toEqual(purchases.slice(1))
})

test.each([
  ['pending', PENDING_EXPIRY_MS - 1, 1],
  ['pending', PENDING_EXPIRY_MS, 0],
  ['pending', -PENDING_EXPIRY_MS, 0],
  ['purchased', PENDING_EXPIRY_MS, 1],
])('expiring a %s purchase at the age of %i ms leaves %i', (state, ageMs, expectedCount) => {
  expect(removeExpiredPurchases([createPurchase('small', state)], PURCHASE_TIME_MS + ageMs)).toHaveLength(expectedCount)
})
