import { screen } from '@testing-library/react-native'

import { PURCHASE_TIMEOUT_MS } from '../../app/store/TipsStore'
import { FAKE_TIP_DELAY_MS, FakeTipStore } from '../../dev/FakeTipStore'
import { advanceTime, openMorePage, pressButton, renderApp } from '../support/renderApp'

async function openTipPage(scenario) {
  const { services } = await renderApp({ tipStore: new FakeTipStore({ scenario }) })
  await openMorePage('Settings', 'Tip')
  return services
}

const listEnabledTiers = () => screen.queryAllByRole('button', { name: /^\w+ tip, /, disabled: false })

test('says that tips unlock nothing', async () => {
  await openTipPage('purchased')

  expect(screen.getByText(/Tips unlock nothing/)).toBeVisible()
})

test('still says that a tip unlocks nothing after a tip', async () => {
  await openTipPage('purchased')

  await pressButton(/^Small tip/)

  expect(screen.getByText(/unlocks nothing/)).toBeVisible()
})

test('disables the tiers while their prices load', async () => {
  await openTipPage('slow')

  expect(screen.getByRole('button', { name: 'Small tip, Getting the price…' })).toBeDisabled()
})

test('shows the prices of a slow store when they arrive', async () => {
  await openTipPage('slow')

  await advanceTime(FAKE_TIP_DELAY_MS)

  expect(screen.getByRole('button', { name: 'Large tip, The whole pot, £7.99' })).toBeEnabled()
})

test('keeps the known prices while a second visit reloads them', async () => {
  const { tipStore } = await openTipPage('purchased')
  await pressButton('Back')
  tipStore.scenario = 'slow'

  await pressButton(/^Tip,/)

  expect(listEnabledTiers()).toHaveLength(3)
})

test('Retry loads the tiers once the store is available', async () => {
  const { tipStore } = await openTipPage('unavailable')
  tipStore.scenario = 'purchased'

  await pressButton('Retry')

  expect(listEnabledTiers()).toHaveLength(3)
})

test.each([
  ['purchased', 'Thank you!'],
  ['pending', 'Awaiting approval'],
  ['failed', 'The tip didn’t go through. Please try again later.'],
  ['hangingPurchase', 'In progress…'],
])('a tip in the %s scenario shows %j', async (scenario, expectedText) => {
  await openTipPage(scenario)

  await pressButton(/^Small tip/)

  expect(screen.getByText(expectedText)).toBeVisible()
})

test('a purchase that hangs disables the tiers only until the timeout', async () => {
  await openTipPage('hangingPurchase')
  await pressButton(/^Small tip/)
  expect(listEnabledTiers()).toHaveLength(0)

  await advanceTime(PURCHASE_TIMEOUT_MS)

  expect(listEnabledTiers()).toHaveLength(3)
})

test.each(['Small', 'Large'])('a pending small tip does not block a %s tip', async size => {
  const { tipStore } = await openTipPage('pending')
  await pressButton(/^Small tip/)
  tipStore.scenario = 'purchased'

  await pressButton(new RegExp(`^${size} tip`))

  expect(screen.getByRole('heading', { name: 'Thank you!' })).toBeVisible()
})

test('an approval thanks the player on another screen', async () => {
  await openTipPage('approvedLater')
  await pressButton(/^Small tip/)
  await pressButton('Back')

  await advanceTime(FAKE_TIP_DELAY_MS)

  expect(screen.getByText('Your tip went through. Thank you!')).toBeVisible()
})

test('a tip approved while the app was closed ends in a thank-you', async () => {
  const { storage, tipStore } = await openTipPage('pending')
  await pressButton(/^Small tip/)
  screen.unmount()
  tipStore.settlePurchase('starladle.tip.small')

  await renderApp({ storage, tipStore })
  await openMorePage('Settings', 'Tip')

  expect(screen.getByRole('heading', { name: 'Thank you!' })).toBeVisible()
  expect(screen.queryByText('Awaiting approval')).toBeNull()
})
