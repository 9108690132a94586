import { actionBound, computed, makeObservable, observable, observableRef, runInAction } from 'mobx'
import * as v from 'valibot'

import { withTimeout } from '../domain/timeout'
import { addPurchase, isPending, removeExpiredPurchases, tipPurchaseSchema } from '../domain/tips/tipPurchases'
import { listPricedTiers } from '../domain/tips/tipTiers'

export const PRODUCTS_TIMEOUT_MS = 10_000
export const PURCHASE_TIMEOUT_MS = 30_000

const TIPS_RECORD = { key: 'tips', schema: v.array(tipPurchaseSchema), defaultValue: [], migrations: [] }
const STORED_STATES = ['purchased', 'pending']

const MESSAGES_BY_STATE = {
  purchased: 'Your tip went through. Thank you!',
  pending: 'Your tip is waiting for approval.',
  cancelled: 'Tip cancelled. Nothing was charged.',
  failed: 'The tip didn’t go through. Please try again later.',
}
const TIMEOUT_MESSAGE = 'The store hasn’t answered yet. We’ll tell you if your tip goes through.'

export class TipsStore {
  /** `{ productId, state, at }` of each pending or completed tip, oldest first. */
  purchases = TIPS_RECORD.defaultValue
  /** `idle`, `loading`, `ready` or `unavailable`. */
  productStatus = 'idle'
  pricedTiers = []
  /** The product of the purchase in progress, or null. */
  activeProductId = null

  #records
  #toast
  #tipStore

  constructor({ records, toast, tipStore }) {
    this.#records = records
    this.#toast = toast
    this.#tipStore = tipStore
    makeObservable(this, {
      purchases: observableRef,
      productStatus: observable,
      pricedTiers: observableRef,
      activeProductId: observable,
      pendingProductIds: computed,
      setPurchases: actionBound,
      loadProducts: actionBound,
      buyTip: actionBound,
    })
  }

  get pendingProductIds() {
    return this.purchases.filter(isPending).map(purchase => purchase.productId)
  }

  async load() {
    this.setPurchases(await this.#records.load(TIPS_RECORD))
  }

  /** Sets `purchases`, without the pending ones that have expired. */
  setPurchases(purchases) {
    this.purchases = removeExpiredPurchases(purchases, Date.now())
  }

  /** Receives the purchases that settle outside `buyTip`. Returns a function that unsubscribes. */
  subscribeToPurchases() {
    return this.#tipStore.subscribeToPurchases(({ productId, state }) => this.#applyPurchaseState(productId, state))
  }

  async loadProducts() {
    if (this.productStatus === 'loading') return
    this.productStatus = 'loading'
    // A pending purchase can expire while the app stays in memory.
    this.setPurchases(this.purchases)
    const products = await withTimeout(this.#tipStore.loadProducts(), PRODUCTS_TIMEOUT_MS).catch(() => [])
    runInAction(() => {
      this.pricedTiers = listPricedTiers(products)
      this.productStatus = this.pricedTiers.length > 0 ? 'ready' : 'unavailable'
    })
  }

  /** The timeout only enables the tiers again. The player may still be paying, so a later result is applied too. */
  async buyTip(productId) {
    if (this.activeProductId !== null) return
    this.activeProductId = productId
    await withTimeout(this.#runPurchase(productId), PURCHASE_TIMEOUT_MS).catch(() => this.#toast.show(TIMEOUT_MESSAGE))
    runInAction(() => {
      this.activeProductId = null
    })
  }

  async #runPurchase(productId) {
    const state = await this.#tipStore.buy(productId).catch(() => 'failed')
    this.#applyPurchaseState(productId, state)
  }

  #applyPurchaseState(productId, state) {
    this.#toast.show(MESSAGES_BY_STATE[state])
    if (!STORED_STATES.includes(state)) return
    this.setPurchases(addPurchase(this.purchases, { productId, state, at: new Date().toISOString() }))
    this.#records.save(TIPS_RECORD, this.purchases)
  }
}
