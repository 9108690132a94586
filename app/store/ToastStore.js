import { actionBound, makeObservable, observableRef } from 'mobx'

/** Holds the visible toast. `ToastHost` displays it and dismisses it after a timeout. */
export class ToastStore {
  /** `{ message, action }` or null. */
  current = null

  constructor() {
    makeObservable(this, {
      current: observableRef,
      show: actionBound,
      dismiss: actionBound,
    })
  }

  /** Replaces the visible toast. `action` is an optional `{ label, onPress }`. */
  show(message, action) {
    this.current = { message, action }
  }

  /** Hides `toast`, unless a later one has replaced it. */
  dismiss(toast = this.current) {
    if (toast === this.current) this.current = null
  }
}
