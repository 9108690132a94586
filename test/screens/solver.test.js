import { screen } from '@testing-library/react-native'
import { AccessibilityInfo, Platform } from 'react-native'

import { advanceTime, enterText, openMorePage, pressButton, renderApp } from '../support/renderApp'

const FIELD_LABEL = 'Numbers on the terminal'

beforeEach(async () => {
  await renderApp()
  await openMorePage('Code solver')
  jest.clearAllMocks()
})

test('shows the answer and its rule without a submit', async () => {
  await enterText(FIELD_LABEL, '23 - 45 - 89 - 177 - ***')

  expect(screen.getByRole('heading', { name: 'Answer: 353' })).toBeVisible()
  expect(screen.getByText(/177 × 2 − 1 = 353/)).toBeVisible()
})

test('shows each answer when several rules fit', async () => {
  await enterText(FIELD_LABEL, '1 2 4')

  expect(screen.getByRole('heading', { name: 'Most likely: 8' })).toBeVisible()
  expect(screen.getByRole('heading', { name: 'Also possible: 7' })).toBeVisible()
})

test.each([
  ['23', /at least 2 more numbers/],
  ['23 45 89', 'No rule fits yet'],
  ['4 9 1 77 12', 'No rule fits'],
  ['1 2 six', /^Type only numbers/],
])('says why %j has no answer', async (codeText, expectedText) => {
  await enterText(FIELD_LABEL, codeText)

  expect(screen.getByText(expectedText)).toBeVisible()
})

test('an error replaces the instructions', async () => {
  await enterText(FIELD_LABEL, '1 2 six')

  expect(screen.queryByText(/The answer appears as you type/)).toBeNull()
})

test('keeps 100,000 characters and asks for a shorter code', async () => {
  await enterText(FIELD_LABEL, '1 '.repeat(50_000))

  expect(screen.getByText(/too long for a code/)).toBeVisible()
  expect(screen.getByLabelText(FIELD_LABEL).props.value).toHaveLength(100_000)
})

test('announces only the result at which typing pauses, and a code digit by digit', async () => {
  await enterText(FIELD_LABEL, '9780 7809 809')
  await enterText(FIELD_LABEL, '9780 7809 8097')
  await advanceTime(1000)

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[expect.stringMatching(/^Answer: 0 9 7 8\./)]])
})

test('an example fills the field and is solved', async () => {
  await pressButton(/Transmission tower$/)

  expect(screen.getByRole('heading', { name: 'Answer: 720' })).toBeVisible()
})

test('"Clear code" empties the field', async () => {
  await enterText(FIELD_LABEL, '1 2 4')

  await pressButton('Clear code')

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('')
})

test('the keyboard has digits and a separator', () => {
  const expectedKeyboardType = { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS]

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveProp('keyboardType', expectedKeyboardType)
})
