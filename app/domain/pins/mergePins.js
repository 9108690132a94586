import * as v from 'valibot'

import { compareKeys, sortByKeys } from '../collections'
import { pinSchema } from './pin'

export const TOMBSTONE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000

/** Last writer wins. In a tie the tombstone wins; the other fields only make the result the same on every device. */
function getPrecedenceKeys(pin) {
  return [Date.parse(pin.updatedAt), pin.deleted, pin.order, pin.pinnedAt, pin.datasetVersion ?? '', pin.updatedAt]
}

function selectValidPins(pins) {
  return Array.isArray(pins) ? pins.filter(pin => v.is(pinSchema, pin)) : []
}

function isExpired(pin, nowMs) {
  return pin.deleted && nowMs - Date.parse(pin.updatedAt) > TOMBSTONE_LIFETIME_MS
}

/** Returns the latest record of each recipe, sorted by `recipeId`, without malformed pins or expired tombstones. */
export function mergePins(localPins, remotePins, nowMs) {
  const pinsByRecipeId = new Map()
  for (const pin of [...selectValidPins(localPins), ...selectValidPins(remotePins)]) {
    const currentPin = pinsByRecipeId.get(pin.recipeId)
    if (!currentPin || compareKeys(getPrecedenceKeys(pin), getPrecedenceKeys(currentPin)) > 0) {
      pinsByRecipeId.set(pin.recipeId, pin)
    }
  }
  const livePins = [...pinsByRecipeId.values()].filter(pin => !isExpired(pin, nowMs))
  return sortByKeys(livePins, pin => [pin.recipeId])
}

/** Compares two results of `mergePins`. */
export function arePinListsEqual(pinsA, pinsB) {
  const getKeys = pin => [pin.recipeId, ...getPrecedenceKeys(pin)]
  return (
    pinsA.length === pinsB.length &&
    pinsA.every((pin, index) => pin === pinsB[index] || compareKeys(getKeys(pin), getKeys(pinsB[index])) === 0)
  )
}
