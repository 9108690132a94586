const SLOW_DELAY_MS = 3000

/** The remote store that the devices of one account share. A push replaces all of it, so concurrent pushes conflict. */
export class FakeSyncAccount {
  #text = '[]'
  #subscriptions = new Set()

  readPins() {
    return JSON.parse(this.#text)
  }

  /** Stores `pins`, which may be any JSON value, and notifies every device but `sourceDevice`. */
  writePins(pins, sourceDevice) {
    this.#text = JSON.stringify(pins)
    for (const { device, listener } of this.#subscriptions) {
      if (device !== sourceDevice && device.scenario !== 'offline') listener()
    }
  }

  subscribeToChanges(device, listener) {
    const subscription = { device, listener }
    this.#subscriptions.add(subscription)
    return () => this.#subscriptions.delete(subscription)
  }
}

/** One device's `pinSync` service. */
export class FakePinSync {
  static SCENARIOS = ['online', 'offline', 'slow', 'hanging']

  scenario = 'online'
  syncMode = 'live'

  constructor(account = new FakeSyncAccount()) {
    this.account = account
  }

  async pull() {
    // A slow pull returns what the account held when it started.
    const pins = this.account.readPins()
    await this.#simulateConnection()
    return pins
  }

  async push(pins) {
    await this.#simulateConnection()
    this.account.writePins(pins, this)
  }

  subscribeToChanges(listener) {
    return this.account.subscribeToChanges(this, listener)
  }

  getSyncMode() {
    return this.syncMode
  }

  async #simulateConnection() {
    if (this.scenario === 'offline') throw new Error('pinSync: scenario is "offline"')
    if (this.scenario === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS))
    if (this.scenario === 'hanging') await new Promise(() => {})
  }
}
