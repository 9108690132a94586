import { listPricedTiers } from '../../../app/domain/tips/tipTiers'

test('lists the known tiers that have a price, cheapest first', () => {
  const products = [
    { productId: 'starladle.tip.large', displayPrice: '9,99 €' },
    { productId: 'unknown', displayPrice: '1,00 €' },
    { productId: 'starladle.tip.small', displayPrice: '0,99 €' },
  ]

  expect(listPricedTiers(products)).toMatchObject([
    { title: 'Small tip', displayPrice: '0,99 €' },
    { title: 'Large tip', displayPrice: '9,99 €' },
  ])
})
