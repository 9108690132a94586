import * as v from 'valibot'

/** `tipStore` reports nothing when a pending purchase is declined, so a pending purchase expires after this time. */
export const PENDING_EXPIRY_MS = 24 * 60 * 60 * 1000
export const MAX_PURCHASE_COUNT = 20

export const tipPurchaseSchema = v.object({
  productId: v.string(),
  state: v.picklist(['pending', 'purchased', 'failed', 'cancelled']),
  at: v.pipe(v.string(), v.isoTimestamp()),
})

export function isPending(purchase) {
  return purchase.state === 'pending'
}

/** Appends `purchase`, which replaces a pending purchase of the same product. */
export function addPurchase(purchases, purchase) {
  const keptPurchases = purchases.filter(other => !isPending(other) || other.productId !== purchase.productId)
  return [...keptPurchases, purchase].slice(-MAX_PURCHASE_COUNT)
}

/** A timestamp far in the future, left by a wrong clock, also counts as expired. */
export function removeExpiredPurchases(purchases, nowMs) {
  return purchases.filter(
    purchase => !isPending(purchase) || Math.abs(nowMs - Date.parse(purchase.at)) < PENDING_EXPIRY_MS,
  )
}
