/** Quantities by item id. A stack is `{ itemId, qty }`. */
export class ItemCounter {
  #quantities = new Map()

  constructor(stacks = []) {
    for (const { itemId, qty } of stacks) this.add(itemId, qty)
  }

  get(itemId) {
    return this.#quantities.get(itemId) ?? 0
  }

  add(itemId, qty) {
    this.#quantities.set(itemId, this.get(itemId) + qty)
  }

  /** Removes at most `maxQty` and returns the quantity removed. */
  remove(itemId, maxQty) {
    const removedQty = Math.min(this.get(itemId), maxQty)
    this.add(itemId, -removedQty)
    return removedQty
  }

  /** Returns the stacks with a positive quantity, in insertion order. */
  listStacks() {
    const stacks = []
    this.#quantities.forEach((qty, itemId) => {
      if (qty > 0) stacks.push({ itemId, qty })
    })
    return stacks
  }
}
