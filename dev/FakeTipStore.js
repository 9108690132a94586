import { TIP_PRODUCT_IDS } from '../app/domain/tips/tipTiers'

const DISPLAY_PRICES = ['£0.99', '£2.99', '£7.99']
const PURCHASE_STATES_BY_SCENARIO = {
  purchased: 'purchased',
  pending: 'pending',
  approvedLater: 'pending',
  cancelled: 'cancelled',
  failed: 'failed',
  unavailable: 'failed',
  slow: 'purchased',
}

/** The delay of each call in the `slow` scenario, and of the approval in `approvedLater`. */
export const FAKE_TIP_DELAY_MS = 4000

/**
 * An in-memory `tipStore`. In the `hanging` scenario no call settles; in `hangingPurchase` only `loadProducts` does.
 * In `approvedLater` a purchase is pending and then settles by itself.
 */
export class FakeTipStore {
  static SCENARIOS = [...Object.keys(PURCHASE_STATES_BY_SCENARIO), 'hanging', 'hangingPurchase']

  scenario
  products = TIP_PRODUCT_IDS.map((productId, index) => ({ productId, displayPrice: DISPLAY_PRICES[index] }))
  /** The argument of every `buy` call. */
  requestedProductIds = []
  /** The product of every completed purchase. */
  chargedProductIds = []

  #listeners = new Set()
  #undeliveredPurchases = []

  constructor({ scenario = 'purchased' } = {}) {
    this.scenario = scenario
  }

  async loadProducts() {
    await this.#simulateLatency(['hanging'])
    if (this.scenario === 'unavailable') throw new Error('loadProducts: scenario is "unavailable"')
    return this.products
  }

  async buy(productId) {
    const { scenario } = this
    this.requestedProductIds.push(productId)
    await this.#simulateLatency(['hanging', 'hangingPurchase'])
    if (!this.products.some(product => product.productId === productId)) return 'failed'

    const state = PURCHASE_STATES_BY_SCENARIO[scenario]
    if (state === 'purchased') this.chargedProductIds.push(productId)
    if (scenario === 'approvedLater') setTimeout(() => this.settlePurchase(productId), FAKE_TIP_DELAY_MS)
    return state
  }

  subscribeToPurchases(listener) {
    this.#listeners.add(listener)
    this.#undeliveredPurchases.splice(0).forEach(purchase => listener(purchase))
    return () => {
      this.#listeners.delete(listener)
    }
  }

  /** Completes a purchase outside `buy`. Without a listener it is delivered to the next one, as at a launch. */
  settlePurchase(productId) {
    const purchase = { productId, state: 'purchased' }
    this.chargedProductIds.push(productId)
    if (this.#listeners.size === 0) this.#undeliveredPurchases.push(purchase)
    this.#listeners.forEach(listener => listener(purchase))
  }

  async #simulateLatency(hangingScenarios) {
    if (hangingScenarios.includes(this.scenario)) await new Promise(() => {})
    if (this.scenario === 'slow') await new Promise(resolve => setTimeout(resolve, FAKE_TIP_DELAY_MS))
  }
}
