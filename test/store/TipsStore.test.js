import { PENDING_EXPIRY_MS } from '../../app/domain/tips/tipPurchases'
import { TIP_PRODUCT_IDS } from '../../app/domain/tips/tipTiers'
import { RecordStorage } from '../../app/store/RecordStorage'
import { PRODUCTS_TIMEOUT_MS, PURCHASE_TIMEOUT_MS, TipsStore } from '../../app/store/TipsStore'
import { ToastStore } from '../../app/store/ToastStore'
import { FakeTipStore } from '../../dev/FakeTipStore'
import { FakeStorage } from '../fakes/FakeStorage'

const [SMALL_ID, MEDIUM_ID] = TIP_PRODUCT_IDS

async function launchStore(scenario, storage = new FakeStorage()) {
  const tipStore = new FakeTipStore({ scenario })
  const toast = new ToastStore()
  const tips = new TipsStore({ records: new RecordStorage({ storage, onSaveError: jest.fn() }), toast, tipStore })
  await tips.load()
  return { tips, tipStore, toast, storage, unsubscribe: tips.subscribeToPurchases() }
}

async function launchWithPendingTip() {
  const context = await launchStore('pending')
  await context.tips.buyTip(SMALL_ID)
  return context
}

describe('products', () => {
  test('are unavailable when the store has none', async () => {
    const { tips, tipStore } = await launchStore('purchased')
    tipStore.products = []

    await tips.loadProducts()

    expect(tips.productStatus).toBe('unavailable')
  })

  test('are unavailable after the timeout when the store hangs', async () => {
    const { tips } = await launchStore('hanging')

    tips.loadProducts()
    await jest.advanceTimersByTimeAsync(PRODUCTS_TIMEOUT_MS)

    expect(tips.productStatus).toBe('unavailable')
  })
})

describe('a purchase', () => {
  test('is stored with its product, state and time', async () => {
    const { tips, storage } = await launchStore('purchased')

    await tips.buyTip(SMALL_ID)

    expect(JSON.parse(await storage.getItem('tips'))).toEqual({
      version: 1,
      value: [{ productId: SMALL_ID, state: 'purchased', at: new Date().toISOString() }],
    })
  })

  test.each(['cancelled', 'failed'])('stores nothing when it is %s', async scenario => {
    const { tips, storage } = await launchStore(scenario)

    await tips.buyTip(SMALL_ID)

    expect(await storage.getItem('tips')).toBeNull()
  })

  test('is reported as failed when buy rejects', async () => {
    const { tips, tipStore, toast } = await launchStore('purchased')
    jest.spyOn(tipStore, 'buy').mockRejectedValue(new Error('disconnected'))

    await tips.buyTip(SMALL_ID)

    expect(toast.current.message).toMatch(/didn’t go through/)
  })

  test('is ignored while another is in progress', async () => {
    const { tips, tipStore } = await launchStore('purchased')

    await Promise.all([tips.buyTip(SMALL_ID), tips.buyTip(SMALL_ID), tips.buyTip(MEDIUM_ID)])

    expect(tipStore.requestedProductIds).toEqual([SMALL_ID])
  })

  test('is recorded when it completes after the timeout', async () => {
    const { tips, tipStore } = await launchStore('purchased')
    const delayMs = 2 * PURCHASE_TIMEOUT_MS
    jest.spyOn(tipStore, 'buy').mockReturnValue(new Promise(resolve => setTimeout(resolve, delayMs, 'purchased')))

    tips.buyTip(SMALL_ID)
    await jest.advanceTimersByTimeAsync(delayMs)

    expect(tips.purchases).toMatchObject([{ state: 'purchased' }])
  })
})

describe('a pending tip', () => {
  test('survives a restart', async () => {
    const { storage } = await launchWithPendingTip()

    const { tips } = await launchStore('pending', storage)

    expect(tips.pendingProductIds).toEqual([SMALL_ID])
  })

  test('becomes purchased when it is approved', async () => {
    const { tips, tipStore } = await launchWithPendingTip()

    tipStore.settlePurchase(SMALL_ID)

    expect(tips.purchases).toMatchObject([{ productId: SMALL_ID, state: 'purchased' }])
  })

  test('remains when a second attempt is cancelled', async () => {
    const { tips, tipStore } = await launchWithPendingTip()
    tipStore.scenario = 'cancelled'

    await tips.buyTip(SMALL_ID)

    expect(tips.pendingProductIds).toEqual([SMALL_ID])
  })

  test('has expired at a launch one day later', async () => {
    const { storage } = await launchWithPendingTip()
    jest.advanceTimersByTime(PENDING_EXPIRY_MS)

    const { tips } = await launchStore('pending', storage)

    expect(tips.purchases).toEqual([])
  })

  test('has expired when the products load one day later', async () => {
    const { tips } = await launchWithPendingTip()
    jest.advanceTimersByTime(PENDING_EXPIRY_MS)

    await tips.loadProducts()

    expect(tips.purchases).toEqual([])
  })

  test('is recorded when it is approved after it has expired', async () => {
    const { tips, tipStore } = await launchWithPendingTip()
    jest.advanceTimersByTime(PENDING_EXPIRY_MS)
    await tips.loadProducts()

    tipStore.settlePurchase(SMALL_ID)

    expect(tips.purchases).toMatchObject([{ productId: SMALL_ID, state: 'purchased' }])
  })

  test('is not settled after unsubscribing', async () => {
    const { tips, tipStore, unsubscribe } = await launchWithPendingTip()

    unsubscribe()
    tipStore.settlePurchase(SMALL_ID)

    expect(tips.pendingProductIds).toEqual([SMALL_ID])
  })
})

test('a corrupt record loads as no purchases', async () => {
  const { tips } = await launchStore('purchased', new FakeStorage({ tips: '{"version":1,"value":[{"state":7}]}' }))

  expect(tips.purchases).toEqual([])
})
