import { TIP_PRODUCT_IDS } from '../domain/tips/tipTiers'

/** The `tipStore` service over StoreKit or Google Play Billing. */
export class TipStoreAdapter {
  #tipStoreModule
  #listeners = new Set()
  /** Purchases that the app store has finished and no listener has received. */
  #undeliveredPurchases = []

  constructor({ tipStoreModule }) {
    this.#tipStoreModule = tipStoreModule
  }

  /** The app stores return products in any order, and omit those that they do not sell. */
  async loadProducts() {
    const products = await this.#tipStoreModule.loadProducts(TIP_PRODUCT_IDS)
    return TIP_PRODUCT_IDS.flatMap(productId => products.filter(product => product.productId === productId))
  }

  buy(productId) {
    return this.#tipStoreModule.buyProduct(productId).catch(() => 'failed')
  }

  subscribeToPurchases(listener) {
    this.#listeners.add(listener)
    const subscription = this.#tipStoreModule.addListener('onPurchasesChange', () => this.#deliverPurchases())
    this.#deliverPurchases()
    return () => {
      subscription.remove()
      this.#listeners.delete(listener)
    }
  }

  async #deliverPurchases() {
    // The app store keeps a purchase until it is finished, so after a failure the next event or launch finds it.
    const productIds = await this.#tipStoreModule.finishPurchases().catch(() => [])
    this.#undeliveredPurchases.push(...productIds.map(productId => ({ productId, state: 'purchased' })))
    if (this.#listeners.size === 0) return
    for (const purchase of this.#undeliveredPurchases.splice(0)) {
      this.#listeners.forEach(listener => listener(purchase))
    }
  }
}
