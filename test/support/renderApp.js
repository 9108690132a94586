import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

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

/**
 * Renders the whole app with real stores and fake services. `url` is a deep link that launches it, and any other
 * option replaces the service of that name. Returns the render result with its `services`.
 */
export async function renderApp({ window = PHONE_WINDOW, url, dataset, ...serviceOverrides } = {}) {
  const services = {
    storage: new FakeStorage(),
    pinSync: new FakePinSync(),
    tipStore: new FakeTipStore(),
    localModel: new FakeLocalModel(),
    systemIntegration: new FakeSystemIntegration(),
    ...serviceOverrides,
  }
  if (url) services.systemIntegration.deliverRoute(url)
  setWindow(window)

  const result = render(<App services={services} dataset={dataset} />)
  // The records load, then the launch link opens, then its list draws.
  for (let phase = 0; phase < 3; phase++) await advanceTime()
  return { ...result, services }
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
