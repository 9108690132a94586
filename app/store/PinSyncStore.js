import { actionBound, makeObservable, observable, reaction } from 'mobx'

import { withTimeout } from '../domain/timeout'

export const SYNC_TIMEOUT_MS = 10_000

/** Exchanges pins with the `pinSync` service, one cycle of pull, merge and push at a time. */
export class PinSyncStore {
  /** True if the last cycle failed. The pins stay local until the next cycle. */
  hasFailed = false

  #pins
  #pinSync
  #isRunning = false
  #isCycleRequested = false

  constructor({ pins, pinSync }) {
    this.#pins = pins
    this.#pinSync = pinSync
    makeObservable(this, {
      hasFailed: observable,
      syncPins: actionBound,
      setHasFailed: actionBound,
    })
  }

  /** Returns `live`, `backup` or `none`. */
  getSyncMode() {
    return this.#pinSync.getSyncMode()
  }

  /** Syncs now, after each local edit and on each remote change. Returns a function that stops it. */
  startSync() {
    const disposers = [
      reaction(() => this.#pins.editCount, this.syncPins),
      this.#pinSync.subscribeToChanges(this.syncPins),
    ]
    this.syncPins()
    return () => disposers.forEach(dispose => dispose())
  }

  /** Runs a cycle. A call during a cycle schedules one more after it. */
  async syncPins() {
    this.#isCycleRequested = true
    if (this.#isRunning) return
    this.#isRunning = true
    while (this.#isCycleRequested) {
      this.#isCycleRequested = false
      await this.#runCycle()
    }
    this.#isRunning = false
  }

  setHasFailed(hasFailed) {
    this.hasFailed = hasFailed
  }

  async #runCycle() {
    try {
      const remotePins = await withTimeout(this.#pinSync.pull(), SYNC_TIMEOUT_MS)
      const pinsToPush = this.#pins.applyRemotePins(remotePins)
      if (pinsToPush) await withTimeout(this.#pinSync.push(pinsToPush), SYNC_TIMEOUT_MS)
      this.setHasFailed(false)
    } catch {
      this.setHasFailed(true)
    }
  }
}
