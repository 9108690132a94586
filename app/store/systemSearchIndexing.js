import { reaction } from 'mobx'
import * as v from 'valibot'

import { version as appVersion } from '../../package.json'
import { createSearchEntry } from '../domain/system/searchEntries'

/** The time from launch, or from a change of language, to the start of indexing. */
export const INDEXING_DELAY_MS = 3000
export const SLICE_ITEM_COUNT = 50

/** The version of the entries in the system's index, or null if the index may be incomplete. */
const INDEX_VERSION_RECORD = {
  key: 'systemSearchIndex',
  schema: v.nullable(v.string()),
  defaultValue: null,
  migrations: [],
  isCache: true,
}

function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 1))
}

/** Creates one slice of entries per task. Resolves to null if `signal` aborts. */
async function createSearchEntries(catalog, nameLang, signal) {
  const searchEntries = []
  for (let startIndex = 0; startIndex < catalog.items.length; startIndex += SLICE_ITEM_COUNT) {
    const items = catalog.items.slice(startIndex, startIndex + SLICE_ITEM_COUNT)
    searchEntries.push(...items.map(item => createSearchEntry(catalog, item, nameLang)))
    await yieldToEventLoop()
    if (signal.aborted) return null
  }
  return searchEntries
}

/** Indexes every item again when the app, dataset or language has changed. Returns a function that stops it. */
export function startSystemSearchIndexing({ catalog, dataset, records, settings, systemIntegration }) {
  let cancelUpdate = () => {}
  let lastUpdate = Promise.resolve()

  async function updateIndex(nameLang, signal) {
    const indexVersion = `${appVersion}/${dataset.manifest.datasetVersion}/${nameLang}`
    const storedVersion = await records.load(INDEX_VERSION_RECORD)
    if (storedVersion === indexVersion) return

    const searchEntries = await createSearchEntries(catalog, nameLang, signal)
    if (!searchEntries) return
    if (storedVersion !== null) await records.save(INDEX_VERSION_RECORD, null)
    await systemIntegration.indexItems(searchEntries)
    await records.save(INDEX_VERSION_RECORD, indexVersion)
  }

  function scheduleUpdate(nameLang) {
    cancelUpdate()
    const controller = new AbortController()
    const timer = setTimeout(() => {
      // Updates run one at a time. After a failure the next launch tries again.
      lastUpdate = lastUpdate.then(() => updateIndex(nameLang, controller.signal)).catch(console.warn)
    }, INDEXING_DELAY_MS)
    cancelUpdate = () => {
      clearTimeout(timer)
      controller.abort()
    }
  }

  const disposeReaction = reaction(() => settings.nameLang, scheduleUpdate, { fireImmediately: true })
  return () => {
    disposeReaction()
    cancelUpdate()
  }
}
