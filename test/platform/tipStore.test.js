import { TIP_PRODUCT_IDS } from '../../app/domain/tips/tipTiers'
import { TipStoreAdapter } from '../../app/platform/TipStoreAdapter'
import { FakeTipStore } from '../../dev/FakeTipStore'
import { FakeTipStoreModule } from '../fakes/nativeModules'

const [productId] = TIP_PRODUCT_IDS
const purchase = { productId, state: 'purchased' }

function setUpFake(scenario = 'purchased') {
  const tipStore = new FakeTipStore({ scenario })
  return { tipStore, settlePurchase: () => tipStore.settlePurchase(productId) }
}

function setUpAdapter(scenario = 'purchased') {
  const tipStoreModule = new FakeTipStoreModule([...TIP_PRODUCT_IDS].reverse())
  if (scenario === 'unavailable') tipStoreModule.error = new Error('responseCode is 3')
  else tipStoreModule.purchaseState = scenario
  const settlePurchase = () => tipStoreModule.settlePurchase(productId)
  return { tipStore: new TipStoreAdapter({ tipStoreModule }), settlePurchase, tipStoreModule }
}

/** Subscribes and returns the listener once the purchases that were already settled have been delivered. */
async function subscribeListener(tipStore) {
  const listener = jest.fn()
  const unsubscribe = tipStore.subscribeToPurchases(listener)
  await jest.runAllTimersAsync()
  return { listener, unsubscribe }
}

describe.each([
  ['fake', setUpFake],
  ['adapter', setUpAdapter],
])('tipStore contract: %s', (name, setUpService) => {
  test('loads the products in tier order with their prices', async () => {
    expect(await setUpService().tipStore.loadProducts()).toEqual(
      TIP_PRODUCT_IDS.map(id => ({ productId: id, displayPrice: expect.stringMatching(/\d/) })),
    )
  })

  test('loadProducts rejects if the app store is unavailable', async () => {
    await expect(setUpService('unavailable').tipStore.loadProducts()).rejects.toThrow()
  })

  test.each(['purchased', 'pending', 'cancelled', 'failed'])('buy resolves to %s', async state => {
    expect(await setUpService(state).tipStore.buy(productId)).toBe(state)
  })

  test('buy fails if the app store is unavailable', async () => {
    expect(await setUpService('unavailable').tipStore.buy(productId)).toBe('failed')
  })

  test('buy fails for an unknown product', async () => {
    expect(await setUpService().tipStore.buy('starladle.tip.unknown')).toBe('failed')
  })

  test('a purchase that settles in buy does not reach the listener', async () => {
    const { tipStore } = setUpService()
    const { listener } = await subscribeListener(tipStore)
    await tipStore.buy(productId)
    await jest.runAllTimersAsync()
    expect(listener).not.toHaveBeenCalled()
  })

  test('a purchase that settles outside buy reaches the listener once', async () => {
    const { tipStore, settlePurchase } = setUpService()
    const { listener } = await subscribeListener(tipStore)
    settlePurchase()
    await jest.runAllTimersAsync()
    expect(listener.mock.calls).toEqual([[purchase]])
  })

  test('a purchase that settled before the subscription reaches the listener', async () => {
    const { tipStore, settlePurchase } = setUpService()
    settlePurchase()
    const { listener } = await subscribeListener(tipStore)
    expect(listener.mock.calls).toEqual([[purchase]])
  })

  test('a listener receives nothing after it unsubscribes', async () => {
    const { tipStore, settlePurchase } = setUpService()
    const { listener, unsubscribe } = await subscribeListener(tipStore)
    unsubscribe()
    settlePurchase()
    await jest.runAllTimersAsync()
    expect(listener).not.toHaveBeenCalled()
  })
})

describe('TipStoreAdapter', () => {
  test('omits a product that the app store does not sell', async () => {
    const { tipStore, tipStoreModule } = setUpAdapter()
    tipStoreModule.soldProductIds = [productId]
    expect(await tipStore.loadProducts()).toMatchObject([{ productId }])
  })

  test('a purchase that finishes after its listener unsubscribed reaches the next listener', async () => {
    const { tipStore, settlePurchase } = setUpAdapter()
    settlePurchase()
    const unsubscribe = tipStore.subscribeToPurchases(jest.fn())
    unsubscribe()
    await jest.runAllTimersAsync()
    const { listener } = await subscribeListener(tipStore)
    expect(listener.mock.calls).toEqual([[purchase]])
  })

  test('a purchase is delivered at the next event if the app store was unavailable at launch', async () => {
    const { tipStore, settlePurchase, tipStoreModule } = setUpAdapter('unavailable')
    settlePurchase()
    const { listener } = await subscribeListener(tipStore)
    tipStoreModule.error = null
    tipStoreModule.emitEvent('onPurchasesChange')
    await jest.runAllTimersAsync()
    expect(listener.mock.calls).toEqual([[purchase]])
  })
})
