import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { generatePuzzle } from '../../app/domain/puzzles/generatePuzzle'
import { playHaptic } from '../../app/haptics'
import {
  advanceTime,
  openMorePage,
  PHONE_WINDOW,
  pressButton,
  renderApp,
  setWindow,
  TABLET_WINDOW,
} from '../support/renderApp'

jest.mock('../../app/haptics')
jest.mock('../../app/domain/puzzles/generatePuzzle')

const actualModule = jest.requireActual('../../app/domain/puzzles/generatePuzzle')

/** 4, 12, 36, 108, with the options 334, 332, 322 and 324. */
const SEQUENCE_SEED = 16

async function openPuzzle(seed = SEQUENCE_SEED) {
  generatePuzzle.mockImplementation(actualModule.generatePuzzle).mockReturnValueOnce(actualModule.generatePuzzle(seed))
  await renderApp()
  await openMorePage('Puzzles')
}

afterEach(() => jest.clearAllMocks())

test.each([
  ['numbers', 3, '3, blank, 48, 192, 768'],
  ['digits', 8, '7 5 2 0, 0 7 5 2, 2 0 7 5, blank'],
  ['words', 15, 'fog jet hub ion, jet hub ion fog, hub ion fog jet, blank'],
  ['glyphs', 5, 'fish moon tree rocket, rocket fish moon tree, tree rocket fish moon, blank'],
])('a prompt of %s has a spoken name', async (description, seed, expectedText) => {
  await openPuzzle(seed)

  expect(screen.getByRole('img', { name: `Code: ${expectedText}` })).toBeVisible()
})

test('a correct answer raises the streak', async () => {
  await openPuzzle()

  await pressButton('324')

  expect(screen.getByRole('heading', { name: 'Correct' })).toBeVisible()
  expect(screen.getByText('Streak 1')).toBeVisible()
})

test('an incorrect answer labels the chosen option and the correct one', async () => {
  await openPuzzle()

  await pressButton('322')

  expect(screen.getByRole('button', { name: '322, your answer, incorrect' })).toBeDisabled()
  expect(screen.getByRole('button', { name: '324, correct answer' })).toBeDisabled()
})

test('an answer plays the haptic', async () => {
  await openPuzzle()

  await pressButton('322')

  expect(playHaptic).toHaveBeenCalledTimes(1)
})

test('the outcome is announced with its explanation', async () => {
  await openPuzzle()

  await pressButton('324')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Correct. Each number is 3 times the one before it.\n108 × 3 = 324',
  )
})

test.each([
  ['Pattern', 'Which row comes next?'],
  ['Missing term', 'Which number is missing?'],
])('the %s chip shows a puzzle of its kind', async (chipLabel, expectedQuestion) => {
  await openPuzzle()

  await pressButton(chipLabel)

  expect(screen.getByRole('heading', { name: expectedQuestion })).toBeVisible()
})

test.each([
  ['a tablet', TABLET_WINDOW],
  ['landscape', { ...PHONE_WINDOW, width: 844, height: 390 }],
])('a layout change to %s keeps the answered puzzle', async (description, window) => {
  await openPuzzle()
  await pressButton('324')

  setWindow(window)
  await advanceTime()

  expect(screen.getByRole('img', { name: 'Code: 4, 12, 36, 108, 324' })).toBeVisible()
})

test('"Solve a code from your game" opens the solver', async () => {
  await openPuzzle()

  await pressButton('Solve a code from your game')

  expect(screen.getByLabelText('Numbers on the terminal')).toBeVisible()
})
