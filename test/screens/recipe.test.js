import { fireEvent, screen } from '@testing-library/react-native'

import { enterText, pressButton, renderApp } from '../support/renderApp'

beforeEach(() => renderApp({ url: 'starladle://recipe/refiner-141' }))

test('the page names the smallest refiner that fits', () => {
  expect(screen.getByText('Medium Refiner or larger')).toBeVisible()
})

test('a typed batch count scales the output, inputs, time and value', async () => {
  await enterText('Batches', '50')

  expect(screen.getByRole('heading', { name: 'Chlorine ×100' })).toBeVisible()
  expect(screen.getByRole('link', { name: '50 Kelp Sac' })).toBeVisible()
  expect(screen.getByText('18 s')).toBeVisible()
  expect(screen.getByText('20,500 units')).toBeVisible()
})

test('the plus button adds one batch', async () => {
  await pressButton('Increase Batches')

  expect(screen.getByRole('heading', { name: 'Chlorine ×4' })).toBeVisible()
})

test('the minus button is disabled at one batch', () => {
  expect(screen.getByRole('button', { name: 'Decrease Batches' })).toBeDisabled()
})

test.each(['0', '10000', 'abc'])('the batch count "%s" gets a message and changes nothing', async text => {
  await enterText('Batches', text)

  expect(screen.getByText('Enter 1 to 9,999')).toBeVisible()
  expect(screen.getByRole('heading', { name: 'Chlorine ×2' })).toBeVisible()
})

test('a count typed past the limit restores the count from before typing', async () => {
  for (const text of ['2', '20', '200', '2000', '20000']) await enterText('Batches', text)

  expect(screen.getByRole('heading', { name: 'Chlorine ×2' })).toBeVisible()
})

test('an emptied batch field shows the last valid count after it loses focus', async () => {
  await enterText('Batches', '1200')
  await enterText('Batches', '')

  fireEvent(screen.getByLabelText('Batches'), 'blur')

  expect(screen.getByLabelText('Batches')).toHaveDisplayValue('1,200')
})

test('a second press collapses the any-of options', async () => {
  await pressButton(/Any of: 4 options/)

  await pressButton(/Any of: 4 options/)

  expect(screen.queryByRole('link', { name: 'Pugneum' })).toBeNull()
})
