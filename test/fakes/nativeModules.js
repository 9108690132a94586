/** The event emitter that every Expo module is. An event without a listener is lost. */
class FakeNativeModule {
  subscriptions = new Set()

  addListener(eventName, listener) {
    const subscription = { eventName, listener, remove: () => this.subscriptions.delete(subscription) }
    this.subscriptions.add(subscription)
    return subscription
  }

  emitEvent(eventName, event = {}) {
    for (const subscription of this.subscriptions) {
      if (subscription.eventName === eventName) subscription.listener(event)
    }
  }
}

export class FakePinSyncModule extends FakeNativeModule {
  textByKey = {}
  /** The key of every write, in order. */
  writtenKeys = []

  getSyncMode() {
    return 'live'
  }

  async readRecords() {
    return { ...this.textByKey }
  }

  async writeRecords(textByKey, removedKeys) {
    for (const key of removedKeys) delete this.textByKey[key]
    Object.assign(this.textByKey, textByKey)
    this.writtenKeys.push(...Object.keys(textByKey))
  }

  /** Stores `pins` as if they came from another device. */
  receivePins(pins) {
    for (const pin of pins) this.textByKey[`pin.${pin.recipeId}`] = JSON.stringify(pin)
    this.emitEvent('onRecordsChange')
  }
}

/** Set `error` to make every call reject. */
export class FakeTipStoreModule extends FakeNativeModule {
  purchaseState = 'purchased'
  error = null

  #unfinishedProductIds = []

  constructor(soldProductIds) {
    super()
    this.soldProductIds = soldProductIds
  }

  async loadProducts(productIds) {
    if (this.error) throw this.error
    return this.soldProductIds
      .filter(productId => productIds.includes(productId))
      .map(productId => ({ productId, displayPrice: '£0.99' }))
  }

  async buyProduct(productId) {
    if (this.error) throw this.error
    return this.soldProductIds.includes(productId) ? this.purchaseState : 'failed'
  }

  async finishPurchases() {
    if (this.error) throw this.error
    return this.#unfinishedProductIds.splice(0)
  }

  settlePurchase(productId) {
    this.#unfinishedProductIds.push(productId)
    this.emitEvent('onPurchasesChange')
  }
}

const WORD_DELAY_MS = 50

/** Streams `text` word by word, then rejects if `error` is set. It keeps streaming after a cancellation. */
export class FakeLocalModelModule extends FakeNativeModule {
  isModelAvailable = true
  text = ''
  error = null
  requests = []
  cancelledRequestIds = []

  async isAvailable() {
    return this.isModelAvailable
  }

  async generateText(requestId, instructions, prompt) {
    if (!this.isModelAvailable) throw new Error('generateText: isModelAvailable is false')
    this.requests.push({ requestId, instructions, prompt })
    const words = this.text.split(' ')
    for (let wordCount = 1; wordCount <= words.length; wordCount++) {
      await new Promise(resolve => setTimeout(resolve, WORD_DELAY_MS))
      this.emitEvent('onText', { requestId, text: words.slice(0, wordCount).join(' ') })
    }
    if (this.error) throw this.error
    return words.join(' ')
  }

  async cancelRequest(requestId) {
    this.cancelledRequestIds.push(requestId)
  }
}

export class FakeRoutesModule extends FakeNativeModule {
  #url

  /** Resolves to undefined without a route, as a native nil can. */
  async consumePendingRoute() {
    const url = this.#url
    this.#url = undefined
    return url
  }

  deliverRoute(url) {
    this.#url = url
    this.emitEvent('onPendingRoute')
  }
}
