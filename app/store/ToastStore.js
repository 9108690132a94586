import { makeAutoObservable, observableRef } from 'mobx'

/** Holds the visible toast. `ToastHost` displays it and dismisses it after a timeout. */
export class ToastStore {
  /** `{ id, message, action }` or null. */
  current = null
  lastId = 0

  constructor() {
    makeAutoObservable(this, { current: observableRef }, { autoBind: true })
  }

  /** Replaces the visible toast. `action` is an optional `{ label, onPress }`. */
  show(message, action) {
    this.lastId += 1
    this.current = { id: this.lastId, message, action }
  }

  dismiss() {
    this.current = null
  }
}
