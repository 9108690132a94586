import * as fc from 'fast-check'
import { setImmediate as flushPromises } from 'node:timers/promises'

import { FakePinSync, FakeSyncAccount } from '../../fakes/FakePinSync'
import { launchDevice, NOW_MS } from '../../support/pins'

const HISTORY_COUNT = 1000
const DEVICE_COUNT = 3
const DAY_MS = 24 * 60 * 60 * 1000
const RECIPE_IDS = ['refiner-1', 'refiner-2', 'refiner-3', 'refiner-4']

const OPERATIONS = {
  togglePin: ({ pins }, { recipeId }) =>
    pins.isPinned(recipeId) ? pins.unpinRecipe(recipeId) : pins.pinRecipe(recipeId),
  movePin: ({ pins }, { recipeId, toIndex }) => pins.moveRecipe(recipeId, toIndex),
  // The cycle is not awaited, so it overlaps later edits and the cycles of other devices.
  startSync: ({ syncStore }) => void syncStore.syncPins(),
  toggleConnection: ({ pinSync }) => (pinSync.scenario = pinSync.scenario === 'online' ? 'offline' : 'online'),
  restartDevice: async device => {
    await flushPromises()
    Object.assign(device, await launchDevice(device))
  },
}
const EDIT_OPERATIONS = ['togglePin', 'movePin']

const arbitraryHistory = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(-DAY_MS, -1000, 0, 0, DAY_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  events: fc.array(
    fc.record({
      operation: fc.constantFrom('togglePin', 'startSync', ...Object.keys(OPERATIONS)),
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      recipeId: fc.constantFrom(...RECIPE_IDS),
      toIndex: fc.nat(RECIPE_IDS.length - 1),
      elapsedMs: fc.constantFrom(0, 1000, 60_000),
    }),
    { minLength: 20, maxLength: 60, size: 'max' },
  ),
})

/** Runs `events`, then connects and syncs every device. Returns the devices and the record that each edit wrote. */
async function runHistory({ clockSkewsMs, events }) {
  const account = new FakeSyncAccount()
  let nowMs = NOW_MS
  const devices = await Promise.all(
    clockSkewsMs.map(skewMs => launchDevice({ pinSync: new FakePinSync(account), getNowMs: () => nowMs + skewMs })),
  )
  const edits = []

  for (const event of events) {
    nowMs += event.elapsedMs
    const device = devices[event.deviceIndex]
    const result = OPERATIONS[event.operation](device, event)
    const editedPin = EDIT_OPERATIONS.includes(event.operation) && device.pins.pinsByRecipeId.get(event.recipeId)
    if (editedPin) edits.push(editedPin)
    await result
  }

  await flushPromises()
  for (const device of [...devices, ...devices]) {
    device.pinSync.scenario = 'online'
    await device.syncStore.syncPins()
  }
  return { devices, edits }
}

function isSupersededBy(edit, pin) {
  return pin.updatedAt > edit.updatedAt || (pin.updatedAt === edit.updatedAt && pin.deleted >= edit.deleted)
}

test('three devices converge on the same pins in the same order', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryHistory, async history => {
      const { devices } = await runHistory(history)
      for (const device of devices) expect(device.pins.recipeIds).toEqual(devices[0].pins.recipeIds)
    }),
    { numRuns: HISTORY_COUNT },
  )
})

test('the latest edit of each recipe decides whether it is pinned', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryHistory, async history => {
      const { devices, edits } = await runHistory(history)
      for (const recipeId of RECIPE_IDS) {
        const recipeEdits = edits.filter(edit => edit.recipeId === recipeId)
        const latestEdit = recipeEdits.find(candidate => recipeEdits.every(edit => isSupersededBy(edit, candidate)))
        expect(devices[0].pins.isPinned(recipeId)).toBe(latestEdit?.deleted === false)
      }
    }),
    { numRuns: HISTORY_COUNT },
  )
})
