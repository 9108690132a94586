import { actionBound, makeObservable, observable, observableStruct, reaction } from 'mobx'

export const REORDER_DELAY_MS = 700

/**
 * The pin order that recipe lists sort by. It follows the pins after a delay, and not while a row is touched, so that
 * pinning never moves a row under the finger.
 */
export class ListOrderStore {
  pinnedRecipeIds = []
  isRowTouched = false

  #pins
  #timer

  constructor({ pins }) {
    this.#pins = pins
    makeObservable(this, {
      pinnedRecipeIds: observableStruct,
      isRowTouched: observable,
      setIsRowTouched: actionBound,
      applyPinOrder: actionBound,
    })
  }

  /** Returns a function that stops the updates. */
  startUpdates() {
    const dispose = reaction(
      () => !this.isRowTouched && this.#pins.recipeIds,
      () => this.#scheduleUpdate(),
    )
    return () => {
      dispose()
      clearTimeout(this.#timer)
    }
  }

  setIsRowTouched(isRowTouched) {
    this.isRowTouched = isRowTouched
  }

  applyPinOrder() {
    this.pinnedRecipeIds = this.#pins.recipeIds
  }

  #scheduleUpdate() {
    clearTimeout(this.#timer)
    if (!this.isRowTouched) this.#timer = setTimeout(this.applyPinOrder, REORDER_DELAY_MS)
  }
}
