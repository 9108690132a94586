import { act, fireEvent, render, screen, within } from '@testing-library/react-native'
import { Dimensions, View } from 'react-native'

import { App } from '../../App'
import { FakeTipStore } from '../../dev/FakeTipStore'
import { FakeLocalModel } from '../fakes/FakeLocalModel'
import { FakePinSync } from '../fakes/FakePinSync'
import { FakeStorage } from '../fakes/FakeStorage'
import { FakeSystemIntegration } from '../fakes/FakeSystemIntegration'

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 }

/** Long enough for a list to draw its rows and for navigation to finish. */
const SETTLE_DURATION_MS = 100

/** Advances the fake timers and flushes the resulting renders and promises. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export function setWindow(window) {
  act(() => Dimensions.set({ window, screen: window }))
}

function createServices({ url, ...serviceOverrides }) {
  const services = {
    storage: new FakeStorage(),
    pinSync: new FakePinSync(),
    tipStore: new FakeTipStore(),
    localModel: new FakeLocalModel(),
    systemIntegration: new FakeSystemIntegration(),
    ...serviceOverrides,
  }
  if (url) services.systemIntegration.deliverRoute(url)
  return services
}

async function renderUntilReady(element, window) {
  setWindow(window)
  const result = render(element)
  // The records load, then the launch link opens, then its list draws.
  for (let phase = 0; phase < 3; phase++) await advanceTime()
  return result
}

/**
 * Renders the whole app with real stores and fake services. `url` is a deep link that launches it, and any other
 * option replaces the service of that name. Returns the render result with its `services`.
 */
export async function renderApp({ window = PHONE_WINDOW, dataset, ...serviceOptions } = {}) {
  const services = createServices(serviceOptions)
  return { ...(await renderUntilReady(<App services={services} dataset={dataset} />, window)), services }
}

/** Renders one app for each element of `serviceOptionsList`. Returns the queries of each. */
export async function renderApps(serviceOptionsList) {
  const apps = serviceOptionsList.map((serviceOptions, index) => (
    <View key={index} testID='device'>
      <App services={createServices(serviceOptions)} />
    </View>
  ))
  await renderUntilReady(<View>{apps}</View>, PHONE_WINDOW)
  return screen.getAllByTestId('device').map(within)
}

export async function pressByRole(role, name, queries = screen) {
  fireEvent.press(queries.getByRole(role, { name }))
  await advanceTime()
}

export function pressButton(name, queries) {
  return pressByRole('button', name, queries)
}

export function openTab(name, queries) {
  return pressByRole('tab', name, queries)
}

/** Opens the More tab, then the row with each title in turn. */
export async function openMorePage(...rowTitles) {
  await openTab('More')
  for (const title of rowTitles) await pressButton(new RegExp(`^${title},`))
}

/** Replaces the text of the field whose accessible name is `label`. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}
