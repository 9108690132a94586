import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { dataset } from '../../app/dataset'
import {
  advanceTime,
  enterText,
  openTab,
  PHONE_WINDOW,
  pressButton,
  renderApp,
  setWindow,
  TABLET_WINDOW,
} from '../support/renderApp'

const getSearchField = () => screen.getByLabelText('Search items')

async function openItemFromSearch(name) {
  await enterText('Search items', name)
  await pressButton(new RegExp(`^${name},`))
}

describe('on a tablet', () => {
  beforeEach(() => renderApp({ window: TABLET_WINDOW }))

  test('the Item Page opens beside Search, whose row is selected', async () => {
    await openItemFromSearch('Chlorine')

    expect(screen.getByRole('heading', { name: 'Made by' })).toBeVisible()
    expect(screen.getByRole('button', { name: /^Chlorine,/ })).toBeSelected()
  })

  test('a second item replaces the first in the detail pane', async () => {
    await openItemFromSearch('Chlorine')

    await openItemFromSearch('Salt')

    expect(screen.getByRole('heading', { name: 'Salt' })).toBeVisible()
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull()
  })

  test('a change to split view keeps the open page and the query', async () => {
    await openItemFromSearch('Chlorine')

    setWindow(PHONE_WINDOW)
    await advanceTime()

    expect(screen.getByRole('heading', { name: 'Chlorine' })).toBeVisible()
    await pressButton('Back')
    expect(getSearchField()).toHaveDisplayValue('Chlorine')
  })
})

describe('on a phone in landscape', () => {
  test('the Item Page covers Search', async () => {
    await renderApp({ window: { ...PHONE_WINDOW, width: 844, height: 390 } })

    await openItemFromSearch('Chlorine')

    expect(screen.queryByLabelText('Search items')).toBeNull()
  })

  test('the rail replaces the tab bar below the tablet width', async () => {
    await renderApp({ window: { ...PHONE_WINDOW, width: 667, height: 375 } })

    expect(screen.root.findByProps({ role: 'tablist' }).props['aria-orientation']).toBe('vertical')
  })
})

test('a press on the active tab returns to its first screen', async () => {
  await renderApp({ url: 'starladle://item/salt' })

  await openTab('Search')

  expect(getSearchField()).toBeVisible()
})

test('the tab bar is hidden while the keyboard is open', async () => {
  await renderApp()

  act(() => {
    for (const eventName of ['keyboardWillShow', 'keyboardDidShow']) {
      DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300, screenY: 544 } })
    }
  })
  await advanceTime()

  expect(screen.queryAllByRole('tab')).toEqual([])
})

test('a render error shows an error state that leads back to Search', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const items = dataset.items.map(item => (item.id === 'salt' ? { ...item, description: null } : item))
  await renderApp({ dataset: { ...dataset, items }, url: 'starladle://item/salt' })

  await pressButton('Back to Search')

  expect(getSearchField()).toBeVisible()
})
