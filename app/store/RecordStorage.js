import * as v from 'valibot'

const envelopeSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), value: v.unknown() })

/**
 * A record definition is `{ key, schema, defaultValue, migrations }`. `migrations[0]` converts a version 1 value to
 * version 2, and so on, so appending a migration raises the version. `isCache: true` marks a record that holds
 * nothing of the player's, whose failed save is not reported.
 */
function getCurrentVersion(definition) {
  return definition.migrations.length + 1
}

function decodeRecord(definition, text) {
  const { version, value } = v.parse(envelopeSchema, JSON.parse(text))
  const currentVersion = getCurrentVersion(definition)
  if (version > currentVersion) {
    throw new RangeError(`record "${definition.key}": version is ${version}, expected at most ${currentVersion}`)
  }
  const migratedValue = definition.migrations.slice(version - 1).reduce((result, migrate) => migrate(result), value)
  return v.parse(definition.schema, migratedValue)
}

/** Reads and writes versioned, validated records in a key-value `storage` with the AsyncStorage interface. */
export class RecordStorage {
  #storage
  #onSaveError
  /** Keys whose stored text could not be loaded and has no backup yet. */
  #unreadableKeys = new Set()
  #lastWrite = Promise.resolve()

  constructor({ storage, onSaveError }) {
    this.#storage = storage
    this.#onSaveError = onSaveError
  }

  /** Resolves to the stored value, or to `definition.defaultValue` if the record is absent or unreadable. */
  async load(definition) {
    try {
      const text = await this.#storage.getItem(definition.key)
      return text === null ? definition.defaultValue : decodeRecord(definition, text)
    } catch {
      this.#unreadableKeys.add(definition.key)
      return definition.defaultValue
    }
  }

  /** Writes in call order. Resolves to true, or calls `onSaveError` and resolves to false. */
  save(definition, value) {
    const text = JSON.stringify({ version: getCurrentVersion(definition), value })
    this.#lastWrite = this.#lastWrite.then(() => this.#writeText(definition, text))
    return this.#lastWrite
  }

  async #writeText({ key, isCache }, text) {
    try {
      if (this.#unreadableKeys.has(key)) await this.#backUpText(key)
      await this.#storage.setItem(key, text)
      return true
    } catch (error) {
      if (!isCache) this.#onSaveError(error)
      return false
    }
  }

  async #backUpText(key) {
    const text = await this.#storage.getItem(key)
    if (text !== null) await this.#storage.setItem(`${key}.unreadable.${Date.now()}`, text)
    this.#unreadableKeys.delete(key)
  }
}
