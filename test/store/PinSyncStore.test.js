import { SYNC_TIMEOUT_MS } from '../../app/store/PinSyncStore'
import { createTestPin, DATASET_VERSION, launchDevice } from '../support/pins'

const SLOW_CYCLES_MS = 20_000

async function startDevice(scenario = 'online') {
  const device = await launchDevice()
  device.pinSync.scenario = scenario
  device.syncStore.startSync()
  await jest.advanceTimersByTimeAsync(0)
  return { ...device, account: device.pinSync.account }
}

async function pinRecipe(device, recipeId) {
  device.pins.pinRecipe(recipeId)
  await jest.advanceTimersByTimeAsync(0)
}

async function writeRemotePins(device, remoteValue) {
  device.account.writePins(remoteValue)
  await jest.advanceTimersByTimeAsync(0)
}

function listRemoteRecipeIds({ account }) {
  return account
    .readPins()
    .filter(pin => !pin.deleted)
    .map(pin => pin.recipeId)
}

test('a local edit is pushed', async () => {
  const device = await startDevice()

  await pinRecipe(device, 'refiner-1')

  expect(listRemoteRecipeIds(device)).toEqual(['refiner-1'])
})

test('a remote change is pulled and not pushed back', async () => {
  const device = await startDevice()
  const push = jest.spyOn(device.pinSync, 'push')

  await writeRemotePins(device, [createTestPin('refiner-1')])

  expect(device.pins.recipeIds).toEqual(['refiner-1'])
  expect(push).not.toHaveBeenCalled()
})

test('a pin made offline is pushed with the next pin change', async () => {
  const device = await startDevice('offline')
  await pinRecipe(device, 'refiner-1')
  device.pinSync.scenario = 'online'

  await pinRecipe(device, 'refiner-2')

  expect(listRemoteRecipeIds(device)).toEqual(['refiner-1', 'refiner-2'])
})

test('a refused push is retried at the next launch', async () => {
  const device = await startDevice()
  jest.spyOn(device.pinSync, 'push').mockRejectedValueOnce(new Error('quota exceeded'))
  await pinRecipe(device, 'refiner-1')

  const restartedDevice = await launchDevice(device)
  restartedDevice.syncStore.startSync()
  await jest.advanceTimersByTimeAsync(0)

  expect(listRemoteRecipeIds(device)).toEqual(['refiner-1'])
})

test('a hanging pull times out, and the edit made during it is pushed', async () => {
  const device = await startDevice('hanging')
  device.pinSync.scenario = 'online'
  await pinRecipe(device, 'refiner-1')

  await jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS)

  expect(listRemoteRecipeIds(device)).toEqual(['refiner-1'])
})

test('an unpin made during a slow cycle survives its stale result', async () => {
  const device = await startDevice()
  await pinRecipe(device, 'refiner-1')
  device.pinSync.scenario = 'slow'
  device.syncStore.syncPins()

  device.pins.unpinRecipe('refiner-1')
  await jest.advanceTimersByTimeAsync(SLOW_CYCLES_MS)

  expect([device.pins.recipeIds, listRemoteRecipeIds(device)]).toEqual([[], []])
})

test.each([[[]], [null], ['text'], [[{ recipeId: 'refiner-1', deleted: true }]]])(
  'the remote value %j deletes nothing',
  async remoteValue => {
    const device = await startDevice()
    await pinRecipe(device, 'refiner-1')

    await writeRemotePins(device, remoteValue)

    expect(device.pins.recipeIds).toEqual(['refiner-1'])
  },
)

test('a pin whose recipe left the dataset is hidden and dropped', async () => {
  const device = await startDevice()

  await writeRemotePins(device, [createTestPin('removed-recipe', { datasetVersion: '2026.01.01' })])

  expect([device.pins.recipeIds, listRemoteRecipeIds(device)]).toEqual([[], []])
})

test('a pin from a newer dataset is hidden and kept', async () => {
  const device = await startDevice()
  await writeRemotePins(device, [createTestPin('new-recipe', { datasetVersion: '2028.01.01' })])

  await pinRecipe(device, 'refiner-1')

  expect([device.pins.recipeIds, listRemoteRecipeIds(device)]).toEqual([['refiner-1'], ['new-recipe', 'refiner-1']])
})

test('a pin records the dataset version that created it', async () => {
  const device = await startDevice()

  await pinRecipe(device, 'refiner-1')

  expect(device.account.readPins()[0].datasetVersion).toBe(DATASET_VERSION)
})
