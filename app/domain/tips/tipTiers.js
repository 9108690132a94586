/** The consumable products, cheapest first. Their prices come from the app store. */
export const TIP_TIERS = [
  { productId: 'starladle.tip.small', title: 'Small tip', description: 'A spoonful of stardust', starCount: 1 },
  { productId: 'starladle.tip.medium', title: 'Medium tip', description: 'A generous ladleful', starCount: 2 },
  { productId: 'starladle.tip.large', title: 'Large tip', description: 'The whole pot', starCount: 3 },
]

export const TIP_PRODUCT_IDS = TIP_TIERS.map(tier => tier.productId)
