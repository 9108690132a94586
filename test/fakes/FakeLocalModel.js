const FIRST_CHUNK_DELAY_MS = 900
const CHUNK_DELAY_MS = 50
/** Short enough to split every citation marker across chunks. */
const CHUNK_LENGTH = 4

/** Resolves after `delayMs`, which may be Infinity, and rejects when `signal` aborts. */
function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = delayMs === Infinity ? undefined : setTimeout(finishWaiting, delayMs)

    function finishWaiting() {
      clearTimeout(timer)
      signal?.removeEventListener('abort', finishWaiting)
      if (signal?.aborted) reject(new Error('answer: signal is aborted'))
      else resolve()
    }

    if (signal?.aborted) finishWaiting()
    else signal?.addEventListener('abort', finishWaiting)
  })
}

function createCannedText([bestRecipe, otherRecipe]) {
  if (!bestRecipe) return 'These recipes do not answer that question.'
  const alternative = otherRecipe ? ` You can also get ${otherRecipe.text} [${otherRecipe.id}].` : ''
  return `Your best option is ${bestRecipe.text} [${bestRecipe.id}].${alternative}`
}

/** A `LocalModel` that behaves as `scenario` says. After half of the text, `failing` rejects and `stalling` hangs. */
export class FakeLocalModel {
  static SCENARIOS = ['unavailable', 'streaming', 'stalling', 'hanging', 'refusing', 'failing', 'empty']

  scenario = 'unavailable'
  /** The text to stream. If it is null, the fake quotes and cites the first two recipes. */
  text = null

  async isAvailable() {
    return this.scenario !== 'unavailable'
  }

  async answer(question, recipes, { signal, onText } = {}) {
    const { scenario } = this
    if (scenario === 'unavailable') throw new Error('answer: the model is unavailable')
    await waitUnlessAborted(scenario === 'hanging' ? Infinity : FIRST_CHUNK_DELAY_MS, signal)
    if (scenario === 'refusing') throw new Error('answer: the model refused the question')
    if (scenario === 'empty') return ''

    const text = this.text ?? createCannedText(recipes)
    const streamedLength = ['failing', 'stalling'].includes(scenario) ? text.length / 2 : text.length
    for (let offset = 0; offset < streamedLength; offset += CHUNK_LENGTH) {
      onText?.(text.slice(0, offset + CHUNK_LENGTH))
      await waitUnlessAborted(CHUNK_DELAY_MS, signal)
    }
    if (scenario === 'stalling') await waitUnlessAborted(Infinity, signal)
    if (scenario === 'failing') throw new Error('answer: generation failed')
    return text
  }
}
