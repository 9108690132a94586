import { actionBound, computed, computedStruct, makeObservable, observable, observableShallow } from 'mobx'
import * as v from 'valibot'

import { groupByStation } from '../domain/catalog/stations'
import { arePinListsEqual, mergePins } from '../domain/pins/mergePins'
import { movePin } from '../domain/pins/movePin'
import { createPin, listVisiblePins, pinSchema, replaceObsoletePins, updatePin } from '../domain/pins/pin'

const PINS_RECORD = { key: 'pins', schema: v.array(pinSchema), defaultValue: [], migrations: [] }

/** This device's pins and tombstones. `PinSyncStore` exchanges them with other devices. */
export class PinStore {
  /** Observed per key, so a pin change renders only the rows of that recipe. */
  pinsByRecipeId = new Map()
  /** The number of edits made on this device since launch. */
  editCount = 0
  isLoaded = false

  #catalog
  #datasetVersion
  #records
  #getNowMs

  constructor({ catalog, datasetVersion, records, getNowMs = () => Date.now() }) {
    this.#catalog = catalog
    this.#datasetVersion = datasetVersion
    this.#records = records
    this.#getNowMs = getNowMs
    makeObservable(this, {
      pinsByRecipeId: observableShallow,
      editCount: observable,
      allPins: computed,
      recipeIds: computedStruct,
      sections: computed,
      applyStoredPins: actionBound,
      applyRemotePins: actionBound,
      pinRecipe: actionBound,
      unpinRecipe: actionBound,
      restorePin: actionBound,
      moveRecipe: actionBound,
    })
  }

  get allPins() {
    return [...this.pinsByRecipeId.values()]
  }

  /** The ids of the pinned recipes, in pin order. */
  get recipeIds() {
    return listVisiblePins(this.allPins, this.#catalog).map(pin => pin.recipeId)
  }

  /** `[{ station, recipes }]`, as the Pinned tab shows them. */
  get sections() {
    return groupByStation(this.recipeIds.map(recipeId => this.#catalog.recipesById.get(recipeId)))
  }

  isPinned(recipeId) {
    return this.pinsByRecipeId.get(recipeId)?.deleted === false
  }

  async load() {
    this.applyStoredPins(await this.#records.load(PINS_RECORD))
  }

  applyStoredPins(storedPins) {
    this.#replacePins(mergePins(this.allPins, storedPins, this.#getNowMs()))
    this.isLoaded = true
    if (this.editCount > 0) this.#save()
  }

  /** Merges `remotePins` into the local pins. Returns the pins to push, or null if the remote has them all. */
  applyRemotePins(remotePins) {
    const nowMs = this.#getNowMs()
    const dataset = { catalog: this.#catalog, datasetVersion: this.#datasetVersion }
    const pins = replaceObsoletePins(mergePins(this.allPins, remotePins, nowMs), dataset, nowMs)

    const hasChanged =
      pins.length !== this.pinsByRecipeId.size || pins.some(pin => pin !== this.pinsByRecipeId.get(pin.recipeId))
    if (hasChanged) {
      this.#replacePins(pins)
      this.#save()
    }
    // An expired tombstone alone is no reason to push: a device whose clock is behind would push it back.
    return arePinListsEqual(pins, mergePins([], remotePins, nowMs)) ? null : pins
  }

  pinRecipe(recipeId) {
    this.#applyEdit([createPin(this.allPins, { recipeId, datasetVersion: this.#datasetVersion }, this.#getNowMs())])
  }

  unpinRecipe(recipeId) {
    this.#setDeleted(recipeId, true)
  }

  /** Reverts `unpinRecipe`. The pin keeps its order. */
  restorePin(recipeId) {
    this.#setDeleted(recipeId, false)
  }

  /** `toIndex` counts the pins of the recipe's station. */
  moveRecipe(recipeId, toIndex) {
    const { station } = this.#catalog.recipesById.get(recipeId)
    const stationPins = listVisiblePins(this.allPins, this.#catalog).filter(
      pin => this.#catalog.recipesById.get(pin.recipeId).station === station,
    )
    this.#applyEdit(movePin(stationPins, recipeId, toIndex, this.#getNowMs()))
  }

  #setDeleted(recipeId, deleted) {
    const pin = this.pinsByRecipeId.get(recipeId)
    if (pin) this.#applyEdit([updatePin(pin, { deleted }, this.#getNowMs())])
  }

  #applyEdit(changedPins) {
    for (const pin of changedPins) this.pinsByRecipeId.set(pin.recipeId, pin)
    this.editCount += 1
    this.#save()
  }

  #replacePins(pins) {
    this.pinsByRecipeId.replace(pins.map(pin => [pin.recipeId, pin]))
  }

  #save() {
    // A write before the load would overwrite the stored pins. `applyStoredPins` saves such edits.
    if (this.isLoaded) this.#records.save(PINS_RECORD, this.allPins)
  }
}
