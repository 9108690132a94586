import { AskStore, MODEL_TIMEOUT_MS } from '../../app/store/AskStore'
import { RecordStorage } from '../../app/store/RecordStorage'
import { FakeLocalModel } from '../fakes/FakeLocalModel'
import { FakeStorage } from '../fakes/FakeStorage'
import { getSearchIndex } from '../fixtures/searchIndexes'

const QUESTION = 'how do I make chlorine'

async function createStore({ scenario = 'unavailable', storage = new FakeStorage() } = {}) {
  const localModel = Object.assign(new FakeLocalModel(), { scenario })
  const records = new RecordStorage({ storage, onSaveError: jest.fn() })
  const store = new AskStore({ records, localModel, search: { searchIndex: getSearchIndex('en') } })
  await store.load()
  return { store, storage, localModel, answerSpy: jest.spyOn(localModel, 'answer') }
}

async function askAndWait(store, question, durationMs = MODEL_TIMEOUT_MS) {
  store.askQuestion(question)
  await jest.advanceTimersByTimeAsync(durationMs)
}

describe('model', () => {
  test.each(['unavailable', 'hanging', 'refusing', 'failing', 'empty'])(
    '%s leaves the cookbook answer',
    async scenario => {
      const { store } = await createStore({ scenario })

      await askAndWait(store, QUESTION)

      expect([store.answer.source, store.status, store.streamedText]).toEqual(['cookbook', 'complete', null])
    },
  )

  test('the request is aborted after exactly 15 seconds', async () => {
    const { store, answerSpy } = await createStore({ scenario: 'hanging' })
    await askAndWait(store, QUESTION, 14_999)
    const { signal } = answerSpy.mock.calls[0][2]
    expect(signal.aborted).toBe(false)

    await jest.advanceTimersByTimeAsync(1)

    expect(signal.aborted).toBe(true)
  })

  test('the timeout includes the availability check', async () => {
    const { store, localModel } = await createStore()
    localModel.isAvailable = () => new Promise(() => {})

    await askAndWait(store, QUESTION)

    expect(store.status).toBe('complete')
  })

  test.each(['what is chlorine worth', 'where do I get carbon', 'how do I make zzqx'])(
    'it is not asked %j, which recipes cannot answer',
    async question => {
      const { store, answerSpy } = await createStore({ scenario: 'streaming' })

      await askAndWait(store, question)

      expect(answerSpy).not.toHaveBeenCalled()
    },
  )

  test('a late chunk and a late result of an earlier question change nothing', async () => {
    const { store, answerSpy } = await createStore({ scenario: 'hanging' })
    let resolveAnswer
    answerSpy.mockReturnValueOnce(new Promise(resolve => (resolveAnswer = resolve)))
    await askAndWait(store, QUESTION, 0)
    await askAndWait(store, 'how do I make glass', 0)

    answerSpy.mock.calls[0][2].onText('Late text.')
    resolveAnswer('Late text.')
    await jest.advanceTimersByTimeAsync(0)

    expect([store.answer.itemIds, store.status, store.streamedText]).toEqual([['glass'], 'pending', ''])
  })
})

describe('question', () => {
  test('surplus white space is ignored', async () => {
    const { store } = await createStore()

    await askAndWait(store, '  how do I\nmake   chlorine ')

    expect(store.answer.question).toBe(QUESTION)
  })

  test.each([
    [0, 0],
    [300, 1],
    [301, 0],
    [100_000, 0],
  ])('text of %i characters adds %i history entries', async (length, expectedCount) => {
    const { store } = await createStore()

    await askAndWait(store, 'x'.repeat(length))

    expect(store.history).toHaveLength(expectedCount)
  })
})

describe('history', () => {
  test('a model answer is stored as an AskEntry and loads after a restart', async () => {
    const { store, storage, localModel } = await createStore({ scenario: 'streaming' })
    localModel.text = 'Refine Salt [refiner-124].'
    const createdAt = new Date().toISOString()
    await askAndWait(store, QUESTION)

    const { store: restartedStore } = await createStore({ storage })

    expect(restartedStore.history).toEqual([
      {
        id: expect.stringMatching(/^[0-9a-f-]{36}$/),
        question: QUESTION,
        answer: 'Refine [[salt]].',
        source: 'model',
        citedRecipeIds: ['refiner-124'],
        createdAt,
      },
    ])
  })

  test('it keeps the last 20 questions, newest first', async () => {
    const { store } = await createStore()
    const questions = Array.from({ length: 21 }, (_, index) => `${index + 1} glass`)

    for (const question of questions) await askAndWait(store, question)

    expect(store.history.map(entry => entry.question)).toEqual(questions.slice(1).reverse())
  })

  test('a repeated question replaces its earlier entry', async () => {
    const { store } = await createStore()

    for (const question of ['glass', 'salt', 'Glass']) await askAndWait(store, question)

    expect(store.history.map(entry => entry.question)).toEqual(['Glass', 'salt'])
  })

  test('restoring cleared entries keeps a question asked in between', async () => {
    const { store } = await createStore()
    await askAndWait(store, 'glass')
    const restoreHistory = store.clearHistory()
    await askAndWait(store, 'salt')

    restoreHistory()

    expect(store.history.map(entry => entry.question)).toEqual(['salt', 'glass'])
  })

  test('a corrupt record loads as an empty history', async () => {
    const { store } = await createStore({ storage: new FakeStorage({ askHistory: '{"version":1,"value":[7]}' }) })

    expect(store.history).toEqual([])
  })
})
