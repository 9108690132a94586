import { formatModelPrompt, MODEL_INSTRUCTIONS } from '../../app/domain/ask/modelPrompt'
import { LocalModelAdapter } from '../../app/platform/LocalModelAdapter'
import { FakeLocalModel } from '../fakes/FakeLocalModel'
import { FakeLocalModelModule } from '../fakes/nativeModules'

const QUESTION = 'How do I make Chlorine?'
const RECIPES = [{ id: 'refiner-46', text: '1 Chlorine from 2 Salt' }]
const TEXT = 'Refine 2 Salt [refiner-46].'

function setUpFake(scenario) {
  return { localModel: Object.assign(new FakeLocalModel(), { scenario, text: TEXT }) }
}

function setUpAdapter(scenario) {
  const localModelModule = Object.assign(new FakeLocalModelModule(), {
    isModelAvailable: scenario !== 'unavailable',
    text: scenario === 'refusing' ? '' : TEXT,
    error: scenario === 'streaming' ? null : new Error(`scenario is "${scenario}"`),
  })
  return { localModel: new LocalModelAdapter({ localModelModule }), localModelModule }
}

/** Runs every timer, then settles as `promise` did. */
async function runUntilSettled(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()])
  return promise
}

describe.each([
  ['fake', setUpFake],
  ['adapter', setUpAdapter],
])('localModel contract: %s', (name, setUpService) => {
  const requestAnswer = (scenario, options) =>
    runUntilSettled(setUpService(scenario).localModel.answer(QUESTION, RECIPES, options))

  test.each([
    ['streaming', true],
    ['unavailable', false],
  ])('isAvailable for a %s model is %s', async (scenario, expected) => {
    expect(await setUpService(scenario).localModel.isAvailable()).toBe(expected)
  })

  test('answer resolves to the final text', async () => {
    expect(await requestAnswer('streaming')).toBe(TEXT)
  })

  test('onText receives all the text so far', async () => {
    const texts = []
    await requestAnswer('streaming', { onText: text => texts.push(text) })
    expect(texts.length).toBeGreaterThan(1)
    expect(texts).toEqual(texts.map(text => TEXT.slice(0, text.length)))
    expect(texts.at(-1)).toBe(TEXT)
  })

  test.each(['unavailable', 'refusing', 'failing'])('answer rejects if the model is %s', async scenario => {
    await expect(requestAnswer(scenario)).rejects.toThrow()
  })

  test('answer rejects if its signal is already aborted', async () => {
    const controller = new AbortController()
    controller.abort()
    await expect(requestAnswer('streaming', { signal: controller.signal })).rejects.toThrow('aborted')
  })

  test('an abort during the stream rejects and ends the onText calls', async () => {
    const controller = new AbortController()
    const onText = jest.fn(() => controller.abort())
    await expect(requestAnswer('streaming', { signal: controller.signal, onText })).rejects.toThrow('aborted')
    expect(onText).toHaveBeenCalledTimes(1)
  })
})

describe('LocalModelAdapter', () => {
  test('sends the constant instructions and the formatted prompt', async () => {
    const { localModel, localModelModule } = setUpAdapter('streaming')
    await runUntilSettled(localModel.answer(QUESTION, RECIPES))
    expect(localModelModule.requests).toMatchObject([
      { instructions: MODEL_INSTRUCTIONS, prompt: formatModelPrompt(QUESTION, RECIPES) },
    ])
  })

  test('an abort cancels the native request and does not wait for it', async () => {
    const { localModel, localModelModule } = setUpAdapter('streaming')
    const controller = new AbortController()
    const answer = localModel.answer(QUESTION, RECIPES, { signal: controller.signal })
    controller.abort()
    await expect(answer).rejects.toThrow('aborted')
    expect(localModelModule.cancelledRequestIds).toEqual([localModelModule.requests[0].requestId])
  })

  test('onText does not receive the text of another request', async () => {
    const { localModel, localModelModule } = setUpAdapter('streaming')
    localModel.answer(QUESTION, RECIPES)
    localModelModule.text = 'Second'
    const onText = jest.fn()
    await runUntilSettled(localModel.answer(QUESTION, RECIPES, { onText }))
    expect(onText.mock.calls).toEqual([['Second']])
  })

  test('removes its native listener after a failure', async () => {
    const { localModel, localModelModule } = setUpAdapter('failing')
    await expect(runUntilSettled(localModel.answer(QUESTION, RECIPES))).rejects.toThrow()
    expect(localModelModule.subscriptions.size).toBe(0)
  })

  test('is unavailable without a native module', async () => {
    const localModel = new LocalModelAdapter({ localModelModule: null })
    expect(await localModel.isAvailable()).toBe(false)
    await expect(localModel.answer(QUESTION, RECIPES)).rejects.toThrow('localModelModule is null')
  })
})
