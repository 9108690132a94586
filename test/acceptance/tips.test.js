import { screen } from '@testing-library/react-native'

import { FakeTipStore } from '../../dev/FakeTipStore'
import { openMorePage, pressButton, renderApp } from '../support/renderApp'

test('check 12: a cancelled tip shows a toast, charges nothing and changes nothing', async () => {
  const { services } = await renderApp({ tipStore: new FakeTipStore({ scenario: 'cancelled' }) })
  await openMorePage('Settings', 'Tip')
  const initialTextByKey = new Map(services.storage.textByKey)

  await pressButton('Small tip, A spoonful, £0.99')

  expect(screen.getByText('Tip cancelled. Nothing was charged.')).toBeVisible()
  expect(services.tipStore.chargedProductIds).toEqual([])
  expect(services.storage.textByKey).toEqual(initialTextByKey)
  expect(screen.getByRole('heading', { name: 'Leave a tip' })).toBeVisible()
  expect(screen.getByRole('button', { name: 'Small tip, A spoonful, £0.99' })).toBeEnabled()
})
