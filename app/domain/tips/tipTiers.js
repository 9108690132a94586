/** The consumable products, cheapest first. Their prices come from the app store. */
export const TIP_TIERS = [
  { productId: 'starladle.tip.small', title: 'Small tip', description: 'A spoonful', icon: 'silverware-spoon' },
  { productId: 'starladle.tip.medium', title: 'Medium tip', description: 'A hearty bowl', icon: 'bowl-mix' },
  { productId: 'starladle.tip.large', title: 'Large tip', description: 'The whole pot', icon: 'pot-steam' },
]

export const TIP_PRODUCT_IDS = TIP_TIERS.map(tier => tier.productId)

/** Returns the tiers that `products` has a price for, each with its `displayPrice`, cheapest first. */
export function listPricedTiers(products) {
  return TIP_TIERS.flatMap(tier => {
    const product = products.find(({ productId }) => productId === tier.productId)
    return product ? [{ ...tier, displayPrice: product.displayPrice }] : []
  })
}
