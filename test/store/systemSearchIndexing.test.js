import { dataset } from '../../app/dataset'
import * as searchEntries from '../../app/domain/system/searchEntries'
import { RecordStorage } from '../../app/store/RecordStorage'
import { SettingsStore } from '../../app/store/SettingsStore'
import { INDEXING_DELAY_MS, SLICE_ITEM_COUNT, startSystemSearchIndexing } from '../../app/store/systemSearchIndexing'
import { version as appVersion } from '../../package.json'
import { FakeStorage } from '../fakes/FakeStorage'
import { catalog } from '../support/catalog'
import { advanceTime, renderApp } from '../support/renderApp'

function startIndexing({ storage = new FakeStorage(), datasetVersion = '2027.01.08', deviceLang = 'en' } = {}) {
  const records = new RecordStorage({ storage, onSaveError: jest.fn() })
  const settings = new SettingsStore({ records, datasetVersion, deviceLang })
  const indexItems = jest.fn().mockResolvedValue()
  const stopIndexing = startSystemSearchIndexing({
    catalog,
    dataset: { manifest: { datasetVersion } },
    records,
    settings,
    systemIntegration: { indexItems },
  })
  return { storage, settings, indexItems, stopIndexing }
}

async function runIndexing(options) {
  const indexing = startIndexing(options)
  await jest.runAllTimersAsync()
  return indexing
}

/** Returns the title of Chlorine in each call of `indexItems`. */
function listIndexedTitles(indexItems) {
  return indexItems.mock.calls.map(([entries]) => entries.find(entry => entry.itemId === 'chlorine').title)
}

afterEach(() => jest.clearAllTimers())

test('the app indexes every item after its first launch', async () => {
  const { services } = await renderApp()
  await advanceTime(2 * INDEXING_DELAY_MS)
  const itemIds = services.systemIntegration.searchEntries.map(entry => entry.itemId)
  expect(itemIds).toEqual(dataset.items.map(item => item.id))
})

describe('scheduling', () => {
  let createSearchEntry

  beforeEach(() => {
    createSearchEntry = jest.spyOn(searchEntries, 'createSearchEntry')
  })

  afterEach(() => createSearchEntry.mockRestore())

  test('no entry is created during start-up', async () => {
    startIndexing()
    await jest.advanceTimersByTimeAsync(INDEXING_DELAY_MS - 1)
    expect(createSearchEntry).not.toHaveBeenCalled()
  })

  test('each task creates one slice of entries', async () => {
    startIndexing()
    await jest.advanceTimersToNextTimerAsync(2)
    expect(createSearchEntry).toHaveBeenCalledTimes(2 * SLICE_ITEM_COUNT)
  })
})

test('a second launch does not index again', async () => {
  const { storage } = await runIndexing()
  const { indexItems } = await runIndexing({ storage })
  expect(indexItems).not.toHaveBeenCalled()
})

test.each([{ datasetVersion: '2027.02.01' }, { deviceLang: 'de' }])('a launch with %j indexes again', async change => {
  const { storage } = await runIndexing()
  const { indexItems } = await runIndexing({ storage, ...change })
  expect(indexItems).toHaveBeenCalledTimes(1)
})

test('a launch after an app update indexes again', async () => {
  const { storage } = await runIndexing()
  const storedText = await storage.getItem('systemSearchIndex')
  await storage.setItem('systemSearchIndex', storedText.replace(appVersion, '0.0.1'))
  const { indexItems } = await runIndexing({ storage })
  expect(indexItems).toHaveBeenCalledTimes(1)
})

test('a change of language indexes the new names', async () => {
  const { settings, indexItems } = await runIndexing()
  settings.setNameLang('de')
  await jest.runAllTimersAsync()
  expect(listIndexedTitles(indexItems)).toEqual(['Chlorine', 'Chlor'])
})

test('a change of language discards the entries in progress', async () => {
  const { settings, indexItems } = startIndexing()
  await jest.advanceTimersToNextTimerAsync(2)
  settings.setNameLang('de')
  await jest.runAllTimersAsync()
  expect(listIndexedTitles(indexItems)).toEqual(['Chlor'])
})

test('an update waits for the system to finish the previous one', async () => {
  const { settings, indexItems } = startIndexing()
  indexItems.mockReturnValue(new Promise(() => {}))
  await jest.runAllTimersAsync()
  settings.setNameLang('de')
  await jest.runAllTimersAsync()
  expect(indexItems).toHaveBeenCalledTimes(1)
})

test('after a failed update the next launch indexes again, even in the previous language', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const firstLaunch = await runIndexing()
  firstLaunch.indexItems.mockRejectedValue(new Error('CSIndexError'))
  firstLaunch.settings.setDeviceLang('de')
  await jest.runAllTimersAsync()

  const { indexItems } = await runIndexing({ storage: firstLaunch.storage, deviceLang: 'en' })
  expect(listIndexedTitles(indexItems)).toEqual(['Chlorine'])
})

test('stopping cancels the scheduled update and ignores later changes', async () => {
  const { settings, indexItems, stopIndexing } = startIndexing()
  stopIndexing()
  settings.setNameLang('de')
  await jest.runAllTimersAsync()
  expect(indexItems).not.toHaveBeenCalled()
})
