import * as v from 'valibot'

import { sortByKeys } from '../collections'

const timestampSchema = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
)

/** Unknown fields are kept, so that a pin from a later release passes through this one unchanged. */
export const pinSchema = v.looseObject({
  recipeId: v.pipe(v.string(), v.nonEmpty()),
  pinnedAt: timestampSchema,
  order: v.pipe(v.number(), v.finite()),
  deleted: v.boolean(),
  updatedAt: timestampSchema,
  datasetVersion: v.optional(v.string()),
})

/** The least difference in `order` between new pins. It leaves room for about 20 moves into one gap. */
export const ORDER_STEP = 1024

/** Returns an `updatedAt` later than that of `previousPin`, so an edit wins even if this device's clock is behind. */
function createUpdatedAt(previousPin, nowMs) {
  return new Date(previousPin ? Math.max(nowMs, Date.parse(previousPin.updatedAt) + 1) : nowMs).toISOString()
}

/** Returns a pin for `recipeId` that sorts after all of `pins` and supersedes its tombstone among them. */
export function createPin(pins, { recipeId, datasetVersion }, nowMs) {
  const previousPin = pins.find(pin => pin.recipeId === recipeId)
  return {
    recipeId,
    pinnedAt: new Date(nowMs).toISOString(),
    // Orders start as times, so pins from devices that were offline interleave by pin time.
    order: pins.reduce((order, pin) => Math.max(order, pin.order + ORDER_STEP), nowMs),
    deleted: false,
    updatedAt: createUpdatedAt(previousPin, nowMs),
    datasetVersion,
  }
}

export function updatePin(pin, changes, nowMs) {
  return { ...pin, ...changes, updatedAt: createUpdatedAt(pin, nowMs) }
}

/** Returns the pins to display, in order: no tombstones, and no recipes that `catalog` lacks. */
export function listVisiblePins(pins, catalog) {
  const visiblePins = pins.filter(pin => !pin.deleted && catalog.recipesById.has(pin.recipeId))
  return sortByKeys(visiblePins, pin => [pin.order, pin.recipeId])
}

/** Replaces each pin whose recipe left the dataset with a tombstone. A pin from a newer dataset is kept. */
export function replaceObsoletePins(pins, { catalog, datasetVersion }, nowMs) {
  return pins.map(pin => {
    const isFromNewerDataset = pin.datasetVersion > datasetVersion
    const isObsolete = !pin.deleted && !isFromNewerDataset && !catalog.recipesById.has(pin.recipeId)
    return isObsolete ? updatePin(pin, { deleted: true }, nowMs) : pin
  })
}
