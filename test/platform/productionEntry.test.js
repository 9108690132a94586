import { render, screen } from '@testing-library/react-native'
import { registerRootComponent } from 'expo'

import '../../index'
import { pinSyncModule } from '../../modules/pin-sync'
import { routesModule, widgetModule } from '../../modules/system-integration'
import { createTestPin } from '../support/pins'
import { advanceTime, PHONE_WINDOW, setWindow } from '../support/renderApp'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }))
jest.mock('@react-native-async-storage/async-storage', () => new (require('../fakes/FakeStorage').FakeStorage)())
jest.mock('../../modules/local-model', () => ({ localModelModule: null }))
jest.mock('../../modules/pin-sync', () => {
  const { FakePinSyncModule } = require('../fakes/nativeModules')
  return { pinSyncModule: new FakePinSyncModule() }
})
jest.mock('../../modules/tip-store', () => {
  const { FakeTipStoreModule } = require('../fakes/nativeModules')
  return { tipStoreModule: new FakeTipStoreModule([]) }
})
jest.mock('../../modules/system-integration', () => {
  const { FakeRoutesModule } = require('../fakes/nativeModules')
  return {
    widgetModule: { saveSnapshot: jest.fn() },
    routesModule: new FakeRoutesModule(),
    systemSearchModule: null,
    appShortcutsModule: null,
  }
})

async function launchApp() {
  const [RootComponent] = registerRootComponent.mock.lastCall
  setWindow(PHONE_WINDOW)
  render(<RootComponent />)
  // The records load, then the launch link opens, then its list draws.
  for (let phase = 0; phase < 3; phase++) await advanceTime()
}

test('a route that the native module holds at launch opens its page', async () => {
  routesModule.deliverRoute('starladle://item/stasis-device')
  await launchApp()
  expect(screen.getByRole('heading', { name: 'Stasis Device' })).toBeOnTheScreen()
})

test('a pin in the native sync store reaches the native widget', async () => {
  pinSyncModule.receivePins([createTestPin('refiner-46')])
  await launchApp()
  const [snapshotJson] = widgetModule.saveSnapshot.mock.lastCall
  expect(JSON.parse(snapshotJson).pins).toMatchObject([{ outputName: 'Chlorine', tile: { text: 'Cl' } }])
})
