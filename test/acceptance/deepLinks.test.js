import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { listItemRows } from '../support/queries'
import { advanceTime, enterText, openTab, pressButton, renderApp } from '../support/renderApp'

const getHeading = name => screen.getByRole('heading', { name })
const getSearchField = () => screen.getByLabelText('Search items')

function launchWithUrl(url) {
  Linking.getInitialURL.mockResolvedValueOnce(url)
  return renderApp()
}

async function receiveUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall
  act(() => listener({ url }))
  await advanceTime()
}

async function resumeWithUrl(url) {
  await renderApp()
  await openTab('More')
  await receiveUrl(url)
}

async function resumeWithRoute(url) {
  const { services } = await renderApp()
  await act(async () => services.systemIntegration.deliverRoute(url))
  await advanceTime()
}

describe.each([
  ['a URL at cold start', launchWithUrl],
  ['a URL at warm start', resumeWithUrl],
  ['a system route at cold start', url => renderApp({ url })],
  ['a system route at warm start', resumeWithRoute],
])('%s', (description, openLink) => {
  test('check 11: recipe/{id} opens the Recipe Page', async () => {
    await openLink('starladle://recipe/refiner-124')

    expect(getHeading('Chlorine ×5')).toBeVisible()
  })

  test('Back from item/{id} leads to Search', async () => {
    await openLink('starladle://item/salt')

    await pressButton('Back')

    expect(getSearchField()).toBeVisible()
  })

  test('search?q= shows the results of the query', async () => {
    await openLink('starladle://search?q=warp%20cell')

    expect(listItemRows()[0]).toMatch(/^Warp Cell,/)
  })

  test('search without a query focuses the field', async () => {
    await openLink('starladle://search')

    expect(getSearchField()).toHaveProp('autoFocus', true)
  })
})

test('the same search link applies again after the query was edited', async () => {
  await resumeWithUrl('starladle://search?q=salt')
  await enterText('Search items', 'gold')

  await receiveUrl('starladle://search?q=salt')

  expect(getSearchField()).toHaveDisplayValue('salt')
})

test('a link does not apply again when its tab is selected later', async () => {
  await launchWithUrl('starladle://item/salt')
  await pressButton('Back')

  await openTab('More')
  await openTab('Search')

  expect(getSearchField()).toBeVisible()
})

test('a search link clears the filter chips', async () => {
  await renderApp()
  await pressButton('Cooking')

  await receiveUrl('starladle://search?q=stasis')

  expect(listItemRows()[0]).toMatch(/^Stasis Device,/)
})

test.each([
  ['recipe/unknown', 'Recipe not found'],
  ['item/__proto__', 'Item not found'],
  ['item/%E0%A4%A', 'Page not found'],
  ['unknown', 'Page not found'],
])('%s shows "%s"', async (location, expectedTitle) => {
  await launchWithUrl(`starladle://${location}`)

  expect(getHeading(expectedTitle)).toBeVisible()
})

test('the not-found state leads to Search', async () => {
  await launchWithUrl('starladle://unknown')

  await pressButton('Go to Search')

  expect(getSearchField()).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull()
})
