import { dataset } from '../../app/dataset'
import { RootStore } from '../../app/store/RootStore'
import { FakeStorage } from '../fakes/FakeStorage'
// This fixture is data as released. Never edit it: a format change adds a migration and a new fixture.
import storedData from '../fixtures/storedData.v1.json'

const { nameLang, appearance } = storedData.settings.value
const EXPECTED_STATE = {
  settings: { nameLang, appearance },
  pins: storedData.pins.value,
  askHistory: storedData.askHistory.value,
  plan: storedData.plan.value,
  tips: storedData.tips.value,
}

async function loadState(replacedTexts = {}) {
  const texts = Object.fromEntries(Object.entries(storedData).map(([key, record]) => [key, JSON.stringify(record)]))
  const storage = new FakeStorage({ ...texts, ...replacedTexts })
  const rootStore = new RootStore({ dataset, services: { storage }, deviceLang: 'en' })
  await rootStore.load()

  const { settings, pins, ask, plan, tips } = rootStore
  return {
    settings: { nameLang: settings.nameLang, appearance: settings.appearance },
    pins: pins.allPins,
    askHistory: ask.history,
    plan: plan.state,
    tips: tips.purchases,
  }
}

// The fixture's tombstone and pending tip have not expired on this date.
beforeEach(() => jest.setSystemTime(new Date('2027-01-08T00:00:00Z')))

test('version 1 data loads whole', async () => {
  expect(await loadState()).toEqual(EXPECTED_STATE)
})

describe.each([
  ['is truncated', '{"version":1,"val'],
  ['has a value of the wrong type', '{"version":1,"value":7}'],
  ['has a later version', '{"version":99,"value":[]}'],
])('if one record %s', (description, corruptText) => {
  test.each(Object.keys(storedData))('the records other than "%s" load whole', async corruptKey => {
    expect(await loadState({ [corruptKey]: corruptText })).toEqual({
      ...EXPECTED_STATE,
      [corruptKey]: expect.anything(),
    })
  })
})
