import { screen } from '@testing-library/react-native'

import { dataset } from '../../app/dataset'
import { openMorePage, renderApp } from '../support/renderApp'

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '3.2.1' } },
}))

beforeEach(async () => {
  await renderApp({ dataset: { ...dataset, manifest: { datasetVersion: '2030.02.03', gameVersion: '9.87' } } })
  await openMorePage('Settings', 'About')
})

test('shows the app, dataset and game versions', () => {
  for (const version of ['3.2.1', '2030.02.03', '9.87']) expect(screen.getByText(version)).toBeVisible()
})

test('shows the unofficial disclaimer', () => {
  expect(screen.getByText(/not affiliated with or endorsed by Hello Games/)).toBeVisible()
})

test('shows the privacy statement', () => {
  expect(screen.getByText(/collects no data/)).toBeVisible()
})

test('credits the data, the word lists, the fonts and the icons', () => {
  for (const credit of [
    /NMS-Handbook/,
    /NMSE/,
    /SCOWL/,
    'EB Garamond',
    'Atkinson Hyperlegible',
    'Material Design Icons',
  ]) {
    expect(screen.getByText(credit)).toBeVisible()
  }
})
