import { screen } from '@testing-library/react-native'

import { listRecipeRows } from '../support/queries'
import { PHONE_WINDOW, pressButton, pressByRole, renderApp } from '../support/renderApp'

const openItem = itemId => renderApp({ url: `starladle://item/${itemId}` })

test('the page shows the group and value', async () => {
  await openItem('chlorine')

  expect(screen.getByText('Minerals · 205 units')).toBeVisible()
})

test('large text shows the group and the value on separate lines', async () => {
  await renderApp({ url: 'starladle://item/chlorine', window: { ...PHONE_WINDOW, fontScale: 3.1 } })

  expect(screen.getByText('Minerals\n205 units', { normalizer: text => text })).toBeVisible()
})

test('an item name in the description opens that item', async () => {
  await openItem('chlorine')

  await pressByRole('link', 'Salt')

  expect(screen.getByRole('heading', { name: 'Salt' })).toBeVisible()
})

test('a recipe row opens the Recipe Page', async () => {
  await openItem('chlorine')

  await pressButton(/^Chlorine ×5 from/)

  expect(screen.getByRole('heading', { name: 'Refiner recipe' })).toBeVisible()
})

test('"Show all" expands "Made by"', async () => {
  await openItem('chromatic-metal')

  await pressButton('Show all 25')

  expect(listRecipeRows()[5]).toMatch(/^Chromatic Metal ×\d+ from/)
})

test('an item that no recipe makes says so', async () => {
  await openItem('abyssal-crab')

  expect(screen.getByText(/^No recipe makes this item/)).toBeVisible()
})
