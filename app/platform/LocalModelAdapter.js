import { formatModelPrompt, MODEL_INSTRUCTIONS } from '../domain/ask/modelPrompt'

const ABORT_MESSAGE = 'answer: signal is aborted'

/** The `localModel` service. `localModelModule` is null on a platform without an on-device model. */
export class LocalModelAdapter {
  #localModelModule
  #lastRequestId = 0

  constructor({ localModelModule }) {
    this.#localModelModule = localModelModule
  }

  async isAvailable() {
    return this.#localModelModule !== null && this.#localModelModule.isAvailable()
  }

  async answer(question, recipes, { signal, onText } = {}) {
    if (this.#localModelModule === null) throw new Error('answer: localModelModule is null')
    if (signal?.aborted) throw new Error(ABORT_MESSAGE)

    const requestId = ++this.#lastRequestId
    const prompt = formatModelPrompt(question, recipes)
    const subscription = this.#localModelModule.addListener('onText', event => {
      if (event.requestId === requestId) onText?.(event.text)
    })
    let handleAbort
    try {
      return await new Promise((resolve, reject) => {
        // The model stops some time after the cancellation, so the abort rejects without waiting for it.
        handleAbort = () => {
          reject(new Error(ABORT_MESSAGE))
          this.#localModelModule.cancelRequest(requestId)
        }
        signal?.addEventListener('abort', handleAbort)
        this.#localModelModule.generateText(requestId, MODEL_INSTRUCTIONS, prompt).then(resolve, reject)
      })
    } finally {
      signal?.removeEventListener('abort', handleAbort)
      subscription.remove()
    }
  }
}
