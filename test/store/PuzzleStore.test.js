import { PuzzleStore } from '../../app/store/PuzzleStore'

function createStore() {
  return new PuzzleStore({ createSeed: () => 1 })
}

const answerCorrectly = store => store.chooseOption(store.puzzle.answerIndex)
const answerIncorrectly = store => store.chooseOption((store.puzzle.answerIndex + 1) % 4)

function createStoreWithStreak() {
  const store = createStore()
  answerCorrectly(store)
  store.startNewPuzzle()
  return store
}

test('a new puzzle has a different prompt even if the seed repeats', () => {
  const store = createStore()
  const previousPrompt = store.puzzle.prompt

  store.startNewPuzzle()

  expect(store.puzzle.prompt).not.toEqual(previousPrompt)
})

test('a correct answer extends the streak', () => {
  const store = createStoreWithStreak()

  answerCorrectly(store)

  expect(store.streak).toBe(2)
})

test('an incorrect answer resets the streak', () => {
  const store = createStoreWithStreak()

  answerIncorrectly(store)

  expect(store.streak).toBe(0)
})

test('skipping a puzzle keeps the streak', () => {
  const store = createStoreWithStreak()

  store.startNewPuzzle()

  expect(store.streak).toBe(1)
})

test('only the first answer to a puzzle counts', () => {
  const store = createStore()

  answerIncorrectly(store)
  answerCorrectly(store)

  expect(store).toMatchObject({ isCorrect: false, streak: 0 })
})

test('selecting a kind starts an unanswered puzzle of that kind', () => {
  const store = createStore()
  answerCorrectly(store)

  store.selectKind('pattern')

  expect(store).toMatchObject({ puzzle: { kind: 'pattern' }, isAnswered: false })
})

test('selecting the current kind keeps the puzzle', () => {
  const store = createStore()
  const { puzzle } = store

  store.selectKind(null)

  expect(store.puzzle).toBe(puzzle)
})
