import * as v from 'valibot'

import { pinSchema } from '../domain/pins/pin'

/** iCloud raises an exception that Swift cannot catch for a key of more than 64 bytes. */
const KEY_PATTERN = /^pin\.[\w-]{1,60}$/

const pinTextSchema = v.pipe(v.string(), v.parseJson(), pinSchema)

function getPinKey(pin) {
  return `pin.${pin.recipeId}`
}

/** Returns null if the record is not a pin under its own key. */
function decodePin(key, text) {
  const { success, output } = v.safeParse(pinTextSchema, text)
  return success && KEY_PATTERN.test(key) && key === getPinKey(output) ? output : null
}

/** Returns a Map from key to JSON text. Parsing orders the fields, so equal pins give equal text. */
function encodePins(pins) {
  return new Map(pins.map(pin => [getPinKey(pin), JSON.stringify(v.parse(pinSchema, pin))]))
}

/** The `pinSync` service over a native key-value store, with one key per pin. */
export class PinSyncAdapter {
  #pinSyncModule
  /** Omits malformed records, so a push does not remove a record in the format of a later release. */
  #pulledTextByKey = new Map()

  constructor({ pinSyncModule }) {
    this.#pinSyncModule = pinSyncModule
  }

  async pull() {
    const textByKey = await this.#pinSyncModule.readRecords()
    const pins = Object.entries(textByKey)
      .map(([key, text]) => decodePin(key, text))
      .filter(Boolean)
    this.#pulledTextByKey = encodePins(pins)
    return pins
  }

  /** Writes only the difference from the last pull, so a record that arrived after that pull survives. */
  async push(pins) {
    const textByKey = encodePins(pins)
    const invalidKey = [...textByKey.keys()].find(key => !KEY_PATTERN.test(key))
    if (invalidKey) throw new RangeError(`push: key is "${invalidKey}", expected a match of ${KEY_PATTERN}`)

    const changedEntries = [...textByKey].filter(([key, text]) => text !== this.#pulledTextByKey.get(key))
    const removedKeys = [...this.#pulledTextByKey.keys()].filter(key => !textByKey.has(key))
    await this.#pinSyncModule.writeRecords(Object.fromEntries(changedEntries), removedKeys)
  }

  subscribeToChanges(listener) {
    const subscription = this.#pinSyncModule.addListener('onRecordsChange', () => listener())
    return () => subscription.remove()
  }

  getSyncMode() {
    return this.#pinSyncModule.getSyncMode()
  }
}
