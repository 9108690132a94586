import { screen } from '@testing-library/react-native'

import { listItemRows, listRecipeRows } from '../support/queries'
import { enterText, openTab, pressButton, renderApp } from '../support/renderApp'

async function askWithoutModel(question) {
  await renderApp()
  await openTab('Ask')
  await enterText('Your question', question)
  await pressButton('Ask')
}

test('check 8: without the model, "From the cookbook" lists the Stasis Device recipe', async () => {
  await askWithoutModel('How do I make a Stasis Device?')

  expect(screen.getByRole('heading', { name: 'From the cookbook' })).toBeVisible()
  expect(listRecipeRows()).toEqual([
    'Stasis Device ×1 from 1 Quantum Processor, 1 Cryogenic Chamber and 1 Iridesite, Crafting',
  ])
})

test('check 9: an unknown item gets suggestions', async () => {
  await askWithoutModel('How do I make Zzqx?')

  expect(screen.getByRole('heading', { name: "I couldn't find that item" })).toBeVisible()
  expect(listItemRows()).toHaveLength(5)
})
