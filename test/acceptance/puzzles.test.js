import { fireEvent, screen, within } from '@testing-library/react-native'

import { solveCode } from '../../app/domain/puzzles/solveCode'
import { openMorePage, pressButton, renderApp } from '../support/renderApp'

function getPromptText() {
  return screen.getByRole('img', { name: /^Code: / }).props['aria-label']
}

beforeEach(async () => {
  await renderApp()
  await openMorePage('Puzzles')
})

test('check 10: "New puzzle" twice gives two different prompts', async () => {
  await pressButton('New puzzle')
  const firstPromptText = getPromptText()
  await pressButton('New puzzle')

  expect(getPromptText()).not.toBe(firstPromptText)
})

test('check 10: a wrong answer shows an icon and an explanation', async () => {
  await pressButton('Sequence')
  const [{ answer, explanation }] = solveCode(getPromptText().replace(/\D+/g, ' ')).solutions
  const options = within(screen.getByLabelText('Answers')).getAllByRole('button')

  fireEvent.press(options.find(option => !within(option).queryByText(answer)))

  expect(screen.getByRole('heading', { name: 'Incorrect' })).toBeVisible()
  expect(screen.UNSAFE_queryAllByProps({ name: 'close-circle' })).not.toHaveLength(0)
  expect(screen.getByText(explanation)).toBeVisible()
})
