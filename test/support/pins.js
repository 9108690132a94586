import { PinStore } from '../../app/store/PinStore'
import { PinSyncStore } from '../../app/store/PinSyncStore'
import { RecordStorage } from '../../app/store/RecordStorage'
import { FakePinSync } from '../fakes/FakePinSync'
import { FakeStorage } from '../fakes/FakeStorage'
import { catalog } from './catalog'

export const NOW_MS = Date.UTC(2027, 0, 8)
export const DATASET_VERSION = '2027.01.08'

export function createTestPin(recipeId, { updatedAtMs = NOW_MS, ...fields } = {}) {
  const timestamp = new Date(updatedAtMs).toISOString()
  return { recipeId, pinnedAt: timestamp, order: 0, deleted: false, updatedAt: timestamp, ...fields }
}

/** Returns the pin stores of one device, not yet loaded, with the fakes behind them. */
export function createDevice({
  storage = new FakeStorage(),
  pinSync = new FakePinSync(),
  getNowMs = () => NOW_MS,
} = {}) {
  const records = new RecordStorage({ storage, onSaveError: console.error })
  const pins = new PinStore({ catalog, datasetVersion: DATASET_VERSION, records, getNowMs })
  return { storage, pinSync, getNowMs, pins, syncStore: new PinSyncStore({ pins, pinSync }) }
}

/** Returns a loaded device. Passing an earlier device restarts it on the same storage. */
export async function launchDevice(options) {
  const device = createDevice(options)
  await device.pins.load()
  return device
}
