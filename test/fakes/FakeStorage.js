/** An in-memory AsyncStorage. Set `readError` or `writeError` to make the matching calls reject. */
export class FakeStorage {
  readError = null
  writeError = null

  constructor(textByKey = {}) {
    this.textByKey = new Map(Object.entries(textByKey))
  }

  async getItem(key) {
    if (this.readError) throw this.readError
    return this.textByKey.get(key) ?? null
  }

  async setItem(key, text) {
    if (this.writeError) throw this.writeError
    this.textByKey.set(key, text)
  }
}
