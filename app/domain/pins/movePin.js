import { ORDER_STEP, updatePin } from './pin'

/**
 * Spaces the orders of `sortedPins` evenly. Each `updatedAt` advances by 1 ms only, so a removal on another device
 * still wins.
 */
function respaceOrders(sortedPins) {
  return sortedPins.map((pin, index) => updatePin(pin, { order: sortedPins[0].order + index * ORDER_STEP }, 0))
}

/** Returns an order that sorts at `index` in `sortedPins`, or null if no number lies between the two neighbours. */
function findOrderAt(sortedPins, index) {
  if (index === 0) return sortedPins[0].order - ORDER_STEP
  const lowerOrder = sortedPins[index - 1].order
  if (index === sortedPins.length) return lowerOrder + ORDER_STEP
  const upperOrder = sortedPins[index].order
  const order = (lowerOrder + upperOrder) / 2
  return order > lowerOrder && order < upperOrder ? order : null
}

/**
 * Moves the pin of `recipeId` to `toIndex` in `sortedPins`, and returns the records that change. That is the moved
 * pin alone, unless its new neighbours have no gap between their orders.
 */
export function movePin(sortedPins, recipeId, toIndex, nowMs) {
  const fromIndex = sortedPins.findIndex(pin => pin.recipeId === recipeId)
  if (fromIndex === -1 || fromIndex === toIndex || !sortedPins[toIndex]) return []

  const movedPin = sortedPins[fromIndex]
  const otherPins = sortedPins.filter(pin => pin !== movedPin)
  const order = findOrderAt(otherPins, toIndex)
  if (order !== null) return [updatePin(movedPin, { order }, nowMs)]

  const respacedPins = respaceOrders(otherPins)
  return [updatePin(movedPin, { order: findOrderAt(respacedPins, toIndex) }, nowMs), ...respacedPins]
}
