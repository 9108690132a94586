import { screen } from '@testing-library/react-native'
import { useLocales } from 'expo-localization'

import { dataset } from '../../app/dataset'
import { COLORS } from '../../app/style/tokens'
import { FakePinSync } from '../fakes/FakePinSync'
import { listItemRows } from '../support/queries'
import { openMorePage, pressButton, pressByRole, renderApp } from '../support/renderApp'

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }))

const setDeviceLanguage = languageCode => useLocales.mockReturnValue([{ languageCode }])

async function selectLanguage(languageName) {
  await openMorePage('Settings', 'Item name language')
  await pressByRole('radio', languageName)
}

beforeEach(() => setDeviceLanguage('en'))

test('item names follow the device language by default', async () => {
  setDeviceLanguage('ru')

  await renderApp({ url: 'starladle://item/chlorine' })

  expect(screen.getByRole('heading', { name: 'Хлор' })).toHaveProp('accessibilityLanguage', 'ru')
})

test('a chosen language survives a restart', async () => {
  const { services, unmount } = await renderApp()
  await selectLanguage('日本語')
  unmount()

  await renderApp({ storage: services.storage, url: 'starladle://item/chlorine' })

  expect(screen.getByRole('heading', { name: '塩素' })).toBeVisible()
})

test('a language change updates the widget', async () => {
  const { services } = await renderApp({ url: 'starladle://recipe/refiner-124' })
  await pressButton('Pin recipe')

  await selectLanguage('Deutsch')

  expect(services.systemIntegration.widgetSnapshot.pins[0].inputs).toEqual(['2 Salz', '2 Sauerstoff'])
})

test('the Item Page adds the English name and marks the English description', async () => {
  setDeviceLanguage('de')

  await renderApp({ url: 'starladle://item/oxygen' })

  expect(screen.getByText('Oxygen')).toBeVisible()
  expect(screen.getByLabelText('Shown in English')).toHaveTextContent('EN')
})

test('a name without a translation falls back to English and is marked', async () => {
  setDeviceLanguage('de')
  const items = dataset.items.map(item => (item.id === 'oxygen' ? { ...item, names: { en: 'Oxygen' } } : item))

  await renderApp({ dataset: { ...dataset, items }, url: 'starladle://search?q=oxygen' })

  expect(listItemRows()[0]).toMatch(/^Oxygen, Shown in English,/)
})

test('the dark appearance applies to the app and the system', async () => {
  const { services } = await renderApp()
  await openMorePage('Settings')

  await pressByRole('radio', 'Dark')

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: COLORS.dark.text })
  expect(services.systemIntegration.appearance).toBe('dark')
})

test('a failed save shows a toast', async () => {
  const { services } = await renderApp()
  services.storage.writeError = new Error('disk is full')

  await selectLanguage('Deutsch')

  expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen()
})

test.each([
  ['live', 'Syncs through iCloud'],
  ['backup', 'Included in device backup'],
  ['none', 'On this device only'],
])('the sync mode %s is described as "%s"', async (syncMode, expectedTitle) => {
  await renderApp({ pinSync: Object.assign(new FakePinSync(), { syncMode }) })

  await openMorePage('Settings')

  expect(screen.getByText(expectedTitle)).toBeVisible()
})
